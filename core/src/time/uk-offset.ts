import { DAY_MS, HOUR_MS, type Instant, type TimeRange } from './instant.ts';

const MEAN_YEAR_MS = 365.2425 * DAY_MS;
const MARCH_INDEX = 2;
const OCTOBER_INDEX = 9;

const summerTimeByYear = new Map<number, TimeRange>();

/** Returns 01:00 UTC on the last Sunday of a 31-day month. */
function getClockChange(year: number, monthIndex: number): Instant {
  const lastDay = new Date(Date.UTC(year, monthIndex, 31, 1));
  return lastDay.getTime() - lastDay.getUTCDay() * DAY_MS;
}

function getSummerTime(year: number): TimeRange {
  let range = summerTimeByYear.get(year);
  if (!range) {
    range = { start: getClockChange(year, MARCH_INDEX), end: getClockChange(year, OCTOBER_INDEX) };
    summerTimeByYear.set(year, range);
  }
  return range;
}

/** Returns Europe/London's UTC offset without `Intl`, whose time zones are unreliable in Hermes. */
export function getUkOffsetMs(instant: Instant): number {
  // The estimated year is wrong only around 1 January, when both years give GMT.
  const { start, end } = getSummerTime(1970 + Math.floor(instant / MEAN_YEAR_MS));
  return instant >= start && instant < end ? HOUR_MS : 0;
}

/** Returns the number whose UTC fields equal London's wall-clock fields at `instant`. */
export function toWallClock(instant: Instant): number {
  return instant + getUkOffsetMs(instant);
}

/**
 * Inverts `toWallClock`. The repeated hour in October resolves to its first occurrence, and the
 * skipped hour in March to the hour after it.
 */
export function fromWallClock(wallClock: number): Instant {
  return wallClock - getUkOffsetMs(wallClock - HOUR_MS);
}
