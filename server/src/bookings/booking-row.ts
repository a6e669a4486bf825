import {
  getNextDeadline,
  getReminder,
  LESSON_BUFFER_MS,
  listHolds,
  toIso,
  type BookingRecord,
  type Instant,
} from '@kerbside/core';

/** The predicate of the partial indexes on `bookings`. A query must repeat it to use them. */
export const OPEN_BOOKING_CONDITION = "status IN ('requested', 'suggested', 'accepted')";

/** The predicate of the partial index on requests, suggestions and lessons with an open move. */
export const PENDING_BOOKING_CONDITION =
  "(status IN ('requested', 'suggested') OR move_start_at IS NOT NULL)";

/** The predicate of the partial index on accepted lessons that the learner cancelled. */
export const LEARNER_CANCELLATION_CONDITION =
  "status = 'cancelled' AND closed_by = 'learner' AND accepted_at IS NOT NULL";

/** A booking with the columns that exist only for the exclusion constraint and the jobs. */
export interface BookingRow extends BookingRecord {
  held: string;
  deadlineAt: Instant | null;
  remindAt: Instant | null;
}

export function toBookingRow(booking: BookingRecord, now: Instant): BookingRow {
  // A buffer after each hold keeps any two lessons one buffer apart.
  const ranges = listHolds(booking).map(
    ({ start, end }) => `[${toIso(start)},${toIso(end + LESSON_BUFFER_MS)})`,
  );
  const reminder = getReminder(booking);
  return {
    ...booking,
    held: `{${ranges.join(',')}}`,
    deadlineAt: getNextDeadline(booking),
    remindAt: reminder && reminder.sendAt > now ? reminder.sendAt : null,
  };
}
