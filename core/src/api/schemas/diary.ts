import { z } from 'zod';
import { BOOKING_STATUSES } from '../../bookings/booking.ts';
import { LIMITS } from '../../limits.ts';
import { DAY_MS, toInstant, WEEK_MS } from '../../time/instant.ts';
import { toLondonDate } from '../../time/london-calendar.ts';
import { bookingSchema, requiredReasonSchema } from './bookings.ts';
import {
  createTextSchema,
  dateInputSchema,
  dateSchema,
  durationSchema,
  idSchema,
  instantInputSchema,
  instantSchema,
} from './fields.ts';
import { availabilityRuleSchema } from './instructor-profile.ts';

export const blockSchema = z.object({
  id: z.string(),
  instructorId: z.string(),
  startAt: instantSchema,
  endAt: instantSchema,
  note: z.string(),
  repeatsWeekly: z.boolean(),
  repeatUntil: dateSchema.nullable(),
  skippedDates: z.array(dateSchema),
});
export type Block = z.infer<typeof blockSchema>;

/** `clashes` are the live bookings that overlap the block. Saving a block never changes them. */
export const savedBlockSchema = blockSchema.extend({ clashes: z.array(bookingSchema) });
export type SavedBlock = z.infer<typeof savedBlockSchema>;

export const blockBodySchema = z
  .object({
    startAt: instantInputSchema,
    endAt: instantInputSchema,
    note: createTextSchema(LIMITS.blockNoteLength).default(''),
    repeatsWeekly: z.boolean().default(false),
    repeatUntil: dateInputSchema.nullable().default(null),
  })
  .superRefine(({ startAt, endAt, repeatsWeekly, repeatUntil }, context) => {
    // zod runs refinements after format errors too, when the dates cannot be parsed.
    if (context.issues.length > 0) return;
    const addIssue = (field: string, message: string): void =>
      context.addIssue({ code: 'custom', path: [field], message });
    const durationMs = toInstant(endAt) - toInstant(startAt);
    if (durationMs <= 0) addIssue('endAt', 'End after the start time');
    if (durationMs > LIMITS.blockDays * DAY_MS) {
      addIssue('endAt', `Block at most ${LIMITS.blockDays} days at a time`);
    }
    if (repeatsWeekly && durationMs >= WEEK_MS) {
      addIssue('endAt', 'A weekly block must be shorter than a week');
    }
    if (repeatUntil !== null && repeatUntil < toLondonDate(startAt)) {
      addIssue('repeatUntil', 'Choose a date after the block starts');
    }
  });

/** `date` is the London start date of the occurrence. */
export const blockOccurrenceBodySchema = z.object({ date: dateInputSchema });

/** Lists ids explicitly, so that a booking that the instructor has not seen is never cancelled. */
export const cancelClashesBodySchema = z.object({
  bookingIds: z.array(idSchema).min(1, 'Choose a lesson').max(500, 'Choose at most 500 lessons'),
  reason: requiredReasonSchema,
});

/** `weekStart` may be any date in the week; the default is the current week. */
export const diaryQuerySchema = z.object({ weekStart: dateInputSchema.optional() });

/** One occupied time. A lesson with an open move has a second entry, with `isMoveTarget`. */
const diaryEntrySchema = z.object({
  bookingId: z.string(),
  learnerName: z.string(),
  status: z.enum(BOOKING_STATUSES),
  isMoveTarget: z.boolean(),
  startAt: instantSchema,
  durationMin: durationSchema,
  valuePence: z.number(),
  outcode: z.string().nullable(),
});
export type DiaryEntry = z.infer<typeof diaryEntrySchema>;

export const diaryWeekSchema = z.object({
  weekStart: dateSchema,
  rules: z.array(availabilityRuleSchema),
  entries: z.array(diaryEntrySchema),
  /** The blocks with an occurrence in the week; `listBlockOccurrences` expands them. */
  blocks: z.array(blockSchema),
});
export type DiaryWeek = z.infer<typeof diaryWeekSchema>;
