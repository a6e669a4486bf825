import { formatHours, formatRelativeDateTime, type Instant, type Student } from '@kerbside/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { formatHistoryDate } from '@/screens/progress/progress-text';
import { Avatar } from '@/ui/Avatar';
import { Card } from '@/ui/Card';
import { Divider } from '@/ui/Divider';
import { Icon } from '@/ui/Icon';
import { IconLine } from '@/ui/IconLine';
import { Row } from '@/ui/Row';
import { Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';

interface StudentCardProps {
  student: Student;
  now: Instant;
}

function NextLessonLine({
  student: { nextLessonAt, lastLessonAt },
  now,
}: StudentCardProps): ReactNode {
  if (nextLessonAt) {
    return (
      <IconLine icon="time-outline" variant="metaStrong" tone="success">
        Next lesson {formatRelativeDateTime(nextLessonAt, now)}
      </IconLine>
    );
  }
  return (
    <IconLine icon="calendar-clear-outline" variant="meta" tone="muted">
      Nothing booked{lastLessonAt && ` since ${formatHistoryDate(lastLessonAt)}`}
    </IconLine>
  );
}

export function StudentCard({ student, now }: StudentCardProps): ReactNode {
  const { id, name, hoursDriven, packageHoursLeft } = student;
  return (
    <Card
      testID="student-card"
      onPress={() => router.navigate({ pathname: '/instructor/students/[id]', params: { id } })}
    >
      <Row gap="md">
        <Avatar name={name} />
        <Stack flex>
          <Text variant="cardTitle">{name}</Text>
          <Text variant="meta" tone="muted">
            {hoursDriven > 0 ? `${formatHours(hoursDriven)} driven` : 'No hours driven yet'}
          </Text>
          {packageHoursLeft !== null && (
            <Text variant="metaStrong">{formatHours(packageHoursLeft)} left in package</Text>
          )}
        </Stack>
      </Row>
      <Divider />
      <Row>
        <Stack flex>
          <NextLessonLine student={student} now={now} />
        </Stack>
        <Icon name="chevron-forward" size={16} tone="muted" />
      </Row>
    </Card>
  );
}
