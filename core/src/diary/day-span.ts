import { MINUTE_MS, type TimeRange } from '../time/instant.ts';
import {
  getLondonDayRange,
  getLondonMinuteOfDay,
  MINUTES_PER_DAY,
  type LondonDate,
} from '../time/london-calendar.ts';

/** Part of one day, in wall-clock minutes after midnight. `endMinute` is exclusive. */
export interface DaySpan {
  startMinute: number;
  endMinute: number;
}

/** Returns the part of `range` that falls on `date`, or null if there is none. */
export function getDaySpan(range: TimeRange, date: LondonDate): DaySpan | null {
  const day = getLondonDayRange(date);
  const start = Math.max(range.start, day.start);
  const end = Math.min(range.end, day.end);
  if (start >= end) return null;
  const startMinute = getLondonMinuteOfDay(start);
  // Measured from the last instant inside the range, so that midnight gives 1440 and not 0.
  const endMinute = getLondonMinuteOfDay(end - 1) + 1;
  if (endMinute > startMinute) return { startMinute, endMinute };
  // In October's repeated hour the wall clock does not advance, so elapsed time applies.
  return { startMinute, endMinute: startMinute + Math.ceil((end - start) / MINUTE_MS) };
}

export function areSpansOverlapping(first: DaySpan, second: DaySpan): boolean {
  return first.startMinute < second.endMinute && second.startMinute < first.endMinute;
}

export function isWholeDay({ startMinute, endMinute }: DaySpan): boolean {
  return startMinute === 0 && endMinute === MINUTES_PER_DAY;
}
