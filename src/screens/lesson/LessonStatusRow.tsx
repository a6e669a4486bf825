import type { ReactNode } from 'react';

import { Countdown } from '@/components/Countdown';
import { Pill } from '@/ui/Pill';
import { Row } from '@/ui/Row';
import { Stars } from '@/ui/Stars';
import { Text } from '@/ui/Text';

import {
  getLessonBadge,
  getOpenProposal,
  isConfirmedFutureLesson,
  type LessonView,
} from './lesson-status';
import { formatDaysUntil } from './lesson-text';

function StatusDetail({ booking, now }: LessonView): ReactNode {
  const proposal = getOpenProposal(booking, now);
  if (proposal) return <Countdown deadline={proposal.respondBy} />;
  if (booking.reviewStars !== null) return <Stars rating={booking.reviewStars} />;
  if (!isConfirmedFutureLesson(booking, now)) return null;
  return (
    <Text variant="meta" tone="muted">
      {formatDaysUntil(booking.startAt, now)}
    </Text>
  );
}

export function LessonStatusRow({ view }: { view: LessonView }): ReactNode {
  return (
    <Row justify="space-between" wrap>
      <Pill {...getLessonBadge(view)} />
      <StatusDetail {...view} />
    </Row>
  );
}
