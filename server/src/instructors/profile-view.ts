import {
  getSubmissionState,
  type Instant,
  type InstructorProfile,
  type SubmissionSource,
} from '@kerbside/core';
import { defineStatement } from '../database/database.ts';
import { getPhotoUrl, getUploadUrl } from '../uploads/upload-url.ts';

type DerivedField = 'photoUrl' | 'badgeImageUrl' | 'renewalStatus' | 'hasUnsubmittedChanges';

export interface ProfileRow extends Omit<InstructorProfile, DerivedField>, SubmissionSource {
  photoUploadId: string | null;
}

export const getProfileStatement = defineStatement<ProfileRow>(
  'get_own_instructor_profile',
  `SELECT user_id AS "userId", users.name, draft_type AS type,
     draft_sponsor_school AS "sponsorSchool", gearbox, car, bio, photo_upload_id AS "photoUploadId",
     draft_badge_number AS "badgeNumber", draft_badge_expiry AS "badgeExpiry",
     draft_badge_upload_id AS "badgeUploadId", verify_status AS "verifyStatus",
     reject_reason AS "rejectReason", approved_badge_expiry AS "approvedBadgeExpiry",
     base_postcode AS "basePostcode", town_id AS "townId", town, base_lat AS "baseLat",
     base_lng AS "baseLng", radius_km AS "radiusKm", price_per_hour_pence AS "pricePerHourPence",
     package_prices AS "packagePrices", rules, rating_avg AS "ratingAvg",
     review_count AS "reviewCount",
     (SELECT json_build_object('status', status, 'name', name, 'type', type,
        'sponsorSchool', sponsor_school, 'badgeNumber', badge_number,
        'badgeExpiry', badge_expiry, 'badgeUploadId', badge_upload_id)
      FROM badge_submissions WHERE instructor_id = $1
      ORDER BY sequence DESC LIMIT 1) AS "latestSubmission"
   FROM instructor_profiles JOIN users ON users.id = user_id
   WHERE user_id = $1`,
);

export function toProfileView(row: ProfileRow, now: Instant): InstructorProfile {
  const { photoUploadId, badgeUploadId, latestSubmission, ...fields } = row;
  return {
    ...fields,
    ...getSubmissionState(row, now),
    photoUrl: getPhotoUrl(photoUploadId),
    badgeImageUrl: badgeUploadId && getUploadUrl('badge', badgeUploadId),
  };
}
