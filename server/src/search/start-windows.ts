import {
  BOOKING_NOTICE_MS,
  DAY_MS,
  MINUTE_MS,
  NEXT_FREE_DURATION_MIN,
  WEEK_MS,
  type Instant,
} from '@kerbside/core';
import { toBusyTimeBounds } from './busy-times.ts';

/** Inclusive bounds on the start of a free hour. */
export interface StartWindow {
  earliestStart: Instant;
  latestStart: Instant;
}

export type StartWindows = [first: StartWindow, later?: StartWindow];

/**
 * Splits the bookable starts of the next `days` days. Most instructors are free within one week of
 * their hours, so the rest is read only for those who are not.
 */
export function listStartWindows(now: Instant, days: number): StartWindows {
  const earliestStart = now + BOOKING_NOTICE_MS;
  const latestStart = now + days * DAY_MS;
  const firstWeekEnd = earliestStart + WEEK_MS;
  if (latestStart <= firstWeekEnd) return [{ earliestStart, latestStart }];
  return [
    { earliestStart, latestStart: firstWeekEnd },
    { earliestStart: firstWeekEnd + 1, latestStart },
  ];
}

export function toWindowBounds({
  earliestStart,
  latestStart,
}: StartWindow): [from: Date, to: Date] {
  return toBusyTimeBounds({
    start: earliestStart,
    end: latestStart + NEXT_FREE_DURATION_MIN * MINUTE_MS,
  });
}
