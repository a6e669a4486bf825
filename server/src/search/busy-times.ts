import {
  getLessonRange,
  LESSON_BUFFER_MS,
  listActiveHolds,
  MAX_LESSON_MIN,
  SECOND_MS,
  type BlockTiming,
  type BookingStatus,
  type Instant,
  type LessonDuration,
  type TimeRange,
} from '@kerbside/core';
import { buildBlockCondition } from '../blocks/block-condition.ts';
import { OPEN_BOOKING_CONDITION, PENDING_BOOKING_CONDITION } from '../bookings/booking-row.ts';
import { toInstantSql } from '../database/sql.ts';

// These are tuples because a search reads hundreds of them, and JSON keys would double the cost.
type AcceptedTuple = [startEpochSeconds: number, durationMin: number];
export type HoldTuple = [
  status: BookingStatus,
  startAt: Instant,
  durationMin: LessonDuration,
  respondBy: Instant,
  suggestedStartAt: Instant | null,
  moveStartAt: Instant | null,
  moveRespondBy: Instant | null,
];

/** What occupies one instructor. An aggregate over no rows is null. */
export interface BusyTimeRow {
  blocks: BlockTiming[] | null;
  acceptedLessons: AcceptedTuple[] | null;
  /** Requests, suggestions and moves, whose holds depend on a deadline. */
  pendingBookings: HoldTuple[] | null;
}

/** Each value is an SQL expression, such as '$1' or a column of the enclosing query. */
interface BusyTimeExpressions {
  instructorId: string;
  excludedBookingId?: string;
  from: string;
  to: string;
}

/** Returns a subquery for the `HoldTuple` of each open booking that meets `condition`. */
export function buildHoldsSql(condition: string): string {
  return `(
    SELECT json_agg(json_build_array(
      status, ${toInstantSql('start_at')}, duration_min, ${toInstantSql('respond_by')},
      ${toInstantSql('suggested_start_at')}, ${toInstantSql('move_start_at')},
      ${toInstantSql('move_respond_by')}))
    FROM bookings WHERE ${OPEN_BOOKING_CONDITION} AND ${condition})`;
}

/** Returns the select list of a `BusyTimeRow`. `toBusyTimeBounds` gives `from` and `to`. */
export function buildBusyTimeColumns(expressions: BusyTimeExpressions): string {
  const { instructorId, excludedBookingId = 'NULL', from, to } = expressions;
  const bookingCondition = `instructor_id = ${instructorId} AND id IS DISTINCT FROM ${excludedBookingId}`;
  return `
    (SELECT json_agg(json_build_object(
       'startAt', ${toInstantSql('start_at')}, 'endAt', ${toInstantSql('end_at')},
       'repeatsWeekly', repeats_weekly, 'repeatUntil', repeat_until, 'skippedDates', skipped_dates))
     FROM blocks WHERE ${buildBlockCondition(instructorId, from, to)}) AS blocks,
    (SELECT to_json(array_agg(ARRAY[date_part('epoch', start_at)::bigint, duration_min]))
     FROM bookings
     WHERE ${bookingCondition} AND status = 'accepted' AND start_at < ${to}
       AND start_at > ${from}::timestamptz - interval '${MAX_LESSON_MIN} minutes'
    ) AS "acceptedLessons",
    ${buildHoldsSql(`${bookingCondition} AND ${PENDING_BOOKING_CONDITION}`)} AS "pendingBookings"`;
}

/** Widens `range` to reach the lessons whose buffer overlaps it. */
export function toBusyTimeBounds({ start, end }: TimeRange): [from: Date, to: Date] {
  return [new Date(start - LESSON_BUFFER_MS), new Date(end + LESSON_BUFFER_MS)];
}

export function listHeldRanges(tuples: HoldTuple[] | null, now: Instant): TimeRange[] {
  return (tuples ?? []).flatMap(
    ([status, startAt, durationMin, respondBy, suggestedStartAt, moveStartAt, moveRespondBy]) =>
      listActiveHolds(
        { status, startAt, durationMin, respondBy, suggestedStartAt, moveStartAt, moveRespondBy },
        now,
      ),
  );
}

export function listInstructorLessons(row: BusyTimeRow, now: Instant): TimeRange[] {
  return (row.acceptedLessons ?? [])
    .map(([startSeconds, durationMin]) => getLessonRange(startSeconds * SECOND_MS, durationMin))
    .concat(listHeldRanges(row.pendingBookings, now));
}
