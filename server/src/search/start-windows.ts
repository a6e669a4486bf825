import {
  BOOKING_HORIZON_DAYS,
  BOOKING_NOTICE_MS,
  DAY_MS,
  MINUTE_MS,
  NEXT_FREE_DURATION_MIN,
  type Instant,
} from '@kerbside/core';
import { toBusyTimeBounds } from './busy-times.ts';

/** Inclusive bounds on the start of a free hour. */
export interface StartWindow {
  earliestStart: Instant;
  latestStart: Instant;
}

// Most instructors are free within days, so later windows are read only for those who are not.
const FIRST_WINDOW_END_DAYS = 2;
const LATER_WINDOW_END_DAYS = [7, BOOKING_HORIZON_DAYS];

export function getFirstWindow(now: Instant): StartWindow {
  return {
    earliestStart: now + BOOKING_NOTICE_MS,
    latestStart: now + FIRST_WINDOW_END_DAYS * DAY_MS,
  };
}

/** Returns the windows that follow the first, up to `days` days from `now`. */
export function listLaterWindows(now: Instant, days: number): StartWindow[] {
  return LATER_WINDOW_END_DAYS.map((endDays, index) => ({
    earliestStart: now + (LATER_WINDOW_END_DAYS[index - 1] ?? FIRST_WINDOW_END_DAYS) * DAY_MS + 1,
    latestStart: now + Math.min(endDays, days) * DAY_MS,
  })).filter(({ earliestStart, latestStart }) => earliestStart <= latestStart);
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
