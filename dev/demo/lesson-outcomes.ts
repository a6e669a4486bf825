import {
  getLessonEnd,
  HOUR_MS,
  MINUTE_MS,
  SKILLS,
  type Instant,
  type SkillId,
  type SkillLevel,
} from '@kerbside/core';
import type { BookingStore, DemoBooking } from './booking-store.ts';
import { DEMO_LOGINS } from './logins.ts';
import type { DemoInstructor } from './people.ts';
import { createId, createPicker, random } from './random.ts';
import { LESSON_NOTES, REVIEW_TEXTS } from './wording.ts';

interface LessonReference {
  id: string;
  bookingId: string;
  learnerId: string;
  instructorId: string;
  createdAt: Instant;
}

export interface DemoReview extends LessonReference {
  stars: number;
  text: string;
}

export interface DemoProgressEntry extends LessonReference {
  skill: SkillId | null;
  level: SkillLevel | null;
  note: string;
}

const UNMARKED_LESSON_COUNT = 2;
const REVIEW_DELAY_MS = 3 * HOUR_MS;
/** Lessons newer than this have no review yet, so that the app offers one. */
const UNREVIEWED_AGE_MS = 96 * HOUR_MS;
const NEW_SKILLS_PER_LESSON = 1.55;
/** A skill's level by the number of lessons since it was introduced; null means not rated. */
const LEVEL_BY_LESSON: (SkillLevel | null)[] = [1, 2, 3, null, null, 4, null, null, null, 5];

function createReference({ record }: DemoBooking, delayMs: number): LessonReference {
  const { id: bookingId, learnerId, instructorId } = record;
  return {
    id: createId(),
    bookingId,
    learnerId,
    instructorId,
    createdAt: getLessonEnd(record) + delayMs,
  };
}

/** Completes all but the latest ended lessons of `instructor`. Returns them, oldest first. */
export function completeEndedLessons(
  instructor: DemoInstructor,
  store: BookingStore,
  now: Instant,
): DemoBooking[] {
  const lessons = store.bookings
    .filter((booking) => booking.instructor === instructor)
    .filter(({ record }) => record.status === 'accepted' && getLessonEnd(record) <= now)
    .sort((first, second) => first.record.startAt - second.record.startAt)
    .slice(0, instructor.name === DEMO_LOGINS.instructor.name ? -UNMARKED_LESSON_COUNT : undefined);
  for (const lesson of lessons) {
    store.applyCommand(lesson, {
      action: 'complete',
      actor: 'instructor',
      now: getLessonEnd(lesson.record),
    });
  }
  return lessons;
}

export function createReviews(
  instructor: DemoInstructor,
  completedLessons: DemoBooking[],
  now: Instant,
): DemoReview[] {
  const textPickers = {
    3: createPicker(REVIEW_TEXTS[3]),
    4: createPicker(REVIEW_TEXTS[4]),
    5: createPicker(REVIEW_TEXTS[5]),
  };
  const candidates = completedLessons.filter(
    ({ record }) => record.startAt < now - UNREVIEWED_AGE_MS,
  );
  const reviewed = new Set(random.helpers.arrayElements(candidates, instructor.reviewCount));
  // Carrying the rounding error forward keeps the mean at `instructor.rating`.
  let roundingError = 0;
  return candidates
    .filter((lesson) => reviewed.has(lesson))
    .map((lesson) => {
      const score =
        instructor.rating + roundingError + random.number.float({ min: -0.7, max: 0.7 });
      const stars = ([5, 4] as const).find((candidate) => score >= candidate - 0.5) ?? 3;
      roundingError += instructor.rating - stars;
      return { ...createReference(lesson, REVIEW_DELAY_MS), stars, text: textPickers[stars]() };
    });
}

/** Rates skills in syllabus order, and adds one note for each lesson. */
export function createProgressEntries(completedLessons: DemoBooking[]): DemoProgressEntry[] {
  const lessonCounts = new Map<string, number>();
  return completedLessons.flatMap((lesson) => {
    const lessonIndex = lessonCounts.get(lesson.learner.id) ?? 0;
    lessonCounts.set(lesson.learner.id, lessonIndex + 1);
    const entries: DemoProgressEntry[] = SKILLS.flatMap(({ id: skill }, skillIndex) => {
      const level = LEVEL_BY_LESSON[lessonIndex - Math.floor(skillIndex / NEW_SKILLS_PER_LESSON)];
      return level ? [{ ...createReference(lesson, MINUTE_MS), skill, level, note: '' }] : [];
    });
    const note = LESSON_NOTES[lessonIndex];
    if (note)
      entries.push({ ...createReference(lesson, MINUTE_MS), skill: null, level: null, note });
    return entries;
  });
}
