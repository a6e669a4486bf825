import type { PublicInstructor } from '@kerbside/core';
import { defineStatement } from '../database/database.ts';
import { PHOTO_URL_SQL } from '../uploads/upload-url.ts';

/** Only approved and rounded values: never the draft, the base postcode or the exact base. */
export const SUMMARY_COLUMNS = `
  user_id AS id, approved_name AS name, ${PHOTO_URL_SQL} AS "photoUrl", approved_type AS type,
  approved_sponsor_school AS "sponsorSchool", gearbox, rating_avg AS "ratingAvg",
  review_count AS "reviewCount", price_per_hour_pence AS "pricePerHourPence", town,
  public_lat AS lat, public_lng AS lng, radius_km AS "radiusKm"`;

/** Core's `isBookable` as SQL, so that it applies before paging. `today` is a London date. */
export function buildBookableCondition(today: string): string {
  return `verify_status = 'verified' AND approved_badge_expiry >= ${today} AND rules <> '[]'`;
}

export const publicProfileStatement = defineStatement<PublicInstructor>(
  'get_public_profile',
  `SELECT ${SUMMARY_COLUMNS}, bio, car, package_prices AS "packagePrices",
     star_counts AS "starCounts"
   FROM instructor_profiles
   WHERE user_id = $1 AND ${buildBookableCondition('$2')}`,
);
