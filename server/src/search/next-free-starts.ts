import { findNextFreeStart, type Instant } from '@kerbside/core';
import { defineStatement, type Database } from '../database/database.ts';
import { buildBusyTimeColumns, listInstructorLessons, type BusyTimeRow } from './busy-times.ts';
import type { Candidate } from './candidate-query.ts';
import { toWindowBounds, type StartWindow, type StartWindows } from './start-windows.ts';

type IdentifiedBusyTimes = BusyTimeRow & { id: string };

const busyTimesStatement = defineStatement<IdentifiedBusyTimes>(
  'list_busy_times',
  `SELECT id, ${buildBusyTimeColumns({ instructorId: 'candidate.id', from: '$2', to: '$3' })}
   FROM unnest($1::uuid[]) AS candidate (id)`,
);

/** Maps candidate ids to their first free hour. `candidates` hold the first window's busy times. */
export async function findNextFreeStarts(
  database: Database,
  candidates: readonly Candidate[],
  [firstWindow, laterWindow]: StartWindows,
  now: Instant,
): Promise<Map<string, Instant>> {
  const startsById = new Map<string, Instant>();
  const unresolvedById = new Map(candidates.map((candidate) => [candidate.id, candidate]));

  function resolveStarts(rows: readonly IdentifiedBusyTimes[], window: StartWindow): void {
    const options = { now, ...window };
    for (const row of rows) {
      const candidate = unresolvedById.get(row.id);
      if (!candidate) continue;
      const schedule = {
        rules: candidate.rules,
        badgeExpiry: candidate.badgeExpiry,
        blocks: row.blocks ?? [],
        instructorLessons: listInstructorLessons(row, now),
        learnerLessons: [],
      };
      const start = findNextFreeStart(schedule, options);
      if (start === null) continue;
      startsById.set(row.id, start);
      unresolvedById.delete(row.id);
    }
  }

  resolveStarts(candidates, firstWindow);
  if (laterWindow && unresolvedById.size > 0) {
    const values = [[...unresolvedById.keys()], ...toWindowBounds(laterWindow)];
    resolveStarts(await database.runStatement(busyTimesStatement, values), laterWindow);
  }
  return startsById;
}
