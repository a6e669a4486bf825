import {
  countDaysBetween,
  formatDateTime,
  formatHours,
  formatMiles,
  getFirstName,
  toLondonDate,
  type Booking,
  type Instant,
  type Role,
} from '@kerbside/core';

import { getCurrentStatus, type LessonView } from './lesson-status';

interface LessonOutcome {
  /** Who closed the booking, and how. */
  summary: string;
  reason: string | null;
}

export function formatPickupAddress(pickup: Booking['pickup']): string | null {
  return pickup?.address ? `${pickup.address}, ${pickup.postcode}` : null;
}

/** 'LS6 · 0.8 mi from your base' */
export function formatPickupDistance(pickup: NonNullable<Booking['pickup']>): string {
  return `${pickup.outcode} · ${formatMiles(pickup.distanceKm)} from your base`;
}

/** 'Today', 'Tomorrow' or 'In 5 days' */
export function formatDaysUntil(startAt: string, now: Instant): string {
  const dayCount = countDaysBetween(toLondonDate(now), toLondonDate(startAt));
  if (dayCount <= 0) return 'Today';
  return dayCount === 1 ? 'Tomorrow' : `In ${dayCount} days`;
}

function getOutcomeSummary({ booking, viewer, now }: LessonView): string | null {
  const { closedBy, suggestedStartAt } = booking;
  const getSubject = (role: Role): string =>
    role === viewer ? 'You' : getFirstName(booking[role].name);
  const packageHoursNote = booking.package
    ? ` It used ${formatHours(booking.durationMin / 60)} of the package.`
    : '';

  switch (getCurrentStatus(booking, now)) {
    case 'declined':
      return closedBy === 'learner' && suggestedStartAt
        ? `${getSubject('learner')} rejected the suggested time, ${formatDateTime(suggestedStartAt)}.`
        : `${getSubject('instructor')} declined this request.`;
    case 'expired':
      return `${getSubject(suggestedStartAt ? 'learner' : 'instructor')} didn’t answer in time.`;
    case 'cancelled':
      if (booking.cancelledLate)
        return `${getSubject('learner')} cancelled within 24 hours of the start.${packageHoursNote}`;
      return closedBy ? `${getSubject(closedBy)} cancelled.` : 'This lesson was cancelled.';
    case 'no_show':
      return `${getSubject('instructor')} marked this lesson as missed.${packageHoursNote}`;
    default:
      return null;
  }
}

/** Explains why no lesson took place. Returns null for a live or completed booking. */
export function getLessonOutcome(view: LessonView): LessonOutcome | null {
  const summary = getOutcomeSummary(view);
  const reason = view.booking.declineReason ?? view.booking.cancelReason;
  return summary ? { summary, reason: reason && `Reason: ${reason}` } : null;
}
