import {
  DAY_MS,
  INSTRUCTOR_UNAVAILABLE_MESSAGE,
  listOfferedSlots,
  MAX_LESSON_MIN,
  MINUTE_MS,
  createNotFoundRefusal,
  Refusal,
  type BookingRecord,
  type Clock,
  type Instant,
  type ParsedRouteInput,
} from '@kerbside/core';
import { Injectable } from '@nestjs/common';
import { Database, defineStatement } from '../database/database.ts';
import { InjectClock } from '../runtime/runtime.module.ts';
import { loadSchedule } from './schedule-query.ts';

type RescheduledBooking = Pick<BookingRecord, 'learnerId' | 'status' | 'startAt' | 'durationMin'>;

const ownBookingStatement = defineStatement<RescheduledBooking>(
  'find_booking_to_reschedule',
  `SELECT learner_id AS "learnerId", status, start_at AS "startAt", duration_min AS "durationMin"
   FROM bookings
   WHERE id = $1 AND instructor_id = $2 AND $3 IN (learner_id, instructor_id)`,
);

@Injectable()
export class SlotsService {
  constructor(
    private readonly database: Database,
    @InjectClock() private readonly clock: Clock,
  ) {}

  /** An instructor who is not bookable has no slots. */
  async listSlots(
    userId: string,
    instructorId: string,
    { durationMin, days, forBookingId }: ParsedRouteInput<'listSlots'>['query'],
  ): Promise<Instant[]> {
    const now = this.clock.now();
    const booking = forBookingId
      ? await this.getOwnBooking(forBookingId, instructorId, userId)
      : null;
    const schedule = await loadSchedule(this.database, {
      instructorId,
      learnerId: booking?.learnerId ?? userId,
      excludedBookingId: forBookingId,
      now,
      range: { start: now, end: now + days * DAY_MS + MAX_LESSON_MIN * MINUTE_MS },
    });
    if (!schedule) throw new Refusal('not_found', INSTRUCTOR_UNAVAILABLE_MESSAGE);
    return listOfferedSlots(schedule, { now, durationMin, days, booking });
  }

  private async getOwnBooking(
    id: string,
    instructorId: string,
    userId: string,
  ): Promise<RescheduledBooking> {
    const [booking] = await this.database.runStatement(ownBookingStatement, [
      id,
      instructorId,
      userId,
    ]);
    if (!booking) throw createNotFoundRefusal('lesson', 'forBookingId');
    return booking;
  }
}
