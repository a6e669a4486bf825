import {
  formatRelativeDateTime,
  getFreeCancellationEnd,
  isLateCancellation,
  type Booking,
  type Instant,
} from '@kerbside/core';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RESPONSE_ACTIONS } from '@/screens/lesson/actions/action-buttons';
import { LessonActions } from '@/screens/lesson/actions/LessonActions';
import {
  getOpenProposal,
  isConfirmedFutureLesson,
  type LessonView,
} from '@/screens/lesson/lesson-status';
import { LessonCard } from '@/screens/lesson/LessonCard';
import { space } from '@/theme/tokens';
import { Divider } from '@/ui/Divider';
import { Row } from '@/ui/Row';
import { Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';

function getFootnote({ booking, now }: LessonView): string | null {
  if (booking.reviewStars !== null) return 'You reviewed this lesson';
  if (!isConfirmedFutureLesson(booking, now)) return null;
  if (isLateCancellation(booking.startAt, now)) return 'Free cancellation has ended';
  return `Free to cancel until ${formatRelativeDateTime(getFreeCancellationEnd(booking.startAt), now)}`;
}

function CardFooter({ view }: { view: LessonView }): ReactNode {
  const proposal = getOpenProposal(view.booking, view.now);
  if (proposal?.respondent === 'learner')
    return <LessonActions view={view} actions={RESPONSE_ACTIONS} />;
  if (proposal?.kind === 'request') return null;

  const footnote = getFootnote(view);
  if (!footnote)
    return <LessonActions view={view} actions={['find-instructor', 'book-again', 'review']} />;
  return (
    <Stack style={styles.footer}>
      <Divider />
      <Row>
        <Text variant="meta" tone="muted" flex>
          {footnote}
        </Text>
        <LessonActions view={view} actions={['book-again']} variant="text" />
      </Row>
    </Stack>
  );
}

export function LearnerLessonCard({ booking, now }: { booking: Booking; now: Instant }): ReactNode {
  const view: LessonView = { booking, viewer: 'learner', now };
  return (
    <LessonCard view={view}>
      <CardFooter view={view} />
    </LessonCard>
  );
}

// The text button's touch target supplies the card's bottom padding.
const styles = StyleSheet.create({ footer: { marginBottom: -space.md } });
