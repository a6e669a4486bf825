import {
  addDays,
  BADGE_WARNING_DAYS,
  countDaysBetween,
  getSubmissionState,
  toLondonDate,
  type Clock,
  type LondonDate,
} from '@kerbside/core';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { LessThanOrEqual, type EntityManager } from 'typeorm';
import { Database } from '../database/database.ts';
import { InstructorProfileEntity } from '../instructors/instructor-profile.entity.ts';
import { InstructorProfilesService } from '../instructors/instructor-profiles.service.ts';
import { JobsService, type JobDefinition } from '../jobs/jobs.service.ts';
import { NotificationsService } from '../notifications/notifications.service.ts';
import { InjectClock } from '../runtime/runtime.module.ts';
import { lockUser } from '../users/lock-user.ts';
import { createBadgeNotification } from './badge-notification.ts';

// Search and booking apply an expiry at midnight themselves, so the job can wait for the morning.
const expireBadgesJob: JobDefinition = { name: 'expire_badges', cron: '0 7 * * *' };

/** Returns the smallest of `BADGE_WARNING_DAYS` that has been reached, or null if it was sent. */
function findDueWarning(
  badgeExpiry: LondonDate,
  sentWarningDays: number | null,
  today: LondonDate,
): number | null {
  const daysLeft = countDaysBetween(today, badgeExpiry);
  const warningDays = Math.min(...BADGE_WARNING_DAYS.filter((days) => daysLeft <= days));
  return warningDays < (sentWarningDays ?? Infinity) ? warningDays : null;
}

/** Marks badges as expired, and warns instructors beforehand. */
@Injectable()
export class BadgeExpiry implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly jobs: JobsService,
    private readonly notifications: NotificationsService,
    private readonly profiles: InstructorProfilesService,
    @InjectClock() private readonly clock: Clock,
  ) {}

  onModuleInit(): void {
    this.jobs.registerJob(expireBadgesJob, () => this.checkBadges());
  }

  /** Requires the instructor's lock. Returns true if this call expired the badge. */
  async expireIfDue(manager: EntityManager, userId: string): Promise<boolean> {
    const row = await this.profiles.loadRow(userId, manager);
    const { verifyStatus } = getSubmissionState(row, this.clock.now());
    if (verifyStatus === row.verifyStatus) return false;
    await manager.update(InstructorProfileEntity, userId, { verifyStatus });
    await this.notifications.notifyUsers(manager, [
      createBadgeNotification(userId, { kind: 'badge_expired' }),
    ]);
    return true;
  }

  private async checkBadges(): Promise<void> {
    const today = toLondonDate(this.clock.now());
    const lastWarnedDate = addDays(today, Math.max(...BADGE_WARNING_DAYS));
    const candidates = await this.database.manager.find(InstructorProfileEntity, {
      select: { userId: true, approvedBadgeExpiry: true, badgeWarningDays: true },
      where: { verifyStatus: 'verified', approvedBadgeExpiry: LessThanOrEqual(lastWarnedDate) },
    });
    for (const { userId, approvedBadgeExpiry: badgeExpiry, badgeWarningDays } of candidates) {
      const isValid = badgeExpiry !== null && badgeExpiry >= today;
      if (isValid && findDueWarning(badgeExpiry, badgeWarningDays, today) === null) continue;
      await this.database.runTransaction(async (manager) => {
        if (!(await lockUser(manager, { id: userId }))) return;
        await this.expireIfDue(manager, userId);
        await this.warnIfDue(manager, userId);
      });
    }
  }

  private async warnIfDue(manager: EntityManager, userId: string): Promise<void> {
    const {
      verifyStatus,
      renewalStatus,
      approvedBadgeExpiry: badgeExpiry,
    } = await this.profiles.getProfile(userId, manager);
    if (verifyStatus !== 'verified' || renewalStatus === 'pending_review' || !badgeExpiry) return;
    const { badgeWarningDays } = await manager.findOneByOrFail(InstructorProfileEntity, { userId });
    const today = toLondonDate(this.clock.now());
    const dueWarningDays = findDueWarning(badgeExpiry, badgeWarningDays, today);
    if (dueWarningDays === null) return;
    await manager.update(InstructorProfileEntity, userId, { badgeWarningDays: dueWarningDays });
    await this.notifications.notifyUsers(manager, [
      createBadgeNotification(userId, { kind: 'badge_expiring', badgeExpiry }),
    ]);
  }
}
