import { formatLessonTime, getFirstName, getNextWeeklyStart, type Instant } from '@kerbside/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useBookings } from '@/api/bookings';
import { useIsOffline } from '@/api/reachability';
import { PhotoAvatar } from '@/components/PhotoAvatar';
import { getBookAgainHref } from '@/screens/booking/booking-href';
import { layout } from '@/theme/tokens';
import { Card } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { Row } from '@/ui/Row';
import { Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';

import { findLessonToRepeat } from './lesson-to-repeat';

export function BookAgainCard({ now }: { now: Instant }): ReactNode {
  const { data: bookings = [] } = useBookings();
  const isOffline = useIsOffline();
  const lesson = findLessonToRepeat(bookings, now);
  if (!lesson || isOffline) return null;
  const { name, photoUrl } = lesson.instructor;

  return (
    <Card
      variant="navy"
      padded={false}
      style={styles.card}
      onPress={() => router.navigate(getBookAgainHref(lesson))}
    >
      <Row gap="md">
        <PhotoAvatar name={name} photoUrl={photoUrl} size={40} />
        <Stack flex>
          <Text variant="cardTitle">Book again with {getFirstName(name)}</Text>
          <Text variant="meta" tone="muted">
            {formatLessonTime(getNextWeeklyStart(lesson.startAt, now), lesson.durationMin)}
          </Text>
        </Stack>
        <Icon name="arrow-forward" tone="accent" />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: layout.cardPadding, paddingVertical: 10 },
});
