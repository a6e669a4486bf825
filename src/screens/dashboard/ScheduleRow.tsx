import { formatTime, getLessonEnd, type Booking } from '@kerbside/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { openBooking } from '@/navigation/open-booking';
import { CallButton } from '@/screens/lesson/CallButton';
import { DirectionsButton } from '@/screens/lesson/DirectionsButton';
import { createStyles } from '@/theme/create-styles';
import { Card } from '@/ui/Card';
import { Row } from '@/ui/Row';
import { Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';
import { useWindowClass } from '@/ui/use-window-class';

interface ScheduleRowProps {
  booking: Booking;
  /** Precedes the pickup, such as "Next" or "Completed". */
  caption: string | null;
  isFinished?: boolean;
}

export function ScheduleRow({ booking, caption, isFinished }: ScheduleRowProps): ReactNode {
  const styles = useStyles();
  const ButtonGroup = useWindowClass().isCompact ? Stack : Row;
  const { learner, pickup } = booking;
  const area = [pickup?.label, pickup?.outcode].filter(Boolean).join(', ');

  return (
    <Card role="group" aria-label={`${formatTime(booking.startAt)} with ${learner.name}`}>
      <Row>
        <Touchable onPress={() => openBooking(booking.id)} style={styles.content}>
          <Stack>
            <Text variant="detailStrong" tabular>
              {formatTime(booking.startAt)}
            </Text>
            <Text variant="meta" tone="muted" tabular>
              {formatTime(getLessonEnd(booking))}
            </Text>
          </Stack>
          <View style={[styles.marker, isFinished && styles.finishedMarker]} />
          <Stack flex>
            <Text variant="cardTitle">{learner.name}</Text>
            <Text variant="meta" tone="muted">
              {[caption, area].filter(Boolean).join(' · ')}
            </Text>
          </Stack>
        </Touchable>
        {!isFinished && (
          <ButtonGroup gap="sm">
            <CallButton name={learner.name} phone={learner.phone} />
            <DirectionsButton pickup={pickup} />
          </ButtonGroup>
        )}
      </Row>
    </Card>
  );
}

const useStyles = createStyles(({ colors, layout, radius, space }) => ({
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: layout.touchTarget,
  },
  marker: {
    alignSelf: 'stretch',
    width: 3,
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
  finishedMarker: { backgroundColor: colors.borderStrong },
}));
