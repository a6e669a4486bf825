import { toIso, toIsoOrNull, type PackageRecord } from '@kerbside/core';
import { defineStatement } from '../database/database.ts';
import type { BookingRow } from './booking-row.ts';

export interface RequestIdentity {
  idempotencyKey: string | null;
  requestHash: string | null;
}

type ColumnValues<Row> = Record<string, (row: Row) => unknown>;

/** The columns that a transition may change. */
const MUTABLE_COLUMNS: ColumnValues<BookingRow> = {
  status: (row) => row.status,
  start_at: (row) => toIso(row.startAt),
  respond_by: (row) => toIso(row.respondBy),
  suggested_start_at: (row) => toIsoOrNull(row.suggestedStartAt),
  move_start_at: (row) => toIsoOrNull(row.moveStartAt),
  move_requested_by: (row) => row.moveRequestedBy,
  move_respond_by: (row) => toIsoOrNull(row.moveRespondBy),
  decline_reason: (row) => row.declineReason,
  cancel_reason: (row) => row.cancelReason,
  cancelled_late: (row) => row.cancelledLate,
  accepted_at: (row) => toIsoOrNull(row.acceptedAt),
  closed_at: (row) => toIsoOrNull(row.closedAt),
  closed_by: (row) => row.closedBy,
  calendar_sequence: (row) => row.calendarSequence,
  held: (row) => row.held,
  deadline_at: (row) => toIsoOrNull(row.deadlineAt),
  remind_at: (row) => toIsoOrNull(row.remindAt),
};

const ALL_COLUMNS: ColumnValues<BookingRow & RequestIdentity> = {
  id: (row) => row.id,
  learner_id: (row) => row.learnerId,
  instructor_id: (row) => row.instructorId,
  package_id: (row) => row.packageId,
  starts_package: (row) => row.startsPackage,
  duration_min: (row) => row.durationMin,
  price_pence: (row) => row.pricePence,
  value_pence: (row) => row.valuePence,
  note: (row) => row.note,
  gearbox: (row) => row.gearbox,
  place_id: (row) => row.placeId,
  pickup_label: (row) => row.pickupLabel,
  pickup_address: (row) => row.pickupAddress,
  pickup_postcode: (row) => row.pickupPostcode,
  pickup_distance_km: (row) => row.pickupDistanceKm,
  created_at: (row) => toIso(row.createdAt),
  idempotency_key: (row) => row.idempotencyKey,
  request_hash: (row) => row.requestHash,
  ...MUTABLE_COLUMNS,
};

function listPlaceholders(columns: object, firstNumber: number): string[] {
  return Object.keys(columns).map((_, index) => `$${firstNumber + index}`);
}

/** In the order of `listInsertValues`. */
export const INSERT_COLUMN_NAMES = Object.keys(ALL_COLUMNS);

export const insertBookingStatement = defineStatement(
  'insert_booking',
  `INSERT INTO bookings (${INSERT_COLUMN_NAMES}) VALUES (${listPlaceholders(ALL_COLUMNS, 1)})`,
);

export function listInsertValues(row: BookingRow & RequestIdentity): unknown[] {
  return Object.values(ALL_COLUMNS).map((getValue) => getValue(row));
}

export const updateBookingStatement = defineStatement(
  'update_booking',
  `UPDATE bookings SET (${Object.keys(MUTABLE_COLUMNS)}) = (${listPlaceholders(MUTABLE_COLUMNS, 2)})
   WHERE id = $1`,
);

export function listUpdateValues(row: BookingRow): unknown[] {
  return [row.id, ...Object.values(MUTABLE_COLUMNS).map((getValue) => getValue(row))];
}

export const upsertPackageStatement = defineStatement(
  'upsert_package',
  `INSERT INTO packages
     (id, learner_id, instructor_id, hours, price_pence, hours_used, status, created_at)
   VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
   ON CONFLICT (id) DO UPDATE SET hours_used = excluded.hours_used, status = excluded.status`,
);

export function listPackageValues(record: PackageRecord): unknown[] {
  const { id, learnerId, instructorId, hours, pricePence, hoursUsed, status, createdAt } = record;
  return [id, learnerId, instructorId, hours, pricePence, hoursUsed, status, toIso(createdAt)];
}
