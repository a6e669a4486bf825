import {
  listInstructorHistories,
  listLessonReports,
  listRatings,
  SKILL_GROUPS,
  type InstructorHistory,
  type LessonReport,
  type LessonSummary,
  type Progress,
  type Role,
} from '@kerbside/core';

export type SkillGroup = (typeof SKILL_GROUPS)[number];

export const PROGRESS_TABS = [
  { value: 'skills', label: 'Skills' },
  { value: 'notes', label: 'Lesson notes' },
  { value: 'history', label: 'History' },
] as const;

export type ProgressTab = (typeof PROGRESS_TABS)[number]['value'];

export type ProgressRow = { key: string } & (
  | { type: 'skills'; groups: SkillGroup[] }
  | { type: 'report'; report: LessonReport }
  | { type: 'instructors'; histories: InstructorHistory[] }
  | { type: 'lesson'; lesson: LessonSummary }
);

/** Returns the index of the group with the latest rating, or 0 if nothing is rated. */
export function getCurrentGroupIndex({ entries }: Progress): number {
  const [latestRating] = listRatings(entries);
  return Math.max(
    0,
    SKILL_GROUPS.findIndex(({ skills }) => skills.some(({ id }) => id === latestRating?.skill)),
  );
}

function listHistoryRows(lessons: LessonSummary[], viewer: Role): ProgressRow[] {
  const lessonRows = lessons.map((lesson): ProgressRow => ({
    type: 'lesson',
    key: lesson.id,
    lesson,
  }));
  const histories = viewer === 'learner' ? listInstructorHistories(lessons) : [];
  if (histories.length === 0) return lessonRows;
  return [{ type: 'instructors', key: 'instructors', histories }, ...lessonRows];
}

export function listProgressRows(
  progress: Progress,
  tab: ProgressTab,
  viewer: Role,
  firstGroupIndex: number,
): ProgressRow[] {
  switch (tab) {
    case 'skills': {
      const groups = [
        ...SKILL_GROUPS.slice(firstGroupIndex),
        ...SKILL_GROUPS.slice(0, firstGroupIndex),
      ];
      // The groups are few, and as separate rows each would cost the list a layout pass.
      return [{ type: 'skills', key: 'skills', groups }];
    }
    case 'notes':
      return listLessonReports(progress).map((report) => ({
        type: 'report',
        key: `report/${report.key}`,
        report,
      }));
    case 'history':
      return listHistoryRows(progress.lessons, viewer);
  }
}
