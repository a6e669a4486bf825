import type { Block } from '../api/schemas/diary.ts';
import { formatDate, formatDateTime } from '../time/format-time.ts';
import type { TimeRange } from '../time/instant.ts';
import { toBlockPeriod } from './block-form.ts';

/** 'Tue 12 Jan, 16:00–17:30', 'Tue 12 Jan, all day' or 'Mon 11 Jan to Sun 24 Jan' */
export function formatBlockTime(range: TimeRange): string {
  const { isAllDay, startDate, endDate, endTime } = toBlockPeriod(range);
  const isSingleDay = startDate === endDate;
  if (isAllDay) {
    return isSingleDay
      ? `${formatDate(startDate)}, all day`
      : `${formatDate(startDate)} to ${formatDate(endDate)}`;
  }
  return isSingleDay
    ? `${formatDateTime(range.start)}–${endTime}`
    : `${formatDateTime(range.start)} to ${formatDateTime(range.end)}`;
}

/** 'Every week' or 'Every week until 30 March 2027' */
export function formatBlockRepeat({ repeatUntil }: Pick<Block, 'repeatUntil'>): string {
  return repeatUntil ? `Every week until ${formatDate(repeatUntil, 'withYear')}` : 'Every week';
}

export function getBlockTitle({ note }: Pick<Block, 'note'>): string {
  return note || 'Blocked time';
}
