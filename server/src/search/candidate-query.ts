import {
  EARTH_RADIUS_KM,
  LIMITS,
  RADIANS_PER_DEGREE,
  toLondonDate,
  type AvailabilityRule,
  type Coordinates,
  type Instant,
  type LondonDate,
  type SearchMatch,
  type SearchQuery,
  type SearchSort,
} from '@kerbside/core';
import type { Keyset } from '../database/cursor.ts';
import { defineStatement, type Database, type Statement } from '../database/database.ts';
import { toEarthPoint } from '../instructors/earth-point.ts';
import { buildBusyTimeColumns, type BusyTimeRow } from './busy-times.ts';
import { buildBookableCondition, SUMMARY_COLUMNS } from './profile-query.ts';
import { toWindowBounds, type StartWindow } from './start-windows.ts';

/** An instructor who passes every filter except availability. */
export interface Candidate extends SearchMatch, Keyset, BusyTimeRow {
  rules: AvailabilityRule[];
  badgeExpiry: LondonDate;
}

const KM_PER_DEGREE = EARTH_RADIUS_KM * RADIANS_PER_DEGREE;
/** Covers the error of treating the search area as flat. */
const BOUNDING_BOX_MARGIN = 1.01;
const MAX_LNG_SPAN = 180;

/** The chord, which at 80 km is half a metre shorter than the surface distance. */
const DISTANCE = 'position <-> $1::cube';

interface IndexScan {
  /** The order in which the index returns rows. */
  indexOrder: string;
  /** Ascending expressions that refine `indexOrder`. The id breaks the remaining ties. */
  sortKey: string;
}

/** Reads an index in its order, and stops after a page of matches and those tied with the last. */
function buildScanSql({ indexOrder, sortKey }: IndexScan, areaCondition: string): string {
  const sortKeyArray = `ARRAY[${sortKey}]::float8[]`;
  return `
    SELECT user_id, ${sortKeyArray} AS sort_key FROM instructor_profiles
    WHERE ${areaCondition} AND ${buildBookableCondition('$3')} AND rating_avg >= $6
      AND ($4::text IS NULL OR gearbox = $4 OR gearbox = 'both')
      AND ($5::text IS NULL OR approved_type = $5)
      AND ${DISTANCE} <= greatest(radius_km, $2::float8)
      AND (${sortKeyArray}, user_id) > ($7::float8[], $8::uuid)
    ORDER BY ${indexOrder} FETCH FIRST $9 ROWS WITH TIES`;
}

/** The price and rating indexes are sorted within cells of one degree, so each cell gets a scan. */
function buildCellScansSql(scan: IndexScan): string {
  const areaCondition = `floor(public_lat) = cell_lat AND floor(public_lng) = cell_lng
    AND public_lat BETWEEN $12 AND $13 AND public_lng BETWEEN $14 AND $15`;
  return `
    SELECT user_id, sort_key
    FROM generate_series(floor($12::float8)::integer, floor($13::float8)::integer) AS cell_lat,
      generate_series(floor($14::float8)::integer, floor($15::float8)::integer) AS cell_lng,
      LATERAL (${buildScanSql(scan, areaCondition)}) AS cell_match`;
}

/** `matchesSql` selects the `user_id` and `sort_key` of a superset of the page. */
function defineSearchStatement(sort: SearchSort, matchesSql: string): Statement<Candidate> {
  return defineStatement(
    `search_by_${sort}`,
    `SELECT ${SUMMARY_COLUMNS}, rules, approved_badge_expiry AS "badgeExpiry",
       ${DISTANCE} AS "distanceKm", to_json(sort_key) AS "sortKey",
       ${buildBusyTimeColumns({ instructorId: 'page.user_id', from: '$10', to: '$11' })}
     FROM (SELECT * FROM (${matchesSql}) AS matches ORDER BY sort_key, user_id LIMIT $9) AS page
     JOIN instructor_profiles USING (user_id)
     ORDER BY sort_key, user_id`,
  );
}

const STATEMENTS: Record<SearchSort, Statement<Candidate>> = {
  distance: defineSearchStatement(
    'distance',
    buildScanSql(
      { indexOrder: DISTANCE, sortKey: DISTANCE },
      'position <@ cube_enlarge($1, $12, 3)',
    ),
  ),
  price: defineSearchStatement(
    'price',
    buildCellScansSql({
      indexOrder: 'price_per_hour_pence',
      sortKey: `price_per_hour_pence, ${DISTANCE}`,
    }),
  ),
  rating: defineSearchStatement(
    'rating',
    buildCellScansSql({
      indexOrder: 'rating_avg DESC, review_count DESC',
      sortKey: `-rating_avg, -review_count, ${DISTANCE}`,
    }),
  ),
};

function getBoundingBox(
  { lat, lng }: Coordinates,
  radiusKm: number,
): [south: number, north: number, west: number, east: number] {
  const latSpan = (BOUNDING_BOX_MARGIN * radiusKm) / KM_PER_DEGREE;
  // The quotient is unbounded at the poles, and so would be the number of cells.
  const lngSpan = Math.min(latSpan / Math.cos(lat * RADIANS_PER_DEGREE), MAX_LNG_SPAN);
  return [lat - latSpan, lat + latSpan, lng - lngSpan, lng + lngSpan];
}

interface CandidateOptions {
  now: Instant;
  window: StartWindow;
  after: Keyset;
  limit: number;
}

/** Returns up to `limit` candidates that sort after `after`, with their busy times in `window`. */
export function listCandidates(
  database: Database,
  query: SearchQuery,
  { now, window, after, limit }: CandidateOptions,
): Promise<Candidate[]> {
  const maxDistanceKm = Math.max(query.radiusKm, LIMITS.maxRadiusKm);
  return database.runStatement(STATEMENTS[query.sort], [
    `(${toEarthPoint(query).join(',')})`,
    query.radiusKm,
    toLondonDate(now),
    query.gearbox,
    query.type,
    query.minRating ?? 0,
    after.sortKey,
    after.id,
    limit,
    ...toWindowBounds(window),
    ...(query.sort === 'distance' ? [maxDistanceKm] : getBoundingBox(query, maxDistanceKm)),
  ]);
}
