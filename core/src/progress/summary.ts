import type { LessonSummary, ProgressEntry } from '../api/schemas/progress.ts';
import { groupByKey } from '../group-by.ts';
import { sumLessonHours } from '../money/prices.ts';
import { SKILLS, UNAIDED_LEVEL, type Skill, type SkillId, type SkillLevel } from './skills.ts';

// Every `entries` and `lessons` parameter in this file is ordered newest first, as the API sends it.

const SUGGESTED_SKILL_COUNT = 4;

type SkillRating = ProgressEntry & { skill: SkillId; level: SkillLevel };

/** Iterates from the most recently rated skill. An unrated skill has no key. */
export type SkillLevels = ReadonlyMap<SkillId, SkillLevel>;

export interface DrivingTotals {
  lessonCount: number;
  hoursDriven: number;
}

export interface InstructorHistory extends DrivingTotals {
  instructorId: string;
  instructorName: string;
  firstLessonAt: string;
  lastLessonAt: string;
}

export function listRatings(entries: readonly ProgressEntry[]): SkillRating[] {
  return entries.filter(
    (entry): entry is SkillRating => entry.skill !== null && entry.level !== null,
  );
}

/** A skill's level is its latest rating, even if an earlier one was higher. */
export function getSkillLevels(entries: readonly ProgressEntry[]): SkillLevels {
  const levels = new Map<SkillId, SkillLevel>();
  for (const { skill, level } of listRatings(entries)) {
    if (!levels.has(skill)) levels.set(skill, level);
  }
  return levels;
}

export function isUnaided(level: SkillLevel | undefined): boolean {
  return level !== undefined && level >= UNAIDED_LEVEL;
}

export function countUnaidedSkills(levels: SkillLevels, skills: readonly Skill[] = SKILLS): number {
  return skills.filter(({ id }) => isUnaided(levels.get(id))).length;
}

/** Predicts what a lesson covered: recent skills that still need help, then the next unrated ones. */
export function suggestSkillsToRate(levels: SkillLevels): SkillId[] {
  const ratedIds = [...levels.keys()];
  return [
    ...ratedIds.filter((id) => !isUnaided(levels.get(id))),
    ...SKILLS.map(({ id }) => id).filter((id) => !levels.has(id)),
    ...ratedIds.filter((id) => isUnaided(levels.get(id))),
  ].slice(0, SUGGESTED_SKILL_COUNT);
}

/** Only completed lessons count as driving. */
export function getDrivingTotals(
  lessons: readonly Pick<LessonSummary, 'status' | 'durationMin'>[],
): DrivingTotals {
  const completed = lessons.filter(({ status }) => status === 'completed');
  return {
    lessonCount: completed.length,
    hoursDriven: sumLessonHours(completed),
  };
}

/** Returns one row per instructor with a completed lesson, most recent instructor first. */
export function listInstructorHistories(lessons: readonly LessonSummary[]): InstructorHistory[] {
  const completed = lessons.filter(({ status }) => status === 'completed');
  const lessonsByInstructor = groupByKey(completed, ({ instructorId }) => instructorId);
  return [...lessonsByInstructor].map(([instructorId, group]) => {
    const [latest] = group;
    const earliest = group.at(-1) ?? latest;
    return {
      ...getDrivingTotals(group),
      instructorId,
      instructorName: latest.instructorName,
      firstLessonAt: earliest.startAt,
      lastLessonAt: latest.startAt,
    };
  });
}
