import {
  toBookingView,
  type Booking,
  type BookingRecord,
  type BookingRelations,
  type PackageRecord,
  type Role,
} from '@kerbside/core';
import { defineStatement, type Statement } from '../database/database.ts';
import { toInstantSql } from '../database/sql.ts';
import { PHOTO_URL_SQL } from '../uploads/upload-url.ts';
import { OPEN_BOOKING_CONDITION } from './booking-row.ts';

/** A booking with everything that its rules, its API view and its notifications need. */
export interface JoinedBooking extends BookingRecord, BookingRelations {
  lessonPackage: PackageRecord | null;
}

/** Selects the `learner` and `instructor` relations, given SQL expressions for their ids. */
export function buildPartyColumns(learnerId: string, instructorId: string): string {
  return `
    (SELECT json_build_object(
       'name', name, 'phone', phone, 'hasProvisionalLicence', has_provisional_licence)
     FROM users WHERE users.id = ${learnerId}) AS learner,
    (SELECT json_build_object(
       'name', approved_name, 'phone', phone,
       'photoUrl', ${PHOTO_URL_SQL})
     FROM users LEFT JOIN instructor_profiles ON user_id = users.id
     WHERE users.id = ${instructorId}) AS instructor`;
}

/** Selects the `lessonPackage` relation, given an SQL expression for its id. */
export function buildPackageColumn(packageId: string): string {
  return `
    (SELECT json_build_object(
       'id', id, 'learnerId', learner_id, 'instructorId', instructor_id, 'hours', hours,
       'pricePence', price_pence, 'hoursUsed', hours_used, 'status', status,
       'createdAt', ${toInstantSql('created_at')})
     FROM packages WHERE packages.id = ${packageId}) AS "lessonPackage"`;
}

/**
 * Selects a `JoinedBooking` from a `bookings` row with the alias `booking`. `fixedIds` holds the
 * parameter of a party that all rows share, which is then read once.
 */
export function buildBookingColumns(fixedIds: Partial<Record<Role, string>> = {}): string {
  const { learner = 'booking.learner_id', instructor = 'booking.instructor_id' } = fixedIds;
  return `
    booking.id, learner_id AS "learnerId", instructor_id AS "instructorId",
    package_id AS "packageId", starts_package AS "startsPackage", status,
    start_at AS "startAt", duration_min AS "durationMin",
    price_pence AS "pricePence", value_pence AS "valuePence", note, gearbox,
    place_id AS "placeId", pickup_label AS "pickupLabel", pickup_address AS "pickupAddress",
    pickup_postcode AS "pickupPostcode", pickup_distance_km AS "pickupDistanceKm",
    respond_by AS "respondBy", suggested_start_at AS "suggestedStartAt",
    move_start_at AS "moveStartAt", move_requested_by AS "moveRequestedBy",
    move_respond_by AS "moveRespondBy", decline_reason AS "declineReason",
    cancel_reason AS "cancelReason", cancelled_late AS "cancelledLate",
    accepted_at AS "acceptedAt", closed_at AS "closedAt", closed_by AS "closedBy",
    calendar_sequence AS "calendarSequence", created_at AS "createdAt",
    ${buildPartyColumns(learner, instructor)},
    ${buildPackageColumn('booking.package_id')},
    CASE WHEN status = 'completed'
      THEN (SELECT stars FROM reviews WHERE booking_id = booking.id) END AS "reviewStars"`;
}

/** Defines one statement for each role, so that each can use the index on its own user column. */
export function defineRoleStatements<Row>(
  name: string,
  buildText: (role: Role) => string,
): Record<Role, Statement<Row>> {
  return {
    learner: defineStatement(`${name}_of_learner`, buildText('learner')),
    instructor: defineStatement(`${name}_of_instructor`, buildText('instructor')),
  };
}

export const getBookingStatement = defineStatement<JoinedBooking>(
  'get_booking',
  `SELECT ${buildBookingColumns()} FROM bookings AS booking WHERE id = $1`,
);

export const listOpenBookingsStatements = defineRoleStatements<JoinedBooking>(
  'list_open_bookings',
  (role) => `
    SELECT ${buildBookingColumns({ [role]: '$1' })} FROM bookings AS booking
    WHERE ${role}_id = $1 AND ${OPEN_BOOKING_CONDITION} ORDER BY start_at`,
);

/** True if the instructor has ever accepted the learner. The arguments are SQL expressions. */
export function buildReturningLearnerCondition(learnerId: string, instructorId: string): string {
  return `EXISTS (
    SELECT FROM students
    WHERE students.instructor_id = ${instructorId} AND students.learner_id = ${learnerId})`;
}

export function toJoinedBookingView(booking: JoinedBooking, viewer: Role): Booking {
  return toBookingView(booking, booking, viewer);
}
