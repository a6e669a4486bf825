import {
  formatHourCount,
  getDrivingTotals,
  listInstructorHistories,
  type LessonSummary,
} from '@kerbside/core';
import type { ReactNode } from 'react';

import { Card } from '@/ui/Card';
import { FigureRow } from '@/ui/FigureRow';

/** `lessons` is the whole history, so the totals do not depend on how many pages are loaded. */
export function HistoryTotals({ lessons }: { lessons: readonly LessonSummary[] }): ReactNode {
  const { lessonCount, hoursDriven } = getDrivingTotals(lessons);
  const instructorCount = listInstructorHistories(lessons).length;
  if (lessonCount === 0) return null;

  return (
    <Card variant="navy" role="group" aria-label="Your history">
      <FigureRow
        figures={[
          { label: lessonCount === 1 ? 'lesson' : 'lessons', value: String(lessonCount) },
          {
            label: hoursDriven === 1 ? 'hour driven' : 'hours driven',
            value: formatHourCount(hoursDriven),
          },
          {
            label: instructorCount === 1 ? 'instructor' : 'instructors',
            value: String(instructorCount),
          },
        ]}
      />
    </Card>
  );
}
