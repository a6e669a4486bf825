import { randomUUID } from 'node:crypto';
import {
  assertReviewable,
  createNotFoundRefusal,
  REVIEW_PAGE_SIZE,
  toReviewView,
  type Clock,
  type Page,
  type ParsedRouteInput,
  type Review,
  type ReviewRecord,
} from '@kerbside/core';
import { Injectable } from '@nestjs/common';
import { BookingEntity } from '../bookings/booking.entity.ts';
import { createPage, decodeCursor, getTimestampBound, START_KEYSET } from '../database/cursor.ts';
import { Database, defineStatement } from '../database/database.ts';
import { NotificationsService } from '../notifications/notifications.service.ts';
import { InjectClock } from '../runtime/runtime.module.ts';
import type { Principal } from '../sessions/principal.ts';
import { lockUserPair } from '../users/lock-user-pair.ts';
import { lockCurrentUser } from '../users/lock-user.ts';
import { ReviewReportEntity } from './review-report.entity.ts';
import { ReviewEntity } from './review.entity.ts';

type ReviewRow = Omit<ReviewRecord, 'bookingId' | 'learnerId'> & { authorName: string | null };

const listStatement = defineStatement<ReviewRow>(
  'list_reviews',
  `SELECT id, instructor_id AS "instructorId", stars, text, created_at AS "createdAt",
     (SELECT name FROM users WHERE users.id = learner_id) AS "authorName"
   FROM reviews
   WHERE instructor_id = $1 AND NOT is_hidden AND (created_at, id) < ($2, $3)
     AND EXISTS (SELECT FROM instructor_profiles WHERE user_id = $1)
   ORDER BY created_at DESC, id DESC
   LIMIT ${REVIEW_PAGE_SIZE + 1}`,
);

/** A trigger on `reviews` updates each instructor's rating and star counts. */
@Injectable()
export class ReviewsService {
  constructor(
    private readonly database: Database,
    private readonly notifications: NotificationsService,
    @InjectClock() private readonly clock: Clock,
  ) {}

  createReview(
    learner: Principal,
    bookingId: string,
    body: ParsedRouteInput<'createReview'>['body'],
  ): Promise<Review> {
    return this.database.runTransaction(async (manager) => {
      const booking = await manager.findOneBy(BookingEntity, {
        id: bookingId,
        learnerId: learner.id,
      });
      if (!booking) throw createNotFoundRefusal('lesson');
      const { learnerId, instructorId, status } = booking;
      const { currentUser, otherUser } = await lockUserPair(manager, learner, instructorId);
      assertReviewable({
        status,
        hasReview: await manager.existsBy(ReviewEntity, { bookingId }),
        isInstructorDeleted: otherUser === null,
      });

      const createdAt = this.clock.now();
      const review = { ...body, id: randomUUID(), bookingId, learnerId, instructorId, createdAt };
      await manager.insert(ReviewEntity, review);
      await this.notifications.notifyUsers(
        manager,
        [learnerId, instructorId].map((userId) => ({
          userId,
          event: 'booking.updated',
          bookingId,
        })),
      );
      return toReviewView(review, currentUser.name);
    });
  }

  async listReviews(instructorId: string, cursor: string | undefined): Promise<Page<Review>> {
    const after = decodeCursor(cursor) ?? START_KEYSET;
    const values = [instructorId, getTimestampBound(after), after.id];
    const rows = await this.database.runStatement(listStatement, values);
    return createPage(
      rows.map((row) => ({ ...row, sortKey: [row.createdAt] })),
      REVIEW_PAGE_SIZE,
      (row) => toReviewView(row, row.authorName),
    );
  }

  /** A second report by the same user replaces their first. */
  reportReview(reporter: Principal, reviewId: string, reason: string): Promise<void> {
    return this.database.runTransaction(async (manager) => {
      await lockCurrentUser(manager, reporter);
      const review = await manager.findOne(ReviewEntity, {
        where: { id: reviewId, isHidden: false },
        lock: { mode: 'for_key_share' },
      });
      if (!review) throw createNotFoundRefusal('review');
      const createdAt = this.clock.now();
      const report = { reviewId, reporterId: reporter.id, reason, isResolved: false, createdAt };
      await manager.upsert(ReviewReportEntity, report, ['reviewId', 'reporterId']);
    });
  }
}
