import { mergeRanges, type TimeRange } from '../time/instant.ts';
import { MINUTES_PER_DAY, parseTimeOfDay } from '../time/london-calendar.ts';

/** One weekly window in London wall-clock time. `weekday` 0 is Sunday; `end` may be '24:00'. */
export interface AvailabilityRule {
  weekday: number;
  start: string;
  end: string;
}

/** Weekdays in display order. */
export const WEEKDAYS = [
  { weekday: 1, name: 'Monday' },
  { weekday: 2, name: 'Tuesday' },
  { weekday: 3, name: 'Wednesday' },
  { weekday: 4, name: 'Thursday' },
  { weekday: 5, name: 'Friday' },
  { weekday: 6, name: 'Saturday' },
  { weekday: 0, name: 'Sunday' },
] as const;

/** Returns the merged windows as minutes after Sunday 00:00. */
export function mergeWeeklyWindows(rules: readonly AvailabilityRule[]): TimeRange[] {
  return mergeRanges(
    rules.map(({ weekday, start, end }) => ({
      start: weekday * MINUTES_PER_DAY + parseTimeOfDay(start),
      end: weekday * MINUTES_PER_DAY + parseTimeOfDay(end),
    })),
  );
}

/** Returns the merged windows of `weekday` as minutes after midnight. */
export function mergeDayWindows(rules: readonly AvailabilityRule[], weekday: number): TimeRange[] {
  return mergeRanges(
    rules
      .filter((rule) => rule.weekday === weekday)
      .map(({ start, end }) => ({ start: parseTimeOfDay(start), end: parseTimeOfDay(end) })),
  );
}
