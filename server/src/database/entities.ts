import { OneTimeCodeEntity } from '../auth/one-time-code.entity.ts';
import { BlockEntity } from '../blocks/block.entity.ts';
import { BookingEntity } from '../bookings/booking.entity.ts';
import { InstructorProfileEntity } from '../instructors/instructor-profile.entity.ts';
import { DeliveryEntity } from '../notifications/delivery.entity.ts';
import { PushTokenEntity } from '../notifications/push-token.entity.ts';
import { PackageEntity } from '../packages/package.entity.ts';
import { PlaceEntity } from '../places/place.entity.ts';
import { ProgressEntryEntity } from '../progress/progress-entry.entity.ts';
import { StudentEntity } from '../progress/student.entity.ts';
import { RateLimitEntity } from '../rate-limits/rate-limit.entity.ts';
import { ReviewReportEntity } from '../reviews/review-report.entity.ts';
import { ReviewEntity } from '../reviews/review.entity.ts';
import { SessionEntity } from '../sessions/session.entity.ts';
import { UploadEntity } from '../uploads/upload.entity.ts';
import { UserEntity } from '../users/user.entity.ts';
import { BadgeSubmissionEntity } from '../verification/badge-submission.entity.ts';

export const entities = [
  OneTimeCodeEntity,
  BlockEntity,
  BookingEntity,
  InstructorProfileEntity,
  DeliveryEntity,
  PushTokenEntity,
  PackageEntity,
  PlaceEntity,
  ProgressEntryEntity,
  StudentEntity,
  RateLimitEntity,
  ReviewReportEntity,
  ReviewEntity,
  SessionEntity,
  UploadEntity,
  UserEntity,
  BadgeSubmissionEntity,
];
