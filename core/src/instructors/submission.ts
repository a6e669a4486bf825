import type { InstructorProfile } from '../api/schemas/instructor-profile.ts';
import type { Instant } from '../time/instant.ts';
import { getEffectiveVerifyStatus } from './verification-state.ts';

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

function getRenewalStatus({
  latestSubmission,
}: SubmissionSource): InstructorProfile['renewalStatus'] {
  if (latestSubmission?.status === 'pending') return 'pending_review';
  return latestSubmission?.status === 'rejected' ? 'rejected' : null;
}

/** Derives the verification fields of the own profile. A passed expiry applies before the job runs. */
export function getSubmissionState(
  source: SubmissionSource,
  now: Instant,
): Pick<InstructorProfile, 'verifyStatus' | 'renewalStatus' | 'hasUnsubmittedChanges'> {
  const { latestSubmission } = source;
  const renewalStatus = getRenewalStatus(source);
  const verifyStatus = getEffectiveVerifyStatus({ ...source, renewalStatus }, now);
  const hasUnsubmittedChanges =
    latestSubmission !== null &&
    JSON.stringify(getReviewedFields(source)) !==
      JSON.stringify(getReviewedFields(latestSubmission));
  return {
    verifyStatus,
    renewalStatus: verifyStatus === 'verified' ? renewalStatus : null,
    hasUnsubmittedChanges,
  };
}
