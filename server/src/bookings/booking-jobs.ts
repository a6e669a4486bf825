import { getReminder, listBookingNotifications, type Clock } from '@kerbside/core';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import type { Logger } from 'pino';
import { Database, defineStatement } from '../database/database.ts';
import { JobsService, type JobDefinition } from '../jobs/jobs.service.ts';
import { InjectClock, InjectLogger } from '../runtime/runtime.module.ts';
import { buildBookingColumns, type JoinedBooking } from './booking-select.ts';
import { BookingTransactionRunner } from './booking-transaction-runner.ts';
import type { BookingTransaction } from './booking-transaction.ts';

const expireBookingsJob: JobDefinition = { name: 'expire_bookings', cron: '* * * * *' };

const listDueInstructorsStatement = defineStatement<{ instructorId: string }>(
  'list_due_instructors',
  `SELECT instructor_id AS "instructorId" FROM bookings WHERE deadline_at <= $1
   UNION SELECT instructor_id FROM bookings WHERE remind_at <= $1`,
);

const claimRemindersStatement = defineStatement<JoinedBooking>(
  'claim_due_reminders',
  `UPDATE bookings AS booking SET remind_at = NULL
   WHERE instructor_id = $1 AND deadline_at > $2 AND remind_at <= $2
   RETURNING ${buildBookingColumns({ instructor: '$1' })}`,
);

/** Every minute: expires requests and moves, completes unmarked lessons and sends reminders. */
@Injectable()
export class BookingJobs implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly jobs: JobsService,
    private readonly runner: BookingTransactionRunner,
    @InjectClock() private readonly clock: Clock,
    @InjectLogger() private readonly logger: Logger,
  ) {}

  onModuleInit(): void {
    this.jobs.registerJob(expireBookingsJob, () => this.processDueBookings());
  }

  private async processDueBookings(): Promise<void> {
    const rows = await this.database.runStatement(listDueInstructorsStatement, [
      new Date(this.clock.now()),
    ]);
    // A failure in one diary must not delay the others.
    let failureCount = 0;
    for (const { instructorId } of rows) {
      // The runner applies passed deadlines itself, as it does before every user action.
      await this.runner
        .runTransaction({ instructorIds: [instructorId] }, (transaction) =>
          queueDueReminders(transaction, instructorId),
        )
        .catch((error) => {
          failureCount++;
          this.logger.error({ err: error, instructorId }, 'Processing due bookings failed');
        });
    }
    if (failureCount > 0) {
      throw new Error(`Processing failed for ${failureCount} of ${rows.length} instructors`);
    }
  }
}

async function queueDueReminders(
  transaction: BookingTransaction,
  instructorId: string,
): Promise<void> {
  const { now } = transaction;
  for (const booking of await transaction.runStatement(claimRemindersStatement, [
    instructorId,
    new Date(now),
  ])) {
    const reminder = getReminder(booking);
    if (!reminder || now >= reminder.expiresAt) continue;
    transaction.queueNotifications(listBookingNotifications({ ...reminder, booking }, booking));
  }
}
