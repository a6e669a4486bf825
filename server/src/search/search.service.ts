import {
  AVAILABLE_THIS_WEEK_DAYS,
  BOOKING_HORIZON_DAYS,
  INSTRUCTOR_UNAVAILABLE_MESSAGE,
  Refusal,
  SEARCH_PAGE_SIZE,
  toLondonDate,
  toSearchResult,
  type Clock,
  type Page,
  type PublicInstructor,
  type SearchQuery,
  type SearchResult,
} from '@kerbside/core';
import { Injectable } from '@nestjs/common';
import { createPage, decodeCursor, START_KEYSET, type Keyset } from '../database/cursor.ts';
import { Database } from '../database/database.ts';
import { InjectClock } from '../runtime/runtime.module.ts';
import { listCandidates } from './candidate-query.ts';
import { findNextFreeStarts } from './next-free-starts.ts';
import { publicProfileStatement } from './profile-query.ts';
import { listStartWindows } from './start-windows.ts';

/** Extra candidates per batch, to replace those that the availability filter removes. */
const AVAILABILITY_OVERFETCH = 5;

@Injectable()
export class SearchService {
  constructor(
    private readonly database: Database,
    @InjectClock() private readonly clock: Clock,
  ) {}

  /** Availability is not known to SQL, so batches are read until a page and one more row pass. */
  async searchInstructors(query: SearchQuery): Promise<Page<SearchResult>> {
    const now = this.clock.now();
    const { availableThisWeek } = query;
    const days = availableThisWeek ? AVAILABLE_THIS_WEEK_DAYS : BOOKING_HORIZON_DAYS;
    const windows = listStartWindows(now, days);
    const limit = SEARCH_PAGE_SIZE + 1 + (availableThisWeek ? AVAILABILITY_OVERFETCH : 0);
    const matches: (Keyset & { result: SearchResult })[] = [];
    let after: Keyset | undefined = decodeCursor(query.cursor) ?? START_KEYSET;

    while (after && matches.length <= SEARCH_PAGE_SIZE) {
      const candidates = await listCandidates(this.database, query, {
        now,
        window: windows[0],
        after,
        limit,
      });
      const nextFreeStarts = await findNextFreeStarts(this.database, candidates, windows, now);
      for (const candidate of candidates) {
        const { id, sortKey } = candidate;
        const nextFreeAt = nextFreeStarts.get(id) ?? null;
        if (availableThisWeek && nextFreeAt === null) continue;
        matches.push({ id, sortKey, result: toSearchResult(candidate, nextFreeAt) });
      }
      // A batch shorter than `limit` is the last one.
      after = candidates[limit - 1];
    }
    return createPage(matches, SEARCH_PAGE_SIZE, ({ result }) => result);
  }

  async getInstructor(id: string): Promise<PublicInstructor> {
    const today = toLondonDate(this.clock.now());
    const [row] = await this.database.runStatement(publicProfileStatement, [id, today]);
    if (!row) throw new Refusal('not_found', INSTRUCTOR_UNAVAILABLE_MESSAGE);
    return row;
  }
}
