import type { RouteInput, SearchResult } from '@kerbside/core';
import { beforeEach } from 'vitest';
import { insertRow, type InstructorOptions } from '../../../test/factories.ts';
import { DEFAULT_NOW } from '../../../test/test-server.ts';
import { useTestServer } from '../../../test/use-test-server.ts';

type SearchOptions = Partial<RouteInput<'searchInstructors'>['query']>;

/** Lies on the grid of public coordinates, so rounding does not move it. */
export const ORIGIN = { lat: 53.8, lng: -1.5 };
const KM_PER_DEGREE = 111.195;

/** A test server on which every test starts with no instructors. */
export function useSearchFixture() {
  const server = useTestServer({ now: DEFAULT_NOW });
  beforeEach(async () => {
    await server.query('DELETE FROM instructor_profiles');
  });

  async function listPages(options: SearchOptions = {}): Promise<SearchResult[][]> {
    const { api } = await server.createLearner();
    const pages: SearchResult[][] = [];
    let cursor: string | undefined;
    do {
      const page = await api.callRoute('searchInstructors', {
        query: { ...ORIGIN, ...options, cursor },
      });
      pages.push(page.items);
      cursor = page.nextCursor ?? undefined;
    } while (cursor);
    return pages;
  }
  const listResults = async (options?: SearchOptions) => (await listPages(options)).flat();

  return {
    server,
    listPages,
    listResults,
    listNames: async (options?: SearchOptions) =>
      (await listResults(options)).map(({ name }) => name),
    addInstructor: ({ kmNorth = 0, ...options }: InstructorOptions & { kmNorth?: number } = {}) =>
      server.createInstructor({ ...ORIGIN, lat: ORIGIN.lat + kmNorth / KM_PER_DEGREE, ...options }),
    addBlock: (instructorId: string, startAt: string, endAt: string, columns = {}) =>
      insertRow(server.pool, 'blocks', {
        instructor_id: instructorId,
        start_at: startAt,
        end_at: endAt,
        ...columns,
      }),
    setRating: (instructorId: string, ratingAvg: number, reviewCount: number) =>
      server.query(
        'UPDATE instructor_profiles SET rating_avg = $2, review_count = $3 WHERE user_id = $1',
        [instructorId, ratingAvg, reviewCount],
      ),
  };
}
