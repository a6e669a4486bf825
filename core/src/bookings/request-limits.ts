import { Refusal } from '../refusal.ts';

const RETURNING_LEARNER_LIMIT = 10;
const NEW_LEARNER_LIMIT = 3;
const NEW_LEARNER_TOTAL_LIMIT = 6;
const UNCONFIRMED_LEARNERS_LIMIT = 5;

/** Counts are of open requests: requested or suggested, and within the deadline. */
export interface RequestUsage {
  /** Whether this instructor has ever accepted this learner. */
  isReturningLearner: boolean;
  isEmailConfirmed: boolean;
  /** From this learner to this instructor. */
  pairCount: number;
  /** From this learner to all instructors who have never accepted them. */
  newInstructorCount: number;
  /** To this instructor from new learners with unconfirmed emails. */
  unconfirmedLearnerCount: number;
}

/** Requests hold slots, so these limits prevent anyone from filling a diary with them. */
export function assertWithinRequestLimits(usage: RequestUsage): void {
  const pairLimit = usage.isReturningLearner ? RETURNING_LEARNER_LIMIT : NEW_LEARNER_LIMIT;
  if (usage.pairCount >= pairLimit) {
    throw new Refusal(
      'request_limit',
      `You already have ${pairLimit} requests waiting with this instructor. Wait for an answer or withdraw one.`,
    );
  }
  if (usage.isReturningLearner) return;
  if (usage.newInstructorCount >= NEW_LEARNER_TOTAL_LIMIT) {
    throw new Refusal(
      'request_limit',
      `You already have ${NEW_LEARNER_TOTAL_LIMIT} requests waiting with new instructors. Wait for an answer or withdraw one.`,
    );
  }
  if (!usage.isEmailConfirmed && usage.unconfirmedLearnerCount >= UNCONFIRMED_LEARNERS_LIMIT) {
    throw new Refusal('email_unconfirmed', 'Confirm your email to send this request');
  }
}
