import { formatTimeOfDay, getDistanceKm, LESSON_DURATIONS } from '@kerbside/core';
import { DEMO_LOGINS } from './logins.ts';
import type { DemoInstructor, People } from './people.ts';
import { random } from './random.ts';
import type { Scheduler } from './scheduler.ts';

const LESSONS_PER_STUDENT = 4;
const CURRENT_STUDENT_COUNT = 6;

/** Adds former students, who leave `instructor.reviewCount` reviews, and current students. */
export function addGeneratedStudents(
  instructor: DemoInstructor,
  people: People,
  scheduler: Scheduler,
): void {
  const nearbyPostcodes = people.instructors
    .filter(({ base }) => getDistanceKm(base, instructor.base) <= instructor.radiusKm)
    .map(({ postcode }) => postcode);

  function addStudent(firstDayOffset: number): void {
    const learner = people.addLearner(random.helpers.arrayElement(nearbyPostcodes));
    const lesson = {
      instructor,
      learner,
      durationMin: random.helpers.arrayElement(LESSON_DURATIONS),
    };
    const time = formatTimeOfDay(random.number.int({ min: 8, max: 17 }) * 60);
    for (let week = 0; week < LESSONS_PER_STUDENT; week++) {
      scheduler.addLesson(lesson, scheduler.getInstant(firstDayOffset + week * 7, time));
    }
  }

  const formerStudentCount = Math.ceil(instructor.reviewCount / LESSONS_PER_STUDENT);
  for (let index = 0; index < formerStudentCount; index++) addStudent(-40 - index * 9);

  const hasScriptedDiary = instructor.name === DEMO_LOGINS.instructor.name;
  if (hasScriptedDiary || instructor.reviewCount === 0) return;
  for (let index = 0; index < CURRENT_STUDENT_COUNT; index++) addStudent(index - 8);
}
