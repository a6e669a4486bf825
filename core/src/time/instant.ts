/** Milliseconds since the Unix epoch. Rules use instants; the API carries ISO 8601 strings. */
export type Instant = number;

/** The half-open interval [start, end). */
export interface TimeRange {
  start: Instant;
  end: Instant;
}

/** The server's only source of the current time. */
export interface Clock {
  now(): Instant;
}

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const WEEK_MS = 7 * DAY_MS;

const ISO_DATE_LENGTH = 'YYYY-MM-DD'.length;
const isoDatesByEpochDay = new Map<number, string>();
const isoTimesByMinute = new Map<number, string>();

/** Returns the UTC date as 'YYYY-MM-DD'. */
export function toIsoDate(instant: Instant): string {
  const epochDay = Math.floor(instant / DAY_MS);
  let date = isoDatesByEpochDay.get(epochDay);
  if (date === undefined) {
    date = new Date(instant).toISOString().slice(0, ISO_DATE_LENGTH);
    isoDatesByEpochDay.set(epochDay, date);
  }
  return date;
}

/**
 * Equals `toISOString`, which is too slow for the thousand slots of one response. Whole minutes
 * are therefore joined from a memoised date and a memoised time.
 */
export function toIso(instant: Instant): string {
  const minuteOfDay = (instant - Math.floor(instant / DAY_MS) * DAY_MS) / MINUTE_MS;
  if (!Number.isInteger(minuteOfDay)) return new Date(instant).toISOString();
  let time = isoTimesByMinute.get(minuteOfDay);
  if (time === undefined) {
    time = new Date(instant).toISOString().slice(ISO_DATE_LENGTH);
    isoTimesByMinute.set(minuteOfDay, time);
  }
  return toIsoDate(instant) + time;
}

export function toIsoOrNull(instant: Instant | null): string | null {
  return instant === null ? null : toIso(instant);
}

export function toInstant(value: Instant | string): Instant {
  return typeof value === 'string' ? Date.parse(value) : value;
}

export function toInstantOrNull(value: Instant | string | null): Instant | null {
  return value === null ? null : toInstant(value);
}

export function areRangesOverlapping(first: TimeRange, second: TimeRange): boolean {
  return first.start < second.end && second.start < first.end;
}

/** Returns sorted, disjoint copies of `ranges`. Ranges that touch are merged too. */
export function mergeRanges(ranges: readonly TimeRange[]): TimeRange[] {
  const merged: TimeRange[] = [];
  for (const { start, end } of [...ranges].sort((first, second) => first.start - second.start)) {
    const previous = merged[merged.length - 1];
    if (previous && start <= previous.end) previous.end = Math.max(previous.end, end);
    else merged.push({ start, end });
  }
  return merged;
}
