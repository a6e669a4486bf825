import type { DiaryEntry, DiaryWeek } from '../api/schemas/diary.ts';
import { sumLessonHours } from '../money/prices.ts';
import { getWeekStart, toLondonDate } from '../time/london-calendar.ts';

interface LessonTotals {
  lessonCount: number;
  hours: number;
  valuePence: number;
}

/** Sums the accepted and completed lessons. Requests and no-shows are not work done or due. */
export function sumLessons(
  lessons: readonly Pick<DiaryEntry, 'status' | 'durationMin' | 'valuePence'>[],
): LessonTotals {
  const counted = lessons.filter(({ status }) => status === 'accepted' || status === 'completed');
  return {
    lessonCount: counted.length,
    hours: sumLessonHours(counted),
    valuePence: counted.reduce((sum, { valuePence }) => sum + valuePence, 0),
  };
}

/** A lesson counts once, in the week of its confirmed start. */
export function getWeekTotals({ weekStart, entries }: DiaryWeek): LessonTotals {
  return sumLessons(
    entries.filter(
      ({ isMoveTarget, startAt }) =>
        !isMoveTarget && getWeekStart(toLondonDate(startAt)) === weekStart,
    ),
  );
}
