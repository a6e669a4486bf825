import { DAY_MS, toIso, type Booking } from '@kerbside/core';

/** Monday 11 January 2027, 09:00 in London. */
export const NOW = Date.parse('2027-01-11T09:00:00Z');
export const START_AT = NOW + 3 * DAY_MS;

/** An accepted one-hour lesson at `START_AT`. */
export function createBooking(overrides: Partial<Booking> = {}): Booking {
  return {
    id: 'booking',
    learnerId: 'learner',
    instructorId: 'instructor',
    packageId: null,
    placeId: 'place',
    status: 'accepted',
    startAt: toIso(START_AT),
    durationMin: 60,
    pricePence: 4000,
    valuePence: 4000,
    respondBy: toIso(NOW + DAY_MS),
    suggestedStartAt: null,
    moveStartAt: null,
    moveRequestedBy: null,
    moveRespondBy: null,
    note: null,
    gearbox: null,
    declineReason: null,
    cancelReason: null,
    cancelledLate: false,
    closedAt: null,
    closedBy: null,
    createdAt: toIso(NOW),
    pickup: null,
    learner: { name: 'Maya Patel', isDeleted: false, phone: null, hasProvisionalLicence: true },
    instructor: { name: 'Sam Okafor', isDeleted: false, phone: null, photoUrl: null },
    package: null,
    reviewStars: null,
    ...overrides,
  };
}
