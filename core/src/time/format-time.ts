import { DateTime } from 'luxon';
import { HOUR_MS, MINUTE_MS, SECOND_MS, toInstant, type Instant } from './instant.ts';
import {
  countDaysBetween,
  formatTimeOfDay,
  getLondonMinuteOfDay,
  toLondonDate,
  type LondonDate,
} from './london-calendar.ts';

const DATE_PATTERNS = {
  /** Tue */
  weekday: 'ccc',
  /** 12 */
  day: 'd',
  /** 12 Jan */
  dayMonth: 'd LLL',
  /** 12 January */
  dayFullMonth: 'd LLLL',
  /** Tue 12 Jan */
  short: 'ccc d LLL',
  /** Tuesday 12 January */
  long: 'cccc d LLLL',
  /** 12 January 2027 */
  withYear: 'd LLLL yyyy',
  /** Jan 2027 */
  monthYear: 'LLL yyyy',
} as const;

export type DateStyle = keyof typeof DATE_PATTERNS;

/** Screens format the same few dates on every render, and luxon parses its pattern each time. */
const formattedDates = new Map<string, string>();

export function formatDate(date: LondonDate, style: DateStyle = 'short'): string {
  const key = `${style} ${date}`;
  let text = formattedDates.get(key);
  if (text === undefined) {
    // For en-US, luxon uses its own English names instead of Intl. The patterns set the British order.
    text = DateTime.fromISO(date, { zone: 'utc', locale: 'en-US' }).toFormat(DATE_PATTERNS[style]);
    formattedDates.set(key, text);
  }
  return text;
}

/** '11–17 January' or '25 Jan – 7 Feb' */
export function formatDateRange(first: LondonDate, last: LondonDate): string {
  const isSameMonth = first.slice(0, 7) === last.slice(0, 7);
  return isSameMonth
    ? `${formatDate(first, 'day')}–${formatDate(last, 'dayFullMonth')}`
    : `${formatDate(first, 'dayMonth')} – ${formatDate(last, 'dayMonth')}`;
}

/** '16:00' */
export function formatTime(instant: Instant | string): string {
  return formatTimeOfDay(getLondonMinuteOfDay(instant));
}

/** 'Tue 12 Jan, 16:00' */
export function formatDateTime(instant: Instant | string): string {
  return `${formatDate(toLondonDate(instant))}, ${formatTime(instant)}`;
}

/** 'Tue 12 Jan, 16:00–17:30' */
export function formatLessonTime(startAt: Instant | string, durationMin: number): string {
  return `${formatDateTime(startAt)}–${formatTime(toInstant(startAt) + durationMin * MINUTE_MS)}`;
}

/** 'today 16:00', 'tomorrow 16:00', 'Sat 09:30' within six days, otherwise 'Tue 19 Jan, 16:00'. */
export function formatRelativeDateTime(instant: Instant | string, now: Instant): string {
  const date = toLondonDate(instant);
  const dayOffset = countDaysBetween(toLondonDate(now), date);
  if (dayOffset < -1 || dayOffset > 6) return formatDateTime(instant);
  const dayName = ['yesterday', 'today', 'tomorrow'][dayOffset + 1] ?? formatDate(date, 'weekday');
  return `${dayName} ${formatTime(instant)}`;
}

/** '½', '5' or '5½'. `hours` is a multiple of 0.5. */
export function formatHourCount(hours: number): string {
  if (Number.isInteger(hours)) return String(hours);
  return hours < 1 ? '½' : `${Math.floor(hours)}½`;
}

/** '½ hour', '1 hour' or '1½ hours' */
export function formatHours(hours: number): string {
  return `${formatHourCount(hours)} ${hours > 0 && hours <= 1 ? 'hour' : 'hours'}`;
}

/** '23h 58m', or '42m 10s' under one hour. */
export function formatCountdown(remainingMs: number): string {
  const totalSeconds = Math.max(0, Math.floor(remainingMs / SECOND_MS));
  const totalMinutes = Math.floor(totalSeconds / 60);
  return remainingMs < HOUR_MS
    ? `${totalMinutes}m ${totalSeconds % 60}s`
    : `${Math.floor(totalMinutes / 60)}h ${totalMinutes % 60}m`;
}
