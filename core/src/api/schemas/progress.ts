import { z } from 'zod';
import { BOOKING_STATUSES } from '../../bookings/booking.ts';
import { LIMITS } from '../../limits.ts';
import { SKILL_LEVELS, SKILLS } from '../../progress/skills.ts';
import {
  createTextSchema,
  cursorQuerySchema,
  durationSchema,
  idSchema,
  instantSchema,
} from './fields.ts';

const skillIdSchema = z.enum(
  SKILLS.map(({ id }) => id),
  'Choose a skill from the list',
);
const skillLevelSchema = z.literal(SKILL_LEVELS, 'Choose a level from 1 to 5');

/** Either a rating (`skill` and `level`) or a note. Entries are append-only. */
const progressEntrySchema = z.object({
  id: z.string(),
  learnerId: z.string(),
  instructorId: z.string(),
  bookingId: z.string().nullable(),
  skill: skillIdSchema.nullable(),
  level: skillLevelSchema.nullable(),
  note: z.string(),
  createdAt: instantSchema,
});
export type ProgressEntry = z.infer<typeof progressEntrySchema>;

const lessonSummarySchema = z.object({
  id: z.string(),
  instructorId: z.string(),
  instructorName: z.string(),
  status: z.enum(BOOKING_STATUSES),
  cancelledLate: z.boolean(),
  startAt: instantSchema,
  durationMin: durationSchema,
});
export type LessonSummary = z.infer<typeof lessonSummarySchema>;

export const progressSchema = z.object({
  /** Newest first, so the first entry for a skill is its current rating. */
  entries: z.array(progressEntrySchema),
  /** Every lesson that was ever accepted, latest start first. */
  lessons: z.array(lessonSummarySchema),
});
export type Progress = z.infer<typeof progressSchema>;

export const studentSchema = z.object({
  /** The learner's user id. */
  id: z.string(),
  name: z.string(),
  nextLessonAt: instantSchema.nullable(),
  lastLessonAt: instantSchema.nullable(),
  hoursDriven: z.number(),
  /** Null without an active package. */
  packageHoursLeft: z.number().nullable(),
});
export type Student = z.infer<typeof studentSchema>;

/** Contains only the calling instructor's own lessons and entries. */
export const studentDetailSchema = studentSchema.extend(progressSchema.shape);
export type StudentDetail = z.infer<typeof studentDetailSchema>;

export const studentsQuerySchema = cursorQuerySchema.extend({
  q: createTextSchema(LIMITS.nameLength).optional(),
});

export const recordProgressBodySchema = z
  .object({
    bookingId: idSchema.optional(),
    ratings: z
      .array(z.object({ skill: skillIdSchema, level: skillLevelSchema }))
      .max(SKILLS.length, `Rate at most ${SKILLS.length} skills`)
      .refine(
        (ratings) => new Set(ratings.map(({ skill }) => skill)).size === ratings.length,
        'Rate each skill once',
      )
      .default([]),
    note: createTextSchema(LIMITS.progressNoteLength).default(''),
  })
  .refine(({ ratings, note }) => ratings.length > 0 || note !== '', {
    path: ['note'],
    error: 'Rate a skill or write a note',
  });
