import {
  formatHours,
  isUnaided,
  SKILL_LEVEL_LABELS,
  type LessonReport,
  type Role,
} from '@kerbside/core';
import type { ReactNode } from 'react';

import { Card } from '@/ui/Card';
import { Divider } from '@/ui/Divider';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';

import { formatHistoryDate } from './progress-text';

export function LessonReportCard({
  report,
  viewer,
}: {
  report: LessonReport;
  viewer: Role;
}): ReactNode {
  const { lesson, notes, ratings } = report;
  const lessonLabel = lesson ? formatHours(lesson.durationMin / 60) : 'Between lessons';
  return (
    <Card gap="sm">
      <Row justify="space-between" gap="xs" wrap>
        <Text variant="cardTitle" headingLevel={2}>
          {formatHistoryDate(report.occurredAt)}
        </Text>
        <Text variant="meta" tone="muted">
          {viewer === 'learner' ? `${report.instructorName} · ${lessonLabel}` : lessonLabel}
        </Text>
      </Row>
      {notes.map((note, index) => (
        <Text key={index} selectable>
          {note}
        </Text>
      ))}
      {ratings.length > 0 && <Divider />}
      {ratings.map(({ skill, level }) => (
        <Row key={skill.id} accessible>
          <Text variant="detail" flex>
            {skill.name}
          </Text>
          <Text variant="metaStrong" tone={isUnaided(level) ? 'success' : 'muted'}>
            {SKILL_LEVEL_LABELS[level]}
          </Text>
        </Row>
      ))}
    </Card>
  );
}
