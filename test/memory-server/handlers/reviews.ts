import { randomUUID } from 'node:crypto';
import {
  assertReviewable,
  REVIEW_PAGE_SIZE,
  toInstant,
  toReviewView,
  type PublicInstructor,
} from '@kerbside/core';
import type { Handlers } from '../handler-types.ts';
import { paginateItems } from '../paging.ts';
import type { Store } from '../store.ts';

export function getRating(
  store: Store,
  instructorId: string,
): Pick<PublicInstructor, 'ratingAvg' | 'reviewCount' | 'starCounts'> {
  const reviews = store.reviews.listRows({ instructorId });
  const totalStars = reviews.reduce((total, { stars }) => total + stars, 0);
  return {
    ratingAvg: reviews.length === 0 ? 0 : Math.round((100 * totalStars) / reviews.length) / 100,
    reviewCount: reviews.length,
    starCounts: [1, 2, 3, 4, 5].map(
      (stars) => store.reviews.listRows({ instructorId, stars }).length,
    ),
  };
}

export const reviewHandlers = {
  createReview({ store, events, now, user, params: { id: bookingId }, body }) {
    const { learnerId, instructorId, status } = store.bookings.getRow({
      id: bookingId,
      learnerId: user.id,
    });
    assertReviewable({
      status,
      hasReview: store.reviews.findRow({ bookingId }) !== null,
      isInstructorDeleted: store.users.findRow({ id: instructorId }) === null,
    });
    const review = {
      ...body,
      id: randomUUID(),
      bookingId,
      learnerId,
      instructorId,
      createdAt: now,
    };
    store.reviews.saveRow(review);
    events.publishNotifications(
      [learnerId, instructorId].map((userId) => ({ userId, event: 'booking.updated', bookingId })),
    );
    return toReviewView(review, user.name);
  },

  listReviews({ store, params, query }) {
    const reviews = store.profiles.findRow(params)
      ? store.reviews.listRows({ instructorId: params.id })
      : [];
    return paginateItems(
      reviews.map((review) =>
        toReviewView(review, store.users.findRow({ id: review.learnerId })?.name ?? null),
      ),
      { ...query, pageSize: REVIEW_PAGE_SIZE },
      ({ createdAt }) => [-toInstant(createdAt)],
    );
  },

  // Reports are read only in the database console, so checking the id is all that a client can see.
  reportReview({ store, params }) {
    store.reviews.getRow(params);
  },
} satisfies Partial<Handlers>;
