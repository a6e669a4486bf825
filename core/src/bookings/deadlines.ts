import { DAY_MS, HOUR_MS, MINUTE_MS, toInstant, type Instant } from '../time/instant.ts';

const RESPONSE_WINDOW_MS = 24 * HOUR_MS;
const RESPONSE_CUTOFF_MS = 2 * HOUR_MS;
const FREE_CANCELLATION_NOTICE_MS = 24 * HOUR_MS;

/** A suggested time leaves the learner the full response window. */
export const SUGGESTION_NOTICE_MS = RESPONSE_WINDOW_MS + RESPONSE_CUTOFF_MS;
export const NO_SHOW_GRACE_MS = 15 * MINUTE_MS;
/** How long a lesson may stay unmarked, and how long a no-show may be corrected. */
export const MARKING_WINDOW_MS = 7 * DAY_MS;

export function getRespondBy(createdAt: Instant, startAt: Instant): Instant {
  return Math.min(createdAt + RESPONSE_WINDOW_MS, startAt - RESPONSE_CUTOFF_MS);
}

/** From this instant on, a learner's cancellation is late and no move can be requested. */
export function getFreeCancellationEnd(startAt: Instant | string): Instant {
  return toInstant(startAt) - FREE_CANCELLATION_NOTICE_MS;
}

export function isLateCancellation(startAt: Instant | string, now: Instant): boolean {
  return now >= getFreeCancellationEnd(startAt);
}

export function getLessonEnd(lesson: { startAt: Instant | string; durationMin: number }): Instant {
  return toInstant(lesson.startAt) + lesson.durationMin * MINUTE_MS;
}
