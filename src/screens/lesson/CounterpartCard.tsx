import { formatPhone, isLessonScheduled } from '@kerbside/core';
import { router, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { getInstructorHref } from '@/screens/instructor/instructor-href';
import { layout } from '@/theme/tokens';
import { Card } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { Row } from '@/ui/Row';
import { Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';
import { useWindowClass } from '@/ui/use-window-class';

import { CallButton } from './CallButton';
import { CounterpartAvatar } from './CounterpartAvatar';
import { getCounterpart, type LessonView } from './lesson-status';
import { LicenceWarning } from './LicenceWarning';

function getCounterpartHref({ booking, viewer }: LessonView): Href | null {
  if (getCounterpart(booking, viewer).isDeleted) return null;
  if (viewer === 'learner') return getInstructorHref(booking.instructorId);
  // Only a learner who was once accepted has a student page.
  const isStudent = isLessonScheduled(booking.status) || booking.cancelledLate;
  return isStudent
    ? { pathname: '/instructor/students/[id]', params: { id: booking.learnerId } }
    : null;
}

export function CounterpartCard({ view }: { view: LessonView }): ReactNode {
  const { booking, viewer } = view;
  const { name, phone } = getCounterpart(booking, viewer);
  const { isCompact } = useWindowClass();
  const href = getCounterpartHref(view);
  const roleLabel = viewer === 'learner' ? 'Instructor' : 'Learner';
  const identity = (
    <Row gap="md">
      {!isCompact && <CounterpartAvatar view={view} />}
      <Stack flex>
        <Row gap="xs">
          <Text variant="cardTitle">{name}</Text>
          {href && <Icon name="chevron-forward" size={16} tone="muted" />}
        </Row>
        <Text variant="meta" tone="muted">
          {phone ? formatPhone(phone) : roleLabel}
        </Text>
      </Stack>
    </Row>
  );

  return (
    <Card>
      <Row>
        {href ? (
          <Touchable role="link" onPress={() => router.push(href)} style={styles.identity}>
            {identity}
          </Touchable>
        ) : (
          <Stack flex>{identity}</Stack>
        )}
        <CallButton name={name} phone={phone} />
      </Row>
      {viewer === 'instructor' && <LicenceWarning learner={booking.learner} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  identity: { flex: 1, justifyContent: 'center', minHeight: layout.touchTarget },
});
