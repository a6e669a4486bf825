import {
  DAY_MS,
  formatTimeOfDay,
  MINUTE_MS,
  MINUTES_PER_DAY,
  toIso,
  type Instant,
} from '@kerbside/core';

const TIME_SUFFIXES = Array.from(
  { length: MINUTES_PER_DAY },
  (_, minuteOfDay) => `T${formatTimeOfDay(minuteOfDay)}:00.000Z`,
);

/**
 * Equals `starts.map(toIso)` for whole minutes, but formats each date once. Eight weeks hold up to
 * a thousand slots, and `toIso` on each would cost more than the query that found them.
 */
export function formatStarts(starts: readonly Instant[]): string[] {
  let dayStart = NaN;
  let date = '';
  return starts.map((start) => {
    const timeOfDayMs = start % DAY_MS;
    if (start - timeOfDayMs !== dayStart) {
      dayStart = start - timeOfDayMs;
      date = toIso(dayStart).slice(0, 10);
    }
    return date + TIME_SUFFIXES[timeOfDayMs / MINUTE_MS];
  });
}
