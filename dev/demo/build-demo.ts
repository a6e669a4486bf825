import { toLondonDate, type BookingRecord, type Instant, type PackageRecord } from '@kerbside/core';
import { BookingStore } from './booking-store.ts';
import { addGeneratedStudents } from './generated-students.ts';
import { readInstructorList } from './instructor-list.ts';
import {
  completeEndedLessons,
  createProgressEntries,
  createReviews,
  type DemoProgressEntry,
  type DemoReview,
} from './lesson-outcomes.ts';
import { DEMO_LOGINS } from './logins.ts';
import { addMainInstructorDiary } from './main-instructor.ts';
import { addMainLearner } from './main-learner.ts';
import { People } from './people.ts';
import { resetRandom } from './random.ts';
import { Scheduler } from './scheduler.ts';

export interface Demo {
  people: People;
  bookings: BookingRecord[];
  packages: PackageRecord[];
  reviews: DemoReview[];
  progressEntries: DemoProgressEntry[];
}

/** Builds the demo in memory, with every date relative to `now`. */
export function buildDemo(now: Instant): Demo {
  resetRandom();
  const people = new People();
  const store = new BookingStore();
  const scheduler = new Scheduler(store, now);
  for (const details of readInstructorList()) people.addInstructor(details, toLondonDate(now));
  addMainInstructorDiary(people, scheduler);
  addMainLearner(people, scheduler);
  for (const instructor of people.instructors) addGeneratedStudents(instructor, people, scheduler);

  // Completing a lesson releases its hold, so this follows all booking.
  const reviews: DemoReview[] = [];
  const progressEntries: DemoProgressEntry[] = [];
  for (const instructor of people.instructors) {
    const lessons = completeEndedLessons(instructor, store, now);
    reviews.push(...createReviews(instructor, lessons, now));
    if (instructor.name === DEMO_LOGINS.instructor.name)
      progressEntries.push(...createProgressEntries(lessons));
  }

  const bookings = store.bookings.map(({ record }) => record);
  return { people, bookings, packages: [...store.packages.values()], reviews, progressEntries };
}
