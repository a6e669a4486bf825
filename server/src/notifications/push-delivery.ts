import type { PushSender } from '@kerbside/core';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import type { Logger } from 'pino';
import { Database } from '../database/database.ts';
import { JobsService, type JobDefinition } from '../jobs/jobs.service.ts';
import { getErrorCode } from '../runtime/logger.ts';
import { InjectLogger, InjectPushSender } from '../runtime/runtime.module.ts';
import { awaitWithTimeout } from '../runtime/timeout.ts';
import { completeDelivery } from './complete-delivery.ts';
import { DeliveryEntity } from './delivery.entity.ts';

export const sendPushJob: JobDefinition<{ deliveryId: string }> = {
  name: 'send_push',
  queue: 'push',
};

const PUSH_TIMEOUT_MS = 5_000;

/** The only caller of `PushSender`. A call that throws or hangs is logged and not repeated. */
@Injectable()
export class PushDelivery implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly jobs: JobsService,
    @InjectPushSender() private readonly sender: PushSender | null,
    @InjectLogger() private readonly logger: Logger,
  ) {}

  onModuleInit(): void {
    // Every queue with a job polls after each insert, and without a sender no push is queued.
    if (!this.sender) return;
    this.jobs.registerJob(sendPushJob, ({ deliveryId }) => this.sendDelivery(deliveryId));
  }

  registerToken(token: string): Promise<void> {
    return this.callSender((sender) => sender.register(token));
  }

  private async sendDelivery(id: string): Promise<void> {
    const delivery = await this.database.manager.findOneBy(DeliveryEntity, { id });
    if (!delivery) return;
    const { userId, title, body, eventId, bookingId } = delivery;
    const data = { id: eventId, bookingId: bookingId ?? undefined };
    await this.callSender((sender) => sender.send(userId, title, body, data));
    await completeDelivery(this.database, id);
  }

  private async callSender(call: (sender: PushSender) => Promise<void>): Promise<void> {
    if (!this.sender) return;
    try {
      await awaitWithTimeout(call(this.sender), PUSH_TIMEOUT_MS);
    } catch (error) {
      // A provider's error message may quote the token or the text, so only the code is logged.
      this.logger.warn({ code: getErrorCode(error) }, 'PushSender call failed');
    }
  }
}
