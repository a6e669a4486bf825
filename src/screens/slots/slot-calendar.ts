import {
  addDays,
  BOOKING_HORIZON_MS,
  BOOKING_NOTICE_MS,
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

interface DateRange {
  firstDate: LondonDate;
  lastDate: LondonDate;
}

function getBookableRange(now: Instant): DateRange {
  return {
    firstDate: toLondonDate(now + BOOKING_NOTICE_MS),
    lastDate: toLondonDate(now + BOOKING_HORIZON_MS),
  };
}

export function getDateRange(range: SlotRange, now: Instant): DateRange {
  const { firstDate, lastDate } = getBookableRange(now);
  return range === 'fortnight'
    ? { firstDate, lastDate: addDays(firstDate, FORTNIGHT_DAY_COUNT - 1) }
    : { firstDate: getWeekStart(firstDate), lastDate };
}

export function toStripDay(date: LondonDate, slotCount: number, now: Instant): DayStripDay {
  const { firstDate, lastDate } = getBookableRange(now);
  // "None" on a day that nobody can book would read as a full diary.
  const emptyCaption = date < firstDate || date > lastDate ? '–' : 'None';
  const hasSlots = slotCount > 0;
  return {
    key: date,
    weekday: formatDate(date, 'weekday'),
    dayOfMonth: formatDate(date, 'day'),
    caption: hasSlots ? `${slotCount} free` : emptyCaption,
    label: `${formatDate(date, 'long')}, ${hasSlots ? slotCount : 'none'} free`,
    disabled: !hasSlots,
  };
}
