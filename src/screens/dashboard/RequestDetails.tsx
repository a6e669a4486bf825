import {
  formatBookingValue,
  formatDateTime,
  formatLessonTime,
  formatPackageName,
  formatTime,
  GEARBOX_LABELS,
  type DashboardRequest,
} from '@kerbside/core';
import type { ReactNode } from 'react';

import type { OpenProposal } from '@/screens/lesson/lesson-status';
import { formatPickupDistance } from '@/screens/lesson/lesson-text';
import { LicenceWarning } from '@/screens/lesson/LicenceWarning';
import { IconLine } from '@/ui/IconLine';
import { Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';

interface RequestDetailsProps {
  request: DashboardRequest;
  proposal: OpenProposal;
}

function formatTimeAndArea(instant: string, outcode: string | null): string {
  return outcode ? `${formatTime(instant)} in ${outcode}` : formatTime(instant);
}

function RequestKindLine({ request, proposal }: RequestDetailsProps): ReactNode {
  if (proposal.kind === 'move') {
    return (
      <IconLine icon="swap-horizontal-outline" variant="label" tone="info">
        Asks to move from {formatDateTime(request.startAt)}
      </IconLine>
    );
  }
  if (!request.package) return null;
  if (!request.package.isFirstLesson) {
    return <IconLine icon="albums-outline">{formatBookingValue(request)}</IconLine>;
  }
  return (
    <IconLine icon="albums-outline">
      <Text variant="detailStrong">{formatPackageName(request.package)}</Text>, starting with this
      lesson
    </IconLine>
  );
}

/** What the instructor needs to answer without opening the diary. */
export function RequestDetails({ request, proposal }: RequestDetailsProps): ReactNode {
  const { pickup, lessonBefore, lessonAfter, gearbox, note } = request;
  const learnerKind = request.isReturningLearner ? 'Returning learner' : 'New learner';

  return (
    <Stack gap="xs">
      <IconLine icon="calendar-outline" variant="detailStrong">
        {formatLessonTime(proposal.startAt, request.durationMin)}
      </IconLine>
      <RequestKindLine request={request} proposal={proposal} />
      {pickup && <IconLine icon="location-outline">{formatPickupDistance(pickup)}</IconLine>}
      {lessonBefore && (
        <IconLine icon="arrow-up-outline">
          After a lesson ending {formatTimeAndArea(lessonBefore.endAt, lessonBefore.outcode)}
        </IconLine>
      )}
      {lessonAfter && (
        <IconLine icon="arrow-down-outline">
          Before a lesson at {formatTimeAndArea(lessonAfter.startAt, lessonAfter.outcode)}
        </IconLine>
      )}
      <IconLine icon="person-outline">
        {gearbox ? `${learnerKind} · ${GEARBOX_LABELS[gearbox]}` : learnerKind}
      </IconLine>
      <LicenceWarning learner={request.learner} />
      {note ? <IconLine icon="chatbubble-outline">“{note}”</IconLine> : null}
    </Stack>
  );
}
