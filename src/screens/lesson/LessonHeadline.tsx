import {
  formatBookingValue,
  formatDate,
  formatHours,
  formatTime,
  GEARBOX_LABELS,
  getLessonEnd,
  getYear,
  toLondonDate,
} from '@kerbside/core';
import type { ReactNode } from 'react';

import { Card } from '@/ui/Card';
import { Divider } from '@/ui/Divider';
import { Row } from '@/ui/Row';
import { Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';

import { getCurrentStatus, getOpenProposal, isAborted, type LessonView } from './lesson-status';
import { LessonStatusRow } from './LessonStatusRow';

const PAYMENT_NOTES = {
  learner: 'Paid directly to your instructor',
  instructor: 'Paid directly to you',
};

export function LessonHeadline({ view }: { view: LessonView }): ReactNode {
  const { booking, viewer, now } = view;
  const { durationMin, gearbox } = booking;
  const proposal = getOpenProposal(booking, now);
  const startAt = proposal?.kind === 'suggestion' ? proposal.startAt : booking.startAt;
  const date = toLondonDate(startAt);
  const isCurrentYear = getYear(date) === getYear(toLondonDate(now));
  const hasAborted = isAborted(getCurrentStatus(booking, now));
  const isPrepaid = booking.package?.isFirstLesson === false;
  const length = formatHours(durationMin / 60);

  return (
    <Card variant="navy">
      <LessonStatusRow view={view} />
      <Stack>
        <Text variant="section">{formatDate(date, isCurrentYear ? 'long' : 'withYear')}</Text>
        <Text variant="hero">
          {formatTime(startAt)}–{formatTime(getLessonEnd({ startAt, durationMin }))}
        </Text>
        <Text variant="detail" tone="muted">
          {gearbox ? `${length} · ${GEARBOX_LABELS[gearbox]}` : length}
        </Text>
      </Stack>
      <Divider />
      <Row justify="space-between" gap="xs" wrap>
        <Text
          variant={booking.package ? 'cardTitle' : 'price'}
          strikethrough={hasAborted && !booking.cancelledLate}
        >
          {formatBookingValue(booking)}
        </Text>
        {!hasAborted && !isPrepaid && (
          <Text variant="meta" tone="muted">
            {PAYMENT_NOTES[viewer]}
          </Text>
        )}
      </Row>
    </Card>
  );
}
