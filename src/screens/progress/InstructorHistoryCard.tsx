import { formatDate, toLondonDate, type InstructorHistory } from '@kerbside/core';
import type { ReactNode } from 'react';

import { Avatar } from '@/ui/Avatar';
import { Card } from '@/ui/Card';
import { Row } from '@/ui/Row';
import { SectionHeader } from '@/ui/SectionHeader';
import { Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';

import { formatDrivingTotals } from './progress-text';

function formatMonths({ firstLessonAt, lastLessonAt }: InstructorHistory): string {
  const firstMonth = formatDate(toLondonDate(firstLessonAt), 'monthYear');
  const lastMonth = formatDate(toLondonDate(lastLessonAt), 'monthYear');
  return firstMonth === lastMonth ? firstMonth : `${firstMonth} to ${lastMonth}`;
}

export function InstructorHistoryCard({
  histories,
}: {
  histories: InstructorHistory[];
}): ReactNode {
  return (
    <Card>
      <SectionHeader title={histories.length === 1 ? 'Your instructor' : 'Your instructors'} />
      {histories.map((history) => (
        <Row key={history.instructorId} role="group" aria-label={history.instructorName} gap="md">
          <Avatar name={history.instructorName} />
          <Stack flex>
            <Text variant="bodyStrong">{history.instructorName}</Text>
            <Text variant="meta" tone="muted">
              {formatDrivingTotals(history)}
            </Text>
            <Text variant="meta" tone="muted">
              {formatMonths(history)}
            </Text>
          </Stack>
        </Row>
      ))}
    </Card>
  );
}
