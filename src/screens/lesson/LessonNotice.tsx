import { formatDateTime, formatLessonTime, getFirstName } from '@kerbside/core';
import type { ReactNode } from 'react';

import { Notice } from '@/ui/Notice';

import { getCounterpart, getOpenProposal, type LessonView } from './lesson-status';
import { getLessonOutcome } from './lesson-text';

/** Explains an open suggestion or move, or why no lesson took place. */
export function LessonNotice({ view }: { view: LessonView }): ReactNode {
  const { booking, viewer, now } = view;
  const outcome = getLessonOutcome(view);
  if (outcome)
    return <Notice tone="neutral" title={outcome.summary} message={outcome.reason ?? undefined} />;

  const proposal = getOpenProposal(booking, now);
  if (!proposal || proposal.kind === 'request') return null;
  const proposer =
    proposal.respondent === viewer ? getFirstName(getCounterpart(booking, viewer).name) : 'You';

  return proposal.kind === 'suggestion' ? (
    <Notice
      icon="swap-horizontal-outline"
      title={`${proposer} suggested this time`}
      message={`The request was for ${formatDateTime(booking.startAt)}.`}
    />
  ) : (
    <Notice
      icon="swap-horizontal-outline"
      title={`Move to ${formatLessonTime(proposal.startAt, booking.durationMin)}?`}
      message={`${proposer} asked for this. The lesson keeps its time unless the move is accepted.`}
    />
  );
}
