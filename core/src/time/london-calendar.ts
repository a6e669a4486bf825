import {
  DAY_MS,
  MINUTE_MS,
  toInstant,
  toIsoDate,
  type Instant,
  type TimeRange,
} from './instant.ts';
import { fromWallClock, toWallClock } from './uk-offset.ts';

/** A calendar date in London, as 'YYYY-MM-DD'. Such strings sort chronologically. */
export type LondonDate = string;

export const MINUTES_PER_DAY = 24 * 60;

export function toLondonDate(instant: Instant | string): LondonDate {
  return toIsoDate(toWallClock(toInstant(instant)));
}

/** Returns the London wall-clock time as minutes after midnight. */
export function getLondonMinuteOfDay(instant: Instant | string): number {
  return Math.floor((toWallClock(toInstant(instant)) % DAY_MS) / MINUTE_MS);
}

export function getLondonInstant(date: LondonDate, minuteOfDay = 0): Instant {
  return fromWallClock(Date.parse(date) + minuteOfDay * MINUTE_MS);
}

/** Returns `dayCount` whole London days from `date`. A day lasts 23, 24 or 25 hours. */
export function getLondonDayRange(date: LondonDate, dayCount = 1): TimeRange {
  return { start: getLondonInstant(date), end: getLondonInstant(date, dayCount * MINUTES_PER_DAY) };
}

export function addDays(date: LondonDate, dayCount: number): LondonDate {
  return toIsoDate(Date.parse(date) + dayCount * DAY_MS);
}

export function countDaysBetween(from: LondonDate, to: LondonDate): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

export function listDates(firstDate: LondonDate, dayCount: number): LondonDate[] {
  return Array.from({ length: dayCount }, (_, index) => addDays(firstDate, index));
}

export function getYear(date: LondonDate): number {
  return new Date(date).getUTCFullYear();
}

/** Returns 0 for Sunday through 6 for Saturday. */
export function getWeekday(date: LondonDate): number {
  return new Date(date).getUTCDay();
}

/** Returns the Monday on or before `date`. */
export function getWeekStart(date: LondonDate): LondonDate {
  return addDays(date, -((getWeekday(date) + 6) % 7));
}

/** Converts 'HH:mm' to minutes after midnight. */
export function parseTimeOfDay(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

/** Converts minutes after midnight to 'HH:mm'; 1440 gives '24:00'. */
export function formatTimeOfDay(minuteOfDay: number): string {
  return [Math.floor(minuteOfDay / 60), minuteOfDay % 60]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
}
