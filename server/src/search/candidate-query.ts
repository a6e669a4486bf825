import {
  EARTH_RADIUS_KM,
  LIMITS,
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
import { buildBookableCondition, SUMMARY_COLUMNS, type WithPhotoId } from './profile-query.ts';

/** An instructor who passes every filter except availability. */
export interface Candidate extends WithPhotoId<SearchMatch>, Keyset {
  rules: AvailabilityRule[];
  badgeExpiry: LondonDate;
}

const KM_PER_DEGREE = (EARTH_RADIUS_KM * Math.PI) / 180;
/** Covers the error of treating the search area as flat. */
const BOUNDING_BOX_MARGIN = 1.01;

/** The chord between two points. At 80 km it is half a metre shorter than the surface distance. */
const DISTANCE = '(position <-> $1::cube)';

function buildSortKey(...expressions: string[]): string {
  return `ARRAY[${[...expressions, DISTANCE].join(', ')}]::float8[]`;
}

function buildSelectSql(source: string, sortKey: string): string {
  return `
    SELECT ${SUMMARY_COLUMNS}, rules, approved_badge_expiry AS "badgeExpiry",
      distance AS "distanceKm", to_json(${sortKey}) AS "sortKey"
    FROM (${source}) AS nearby
    WHERE distance <= greatest(radius_km, $2::float8) AND ${buildBookableCondition('$3')}
      AND ($4::text IS NULL OR gearbox IN ($4, 'both'))
      AND ($5::text IS NULL OR approved_type = $5)
      AND rating_avg >= $6
      AND (${sortKey}, user_id) > ($7::float8[], $8::uuid)`;
}

/** Walks a B-tree in sort order, testing the bounding box inside the index, until a page is full. */
function defineSortedStatement(name: string, order: string, sortKey: string): Statement<Candidate> {
  const source = `
    SELECT *, ${DISTANCE} AS distance FROM instructor_profiles
    WHERE public_lat BETWEEN $10 AND $11 AND public_lng BETWEEN $12 AND $13`;
  return defineStatement(
    name,
    `${buildSelectSql(source, sortKey)} ORDER BY ${order}, distance, id LIMIT $9`,
  );
}

// The planner cannot tell a city from an empty area, and would sort the whole box. A limit that it
// cannot evaluate makes it prefer the index's nearest-first scan, which stops once a page is full.
const NEAREST_FIRST_SOURCE = `
  SELECT *, ${DISTANCE} AS distance FROM instructor_profiles
  WHERE verify_status = 'verified' AND position <@ cube_enlarge($1, $10, 3)
  ORDER BY distance LIMIT (SELECT NULL::bigint)`;

const STATEMENTS: Record<SearchSort, Statement<Candidate>> = {
  // Bases are rounded, so distances tie. The index cannot order by id, hence WITH TIES.
  distance: defineStatement(
    'search_by_distance',
    `SELECT * FROM (
       ${buildSelectSql(NEAREST_FIRST_SOURCE, buildSortKey())}
       ORDER BY distance FETCH FIRST $9 ROWS WITH TIES) AS nearest
     ORDER BY "distanceKm", id LIMIT $9`,
  ),
  price: defineSortedStatement(
    'search_by_price',
    'price_per_hour_pence',
    buildSortKey('price_per_hour_pence'),
  ),
  rating: defineSortedStatement(
    'search_by_rating',
    'rating_avg DESC, review_count DESC',
    buildSortKey('-rating_avg', '-review_count'),
  ),
};

function getBoundingBox(
  { lat, lng }: Coordinates,
  radiusKm: number,
): [south: number, north: number, west: number, east: number] {
  const latSpan = (BOUNDING_BOX_MARGIN * radiusKm) / KM_PER_DEGREE;
  const lngSpan = latSpan / Math.cos((lat * Math.PI) / 180);
  return [lat - latSpan, lat + latSpan, lng - lngSpan, lng + lngSpan];
}

/** Returns up to `limit` candidates that sort after `after`. */
export function listCandidates(
  database: Database,
  query: SearchQuery,
  { now, after, limit }: { now: Instant; after: Keyset; limit: number },
): Promise<Candidate[]> {
  const maxDistanceKm = Math.max(query.radiusKm, LIMITS.maxRadiusKm);
  return database.query(STATEMENTS[query.sort], [
    `(${toEarthPoint(query).join(',')})`,
    query.radiusKm,
    toLondonDate(now),
    query.gearbox,
    query.type,
    query.minRating ?? 0,
    after.sortKey,
    after.id,
    limit,
    ...(query.sort === 'distance' ? [maxDistanceKm] : getBoundingBox(query, maxDistanceKm)),
  ]);
}
