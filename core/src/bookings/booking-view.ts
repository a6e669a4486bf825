import type { Booking } from '../api/schemas/bookings.ts';
import { getOutcode } from '../geo/distance.ts';
import { formatPrice } from '../money/format-money.ts';
import { formatPackageName } from '../packages/format-package.ts';
import type { PackageRecord } from '../packages/package.ts';
import { DELETED_USER_NAMES, type Role } from '../roles.ts';
import { toInstant, toInstantOrNull, toIso, toIsoOrNull } from '../time/instant.ts';
import type { BookingRecord, BookingState } from './booking.ts';

/** The rows joined to a booking. A null `name` means a deleted account. */
export interface BookingRelations {
  learner: { name: string | null; phone: string | null; hasProvisionalLicence: boolean | null };
  /** `name` is the approved name. */
  instructor: { name: string | null; phone: string | null; photoUrl: string | null };
  lessonPackage: Pick<PackageRecord, 'hours' | 'pricePence'> | null;
  reviewStars: number | null;
}

function toPickupView(booking: BookingRecord, viewer: Role): Booking['pickup'] {
  if (booking.pickupPostcode === null || booking.pickupDistanceKm === null) return null;
  const isAddressVisible = viewer === 'learner' || booking.status === 'accepted';
  return {
    outcode: getOutcode(booking.pickupPostcode),
    distanceKm: booking.pickupDistanceKm,
    label: isAddressVisible ? booking.pickupLabel : null,
    address: isAddressVisible ? booking.pickupAddress : null,
    postcode: isAddressVisible ? booking.pickupPostcode : null,
  };
}

/** Projects a booking for the API. Contact details are null unless its status is `accepted`. */
export function toBookingView(
  booking: BookingRecord,
  relations: BookingRelations,
  viewer: Role,
): Booking {
  const { learner, instructor, lessonPackage } = relations;
  const isPhoneVisible = booking.status === 'accepted';
  return {
    id: booking.id,
    learnerId: booking.learnerId,
    instructorId: booking.instructorId,
    packageId: booking.packageId,
    placeId: viewer === 'learner' ? booking.placeId : null,
    status: booking.status,
    startAt: toIso(booking.startAt),
    durationMin: booking.durationMin,
    pricePence: booking.pricePence,
    valuePence: booking.valuePence,
    respondBy: toIso(booking.respondBy),
    suggestedStartAt: toIsoOrNull(booking.suggestedStartAt),
    moveStartAt: toIsoOrNull(booking.moveStartAt),
    moveRequestedBy: booking.moveRequestedBy,
    moveRespondBy: toIsoOrNull(booking.moveRespondBy),
    note: booking.note,
    gearbox: booking.gearbox,
    declineReason: booking.declineReason,
    cancelReason: booking.cancelReason,
    cancelledLate: booking.cancelledLate,
    closedAt: toIsoOrNull(booking.closedAt),
    closedBy: booking.closedBy,
    createdAt: toIso(booking.createdAt),
    pickup: toPickupView(booking, viewer),
    learner: {
      name: learner.name ?? DELETED_USER_NAMES.learner,
      isDeleted: learner.name === null,
      phone: isPhoneVisible ? learner.phone : null,
      hasProvisionalLicence: learner.hasProvisionalLicence,
    },
    instructor: {
      name: instructor.name ?? DELETED_USER_NAMES.instructor,
      isDeleted: instructor.name === null,
      phone: isPhoneVisible ? instructor.phone : null,
      photoUrl: instructor.photoUrl,
    },
    package: lessonPackage && {
      hours: lessonPackage.hours,
      pricePence: lessonPackage.pricePence,
      isFirstLesson: booking.startsPackage,
    },
    reviewStars: relations.reviewStars,
  };
}

/** Converts an API booking to the form that the rule functions take. */
export function toBookingState(booking: Booking): BookingState {
  return {
    status: booking.status,
    startAt: toInstant(booking.startAt),
    durationMin: booking.durationMin,
    respondBy: toInstant(booking.respondBy),
    suggestedStartAt: toInstantOrNull(booking.suggestedStartAt),
    moveStartAt: toInstantOrNull(booking.moveStartAt),
    moveRequestedBy: booking.moveRequestedBy,
    moveRespondBy: toInstantOrNull(booking.moveRespondBy),
    closedAt: toInstantOrNull(booking.closedAt),
    closedBy: booking.closedBy,
  };
}

/** '£60.00', '10 hour package, £380.00' or 'Package lesson, worth £38.00' */
export function formatBookingValue(booking: Pick<Booking, 'package' | 'valuePence'>): string {
  if (!booking.package) return formatPrice(booking.valuePence);
  return booking.package.isFirstLesson
    ? `${formatPackageName(booking.package)}, ${formatPrice(booking.package.pricePence)}`
    : `Package lesson, worth ${formatPrice(booking.valuePence)}`;
}

export function canReviewBooking(booking: Booking): boolean {
  return (
    booking.status === 'completed' && booking.reviewStars === null && !booking.instructor.isDeleted
  );
}
