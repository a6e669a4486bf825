import { z } from 'zod';
import { LIMITS } from '../../limits.ts';
import { createTextSchema, instantSchema } from './fields.ts';

const STARS_MESSAGE = 'Choose 1 to 5 stars';

/** Public, so it identifies neither the learner nor the booking. */
export const reviewSchema = z.object({
  id: z.string(),
  instructorId: z.string(),
  authorFirstName: z.string(),
  stars: z.number(),
  text: z.string(),
  createdAt: instantSchema,
});
export type Review = z.infer<typeof reviewSchema>;

export const reviewBodySchema = z.object({
  stars: z.int(STARS_MESSAGE).min(1, STARS_MESSAGE).max(5, STARS_MESSAGE),
  text: createTextSchema(LIMITS.reviewLength).default(''),
});

export const reportReviewBodySchema = z.object({
  reason: createTextSchema(LIMITS.reasonLength, 'Say what is wrong with this review'),
});
