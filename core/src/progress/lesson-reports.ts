import type { LessonSummary, Progress, ProgressEntry } from '../api/schemas/progress.ts';
import { groupByKey } from '../group-by.ts';
import { DELETED_USER_NAMES } from '../roles.ts';
import { toInstant } from '../time/instant.ts';
import { toLondonDate } from '../time/london-calendar.ts';
import { SKILLS, type Skill, type SkillLevel } from './skills.ts';
import { getSkillLevels } from './summary.ts';

/** What one instructor recorded for one lesson, or on one day outside any lesson. */
export interface LessonReport {
  key: string;
  lesson: LessonSummary | null;
  /** The lesson's start, or the time of the latest entry when there is no lesson. */
  occurredAt: string;
  instructorName: string;
  /** In the order written. */
  notes: string[];
  /** In checklist order. */
  ratings: { skill: Skill; level: SkillLevel }[];
}

export function getInstructorName(lessons: readonly LessonSummary[], instructorId: string): string {
  const lesson = lessons.find((candidate) => candidate.instructorId === instructorId);
  return lesson?.instructorName ?? DELETED_USER_NAMES.instructor;
}

function getReportKey(entry: ProgressEntry): string {
  return entry.bookingId ?? `${entry.instructorId}/${toLondonDate(entry.createdAt)}`;
}

/** Returns the reports newest first. */
export function listLessonReports({ entries, lessons }: Progress): LessonReport[] {
  const reports = [...groupByKey(entries, getReportKey)].map(([key, group]): LessonReport => {
    const [latest] = group;
    const lesson = lessons.find(({ id }) => id === latest.bookingId) ?? null;
    const levels = getSkillLevels(group);
    return {
      key,
      lesson,
      occurredAt: lesson?.startAt ?? latest.createdAt,
      instructorName: getInstructorName(lessons, latest.instructorId),
      notes: group
        .map(({ note }) => note)
        .filter(Boolean)
        .reverse(),
      ratings: SKILLS.flatMap((skill) => {
        const level = levels.get(skill.id);
        return level ? [{ skill, level }] : [];
      }),
    };
  });
  return reports.sort(
    (first, second) => toInstant(second.occurredAt) - toInstant(first.occurredAt),
  );
}
