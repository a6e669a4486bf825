import type { BookingState, BookingStatus } from '../bookings/booking.ts';
import { getPackageShare, type PackageHours } from '../money/prices.ts';
import { Refusal } from '../refusal.ts';
import type { Instant } from '../time/instant.ts';

export const PACKAGE_STATUSES = ['requested', 'active', 'used', 'declined', 'cancelled'] as const;
export type PackageStatus = (typeof PACKAGE_STATUSES)[number];

export interface PackageRecord {
  id: string;
  learnerId: string;
  instructorId: string;
  hours: PackageHours;
  pricePence: number;
  /** A multiple of 0.5. Hours are deducted when a lesson is requested. */
  hoursUsed: number;
  status: PackageStatus;
  createdAt: Instant;
}

export const PACKAGE_HOURS_MESSAGE = 'Not enough package hours';

export type PackageBalance = Pick<PackageRecord, 'hours' | 'hoursUsed' | 'pricePence'>;

/** While `requested`, a package's status follows that of its first lesson. */
const STATUS_BY_FIRST_LESSON: Partial<Record<BookingStatus, PackageStatus>> = {
  accepted: 'active',
  declined: 'declined',
  expired: 'cancelled',
  cancelled: 'cancelled',
};

/** Open means accepted by the instructor and not closed since. */
export function isPackageOpen({ status }: Pick<PackageRecord, 'status'>): boolean {
  return status === 'active' || status === 'used';
}

export function getHoursLeft({ hours, hoursUsed }: PackageBalance): number {
  return hours - hoursUsed;
}

export function getUnusedValue(lessonPackage: PackageBalance): number {
  return getPackageShare(lessonPackage, getHoursLeft(lessonPackage) * 60);
}

export function hasHoursFor(lessonPackage: PackageBalance, durationMin: number): boolean {
  return getHoursLeft(lessonPackage) >= durationMin / 60;
}

/** The shortest lesson is one hour, so a remainder of half an hour cannot be booked. */
export function leavesUnusableRemainder(
  lessonPackage: PackageBalance,
  durationMin: number,
): boolean {
  return getHoursLeft(lessonPackage) - durationMin / 60 === 0.5;
}

export function deductPackageHours(
  lessonPackage: PackageRecord,
  durationMin: number,
): PackageRecord {
  if (!isPackageOpen(lessonPackage)) {
    throw new Refusal('invalid_state', 'This package is not active', 'packageId');
  }
  if (!hasHoursFor(lessonPackage, durationMin)) {
    throw new Refusal('package_hours', PACKAGE_HOURS_MESSAGE, 'packageId');
  }
  const hoursUsed = lessonPackage.hoursUsed + durationMin / 60;
  return {
    ...lessonPackage,
    hoursUsed,
    status: hoursUsed === lessonPackage.hours ? 'used' : 'active',
  };
}

/** Returns the package after one of its lessons changed to `booking.status`. */
export function updatePackageForBooking(
  lessonPackage: PackageRecord,
  booking: Pick<BookingState, 'status' | 'durationMin'>,
  restoresHours: boolean,
): PackageRecord {
  let { status, hoursUsed } = lessonPackage;
  if (status === 'requested') status = STATUS_BY_FIRST_LESSON[booking.status] ?? status;
  if (restoresHours) {
    hoursUsed -= booking.durationMin / 60;
    if (status === 'used') status = 'active';
  }
  return { ...lessonPackage, status, hoursUsed };
}

export function closePackage(lessonPackage: PackageRecord, liveLessonCount: number): PackageRecord {
  if (liveLessonCount > 0) {
    throw new Refusal('invalid_state', 'Cancel or finish this package’s lessons before closing it');
  }
  if (!isPackageOpen(lessonPackage)) {
    throw new Refusal('invalid_state', 'This package is already closed');
  }
  return { ...lessonPackage, status: 'cancelled' };
}
