import type { Booking } from '../api/schemas/bookings.ts';
import type { Dashboard, DashboardRequest } from '../api/schemas/dashboard.ts';
import { toBookingView, type BookingRelations } from '../bookings/booking-view.ts';
import type { BookingRecord } from '../bookings/booking.ts';
import { getLessonEnd } from '../bookings/deadlines.ts';
import { getRespondent, getResponseDeadline, isLessonScheduled } from '../bookings/holds.ts';
import { hasCancellationNotice } from '../bookings/lesson-tabs.ts';
import { getOutcode } from '../geo/distance.ts';
import { toIso, type Instant } from '../time/instant.ts';
import { getLondonDayRange, toLondonDate } from '../time/london-calendar.ts';

export type NearbyLesson = Pick<BookingRecord, 'startAt' | 'durationMin' | 'pickupPostcode'>;

export interface DashboardSource extends BookingRecord, BookingRelations {
  isReturningLearner: boolean;
  /** Other accepted lessons by start: at least the last before and first after the requested time. */
  nearbyLessons: NearbyLesson[];
}

function toInstructorView(source: DashboardSource): Booking {
  return toBookingView(source, source, 'instructor');
}

function toAdjacentLesson(lesson: NearbyLesson | undefined): DashboardRequest['lessonBefore'] {
  if (!lesson) return null;
  return {
    startAt: toIso(lesson.startAt),
    endAt: toIso(getLessonEnd(lesson)),
    outcode: lesson.pickupPostcode && getOutcode(lesson.pickupPostcode),
  };
}

function toDashboardRequest(source: DashboardSource): DashboardRequest {
  const requestedStart = source.moveStartAt ?? source.startAt;
  const day = getLondonDayRange(toLondonDate(requestedStart));
  const lessons = source.nearbyLessons.filter(
    ({ startAt }) => startAt >= day.start && startAt < day.end,
  );
  return {
    ...toInstructorView(source),
    isReturningLearner: source.isReturningLearner,
    lessonBefore: toAdjacentLesson(lessons.filter(({ startAt }) => startAt < requestedStart).pop()),
    lessonAfter: toAdjacentLesson(lessons.find(({ startAt }) => startAt > requestedStart)),
  };
}

/** Sorts an instructor's bookings into the dashboard's sections. Other bookings are ignored. */
export function buildDashboard(sources: readonly DashboardSource[], now: Instant): Dashboard {
  const today = getLondonDayRange(toLondonDate(now));
  const byStart = [...sources].sort((first, second) => first.startAt - second.startAt);
  const byDeadline = [...byStart].sort(
    (first, second) => getResponseDeadline(first) - getResponseDeadline(second),
  );
  const accepted = byStart.filter(({ status }) => status === 'accepted');
  const nextLesson = accepted.find(({ startAt }) => startAt >= today.end);
  return {
    requests: byDeadline
      .filter((booking) => getRespondent(booking, now) === 'instructor')
      .map(toDashboardRequest),
    awaitingLearner: byDeadline
      .filter((booking) => getRespondent(booking, now) === 'learner')
      .map(toInstructorView),
    today: byStart
      .filter(
        ({ status, startAt }) =>
          isLessonScheduled(status) && startAt >= today.start && startAt < today.end,
      )
      .map(toInstructorView),
    nextLesson: nextLesson ? toInstructorView(nextLesson) : null,
    toMark: accepted.filter((booking) => getLessonEnd(booking) <= now).map(toInstructorView),
    cancelled: byStart
      .filter(
        (booking) =>
          booking.acceptedAt !== null && hasCancellationNotice(booking, 'instructor', now),
      )
      .map(toInstructorView),
  };
}

export function listDashboardBookings(dashboard: Dashboard): Booking[] {
  return Object.values(dashboard)
    .flat()
    .filter((booking) => booking !== null);
}
