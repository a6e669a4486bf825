import {
  canReviewBooking,
  formatDate,
  getLessonTab,
  toBookingState,
  toInstant,
  toLondonDate,
  WEEK_MS,
  type Booking,
  type Instant,
  type LessonTab,
} from '@kerbside/core';

import { getOpenProposal } from '@/screens/lesson/lesson-status';

type BookingsByTab = Record<LessonTab, Booking[]>;

type LessonListItem =
  { type: 'lesson'; key: string; booking: Booking } | { type: 'month'; key: string; title: string };

function compareByStart(first: Booking, second: Booking): number {
  return toInstant(first.startAt) - toInstant(second.startAt);
}

/** Suggestions to answer come first, then unanswered requests, then closed ones. */
function getRequestRank(booking: Booking, now: Instant): number {
  const proposal = getOpenProposal(booking, now);
  if (!proposal) return 2;
  return proposal.respondent === 'learner' ? 0 : 1;
}

export function groupBookingsByTab(bookings: readonly Booking[], now: Instant): BookingsByTab {
  const groups: BookingsByTab = { upcoming: [], requests: [], past: [] };
  for (const booking of [...bookings].sort(compareByStart)) {
    groups[getLessonTab(toBookingState(booking), 'learner', now)].push(booking);
  }
  groups.requests.sort(
    (first, second) =>
      getRequestRank(first, now) - getRequestRank(second, now) || compareByStart(first, second),
  );
  groups.past.reverse();
  return groups;
}

/** Past can span years, so its lessons are listed under month headings. */
export function buildListItems(bookings: readonly Booking[], tab: LessonTab): LessonListItem[] {
  const items: LessonListItem[] = [];
  let previousMonth: string | undefined;
  for (const booking of bookings) {
    const date = toLondonDate(booking.startAt);
    const month = date.slice(0, 7);
    if (tab === 'past' && month !== previousMonth) {
      items.push({ type: 'month', key: month, title: formatDate(date, 'monthYear') });
    }
    items.push({ type: 'lesson', key: booking.id, booking });
    previousMonth = month;
  }
  return items;
}

/** `pastBookings` must be ordered latest first. */
export function findLatestCompleted(pastBookings: readonly Booking[]): Booking | undefined {
  return pastBookings.find(
    ({ status, instructor }) => status === 'completed' && !instructor.isDeleted,
  );
}

/** A review is prompted for a week after completion. Past offers it for as long as it is missing. */
export function shouldPromptReview(booking: Booking, now: Instant): boolean {
  return (
    canReviewBooking(booking) && now < toInstant(booking.closedAt ?? booking.startAt) + WEEK_MS
  );
}
