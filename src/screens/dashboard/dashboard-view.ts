import {
  formatCount,
  formatDate,
  formatShortPrice,
  hasCancellationNotice,
  sumLessons,
  toBookingState,
  toLondonDate,
  type Booking,
  type Dashboard,
  type Instant,
} from '@kerbside/core';

import { getOpenProposal } from '@/screens/lesson/lesson-status';

/** Drops what has lapsed since `dashboard` was fetched, which offline can be days ago. */
export function getCurrentDashboard(dashboard: Dashboard, now: Instant): Dashboard {
  const date = toLondonDate(now);
  const isOpen = (booking: Booking): boolean => getOpenProposal(booking, now) !== null;
  const lessons = dashboard.nextLesson
    ? [...dashboard.today, dashboard.nextLesson]
    : dashboard.today;
  return {
    requests: dashboard.requests.filter(isOpen),
    awaitingLearner: dashboard.awaitingLearner.filter(isOpen),
    today: lessons.filter(({ startAt }) => toLondonDate(startAt) === date),
    nextLesson: lessons.find(({ startAt }) => toLondonDate(startAt) > date) ?? null,
    toMark: dashboard.toMark,
    cancelled: dashboard.cancelled.filter((booking) =>
      hasCancellationNotice(toBookingState(booking), 'instructor', now),
    ),
  };
}

/** 'Thursday 7 January · 3 lessons, £158 today' */
export function formatDaySummary(lessonsToday: readonly Booking[], now: Instant): string {
  const date = formatDate(toLondonDate(now), 'long');
  const { lessonCount, valuePence } = sumLessons(lessonsToday);
  if (lessonCount === 0) return date;
  return `${date} · ${formatCount(lessonCount, 'lesson')}, ${formatShortPrice(valuePence)} today`;
}
