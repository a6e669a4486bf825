import { router, type Href } from 'expo-router';

import { getBookAgainHref, getBookingHref } from '@/screens/booking/booking-href';
import { getCurrentStatus, isAborted, type LessonView } from '@/screens/lesson/lesson-status';

/** From a pushed screen, `navigate` would stack a second set of tabs. */
export function openSearch(): void {
  if (router.canDismiss()) router.dismissTo('/learner/search');
  else router.navigate('/learner/search');
}

export function getRateSkillsHref(bookingId: string): Href {
  return { pathname: '/instructor/rate/[bookingId]', params: { bookingId } };
}

/** After an aborted booking the learner chooses a new time, and asks again for a refused package. */
export function getRebookingHref({ booking, now }: Pick<LessonView, 'booking' | 'now'>): Href {
  const status = getCurrentStatus(booking, now);
  if (!isAborted(status)) return getBookAgainHref(booking);
  const { instructorId, durationMin, placeId, gearbox } = booking;
  // A cancelled first lesson may belong to an active package, which must not be bought twice.
  const isPackageRefused = booking.package?.isFirstLesson && status !== 'cancelled';
  const packageHours = isPackageRefused ? booking.package?.hours : undefined;
  return getBookingHref(instructorId, { durationMin, placeId, gearbox, packageHours });
}
