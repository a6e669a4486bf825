import {
  applyBookingCommand,
  createNotFoundRefusal,
  EMPTY_SCHEDULE,
  getLessonRange,
  getProposedStart,
  type Booking,
  type BookingCommand,
} from '@kerbside/core';
import { Injectable } from '@nestjs/common';
import { Database, defineStatement } from '../database/database.ts';
import { loadSchedule } from '../search/schedule-query.ts';
import type { Principal } from '../sessions/principal.ts';
import { toJoinedBookingView } from './booking-select.ts';
import { BookingTransactionRunner } from './booking-transaction-runner.ts';

type ActionInput = Pick<BookingCommand, 'action' | 'startAt' | 'reason'>;

const getPartiesStatement = defineStatement<{ learnerId: string; instructorId: string }>(
  'get_booking_parties',
  `SELECT learner_id AS "learnerId", instructor_id AS "instructorId" FROM bookings
   WHERE id = $1 AND $2 IN (learner_id, instructor_id)`,
);

@Injectable()
export class BookingActionsService {
  constructor(
    private readonly database: Database,
    private readonly runner: BookingTransactionRunner,
  ) {}

  async applyAction(user: Principal, bookingId: string, input: ActionInput): Promise<Booking> {
    // A booking's parties never change, so they can be read before their locks are taken.
    const [parties] = await this.database.runStatement(getPartiesStatement, [bookingId, user.id]);
    if (!parties) throw createNotFoundRefusal('lesson');
    const { instructorId, learnerId } = parties;

    const scope = { instructorIds: [instructorId], learnerId, actorId: user.id };
    const updatedBooking = await this.runner.runTransaction(scope, async (transaction) => {
      const { now, manager } = transaction;
      const booking = await transaction.getBooking(bookingId);
      const checkedStart = input.startAt ?? getProposedStart(booking);
      const range = getLessonRange(checkedStart, booking.durationMin);
      const schedule = await loadSchedule(
        this.database,
        { instructorId, learnerId, excludedBookingId: bookingId, now, range },
        manager,
      );
      const outcome = applyBookingCommand(
        { booking, lessonPackage: booking.lessonPackage },
        { ...input, actor: user.role, now, schedule: schedule ?? EMPTY_SCHEDULE },
      );
      return transaction.updateBooking(outcome, booking);
    });
    return toJoinedBookingView(updatedBooking, user.role);
  }
}
