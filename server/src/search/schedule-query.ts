import {
  LESSON_BUFFER_MS,
  listActiveHolds,
  type AvailabilityRule,
  type BlockTiming,
  type BookingStatus,
  type Instant,
  type LessonDuration,
  type LondonDate,
  type Schedule,
  type TimeRange,
} from '@kerbside/core';
import type { EntityManager } from 'typeorm';
import { defineStatement, type Database } from '../database/database.ts';
import { toInstantSql } from '../database/sql.ts';

/** A tuple, because a search reads hundreds of these and JSON keys would double the cost. */
type HoldTuple = [
  status: BookingStatus,
  startAt: Instant,
  durationMin: LessonDuration,
  respondBy: Instant,
  suggestedStartAt: Instant | null,
  moveStartAt: Instant | null,
  moveRespondBy: Instant | null,
];

/** An aggregate over no rows is null. */
export interface BusyTimeRow {
  blocks: BlockTiming[] | null;
  instructorHolds: HoldTuple[] | null;
}

/** `rules` is null when the instructor has no profile. */
export interface ScheduleRow extends BusyTimeRow {
  rules: AvailabilityRule[] | null;
  badgeExpiry: LondonDate | null;
  learnerHolds: HoldTuple[] | null;
}

/** Each value is an SQL expression, such as '$1' or a column of the enclosing query. */
interface BusyTimeExpressions {
  instructorId: string;
  excludedBookingId?: string;
  from: string;
  to: string;
}

function buildHoldsSql(
  condition: string,
  { excludedBookingId = 'NULL', from, to }: BusyTimeExpressions,
): string {
  return `(
    SELECT json_agg(json_build_array(
      status, ${toInstantSql('start_at')}, duration_min, ${toInstantSql('respond_by')},
      ${toInstantSql('suggested_start_at')}, ${toInstantSql('move_start_at')},
      ${toInstantSql('move_respond_by')}))
    FROM bookings AS holder
    WHERE ${condition} AND NOT isempty(held) AND held && tstzrange(${from}, ${to})
      AND holder.id IS DISTINCT FROM ${excludedBookingId})`;
}

/** Returns the select list of a `BusyTimeRow` for the times between `from` and `to`. */
export function buildBusyTimeColumns(expressions: BusyTimeExpressions): string {
  const { instructorId, from, to } = expressions;
  return `(
    SELECT json_agg(json_build_object(
      'startAt', ${toInstantSql('start_at')}, 'endAt', ${toInstantSql('end_at')},
      'repeatsWeekly', repeats_weekly, 'repeatUntil', repeat_until, 'skippedDates', skipped_dates))
    FROM blocks
    WHERE blocks.instructor_id = ${instructorId} AND start_at < ${to}
      AND (end_at > ${from} OR repeats_weekly)) AS blocks,
    ${buildHoldsSql(`holder.instructor_id = ${instructorId}`, expressions)} AS "instructorHolds"`;
}

/** Returns the select list of a `ScheduleRow` for the times between `from` and `to`. */
export function buildScheduleColumns(
  expressions: BusyTimeExpressions & { learnerId: string },
): string {
  const { instructorId, learnerId } = expressions;
  return `
    (SELECT rules FROM instructor_profiles AS own WHERE own.user_id = ${instructorId}) AS rules,
    (SELECT approved_badge_expiry FROM instructor_profiles AS own
     WHERE own.user_id = ${instructorId} AND verify_status = 'verified') AS "badgeExpiry",
    ${buildBusyTimeColumns(expressions)},
    ${buildHoldsSql(`holder.learner_id = ${learnerId}`, expressions)} AS "learnerHolds"`;
}

function listHeldRanges(tuples: HoldTuple[] | null, now: Instant): TimeRange[] {
  return (tuples ?? []).flatMap(
    ([status, startAt, durationMin, respondBy, suggestedStartAt, moveStartAt, moveRespondBy]) =>
      listActiveHolds(
        { status, startAt, durationMin, respondBy, suggestedStartAt, moveStartAt, moveRespondBy },
        now,
      ),
  );
}

export function toSchedule(row: ScheduleRow, now: Instant): Schedule {
  return {
    rules: row.rules ?? [],
    badgeExpiry: row.badgeExpiry,
    blocks: row.blocks ?? [],
    instructorLessons: listHeldRanges(row.instructorHolds, now),
    learnerLessons: listHeldRanges(row.learnerHolds, now),
  };
}

const scheduleStatement = defineStatement<ScheduleRow>(
  'load_schedule',
  `SELECT ${buildScheduleColumns({ instructorId: '$1', learnerId: '$2', excludedBookingId: '$3', from: '$4', to: '$5' })}`,
);

export interface ScheduleRequest {
  instructorId: string;
  learnerId: string;
  excludedBookingId?: string;
  now: Instant;
  /** The schedule is complete only for lessons that lie wholly inside this range. */
  range: TimeRange;
}

/** Returns null when `instructorId` has no profile. */
export async function loadSchedule(
  database: Database,
  { instructorId, learnerId, excludedBookingId, now, range }: ScheduleRequest,
  manager?: EntityManager,
): Promise<Schedule | null> {
  const values = [instructorId, learnerId, excludedBookingId, ...toScheduleBounds(range)];
  const [row] = await database.query(scheduleStatement, values, manager);
  return row?.rules ? toSchedule(row, now) : null;
}

/** Returns the values of `from` and `to`, widened to reach lessons within a buffer of `range`. */
export function toScheduleBounds({ start, end }: TimeRange): [from: Date, to: Date] {
  return [new Date(start - LESSON_BUFFER_MS), new Date(end + LESSON_BUFFER_MS)];
}
