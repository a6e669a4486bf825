import type { DeletionPreview } from '../api/schemas/account.ts';
import { isAwaitingResponse, isBookingLive, type HoldFields } from '../bookings/holds.ts';
import { toPackageView, type PackageSource } from '../packages/package-view.ts';
import { getHoursLeft, isPackageOpen } from '../packages/package.ts';
import type { Instant } from '../time/instant.ts';

export const DELETION_CANCEL_REASON = 'They have deleted their Kerbside account';

export function buildDeletionPreview(
  bookings: readonly HoldFields[],
  packages: readonly PackageSource[],
  now: Instant,
): DeletionPreview {
  const liveBookings = bookings.filter((booking) => isBookingLive(booking, now));
  // Cancelling a live lesson restores its hours before its package is closed.
  const unusedHoursByPackage = packages
    .filter(isPackageOpen)
    .map((source) => getHoursLeft(source) + toPackageView(source, now).hoursBooked)
    .filter((hours) => hours > 0);
  return {
    upcomingLessonCount: liveBookings.filter(({ status }) => status === 'accepted').length,
    openRequestCount: liveBookings.filter(({ status }) => isAwaitingResponse(status)).length,
    activePackageCount: unusedHoursByPackage.length,
    unusedPackageHours: unusedHoursByPackage.reduce((total, hours) => total + hours, 0),
  };
}
