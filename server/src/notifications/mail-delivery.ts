import { buildRouteUrl, type MailBody } from '@kerbside/core';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { LessThan } from 'typeorm';
import { renderBrandedEmail } from '../branding/branded-page.ts';
import { Database } from '../database/database.ts';
import { JobsService, type JobDefinition } from '../jobs/jobs.service.ts';
import { Mailer } from '../mail/mailer.ts';
import { InjectSettings } from '../runtime/runtime.module.ts';
import type { Settings } from '../runtime/settings.ts';
import { UserEntity } from '../users/user.entity.ts';
import { createCalendarInvitation } from './calendar-invitation.ts';
import { completeDelivery } from './complete-delivery.ts';
import { DeliveryEntity } from './delivery.entity.ts';

export const sendMailJob: JobDefinition<{ deliveryId: string }> = {
  name: 'send_mail',
  queue: 'mail',
};

const REQUEUE_DELAY_S = 2;
const FOOTER = 'You can turn lesson and reminder emails off in the Kerbside app, under Settings.';

@Injectable()
export class MailDelivery implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly jobs: JobsService,
    private readonly mailer: Mailer,
    @InjectSettings() private readonly settings: Settings,
  ) {}

  onModuleInit(): void {
    this.jobs.registerJob(sendMailJob, ({ deliveryId }) => this.sendDelivery(deliveryId));
  }

  private async sendDelivery(id: string): Promise<void> {
    const { manager } = this.database;
    const delivery = await manager.findOneBy(DeliveryEntity, { id });
    if (!delivery) return;
    if (await this.hasEarlierUnsentEmail(delivery)) {
      return this.jobs.enqueueJob(manager, sendMailJob, { deliveryId: id }, REQUEUE_DELAY_S);
    }
    const { email } = await manager.findOneByOrFail(UserEntity, { id: delivery.userId });
    if (email) {
      const outcome = await this.mailer.sendMail(
        email,
        delivery.title,
        this.renderBody(delivery, email),
      );
      if (outcome === 'failed') throw new Error(`Sending delivery ${id} failed`);
    }
    await completeDelivery(manager, id);
  }

  /** Parallel workers and retries would otherwise send a cancellation before its invitation. */
  private async hasEarlierUnsentEmail({
    userId,
    bookingId,
    sequence,
  }: DeliveryEntity): Promise<boolean> {
    if (!bookingId) return false;
    return this.database.manager.existsBy(DeliveryEntity, {
      channel: 'mail',
      userId,
      bookingId,
      sequence: LessThan(sequence),
    });
  }

  private renderBody(delivery: DeliveryEntity, recipientEmail: string): MailBody {
    const { title, body, bookingId, calendar, createdAt } = delivery;
    const { publicUrl, mailFrom } = this.settings;
    const path = bookingId
      ? buildRouteUrl('openBooking', { params: { id: bookingId } })
      : buildRouteUrl('openApp', {});
    const url = publicUrl + path;
    const parts = renderBrandedEmail({
      heading: title,
      paragraphs: [body],
      action: { label: 'Open in Kerbside', url },
      footer: FOOTER,
    });
    if (!bookingId || !calendar) return parts;
    const options = { bookingId, bookingUrl: url, mailFrom, recipientEmail, createdAt };
    return { ...parts, calendar: createCalendarInvitation(calendar, options) };
  }
}
