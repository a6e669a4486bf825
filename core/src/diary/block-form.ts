import { z } from 'zod';
import { blockBodySchema } from '../api/schemas/diary.ts';
import { toIso, type Instant, type TimeRange } from '../time/instant.ts';
import { formatTime } from '../time/format-time.ts';
import {
  addDays,
  countDaysBetween,
  formatTimeOfDay,
  getLondonInstant,
  getLondonMinuteOfDay,
  MINUTES_PER_DAY,
  parseTimeOfDay,
  toLondonDate,
  type LondonDate,
} from '../time/london-calendar.ts';

/** The times that an all-day block offers when it is changed to a timed one. */
const DEFAULT_TIMES = { startTime: '09:00', endTime: '17:00' };

const blockPeriodSchema = z.object({
  isAllDay: z.boolean(),
  startDate: z.string(),
  startTime: z.string(),
  /** The last date that the block covers; an end at midnight is '24:00' on it. */
  endDate: z.string(),
  endTime: z.string(),
});

/** A block's start and end in London wall-clock terms, as a form edits them. */
export type BlockPeriod = z.infer<typeof blockPeriodSchema>;

export function toBlockPeriod({ start, end }: TimeRange): BlockPeriod {
  const dates = { startDate: toLondonDate(start), endDate: toLondonDate(end - 1) };
  const startTime = formatTime(start);
  const endTime = formatTimeOfDay(getLondonMinuteOfDay(end) || MINUTES_PER_DAY);
  return startTime === '00:00' && endTime === '24:00'
    ? { isAllDay: true, ...dates, ...DEFAULT_TIMES }
    : { isAllDay: false, ...dates, startTime, endTime };
}

function getPeriodStart({ isAllDay, startDate, startTime }: BlockPeriod): Instant {
  return getLondonInstant(startDate, isAllDay ? 0 : parseTimeOfDay(startTime));
}

function getPeriodEnd({ isAllDay, endDate, endTime }: BlockPeriod): Instant {
  return getLondonInstant(endDate, isAllDay ? MINUTES_PER_DAY : parseTimeOfDay(endTime));
}

/** Sets the start and shifts the end with it, which keeps the wall-clock length. */
export function moveBlockPeriod(
  period: BlockPeriod,
  startDate: LondonDate,
  startTime: string,
): BlockPeriod {
  const endMinute =
    parseTimeOfDay(period.endTime) + parseTimeOfDay(startTime) - parseTimeOfDay(period.startTime);
  const carryDays = Math.ceil(endMinute / MINUTES_PER_DAY) - 1;
  return {
    ...period,
    startDate,
    startTime,
    endDate: addDays(period.endDate, countDaysBetween(period.startDate, startDate) + carryDays),
    endTime: formatTimeOfDay(endMinute - carryDays * MINUTES_PER_DAY),
  };
}

/** Converts the form's values to a request body, which `blockBodySchema` validates. */
export const blockFormSchema = z
  .object({
    period: blockPeriodSchema,
    note: z.string(),
    repeatsWeekly: z.boolean(),
    repeatUntil: z.string().nullable(),
  })
  .transform(({ period, note, repeatsWeekly, repeatUntil }, context) => {
    const result = blockBodySchema.safeParse({
      startAt: toIso(getPeriodStart(period)),
      endAt: toIso(getPeriodEnd(period)),
      note,
      repeatsWeekly,
      repeatUntil: repeatsWeekly ? repeatUntil : null,
    });
    if (result.success) return result.data;
    for (const { path, message } of result.error.issues) {
      const isPeriodIssue = path[0] === 'startAt' || path[0] === 'endAt';
      context.addIssue({ code: 'custom', message, path: isPeriodIssue ? ['period'] : path });
    }
    return z.NEVER;
  });
