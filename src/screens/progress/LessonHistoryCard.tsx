import {
  formatHours,
  formatTime,
  getLessonEnd,
  type LessonSummary,
  type Role,
} from '@kerbside/core';
import type { ReactNode } from 'react';

import { getServerNow } from '@/api/server-clock';
import { openBooking } from '@/navigation/open-booking';
import { getStatusBadge } from '@/screens/lesson/lesson-status';
import { Card } from '@/ui/Card';
import { Pill } from '@/ui/Pill';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';

import { formatHistoryDate } from './progress-text';

export function LessonHistoryCard({
  lesson,
  viewer,
}: {
  lesson: LessonSummary;
  viewer: Role;
}): ReactNode {
  const isUnmarked = lesson.status === 'accepted' && getLessonEnd(lesson) <= getServerNow();
  const details = [formatTime(lesson.startAt), formatHours(lesson.durationMin / 60)];
  if (viewer === 'learner') details.push(lesson.instructorName);

  return (
    <Card gap="none" onPress={() => openBooking(lesson.id)}>
      <Row justify="space-between" gap="xs" wrap>
        <Text variant="cardTitle">{formatHistoryDate(lesson.startAt)}</Text>
        {isUnmarked ? <Pill label="Ended" /> : <Pill {...getStatusBadge(lesson)} />}
      </Row>
      <Text variant="meta" tone="muted">
        {details.join(' · ')}
      </Text>
    </Card>
  );
}
