import type { RouteTable } from '../route-definition.ts';
import { createListSchema, cursorQuerySchema, idParamsSchema } from '../schemas/fields.ts';
import { reportReviewBodySchema, reviewBodySchema, reviewSchema } from '../schemas/reviews.ts';

export const reviewRoutes = {
  createReview: {
    method: 'POST',
    path: '/bookings/:id/review',
    access: 'learner',
    summary: 'Review a completed lesson, once',
    params: idParamsSchema,
    body: reviewBodySchema,
    response: reviewSchema,
  },
  listReviews: {
    method: 'GET',
    path: '/instructors/:id/reviews',
    access: 'user',
    summary: 'List the reviews of an instructor, newest first',
    params: idParamsSchema,
    query: cursorQuerySchema,
    response: createListSchema(reviewSchema),
  },
  reportReview: {
    method: 'POST',
    path: '/reviews/:id/report',
    access: 'user',
    summary: 'Report a review to the reviewer',
    params: idParamsSchema,
    body: reportReviewBodySchema,
  },
} as const satisfies RouteTable;
