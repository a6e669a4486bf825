import {
  BOOKING_HORIZON_DAYS,
  BOOKING_NOTICE_MS,
  DAY_MS,
  findNextFreeStart,
  MINUTE_MS,
  NEXT_FREE_DURATION_MIN,
  type Instant,
} from '@kerbside/core';
import { defineStatement, type Database } from '../database/database.ts';
import type { Candidate } from './candidate-query.ts';
import {
  buildBusyTimeColumns,
  listInstructorLessons,
  toBusyTimeBounds,
  type BusyTimeRow,
} from './busy-times.ts';

/** Most instructors are free within days, so later weeks are read only for those who are not. */
const WINDOW_END_DAYS = [2, 7, BOOKING_HORIZON_DAYS];

const busyTimesStatement = defineStatement<BusyTimeRow & { id: string }>(
  'list_busy_times',
  `SELECT id, ${buildBusyTimeColumns({ instructorId: 'candidate.id', from: '$2', to: '$3' })}
   FROM unnest($1::uuid[]) AS candidate (id)`,
);

/** Maps the id of each candidate with a free hour within `days` to the first such start. */
export async function findNextFreeStarts(
  database: Database,
  candidates: readonly Candidate[],
  { now, days }: { now: Instant; days: number },
): Promise<Map<string, Instant>> {
  const startsById = new Map<string, Instant>();
  const unresolvedById = new Map(candidates.map((candidate) => [candidate.id, candidate]));
  let earliestStart = now + BOOKING_NOTICE_MS;

  for (const windowEndDays of WINDOW_END_DAYS) {
    const latestStart = now + Math.min(windowEndDays, days) * DAY_MS;
    if (unresolvedById.size === 0 || earliestStart > latestStart) break;
    const range = { start: earliestStart, end: latestStart + NEXT_FREE_DURATION_MIN * MINUTE_MS };
    const values = [[...unresolvedById.keys()], ...toBusyTimeBounds(range)];

    for (const row of await database.query(busyTimesStatement, values)) {
      const candidate = unresolvedById.get(row.id);
      if (!candidate) continue;
      const schedule = {
        rules: candidate.rules,
        badgeExpiry: candidate.badgeExpiry,
        blocks: row.blocks ?? [],
        instructorLessons: listInstructorLessons(row, now),
        learnerLessons: [],
      };
      const start = findNextFreeStart(schedule, { now, earliestStart, latestStart });
      if (start === null) continue;
      startsById.set(row.id, start);
      unresolvedById.delete(row.id);
    }
    earliestStart = latestStart + 1;
  }
  return startsById;
}
