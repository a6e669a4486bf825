import { formatBookingValue, formatDateTime, formatLessonTime } from '@kerbside/core';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { openBooking } from '@/navigation/open-booking';
import { space } from '@/theme/tokens';
import { Card } from '@/ui/Card';
import { IconLine } from '@/ui/IconLine';
import { Row } from '@/ui/Row';
import { Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';

import { CounterpartAvatar } from './CounterpartAvatar';
import { getCounterpart, getOpenProposal, type LessonView } from './lesson-status';
import { getLessonOutcome } from './lesson-text';
import { LessonStatusRow } from './LessonStatusRow';

function LessonSummary({ view }: { view: LessonView }): ReactNode {
  const { booking, viewer, now } = view;
  const proposal = getOpenProposal(booking, now);
  const isSuggestion = proposal?.kind === 'suggestion';
  const startAt = isSuggestion ? proposal.startAt : booking.startAt;
  const { name } = getCounterpart(booking, viewer);

  return (
    <Row gap="md">
      <CounterpartAvatar view={view} />
      <Row flex wrap justify="space-between" gap="xs">
        <Stack style={styles.timeColumn}>
          {isSuggestion && (
            <Text variant="meta" tone="muted">
              Was{' '}
              <Text variant="meta" tone="muted" strikethrough>
                {formatDateTime(booking.startAt)}
              </Text>
            </Text>
          )}
          <Text variant="cardTitle">{formatLessonTime(startAt, booking.durationMin)}</Text>
          <Text variant="meta" tone="muted">
            {booking.pickup?.label ? `${name} · from ${booking.pickup.label}` : name}
          </Text>
        </Stack>
        {!booking.package && <Text variant="detailStrong">{formatBookingValue(booking)}</Text>}
      </Row>
    </Row>
  );
}

/** A booking in a list. A tap opens its details; `children` holds its action buttons. */
export function LessonCard({ view, children }: PropsWithChildren<{ view: LessonView }>): ReactNode {
  const { booking, viewer, now } = view;
  const proposal = getOpenProposal(booking, now);
  const outcome = getLessonOutcome(view);
  const label = `Lesson with ${getCounterpart(booking, viewer).name}, ${formatDateTime(booking.startAt)}`;

  return (
    <Card role="group" aria-label={label}>
      <Touchable onPress={() => openBooking(booking.id)} style={styles.content}>
        <LessonStatusRow view={view} />
        <LessonSummary view={view} />
        {proposal?.kind === 'move' && (
          <IconLine icon="swap-horizontal-outline" variant="detailStrong" tone="info">
            Move to {formatLessonTime(proposal.startAt, booking.durationMin)}?
          </IconLine>
        )}
        {booking.package && (
          <IconLine icon="albums-outline">{formatBookingValue(booking)}</IconLine>
        )}
        {outcome && (
          <Stack>
            <Text variant="detail" tone="muted">
              {outcome.summary}
            </Text>
            {outcome.reason ? <Text>{outcome.reason}</Text> : null}
          </Stack>
        )}
      </Touchable>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ content: { gap: space.md }, timeColumn: { maxWidth: '100%' } });
