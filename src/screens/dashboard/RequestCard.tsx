import { formatDateTime, formatPrice, type DashboardRequest, type Instant } from '@kerbside/core';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Countdown } from '@/components/Countdown';
import { openBooking } from '@/navigation/open-booking';
import { RESPONSE_ACTIONS } from '@/screens/lesson/actions/action-buttons';
import { LessonActions } from '@/screens/lesson/actions/LessonActions';
import { getOpenProposal } from '@/screens/lesson/lesson-status';
import { space } from '@/theme/tokens';
import { Avatar } from '@/ui/Avatar';
import { Card } from '@/ui/Card';
import { Row } from '@/ui/Row';
import { Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';
import { useWindowClass } from '@/ui/use-window-class';

import { RequestDetails } from './RequestDetails';

/** A learner's request for a lesson, a package or a move. */
export function RequestCard({
  request,
  now,
}: {
  request: DashboardRequest;
  now: Instant;
}): ReactNode {
  const { isCompact } = useWindowClass();
  const proposal = getOpenProposal(request, now);
  if (!proposal) return null;

  const { name } = request.learner;
  const requestedPackage =
    proposal.kind === 'request' && request.package?.isFirstLesson ? request.package : null;

  return (
    <Card role="group" aria-label={`Request from ${name}, ${formatDateTime(proposal.startAt)}`}>
      <Touchable onPress={() => openBooking(request.id)} style={styles.content}>
        <Row gap="md" justify="space-between" wrap={isCompact}>
          {!isCompact && <Avatar name={name} />}
          <Stack flex={!isCompact} gap="xs" style={styles.nameColumn}>
            <Text variant="cardTitle">{name}</Text>
            <Countdown deadline={proposal.respondBy} />
          </Stack>
          <Text variant="price">
            {formatPrice(requestedPackage?.pricePence ?? request.valuePence)}
          </Text>
        </Row>
        <RequestDetails request={request} proposal={proposal} />
      </Touchable>
      <LessonActions
        view={{ booking: request, viewer: 'instructor', now }}
        actions={RESPONSE_ACTIONS}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ content: { gap: space.md }, nameColumn: { maxWidth: '100%' } });
