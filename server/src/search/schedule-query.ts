import type { Instant, Schedule, TimeRange } from '@kerbside/core';
import type { EntityManager } from 'typeorm';
import { defineStatement, type Database } from '../database/database.ts';
import {
  buildBusyTimeColumns,
  buildHoldsSql,
  listHeldRanges,
  listInstructorLessons,
  toBusyTimeBounds,
  type BusyTimeRow,
  type HoldTuple,
} from './busy-times.ts';

interface ScheduleRow extends BusyTimeRow, Pick<Schedule, 'rules' | 'badgeExpiry'> {
  learnerBookings: HoldTuple[] | null;
}

interface ScheduleRequest {
  instructorId: string;
  learnerId: string;
  excludedBookingId?: string;
  now: Instant;
  /** The schedule is complete only for lessons that lie wholly inside this range. */
  range: TimeRange;
}

const scheduleStatement = defineStatement<ScheduleRow>(
  'load_schedule',
  `SELECT rules,
     CASE WHEN verify_status = 'verified' THEN approved_badge_expiry END AS "badgeExpiry",
     ${buildBusyTimeColumns({ instructorId: '$1', excludedBookingId: '$3', from: '$4', to: '$5' })},
     ${buildHoldsSql('learner_id = $2 AND id IS DISTINCT FROM $3')} AS "learnerBookings"
   FROM instructor_profiles WHERE user_id = $1`,
);

/** Returns null when `instructorId` has no profile. */
export async function loadSchedule(
  database: Database,
  { instructorId, learnerId, excludedBookingId, now, range }: ScheduleRequest,
  manager?: EntityManager,
): Promise<Schedule | null> {
  const values = [instructorId, learnerId, excludedBookingId, ...toBusyTimeBounds(range)];
  const [row] = await database.runStatement(scheduleStatement, values, manager);
  if (!row) return null;
  return {
    rules: row.rules,
    badgeExpiry: row.badgeExpiry,
    blocks: row.blocks ?? [],
    instructorLessons: listInstructorLessons(row, now),
    learnerLessons: listHeldRanges(row.learnerBookings, now),
  };
}
