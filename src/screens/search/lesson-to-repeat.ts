import {
  BOOKING_HORIZON_MS,
  getNextWeeklyStart,
  toInstant,
  type Booking,
  type Instant,
} from '@kerbside/core';
import { getCurrentStatus } from '@/screens/lesson/lesson-status';

function isConfirmed({ status }: Booking): boolean {
  return status === 'accepted' || status === 'completed';
}

/**
 * Returns the latest lesson with the learner's current instructor. An open request with them
 * counts, so that the week on offer is one that the learner has not asked for yet.
 */
export function findLessonToRepeat(
  bookings: readonly Booking[],
  now: Instant,
): Booking | undefined {
  const latestFirst = bookings
    .filter(({ instructor }) => !instructor.isDeleted)
    .sort((first, second) => toInstant(second.startAt) - toInstant(first.startAt));
  const instructorId = latestFirst.find(isConfirmed)?.instructorId;
  const lesson = latestFirst.find(
    (booking) =>
      booking.instructorId === instructorId &&
      (isConfirmed(booking) || getCurrentStatus(booking, now) === 'requested'),
  );
  const horizon = now + BOOKING_HORIZON_MS;
  return lesson && getNextWeeklyStart(lesson.startAt, now) <= horizon ? lesson : undefined;
}
