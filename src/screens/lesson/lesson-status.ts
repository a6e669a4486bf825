import {
  getEffectiveStatus,
  getFirstName,
  getLessonEnd,
  getOtherRole,
  getRespondent,
  SECOND_MS,
  toBookingState,
  toInstant,
  type Booking,
  type BookingStatus,
  type Instant,
  type Role,
} from '@kerbside/core';

import type { Tone } from '@/theme/colors';

/** How often a screen re-evaluates the rules that depend on the time. Countdowns tick separately. */
export const RULE_REFRESH_INTERVAL_MS = 10 * SECOND_MS;

/** A booking as one party sees it at one instant. */
export interface LessonView {
  booking: Booking;
  viewer: Role;
  now: Instant;
}

interface StatusBadge {
  label: string;
  tone: Tone;
}

/** A request, suggestion or move that has not been answered. */
export interface OpenProposal {
  kind: 'request' | 'suggestion' | 'move';
  startAt: string;
  respondBy: string;
  respondent: Role;
}

const BADGES_BY_STATUS: Record<BookingStatus, StatusBadge> = {
  requested: { label: 'Requested', tone: 'warning' },
  suggested: { label: 'New time suggested', tone: 'info' },
  accepted: { label: 'Confirmed', tone: 'success' },
  declined: { label: 'Declined', tone: 'danger' },
  expired: { label: 'Expired', tone: 'neutral' },
  cancelled: { label: 'Cancelled', tone: 'danger' },
  completed: { label: 'Completed', tone: 'success' },
  no_show: { label: 'No-show', tone: 'danger' },
};

const RESPONDENT_BADGES: Record<OpenProposal['kind'], StatusBadge> = {
  request: { label: 'Needs your answer', tone: 'warning' },
  suggestion: BADGES_BY_STATUS.suggested,
  move: { label: 'Move requested', tone: 'info' },
};

export function getStatusBadge(booking: Pick<Booking, 'status' | 'cancelledLate'>): StatusBadge {
  const badge = BADGES_BY_STATUS[booking.status];
  return booking.cancelledLate ? { ...badge, label: 'Cancelled late' } : badge;
}

export function getCurrentStatus(booking: Booking, now: Instant): BookingStatus {
  return getEffectiveStatus(toBookingState(booking), now);
}

export function isConfirmedFutureLesson(booking: Booking, now: Instant): boolean {
  return booking.status === 'accepted' && now < toInstant(booking.startAt);
}

/** Whether the booking closed without a lesson taking place or being missed. */
export function isAborted(status: BookingStatus): boolean {
  return status === 'declined' || status === 'expired' || status === 'cancelled';
}

export function getCounterpart(booking: Booking, viewer: Role): Booking[Role] {
  return booking[getOtherRole(viewer)];
}

export function getOpenProposal(booking: Booking, now: Instant): OpenProposal | null {
  const { startAt, respondBy, suggestedStartAt, moveStartAt, moveRespondBy } = booking;
  const respondent = getRespondent(toBookingState(booking), now);
  if (!respondent) return null;
  if (moveStartAt && moveRespondBy) {
    return { kind: 'move', startAt: moveStartAt, respondBy: moveRespondBy, respondent };
  }
  return suggestedStartAt
    ? { kind: 'suggestion', startAt: suggestedStartAt, respondBy, respondent }
    : { kind: 'request', startAt, respondBy, respondent };
}

/** Refines `getStatusBadge` with whose answer is awaited and whether the lesson has begun. */
export function getLessonBadge({ booking, viewer, now }: LessonView): StatusBadge {
  const proposal = getOpenProposal(booking, now);
  if (proposal?.respondent === viewer) return RESPONDENT_BADGES[proposal.kind];
  if (proposal) {
    return {
      label: `Waiting for ${getFirstName(booking[proposal.respondent].name)}`,
      tone: 'warning',
    };
  }
  const status = getCurrentStatus(booking, now);
  if (status === 'accepted' && now >= getLessonEnd(booking))
    return { label: 'Ended', tone: 'neutral' };
  if (status === 'accepted' && now >= toInstant(booking.startAt)) {
    return { label: 'In progress', tone: 'success' };
  }
  return getStatusBadge({ ...booking, status });
}
