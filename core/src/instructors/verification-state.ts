import type { InstructorProfile } from '../api/schemas/instructor-profile.ts';
import type { Instant } from '../time/instant.ts';
import { countDaysBetween, toLondonDate } from '../time/london-calendar.ts';
import { BADGE_WARNING_DAYS, isBadgeValid, type VerifyStatus } from './instructor.ts';

export type VerificationIssue =
  | Exclude<VerifyStatus, 'verified'>
  | 'no_hours'
  | 'unsubmitted_changes'
  | 'renewal_pending'
  | 'renewal_rejected'
  | 'badge_expiring';

type VerificationFields = Pick<
  InstructorProfile,
  'verifyStatus' | 'renewalStatus' | 'approvedBadgeExpiry' | 'hasUnsubmittedChanges' | 'rules'
>;

function getBadgeIssue(profile: VerificationFields, now: Instant): VerificationIssue | null {
  const { renewalStatus, approvedBadgeExpiry } = profile;
  if (renewalStatus === 'rejected') return 'renewal_rejected';
  if (profile.hasUnsubmittedChanges) return 'unsubmitted_changes';
  if (renewalStatus === 'pending_review') return 'renewal_pending';
  if (approvedBadgeExpiry === null) return null;
  const daysLeft = countDaysBetween(toLondonDate(now), approvedBadgeExpiry);
  return daysLeft <= Math.max(...BADGE_WARNING_DAYS) ? 'badge_expiring' : null;
}

/** Returns the status with a passed badge expiry applied, even before the daily job has run. */
export function getEffectiveVerifyStatus(
  profile: Pick<VerificationFields, 'verifyStatus' | 'renewalStatus' | 'approvedBadgeExpiry'>,
  now: Instant,
): VerifyStatus {
  if (profile.verifyStatus !== 'verified' || isBadgeValid(profile.approvedBadgeExpiry, now)) {
    return profile.verifyStatus;
  }
  return profile.renewalStatus === 'pending_review' ? 'pending_review' : 'expired';
}

/** Returns what the instructor should know about their listing, most important first. */
export function listVerificationIssues(
  profile: VerificationFields,
  now: Instant,
): VerificationIssue[] {
  const status = getEffectiveVerifyStatus(profile, now);
  if (status === 'pending_review' && profile.hasUnsubmittedChanges)
    return [status, 'unsubmitted_changes'];
  if (status !== 'verified') return [status];
  const hoursIssue = profile.rules.length === 0 ? 'no_hours' : null;
  return ([hoursIssue, getBadgeIssue(profile, now)] as const).filter((issue) => issue !== null);
}

/** False while the current name and badge are approved or already waiting for review. */
export function needsSubmission(profile: VerificationFields, now: Instant): boolean {
  if (profile.hasUnsubmittedChanges || profile.renewalStatus === 'rejected') return true;
  const status = getEffectiveVerifyStatus(profile, now);
  return status !== 'verified' && status !== 'pending_review';
}
