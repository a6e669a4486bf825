import { Injectable, type OnModuleInit } from '@nestjs/common';
import type { EntityManager } from 'typeorm';
import { BookingTermination } from '../bookings/booking-termination.service.ts';
import { Database } from '../database/database.ts';
import { JobsService, type JobDefinition } from '../jobs/jobs.service.ts';
import { NotificationsService } from '../notifications/notifications.service.ts';
import { lockUser } from '../users/lock-user.ts';
import { BadgeExpiry } from './badge-expiry.ts';
import { createBadgeNotification } from './badge-notification.ts';
import { BadgeSubmissionEntity } from './badge-submission.entity.ts';

/** Enqueued by the SQL functions approve_badge and reject_badge. */
const applyDecisionJob: JobDefinition<{ submissionId: string }> = { name: 'apply_badge_decision' };

const REVOCATION_REASON = 'This instructor is no longer verified on Kerbside';

/** Carries out what follows a reviewer's decision: the notification, and any cancellations. */
@Injectable()
export class BadgeDecisions implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly jobs: JobsService,
    private readonly notifications: NotificationsService,
    private readonly badgeExpiry: BadgeExpiry,
    private readonly termination: BookingTermination,
  ) {}

  onModuleInit(): void {
    this.jobs.registerJob(applyDecisionJob, ({ submissionId }) => this.applyDecision(submissionId));
  }

  private async applyDecision(id: string): Promise<void> {
    const submission = await this.database.manager.findOneBy(BadgeSubmissionEntity, {
      id,
      isDecisionUnannounced: true,
    });
    if (!submission) return;
    const notifyInstructor = (manager: EntityManager): Promise<void> =>
      this.announceDecision(manager, submission);
    if (submission.status === 'revoked') {
      await this.termination.terminateBookings(
        { userId: submission.instructorId, role: 'instructor', reason: REVOCATION_REASON },
        notifyInstructor,
      );
    } else {
      await this.database.runTransaction(notifyInstructor);
    }
  }

  private async announceDecision(
    manager: EntityManager,
    submission: BadgeSubmissionEntity,
  ): Promise<void> {
    const { id, status, instructorId, rejectReason } = submission;
    await lockUser(manager, { id: instructorId });
    // No row matches after a repeated job, a newer decision or the account's deletion.
    const { affected } = await manager.update(
      BadgeSubmissionEntity,
      { id, status, isDecisionUnannounced: true },
      { isDecisionUnannounced: false },
    );
    if (!affected) return;
    // A badge can expire while its submission waits.
    if (!rejectReason && (await this.badgeExpiry.expireIfDue(manager, instructorId))) return;
    await this.notifications.notifyUsers(manager, [
      createBadgeNotification(
        instructorId,
        rejectReason
          ? { kind: 'badge_rejected', reason: rejectReason }
          : { kind: 'badge_approved' },
      ),
    ]);
  }
}
