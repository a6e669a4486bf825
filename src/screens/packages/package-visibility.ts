import type { LessonPackage } from '@kerbside/core';

/** A package that was never accepted has no balance; its first lesson's card represents it. */
export function isPackageVisible(lessonPackage: LessonPackage): boolean {
  return lessonPackage.wasAccepted;
}

/** Current means that the package has hours left to book, or booked lessons still to come. */
export function isPackageCurrent({ status, hoursBooked }: LessonPackage): boolean {
  return status === 'active' || (status === 'used' && hoursBooked > 0);
}
