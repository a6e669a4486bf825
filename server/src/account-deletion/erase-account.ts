import { getAccountNotificationText, type Instant, type Role } from '@kerbside/core';
import { IsNull, type EntityManager } from 'typeorm';
import { OneTimeCodeEntity } from '../auth/one-time-code.entity.ts';
import { BlockEntity } from '../blocks/block.entity.ts';
import { BookingEntity } from '../bookings/booking.entity.ts';
import { InstructorProfileEntity } from '../instructors/instructor-profile.entity.ts';
import { DeliveryEntity } from '../notifications/delivery.entity.ts';
import { PlaceEntity } from '../places/place.entity.ts';
import { ProgressEntryEntity } from '../progress/progress-entry.entity.ts';
import { ReviewReportEntity } from '../reviews/review-report.entity.ts';
import { ReviewEntity } from '../reviews/review.entity.ts';
import { UploadEntity } from '../uploads/upload.entity.ts';
import { UserEntity } from '../users/user.entity.ts';
import { BadgeSubmissionEntity } from '../verification/badge-submission.entity.ts';

async function eraseLearnerData(manager: EntityManager, learnerId: string): Promise<void> {
  await manager.delete(PlaceEntity, { learnerId });
  await manager.delete(ProgressEntryEntity, { learnerId });
  await manager.update(
    BookingEntity,
    { learnerId },
    {
      placeId: null,
      pickupLabel: null,
      pickupAddress: null,
      pickupPostcode: null,
      pickupDistanceKm: null,
      idempotencyKey: null,
      requestHash: null,
    },
  );
}

/** Learners keep their skill ratings and their own pickups. */
async function eraseInstructorData(manager: EntityManager, instructorId: string): Promise<void> {
  await manager.delete(InstructorProfileEntity, instructorId);
  await manager.delete(BadgeSubmissionEntity, { instructorId });
  await manager.delete(UploadEntity, { ownerId: instructorId });
  await manager.delete(BlockEntity, { instructorId });
  await manager.delete(ProgressEntryEntity, { instructorId, skill: IsNull() });
  await manager.update(ProgressEntryEntity, { instructorId }, { note: '' });
}

/** Either party's free text can name the user, so both are erased. Reviews keep their stars. */
async function eraseSharedText(manager: EntityManager, userId: string, role: Role): Promise<void> {
  const party = role === 'learner' ? { learnerId: userId } : { instructorId: userId };
  await manager.update(BookingEntity, party, {
    note: null,
    declineReason: null,
    cancelReason: null,
  });
  await manager.update(ReviewEntity, party, { text: '' });
  await manager.delete(ReviewReportEntity, { reporterId: userId });
  await manager.query(
    `DELETE FROM review_reports USING reviews
     WHERE reviews.id = review_id AND $1 IN (learner_id, instructor_id)`,
    [userId],
  );
}

/** Unsent notifications to other users are still delivered, in words that name nobody. */
async function eraseDeliveries(manager: EntityManager, userId: string): Promise<void> {
  const { title, body } = getAccountNotificationText({ kind: 'redacted' });
  await manager.delete(DeliveryEntity, { userId });
  await manager.query(
    'UPDATE deliveries SET title = $2, body = $3, calendar = calendar || $4 WHERE about_user_id = $1',
    [userId, title, body, { summary: 'Driving lesson' }],
  );
}

/** Removes all personal data of a locked `user`, and leaves the row as a tombstone. */
export async function eraseAccount(
  manager: EntityManager,
  user: UserEntity,
  now: Instant,
): Promise<void> {
  const { id, role, email } = user;
  if (role === 'learner') await eraseLearnerData(manager, id);
  else await eraseInstructorData(manager, id);
  await eraseSharedText(manager, id, role);
  await eraseDeliveries(manager, id);
  if (email) await manager.delete(OneTimeCodeEntity, { email });
  await manager.update(UserEntity, id, {
    email: null,
    name: null,
    phone: null,
    hasProvisionalLicence: null,
    passwordHash: null,
    emailConfirmedAt: null,
    deletedAt: now,
  });
}
