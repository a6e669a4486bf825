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

export function toIso(instant: Instant): string {
  return new Date(instant).toISOString();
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
