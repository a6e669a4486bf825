import type { InstructorProfile } from '../api/schemas/instructor-profile.ts';
import type { Instant } from '../time/instant.ts';
import { isBadgeValid } from './instructor.ts';

/** The fields that are reviewed together, and that learners see only once they are approved. */
export interface ReviewedFields extends Pick<
  InstructorProfile,
  'name' | 'type' | 'sponsorSchool' | 'badgeNumber' | 'badgeExpiry'
> {
  badgeUploadId: string | null;
}

export interface SubmissionSource
  extends ReviewedFields, Pick<InstructorProfile, 'verifyStatus' | 'approvedBadgeExpiry'> {
  latestSubmission: (ReviewedFields & { status: string }) | null;
}

export function getReviewedFields(source: ReviewedFields): ReviewedFields {
  const { name, type, badgeNumber, badgeExpiry, badgeUploadId } = source;
  const sponsorSchool = type === 'PDI' ? source.sponsorSchool : null;
  return { name, type, sponsorSchool, badgeNumber, badgeExpiry, badgeUploadId };
}

/** Derives the verification fields of the own profile. A passed expiry applies before the job runs. */
export function getSubmissionState(
  source: SubmissionSource,
  now: Instant,
): Pick<InstructorProfile, 'verifyStatus' | 'renewalStatus' | 'hasUnsubmittedChanges'> {
  const { verifyStatus, latestSubmission } = source;
  const isPending = latestSubmission?.status === 'pending';
  const hasUnsubmittedChanges =
    latestSubmission !== null &&
    JSON.stringify(getReviewedFields(source)) !==
      JSON.stringify(getReviewedFields(latestSubmission));
  const state = { verifyStatus, renewalStatus: null, hasUnsubmittedChanges };

  if (verifyStatus !== 'verified') return state;
  if (!isBadgeValid(source.approvedBadgeExpiry, now)) {
    return { ...state, verifyStatus: isPending ? 'pending_review' : 'expired' };
  }
  if (isPending) return { ...state, renewalStatus: 'pending_review' };
  return latestSubmission?.status === 'rejected' ? { ...state, renewalStatus: 'rejected' } : state;
}
