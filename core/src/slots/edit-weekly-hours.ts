import { formatTimeOfDay } from '../time/london-calendar.ts';
import {
  mergeDayWindows,
  mergeWeeklyWindows,
  WEEKDAYS,
  type AvailabilityRule,
} from './weekly-hours.ts';

type Rules = readonly AvailabilityRule[];
export type TimeWindow = Pick<AvailabilityRule, 'start' | 'end'>;

export function createRules(weekdays: readonly number[], window: TimeWindow): AvailabilityRule[] {
  return weekdays.map((weekday) => ({ weekday, start: window.start, end: window.end }));
}

export const HOURS_PRESETS = [
  { name: 'Weekdays', rules: createRules([1, 2, 3, 4, 5], { start: '09:00', end: '17:00' }) },
  { name: 'Evenings', rules: createRules([1, 2, 3, 4, 5], { start: '17:00', end: '20:00' }) },
  { name: 'Weekends', rules: createRules([6, 0], { start: '09:00', end: '16:00' }) },
];

/** Returns the windows of `weekday` in order, with touching and overlapping ones merged. */
export function listDayWindows(rules: Rules, weekday: number): TimeWindow[] {
  return mergeDayWindows(rules, weekday).map(({ start, end }) => ({
    start: formatTimeOfDay(start),
    end: formatTimeOfDay(end),
  }));
}

export function addRules(rules: Rules, added: Rules): AvailabilityRule[] {
  return WEEKDAYS.flatMap(({ weekday }) =>
    listDayWindows([...rules, ...added], weekday).map((window) => ({ weekday, ...window })),
  );
}

function subtractRule(rule: AvailabilityRule, removed: AvailabilityRule): AvailabilityRule[] {
  const isOverlapping =
    rule.weekday === removed.weekday && rule.start < removed.end && removed.start < rule.end;
  if (!isOverlapping) return [rule];
  const remainders = [
    { ...rule, end: removed.start },
    { ...rule, start: removed.end },
  ];
  return remainders.filter(({ start, end }) => start < end);
}

export function subtractRules(rules: Rules, removed: Rules): AvailabilityRule[] {
  let remaining = [...rules];
  for (const removedRule of removed) {
    remaining = remaining.flatMap((rule) => subtractRule(rule, removedRule));
  }
  return remaining;
}

export function includesRules(rules: Rules, subset: Rules): boolean {
  return subtractRules(subset, rules).length === 0;
}

/** Gives each of `weekdays` exactly `windows`, and keeps the other days. */
export function replaceDayWindows(
  rules: Rules,
  weekdays: readonly number[],
  windows: readonly TimeWindow[],
): AvailabilityRule[] {
  return addRules(
    rules.filter(({ weekday }) => !weekdays.includes(weekday)),
    windows.flatMap((window) => createRules(weekdays, window)),
  );
}

export function sumWeeklyHours(rules: Rules): number {
  return (
    mergeWeeklyWindows(rules).reduce((minutes, { start, end }) => minutes + end - start, 0) / 60
  );
}
