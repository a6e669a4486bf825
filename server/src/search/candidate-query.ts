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
import { buildBookableCondition, SUMMARY_COLUMNS, type WithPhotoId } from './profile-query.ts';
import { getFirstWindow, toWindowBounds } from './start-windows.ts';

/** An instructor who passes every filter except availability, with the first window's busy times. */
export interface Candidate extends WithPhotoId<SearchMatch>, Keyset, BusyTimeRow {
  rules: AvailabilityRule[];
  badgeExpiry: LondonDate;
}

const KM_PER_DEGREE = EARTH_RADIUS_KM * RADIANS_PER_DEGREE;
/** Covers the error of treating the search area as flat. */
const BOUNDING_BOX_MARGIN = 1.01;

interface SortPlan {
  /** The order of the index that the search scans. */
  indexOrder: string;
  /** The index's own predicate, and a box around the search area that the index can test. */
  indexCondition: string;
  /** Ascending expressions that refine `indexOrder`. The id breaks the remaining ties. */
  sortKey: string;
}

/**
 * Scans an index in sort order and stops once a page, and the rows tied with its last, are found.
 * The planner cannot estimate the row count of an area and defaults to sorting the whole box. The
 * innermost LIMIT is NULL at run time but unknown at plan time, so it selects the index scan.
 * `distance` is the chord, which at 80 km is half a metre shorter than the surface distance.
 */
function defineSearchStatement(sort: SearchSort, plan: SortPlan): Statement<Candidate> {
  const sortKey = `ARRAY[${plan.sortKey}]::float8[]`;
  return defineStatement(
    `search_by_${sort}`,
    `WITH nearby AS (
       SELECT *, position <-> $1::cube AS distance FROM instructor_profiles
       WHERE verify_status = 'verified' AND ${plan.indexCondition}
       ORDER BY ${plan.indexOrder} LIMIT (SELECT NULL::bigint)
     ), matching AS (
       SELECT *, ${sortKey} AS sort_key FROM nearby
       WHERE distance <= greatest(radius_km, $2::float8) AND ${buildBookableCondition('$3')}
         AND ($4::text IS NULL OR gearbox IN ($4, 'both'))
         AND ($5::text IS NULL OR approved_type = $5)
         AND rating_avg >= $6
         AND (${sortKey}, user_id) > ($7::float8[], $8::uuid)
       ORDER BY ${plan.indexOrder} FETCH FIRST $9 ROWS WITH TIES
     )
     SELECT ${SUMMARY_COLUMNS}, rules, approved_badge_expiry AS "badgeExpiry",
       distance AS "distanceKm", to_json(sort_key) AS "sortKey",
       ${buildBusyTimeColumns({ instructorId: 'page.user_id', from: '$10', to: '$11' })}
     FROM (SELECT * FROM matching ORDER BY sort_key, user_id LIMIT $9) AS page
     ORDER BY sort_key, user_id`,
  );
}

/** The subqueries hide the values from the planner, which would otherwise replan every search. */
const LAT_LNG_BOX = `
  public_lat BETWEEN (SELECT $12::float8) AND (SELECT $13::float8)
  AND public_lng BETWEEN (SELECT $14::float8) AND (SELECT $15::float8)`;

const STATEMENTS: Record<SearchSort, Statement<Candidate>> = {
  distance: defineSearchStatement('distance', {
    indexOrder: 'distance',
    indexCondition: 'position <@ cube_enlarge($1, $12, 3)',
    sortKey: 'distance',
  }),
  price: defineSearchStatement('price', {
    indexOrder: 'price_per_hour_pence',
    indexCondition: `price_per_hour_pence >= 0 AND ${LAT_LNG_BOX}`,
    sortKey: 'price_per_hour_pence, distance',
  }),
  rating: defineSearchStatement('rating', {
    indexOrder: 'rating_avg DESC, review_count DESC',
    indexCondition: `rating_avg >= 0 AND ${LAT_LNG_BOX}`,
    sortKey: '-rating_avg, -review_count, distance',
  }),
};

function getBoundingBox(
  { lat, lng }: Coordinates,
  radiusKm: number,
): [south: number, north: number, west: number, east: number] {
  const latSpan = (BOUNDING_BOX_MARGIN * radiusKm) / KM_PER_DEGREE;
  const lngSpan = latSpan / Math.cos(lat * RADIANS_PER_DEGREE);
  return [lat - latSpan, lat + latSpan, lng - lngSpan, lng + lngSpan];
}

/** Returns up to `limit` candidates that sort after `after`. */
export function listCandidates(
  database: Database,
  query: SearchQuery,
  { now, after, limit }: { now: Instant; after: Keyset; limit: number },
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
    ...toWindowBounds(getFirstWindow(now)),
    ...(query.sort === 'distance' ? [maxDistanceKm] : getBoundingBox(query, maxDistanceKm)),
  ]);
}
