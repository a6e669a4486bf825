import {
  applyDeadlines,
  createSignedOutRefusal,
  Refusal,
  SLOT_UNAVAILABLE_MESSAGE,
  toIso,
  type Clock,
} from '@kerbside/core';
import { Injectable } from '@nestjs/common';
import { Database, defineStatement } from '../database/database.ts';
import { getViolatedConstraint } from '../database/errors.ts';
import { NotificationsService } from '../notifications/notifications.service.ts';
import { InjectClock } from '../runtime/runtime.module.ts';
import { buildBookingColumns, type JoinedBooking } from './booking-select.ts';
import { BookingTransaction } from './booking-transaction.ts';

interface LockScope {
  /** An instructor's lock guards every change to their bookings, packages and blocks. */
  instructorIds: string[];
  /** A learner's lock stops them from booking the same time with two instructors. */
  learnerId?: string;
  /** The signed-in caller, one of the above. Refused if deleted while waiting for the locks. */
  actorId?: string;
}

// Locking in id order prevents deadlocks. NO KEY UPDATE does not block foreign key checks.
const lockUsersStatement = defineStatement<{ id: string; isDeleted: boolean }>(
  'lock_booking_users',
  `SELECT id, deleted_at IS NOT NULL AS "isDeleted" FROM users
   WHERE id = ANY($1::uuid[]) ORDER BY id FOR NO KEY UPDATE`,
);

const listOverdueStatement = defineStatement<JoinedBooking>(
  'list_overdue_bookings',
  `SELECT ${buildBookingColumns({ instructor: '$1' })} FROM bookings AS booking
   WHERE instructor_id = $1 AND deadline_at <= $2`,
);

/** The one path for every change to a diary: user actions, jobs and account deletion. */
@Injectable()
export class BookingTransactionRunner {
  constructor(
    private readonly database: Database,
    private readonly notifications: NotificationsService,
    @InjectClock() private readonly clock: Clock,
  ) {}

  /** Takes the locks, applies passed deadlines, runs `work` and commits with its notifications. */
  async runTransaction<Result>(
    scope: LockScope,
    work: (transaction: BookingTransaction) => Promise<Result>,
  ): Promise<Result> {
    const { instructorIds, learnerId, actorId } = scope;
    const userIds = learnerId ? [learnerId, ...instructorIds] : instructorIds;
    try {
      return await this.database.runTransaction(async (manager) => {
        const users = await this.database.runStatement(lockUsersStatement, [userIds], manager);
        if (users.some(({ id, isDeleted }) => id === actorId && isDeleted))
          throw createSignedOutRefusal();

        const transaction = new BookingTransaction(
          this.database,
          this.notifications,
          manager,
          this.clock.now(),
        );
        for (const instructorId of instructorIds)
          await applyPassedDeadlines(transaction, instructorId);
        const result = await work(transaction);
        await transaction.flushNotifications();
        return result;
      });
    } catch (error) {
      if (getViolatedConstraint(error) !== 'bookings_held_excl') throw error;
      throw new Refusal('slot_unavailable', SLOT_UNAVAILABLE_MESSAGE, 'startAt');
    }
  }
}

async function applyPassedDeadlines(
  transaction: BookingTransaction,
  instructorId: string,
): Promise<void> {
  const { now } = transaction;
  const overdueBookings = await transaction.runStatement(listOverdueStatement, [
    instructorId,
    toIso(now),
  ]);
  await transaction.updateBookings(overdueBookings, (aggregate) => applyDeadlines(aggregate, now));
}
