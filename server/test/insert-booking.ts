import { randomUUID } from 'node:crypto';
import { CLEARED_MOVE, DAY_MS, isLessonScheduled, type BookingRecord } from '@kerbside/core';
import { toBookingRow } from '../src/bookings/booking-row.ts';
import { BookingEntity } from '../src/bookings/booking.entity.ts';
import { Database } from '../src/database/database.ts';
import type { TestServer } from './test-server.ts';

type BookingOptions = Partial<BookingRecord> &
  Pick<BookingRecord, 'learnerId' | 'instructorId' | 'startAt'>;

/** Stores a booking in any state without applying the rules. The default is an accepted hour. */
export async function insertBooking(
  server: TestServer,
  options: BookingOptions,
): Promise<BookingRecord> {
  const now = server.clock.now();
  const { status = 'accepted' } = options;
  const booking: BookingRecord = {
    id: randomUUID(),
    status,
    durationMin: 60,
    respondBy: now + DAY_MS,
    suggestedStartAt: null,
    ...CLEARED_MOVE,
    packageId: null,
    startsPackage: false,
    pricePence: 4000,
    valuePence: 4000,
    note: null,
    gearbox: 'manual',
    placeId: null,
    pickupLabel: 'Home',
    pickupAddress: '12 Ash Road',
    pickupPostcode: 'LS6 3HN',
    pickupDistanceKm: 2,
    declineReason: null,
    cancelReason: null,
    cancelledLate: false,
    acceptedAt: isLessonScheduled(status) ? now : null,
    closedAt: null,
    closedBy: null,
    calendarSequence: 0,
    createdAt: now,
    ...options,
  };
  await server.app.get(Database).manager.insert(BookingEntity, toBookingRow(booking, now));
  return booking;
}
