import {
  buildRouteUrl,
  getReviewedFields,
  listUnmetRequirements,
  needsSubmission,
  Refusal,
  type Clock,
  type InstructorProfile,
} from '@kerbside/core';
import { Injectable, type StreamableFile } from '@nestjs/common';
import type { EntityManager } from 'typeorm';
import { Database } from '../database/database.ts';
import { InstructorProfileEntity } from '../instructors/instructor-profile.entity.ts';
import { InstructorProfilesService } from '../instructors/instructor-profiles.service.ts';
import { toProfileView, type ProfileRow } from '../instructors/profile-view.ts';
import { InjectClock, InjectSettings } from '../runtime/runtime.module.ts';
import type { Settings } from '../runtime/settings.ts';
import type { Principal } from '../sessions/principal.ts';
import { generateToken } from '../sessions/tokens.ts';
import { UploadsService } from '../uploads/uploads.service.ts';
import { BadgeSubmissionEntity } from './badge-submission.entity.ts';

@Injectable()
export class SubmissionsService {
  constructor(
    private readonly database: Database,
    private readonly profiles: InstructorProfilesService,
    private readonly uploads: UploadsService,
    @InjectClock() private readonly clock: Clock,
    @InjectSettings() private readonly settings: Settings,
  ) {}

  /** Repeating a submission that is already waiting or approved changes nothing. */
  submitProfile(principal: Principal): Promise<InstructorProfile> {
    return this.profiles.changeProfile(principal, async (manager, row) => {
      const now = this.clock.now();
      const profile = toProfileView(row, now);
      const [unmet] = listUnmetRequirements(profile, now);
      if (unmet) throw new Refusal('invalid_input', unmet.message, unmet.field);

      if (!needsSubmission(profile, now)) return;

      await this.replacePendingSubmission(manager, row);
      await manager.update(InstructorProfileEntity, row.userId, {
        // A pending renewal must not remove a verified instructor from search.
        verifyStatus: profile.verifyStatus === 'verified' ? 'verified' : 'pending_review',
        rejectReason: null,
      });
    });
  }

  async readPendingBadgeImage(reviewToken: string): Promise<StreamableFile> {
    const submission = await this.database.manager.findOneBy(BadgeSubmissionEntity, {
      reviewToken,
      status: 'pending',
    });
    if (!submission)
      throw new Refusal('not_found', 'This submission is no longer waiting for review');
    return this.uploads.readImage({ id: submission.badgeUploadId });
  }

  private async replacePendingSubmission(manager: EntityManager, row: ProfileRow): Promise<void> {
    const instructorId = row.userId;
    const reviewToken = generateToken();
    const reviewPath = buildRouteUrl('getBadgeImageForReview', { params: { token: reviewToken } });
    await manager.update(
      BadgeSubmissionEntity,
      { instructorId, status: 'pending' },
      { status: 'superseded' },
    );
    await manager.insert(BadgeSubmissionEntity, {
      // The setup requirements have ruled out null in the required fields.
      ...(getReviewedFields(row) as Partial<BadgeSubmissionEntity>),
      instructorId,
      reviewToken,
      reviewUrl: this.settings.publicUrl + reviewPath,
      submittedAt: this.clock.now(),
    });
  }
}
