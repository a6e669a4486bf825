import {
  addDays,
  BOOKING_HORIZON_DAYS,
  BOOKING_NOTICE_MS,
  DAY_MS,
  formatDate,
  getWeekStart,
  toLondonDate,
  type Instant,
  type LondonDate,
} from '@kerbside/core';

import type { DayStripDay } from '@/ui/DayStrip';

export const PAGE_DAY_COUNT = 7;
export const FORTNIGHT_DAY_COUNT = 14;

/** `horizon` is every bookable week from its Monday; `fortnight` is the first 14 bookable days. */
export type SlotRange = 'horizon' | 'fortnight';

export function getDateRange(
  range: SlotRange,
  now: Instant,
): { firstDate: LondonDate; lastDate: LondonDate } {
  const firstBookableDate = toLondonDate(now + BOOKING_NOTICE_MS);
  if (range === 'fortnight') {
    return {
      firstDate: firstBookableDate,
      lastDate: addDays(firstBookableDate, FORTNIGHT_DAY_COUNT - 1),
    };
  }
  return {
    firstDate: getWeekStart(firstBookableDate),
    lastDate: toLondonDate(now + BOOKING_HORIZON_DAYS * DAY_MS),
  };
}

export function toStripDay(date: LondonDate, slotCount: number): DayStripDay {
  const hasSlots = slotCount > 0;
  return {
    key: date,
    weekday: formatDate(date, 'weekday'),
    dayOfMonth: formatDate(date, 'day'),
    caption: hasSlots ? `${slotCount} free` : 'None',
    label: `${formatDate(date, 'long')}, ${hasSlots ? slotCount : 'none'} free`,
    disabled: !hasSlots,
  };
}
