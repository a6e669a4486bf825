import type { PackageRecord, RequestContext, RequestUsage } from '@kerbside/core';
import { defineStatement } from '../database/database.ts';
import {
  buildPackageColumn,
  buildPartyColumns,
  buildReturningLearnerCondition,
} from './booking-select.ts';
import type { BookingParties } from './booking-transaction.ts';

interface RequestContextRow extends BookingParties, RequestUsage {
  profile: RequestContext['instructor'] | null;
  place: RequestContext['place'];
  lessonPackage: PackageRecord | null;
  /** The booking that an earlier request with the same idempotency key created. */
  previousRequest: { bookingId: string; requestHash: string } | null;
  requestCountInLastHour: number;
}

const IS_OPEN_REQUEST = `status IN ('requested', 'suggested') AND respond_by > $6`;
const IS_FROM_NEW_LEARNER = `NOT ${buildReturningLearnerCondition('request.learner_id', 'request.instructor_id')}`;

/** Parameters: learner id, instructor id, place id, package id, idempotency key, current time. */
export const requestContextStatement = defineStatement<RequestContextRow>(
  'get_request_context',
  `SELECT
     ${buildPartyColumns('$1', '$2')},
     (SELECT json_build_object(
        'verifyStatus', verify_status, 'gearbox', gearbox, 'lat', public_lat, 'lng', public_lng,
        'pricePerHourPence', price_per_hour_pence, 'packagePrices', package_prices)
      FROM instructor_profiles WHERE user_id = $2) AS profile,
     (SELECT json_build_object(
        'learnerId', learner_id, 'label', label, 'address', address, 'postcode', postcode,
        'lat', lat, 'lng', lng)
      FROM places WHERE id = $3) AS place,
     ${buildPackageColumn('$4')},
     (SELECT json_build_object('bookingId', id, 'requestHash', request_hash) FROM bookings
      WHERE learner_id = $1 AND idempotency_key = $5) AS "previousRequest",
     (SELECT count(*) FROM bookings
      WHERE learner_id = $1 AND start_at > $6 AND created_at > $6 - interval '1 hour'
     ) AS "requestCountInLastHour",
     ${buildReturningLearnerCondition('$1', '$2')} AS "isReturningLearner",
     (SELECT email_confirmed_at IS NOT NULL FROM users WHERE id = $1) AS "isEmailConfirmed",
     (SELECT count(*) FROM bookings AS request
      WHERE learner_id = $1 AND instructor_id = $2 AND ${IS_OPEN_REQUEST}) AS "pairCount",
     (SELECT count(*) FROM bookings AS request
      WHERE learner_id = $1 AND ${IS_OPEN_REQUEST} AND ${IS_FROM_NEW_LEARNER}
     ) AS "newInstructorCount",
     (SELECT count(*) FROM bookings AS request
      WHERE instructor_id = $2 AND ${IS_OPEN_REQUEST} AND ${IS_FROM_NEW_LEARNER}
        AND (SELECT email_confirmed_at IS NULL FROM users WHERE id = request.learner_id)
     ) AS "unconfirmedLearnerCount"`,
);
