import {
  formatHours,
  sumWeeklyHours,
  type AvailabilityRule,
  type TimeWindow,
} from '@kerbside/core';

export function formatWindow({ start, end }: TimeWindow): string {
  return `${start}–${end}`;
}

/** '37½ hours a week'. The API accepts any minute, so the total is rounded to half an hour. */
export function formatWeeklyTotal(rules: readonly AvailabilityRule[]): string {
  return `${formatHours(Math.round(sumWeeklyHours(rules) * 2) / 2)} a week`;
}
