import { hasHoursFor, type CreateBookingBody, type LessonPackage } from '@kerbside/core';

/** `packageId` deducts from a package, `packageHours` starts one, and neither is a single lesson. */
export type Payment = Pick<CreateBookingBody, 'packageId' | 'packageHours'>;

export const SINGLE_LESSON: Payment = {};

/** Returns the oldest active package that covers the lesson, or failing that any active one. */
export function findPackageToUse(
  newestFirst: readonly LessonPackage[],
  durationMin: number,
): LessonPackage | undefined {
  const activePackages = newestFirst.filter(({ status }) => status === 'active');
  return activePackages.findLast((item) => hasHoursFor(item, durationMin)) ?? activePackages[0];
}
