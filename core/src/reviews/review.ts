import type { Review } from '../api/schemas/reviews.ts';
import type { BookingStatus } from '../bookings/booking.ts';
import { Refusal } from '../refusal.ts';
import { DELETED_USER_NAMES } from '../roles.ts';
import { getFirstName } from '../text/format-text.ts';
import { toIso, type Instant } from '../time/instant.ts';

export const REVIEW_PAGE_SIZE = 10;

export interface ReviewRecord {
  id: string;
  bookingId: string;
  learnerId: string;
  instructorId: string;
  stars: number;
  text: string;
  createdAt: Instant;
}

export function assertReviewable(booking: {
  status: BookingStatus;
  hasReview: boolean;
  isInstructorDeleted: boolean;
}): void {
  if (booking.hasReview) {
    throw new Refusal('already_reviewed', 'You have already reviewed this lesson');
  }
  if (booking.status !== 'completed') {
    throw new Refusal('invalid_state', 'You can review a lesson once it is completed');
  }
  if (booking.isInstructorDeleted) {
    throw new Refusal('invalid_state', 'This instructor has left Kerbside');
  }
}

/** A null `authorName` means a deleted account. */
export function toReviewView(
  review: Omit<ReviewRecord, 'bookingId' | 'learnerId'>,
  authorName: string | null,
): Review {
  return {
    id: review.id,
    instructorId: review.instructorId,
    authorFirstName: getFirstName(authorName ?? DELETED_USER_NAMES.learner),
    stars: review.stars,
    text: review.text,
    createdAt: toIso(review.createdAt),
  };
}
