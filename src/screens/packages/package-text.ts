import {
  formatHours,
  formatPrice,
  getHoursLeft,
  getUnusedValue,
  type LessonPackage,
  type Role,
} from '@kerbside/core';

export function formatPackageName({ hours }: Pick<LessonPackage, 'hours'>): string {
  return `${hours} hour package`;
}

export function getCounterpartName(lessonPackage: LessonPackage, viewer: Role): string {
  return viewer === 'learner' ? lessonPackage.instructorName : lessonPackage.learnerName;
}

export function getHoursTaken({ hoursUsed, hoursBooked }: LessonPackage): number {
  return hoursUsed - hoursBooked;
}

/** '3½ hours unused, worth £133.00' */
export function formatUnusedHours(lessonPackage: LessonPackage): string {
  const value = formatPrice(getUnusedValue(lessonPackage));
  return `${formatHours(getHoursLeft(lessonPackage))} unused, worth ${value}`;
}
