import {
  closePackage,
  isBookingLive,
  listPackageClosedNotifications,
  terminateBooking,
  type Role,
} from '@kerbside/core';
import { Injectable } from '@nestjs/common';
import type { EntityManager } from 'typeorm';
import { Database, defineStatement } from '../database/database.ts';
import { listPackagesStatements } from '../packages/package-select.ts';
import { listOpenBookingsStatements } from './booking-select.ts';
import { BookingTransactionRunner } from './booking-transaction-runner.ts';
import type { BookingTransaction } from './booking-transaction.ts';

interface Termination {
  userId: string;
  role: Role;
  /** Shown to the other party of each cancelled booking. */
  reason: string;
}

type Preparation = (manager: EntityManager) => Promise<void>;

const listInstructorIdsStatement = defineStatement<{ id: string }>(
  'list_instructors_of_learner',
  'SELECT DISTINCT instructor_id AS id FROM bookings WHERE learner_id = $1',
);

/** Ends a user's bookings and packages after account deletion or a revoked badge. */
@Injectable()
export class BookingTermination {
  constructor(
    private readonly database: Database,
    private readonly runner: BookingTransactionRunner,
  ) {}

  /** `prepare` runs in the same transaction, under the locks and before the cancellations. */
  async terminateBookings(termination: Termination, prepare: Preparation): Promise<void> {
    const learnerId = termination.role === 'learner' ? termination.userId : undefined;
    let isTerminated = false;
    while (!isTerminated) {
      const instructorIds = await this.listInstructorIds(termination);
      isTerminated = await this.runner.runTransaction(
        { instructorIds, learnerId },
        async (transaction) => {
          // If the learner booked another instructor before the locks were granted, start again:
          // taking that lock now would break the lock order.
          const currentIds = await this.listInstructorIds(termination, transaction.manager);
          if (currentIds.length > instructorIds.length) return false;

          // Stores the notifications of passed deadlines, so that `prepare` can redact them.
          await transaction.flushNotifications();
          await prepare(transaction.manager);
          await cancelLiveBookings(transaction, termination);
          await closeOpenPackages(transaction, termination);
          return true;
        },
      );
    }
  }

  private async listInstructorIds(
    { userId, role }: Termination,
    manager?: EntityManager,
  ): Promise<string[]> {
    if (role === 'instructor') return [userId];
    const rows = await this.database.runStatement(listInstructorIdsStatement, [userId], manager);
    return rows.map(({ id }) => id);
  }
}

async function cancelLiveBookings(
  transaction: BookingTransaction,
  { userId, role, reason }: Termination,
): Promise<void> {
  const { now } = transaction;
  const openBookings = await transaction.runStatement(listOpenBookingsStatements[role], [userId]);
  await transaction.updateBookings(
    openBookings.filter((booking) => isBookingLive(booking, now)),
    (aggregate) => terminateBooking(aggregate, { actor: role, now, reason }),
  );
}

async function closeOpenPackages(
  transaction: BookingTransaction,
  { userId, role }: Termination,
): Promise<void> {
  const packages = await transaction.runStatement(listPackagesStatements[role], [userId, null]);
  for (const source of packages.filter(({ status }) => status === 'active')) {
    await transaction.savePackage(closePackage(source, 0));
    transaction.queueNotifications(listPackageClosedNotifications(source, role));
  }
}
