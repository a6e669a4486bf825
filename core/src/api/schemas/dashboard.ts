import { z } from 'zod';
import { bookingSchema } from './bookings.ts';
import { instantSchema } from './fields.ts';

const adjacentLessonSchema = z.object({
  startAt: instantSchema,
  endAt: instantSchema,
  outcode: z.string().nullable(),
});

const dashboardRequestSchema = bookingSchema.extend({
  isReturningLearner: z.boolean(),
  /** The nearest accepted lessons on the London day of the requested time. */
  lessonBefore: adjacentLessonSchema.nullable(),
  lessonAfter: adjacentLessonSchema.nullable(),
});
export type DashboardRequest = z.infer<typeof dashboardRequestSchema>;

export const dashboardSchema = z.object({
  /** Requests and learners' moves that the instructor must respond to, earliest deadline first. */
  requests: z.array(dashboardRequestSchema),
  /** The instructor's own open suggestions and moves. */
  awaitingLearner: z.array(bookingSchema),
  /** Accepted, completed and no-show lessons that start on the current London day. */
  today: z.array(bookingSchema),
  /** The first accepted lesson after the current London day. */
  nextLesson: bookingSchema.nullable(),
  /** Accepted lessons that have ended. */
  toMark: z.array(bookingSchema),
  /** Accepted lessons that the learner cancelled, until their start. */
  cancelled: z.array(bookingSchema),
});
export type Dashboard = z.infer<typeof dashboardSchema>;
