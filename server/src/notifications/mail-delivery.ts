import { buildRouteUrl, type MailBody } from '@kerbside/core';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { renderBrandedEmail } from '../branding/branded-page.ts';
import { Database, defineStatement } from '../database/database.ts';
import { JobsService, type JobDefinition } from '../jobs/jobs.service.ts';
import { Mailer } from '../mail/mailer.ts';
import { InjectSettings } from '../runtime/runtime.module.ts';
import type { Settings } from '../runtime/settings.ts';
import { createCalendarInvitation } from './calendar-invitation.ts';
import { completeDelivery } from './complete-delivery.ts';
import type { DeliveryEntity } from './delivery.entity.ts';

export const sendMailJob: JobDefinition<{ deliveryId: string }> = {
  name: 'send_mail',
  queue: 'mail',
};

const REQUEUE_DELAY_S = 2;
const FOOTER = 'You can turn lesson and reminder emails off in the Kerbside app, under Settings.';

interface QueuedEmail extends Pick<
  DeliveryEntity,
  'title' | 'body' | 'bookingId' | 'calendar' | 'createdAt'
> {
  /** Null once the account is deleted. */
  recipientEmail: string | null;
  /** True while an earlier email to the same person about the same booking is unsent. */
  hasEarlierEmail: boolean;
}

const findEmailStatement = defineStatement<QueuedEmail>(
  'find_queued_email',
  `SELECT title, body, booking_id AS "bookingId", calendar, created_at AS "createdAt",
     (SELECT email FROM users WHERE id = user_id) AS "recipientEmail",
     EXISTS (
       SELECT FROM deliveries
       WHERE booking_id = delivery.booking_id AND user_id = delivery.user_id AND channel = 'mail'
         AND sequence < delivery.sequence) AS "hasEarlierEmail"
   FROM deliveries AS delivery WHERE id = $1`,
);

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
    const [delivery] = await this.database.runStatement(findEmailStatement, [id]);
    if (!delivery) return;
    const { title, recipientEmail, hasEarlierEmail } = delivery;
    // Parallel workers and retries would otherwise send a cancellation before its invitation.
    if (hasEarlierEmail) {
      const { manager } = this.database;
      return this.jobs.enqueueJob(manager, sendMailJob, { deliveryId: id }, REQUEUE_DELAY_S);
    }
    if (recipientEmail) {
      const body = this.renderBody(delivery, recipientEmail);
      const outcome = await this.mailer.sendMail(recipientEmail, title, body);
      if (outcome === 'failed') throw new Error(`Sending delivery ${id} failed`);
    }
    await completeDelivery(this.database, id);
  }

  private renderBody(delivery: QueuedEmail, recipientEmail: string): MailBody {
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
