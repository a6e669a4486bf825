import { SEARCH_PAGE_SIZE, SEARCH_SORTS } from '@kerbside/core';
import { beforeAll, describe, expect, test } from 'vitest';
import { useTestServer } from '../../test/use-test-server.ts';
import { START_KEYSET } from '../database/cursor.ts';
import { Database } from '../database/database.ts';
import { toEarthPoint } from '../instructors/earth-point.ts';
import { listCandidates } from './candidate-query.ts';
import { listStartWindows } from './start-windows.ts';

const server = useTestServer();
const LONDON = { lat: 51.5, lng: -0.125 };
const GRID_SIZE = 60;
const INSTRUCTOR_COUNT = GRID_SIZE ** 2;

beforeAll(async () => {
  const bases = Array.from({ length: INSTRUCTOR_COUNT }, (_, index) => {
    const lat = LONDON.lat + (Math.floor(index / GRID_SIZE) - GRID_SIZE / 2) / 100;
    const lng = LONDON.lng + ((index % GRID_SIZE) - GRID_SIZE / 2) / 64;
    return { index, lat, lng, point: `(${toEarthPoint({ lat, lng })})` };
  });
  await server.query(
    `WITH base AS (
       SELECT gen_random_uuid() AS id, *
       FROM json_to_recordset($1) AS base (index integer, lat float8, lng float8, point cube)
     ), account AS (
       INSERT INTO users (id, role, created_at) SELECT id, 'instructor', '2030-01-01' FROM base
     )
     INSERT INTO instructor_profiles (user_id, public_lat, public_lng, position, radius_km, bio,
       price_per_hour_pence, rating_avg, review_count, verify_status, approved_badge_expiry, rules)
     SELECT id, lat, lng, point, 25, repeat('x', 300), 3000 + index % 37 * 50, 5 - index % 11 / 10.0,
       index % 53, 'verified', '2032-01-01', '[{"weekday": 1, "start": "09:00", "end": "17:00"}]'
     FROM base ORDER BY id`,
    [JSON.stringify(bases)],
  );
  await server.query('VACUUM ANALYZE instructor_profiles');
});

describe.each(['force_generic_plan', 'force_custom_plan'])('with %s', (planCacheMode) => {
  test.each(SEARCH_SORTS)('a page by %s reads under a tenth of a dense area', async (sort) => {
    const database = server.app.get(Database);
    const now = server.clock.now();
    const [window] = listStartWindows(now, 7);

    await database.runTransaction(async (manager) => {
      // Counts the entries of the table and of its indexes, so an index-only scan counts too.
      const countReadRows = async (): Promise<number> => {
        const [{ count }] = await manager.query(
          `SELECT sum(pg_stat_get_xact_tuples_returned(oid))::integer AS count
           FROM pg_class WHERE relname LIKE 'instructor_profiles%'`,
        );
        return count;
      };
      await manager.query(`SET LOCAL plan_cache_mode = ${planCacheMode}`);
      const initialCount = await countReadRows();

      const candidates = await listCandidates(
        {
          runStatement: (statement, values) => database.runStatement(statement, values, manager),
        } as Database,
        { ...LONDON, radiusKm: 5, sort },
        { now, window, after: START_KEYSET, limit: SEARCH_PAGE_SIZE },
      );

      expect(candidates).toHaveLength(SEARCH_PAGE_SIZE);
      expect((await countReadRows()) - initialCount).toBeLessThan(INSTRUCTOR_COUNT / 10);
    });
  });
});
