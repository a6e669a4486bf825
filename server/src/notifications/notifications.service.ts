import { randomUUID } from 'node:crypto';
import type { Clock, Notification, PushSender } from '@kerbside/core';
import { Injectable } from '@nestjs/common';
import type { EntityManager } from 'typeorm';
import { Database, defineStatement } from '../database/database.ts';
import { EVENT_CHANNEL, type ChannelMessage } from '../events/event-channel.ts';
import { InjectClock, InjectPushSender } from '../runtime/runtime.module.ts';
import { sendMailJob } from './mail-delivery.ts';
import { sendPushJob } from './push-delivery.ts';

const notifyStatement = defineStatement(
  'notify_users',
  `WITH obsolete AS (
     DELETE FROM deliveries WHERE is_reminder AND booking_id = ANY($5)
   ), queued AS (
     INSERT INTO deliveries (channel, event_id, user_id, about_user_id, booking_id, title, body,
       calendar, is_reminder, created_at)
     SELECT channel, "eventId", "userId", "aboutUserId", "bookingId", text->>'title', text->>'body',
       calendar, "emailCategory" IS NOT DISTINCT FROM 'reminder', $3
     FROM json_to_recordset($2) AS notification ("eventId" uuid, "userId" uuid, "aboutUserId" uuid,
       "bookingId" uuid, text json, "emailCategory" text, "isEmailOnly" boolean, calendar jsonb)
     CROSS JOIN unnest(ARRAY['push', 'mail']) AS channel
     WHERE (
       SELECT CASE
         WHEN deleted_at IS NOT NULL THEN false
         WHEN channel = 'push' THEN $4 AND "isEmailOnly" IS NOT TRUE
         WHEN email_confirmed_at IS NULL THEN false
         WHEN "emailCategory" = 'booking' THEN booking_emails_enabled
         WHEN "emailCategory" = 'reminder' THEN reminder_emails_enabled
         ELSE "emailCategory" = 'account' END
       FROM users WHERE id = "userId")
     RETURNING id, channel
   ), jobs AS (
     SELECT array_agg(json_populate_record(NULL::graphile_worker.job_spec, json_build_object(
       'identifier',
       CASE channel WHEN 'push' THEN '${sendPushJob.name}' ELSE '${sendMailJob.name}' END,
       'payload', json_build_object('deliveryId', id)))) AS specs
     FROM queued
   )
   SELECT
     (SELECT count(pg_notify('${EVENT_CHANNEL}', message)) FROM unnest($1::text[]) AS message),
     (SELECT count(*) FROM jobs, graphile_worker.add_jobs(specs) WHERE specs IS NOT NULL)`,
);

@Injectable()
export class NotificationsService {
  constructor(
    private readonly database: Database,
    @InjectClock() private readonly clock: Clock,
    @InjectPushSender() private readonly pushSender: PushSender | null,
  ) {}

  /**
   * Publishes socket events and queues push and email, all on the commit of `manager`. Unsent
   * reminders of the same bookings are dropped.
   */
  async notifyUsers(manager: EntityManager, notifications: Notification[]): Promise<void> {
    if (notifications.length === 0) return;
    const events = notifications.map((notification) => ({
      ...notification,
      eventId: randomUUID(),
    }));
    const messages = events.map(
      ({ userId, event, eventId, bookingId, text, isEmailOnly }): ChannelMessage => ({
        userId,
        frame: { event, data: { id: eventId, bookingId, ...(!isEmailOnly && text) } },
      }),
    );
    const values = [
      messages.map((message) => JSON.stringify(message)),
      JSON.stringify(events.filter(({ text }) => text)),
      new Date(this.clock.now()),
      this.pushSender !== null,
      events.flatMap(({ bookingId }) => bookingId ?? []),
    ];
    await this.database.runStatement(notifyStatement, values, manager);
  }
}
