import type { LessonPackage, Role } from '@kerbside/core';

export function getCounterpartName(lessonPackage: LessonPackage, viewer: Role): string {
  return viewer === 'learner' ? lessonPackage.instructorName : lessonPackage.learnerName;
}

export function getHoursTaken({ hoursUsed, hoursBooked }: LessonPackage): number {
  return hoursUsed - hoursBooked;
}
