import { defineRoleStatements } from '../bookings/booking-select.ts';
import { OPEN_BOOKING_CONDITION } from '../bookings/booking-row.ts';
import type { PackageSource } from '@kerbside/core';
import { defineStatement } from '../database/database.ts';
import { toInstantSql } from '../database/sql.ts';

const PACKAGE_SELECT = `
  SELECT id, learner_id AS "learnerId", instructor_id AS "instructorId", hours,
    price_pence AS "pricePence", hours_used AS "hoursUsed", status, created_at AS "createdAt",
    (SELECT name FROM users WHERE users.id = learner_id) AS "learnerName",
    (SELECT approved_name FROM instructor_profiles WHERE user_id = instructor_id) AS "instructorName",
    (SELECT true FROM bookings WHERE package_id = packages.id AND accepted_at IS NOT NULL LIMIT 1)
      IS NOT NULL AS "wasAccepted",
    (SELECT coalesce(json_agg(json_build_object(
       'status', status, 'startAt', ${toInstantSql('start_at')}, 'durationMin', duration_min)), '[]')
     FROM bookings WHERE package_id = packages.id AND ${OPEN_BOOKING_CONDITION}) AS lessons
  FROM packages`;

/** Parameters: package id, and the id of a user who must be one of its parties. */
export const getPackageStatement = defineStatement<PackageSource>(
  'get_package',
  `${PACKAGE_SELECT} WHERE id = $1 AND $2 IN (learner_id, instructor_id)`,
);

/** Parameters: user id, and a learner id to filter by or null. */
export const listPackagesStatements = defineRoleStatements<PackageSource>(
  'list_packages',
  (role) => `${PACKAGE_SELECT}
    WHERE ${role}_id = $1 AND ($2::uuid IS NULL OR learner_id = $2)
    ORDER BY created_at DESC, id`,
);
