import { formatDate, getFirstName, toLondonDate, type Booking, type Instant } from '@kerbside/core';
import type { ReactNode } from 'react';

import { LessonActions } from '@/screens/lesson/actions/LessonActions';
import { Card } from '@/ui/Card';
import { IconBadge } from '@/ui/IconBadge';
import { Row } from '@/ui/Row';
import { Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';

export function ReviewPrompt({ booking, now }: { booking: Booking; now: Instant }): ReactNode {
  return (
    <Card>
      <Row gap="md">
        <IconBadge icon="star" tone="warning" />
        <Stack flex>
          <Text variant="bodyStrong">
            How was your lesson with {getFirstName(booking.instructor.name)}?
          </Text>
          <Text variant="meta" tone="muted">
            {formatDate(toLondonDate(booking.startAt), 'long')}
          </Text>
        </Stack>
      </Row>
      <LessonActions
        view={{ booking, viewer: 'learner', now }}
        actions={['review']}
        variant="secondary"
      />
    </Card>
  );
}
