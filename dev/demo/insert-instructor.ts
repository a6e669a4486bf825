import { buildRouteUrl, DAY_MS, type Instant } from '@kerbside/core';
import type { EntityManager } from 'typeorm';
import { BlockEntity } from '../../server/src/blocks/block.entity.ts';
import { toBaseColumns } from '../../server/src/instructors/base-columns.ts';
import { InstructorProfileEntity } from '../../server/src/instructors/instructor-profile.entity.ts';
import { generateToken } from '../../server/src/sessions/tokens.ts';
import { UploadEntity } from '../../server/src/uploads/upload.entity.ts';
import { BadgeSubmissionEntity } from '../../server/src/verification/badge-submission.entity.ts';
import { LOOPBACK_HOST, PORTS } from '../network.ts';
import type { DemoInstructor } from './people.ts';
import { createId } from './random.ts';

/** Inserts the profile, badge submission and blocks of an existing user. */
export async function insertInstructor(
  manager: EntityManager,
  instructor: DemoInstructor,
  { badgeImage, now }: { badgeImage: Buffer; now: Instant },
): Promise<void> {
  const { id: instructorId, name, badgeNumber, badgeExpiry, base } = instructor;
  const isVerified = instructor.verifyStatus === 'verified';
  const sponsorSchool = instructor.sponsorSchool || null;
  const type = sponsorSchool ? 'PDI' : 'ADI';
  const badgeUploadId = createId();
  const reviewToken = generateToken();
  const reviewPath = buildRouteUrl('getBadgeImageForReview', { params: { token: reviewToken } });
  const submittedAt = now - (isVerified ? 30 : 1) * DAY_MS;

  await manager.insert(UploadEntity, {
    id: badgeUploadId,
    ownerId: instructorId,
    kind: 'badge',
    content: badgeImage,
    createdAt: submittedAt,
  });
  await manager.insert(InstructorProfileEntity, {
    userId: instructorId,
    verifyStatus: instructor.verifyStatus,
    gearbox: instructor.gearbox,
    car: instructor.car,
    bio: instructor.bio,
    radiusKm: instructor.radiusKm,
    pricePerHourPence: instructor.pricePerHourPence,
    packagePrices: instructor.packagePrices,
    rules: instructor.rules,
    ...toBaseColumns(base),
    draftType: type,
    draftSponsorSchool: sponsorSchool,
    draftBadgeNumber: badgeNumber,
    draftBadgeExpiry: badgeExpiry,
    draftBadgeUploadId: badgeUploadId,
    ...(isVerified && {
      approvedName: name,
      approvedType: type,
      approvedSponsorSchool: sponsorSchool,
      approvedBadgeNumber: Number(badgeNumber),
      approvedBadgeExpiry: badgeExpiry,
    }),
  });
  await manager.insert(BadgeSubmissionEntity, {
    instructorId,
    name,
    type,
    sponsorSchool,
    badgeNumber,
    badgeExpiry,
    badgeUploadId,
    reviewToken,
    reviewUrl: `http://${LOOPBACK_HOST}:${PORTS.API_PORT}${reviewPath}`,
    status: isVerified ? 'approved' : 'pending',
    submittedAt,
  });
  await manager.insert(BlockEntity, instructor.blocks);
}
