import {
  getWeekday,
  HOUR_MS,
  toLondonDate,
  type Instant,
  type LessonDuration,
} from '@kerbside/core';
import type { LessonChoice } from './booking-store.ts';
import { DEMO_LOGINS } from './logins.ts';
import type { DemoInstructor, People } from './people.ts';
import { createId } from './random.ts';
import type { Scheduler } from './scheduler.ts';

interface WeeklyStudent {
  name: string;
  postcode: string;
  placeLabel?: string;
  /** Days from today to this week's lesson. */
  dayOffset: number;
  time: string;
  durationMin: LessonDuration;
  pastWeekCount: number;
}

// prettier-ignore
const WEEKLY_STUDENTS: WeeklyStudent[] = [
  { name: 'Zoe Hartley', postcode: 'LS16 6JG', dayOffset: 0, time: '09:00', durationMin: 90, pastWeekCount: 9 },
  { name: 'Sam Reid', postcode: 'LS2 9JT', placeLabel: 'College', dayOffset: 0, time: '14:00', durationMin: 90, pastWeekCount: 6 },
  { name: 'Ava Lindley', postcode: 'LS7 3LH', dayOffset: 0, time: '20:00', durationMin: 60, pastWeekCount: 3 },
  { name: 'Raj Mistry', postcode: 'LS16 5HU', dayOffset: 1, time: '11:00', durationMin: 120, pastWeekCount: 11 },
  { name: 'Leo Marsh', postcode: 'LS5 3JQ', dayOffset: 3, time: '17:00', durationMin: 60, pastWeekCount: 4 },
  { name: 'Noor Siddiqui', postcode: 'LS8 4EL', dayOffset: 3, time: '09:00', durationMin: 120, pastWeekCount: 8 },
  { name: 'Kit Sandhu', postcode: 'LS16 8FZ', dayOffset: 4, time: '13:30', durationMin: 90, pastWeekCount: 7 },
  { name: 'Ben Ashworth', postcode: 'LS1 5AT', placeLabel: 'Work', dayOffset: 6, time: '18:00', durationMin: 90, pastWeekCount: 5 },
];
const FUTURE_WEEK_COUNT = 2;
const THURSDAY = 4;

function addBlocks(instructor: DemoInstructor, scheduler: Scheduler): void {
  const addBlock = (
    note: string,
    startAt: Instant,
    endAt: Instant,
    repeatsWeekly = false,
  ): void => {
    const timing = { startAt, endAt, repeatsWeekly, repeatUntil: null, skippedDates: [] };
    instructor.blocks.push({ id: createId(), instructorId: instructor.id, note, ...timing });
  };
  const thursdayOffset = THURSDAY - getWeekday(toLondonDate(scheduler.now)) - 14;
  addBlock('MOT', scheduler.getInstant(5, '08:00'), scheduler.getInstant(5, '21:00'));
  addBlock('Holiday', scheduler.getInstant(30), scheduler.getInstant(35));
  addBlock(
    'School run',
    scheduler.getInstant(thursdayOffset, '15:00'),
    scheduler.getInstant(thursdayOffset, '16:00'),
    true,
  );
}

/** Adds the instructor login's diary: blocks, students, waiting requests, a move and a cancellation. */
export function addMainInstructorDiary(people: People, scheduler: Scheduler): void {
  const { store, now } = scheduler;
  const instructor = people.getInstructor(DEMO_LOGINS.instructor.name);
  const addStudent = (
    student: Pick<WeeklyStudent, 'name' | 'postcode' | 'placeLabel' | 'durationMin'>,
  ): LessonChoice => ({
    instructor,
    learner: people.addLearner(student.postcode, student.name, student.placeLabel),
    durationMin: student.durationMin,
  });
  addBlocks(instructor, scheduler);

  for (const student of WEEKLY_STUDENTS) {
    const lesson = addStudent(student);
    for (let week = -student.pastWeekCount; week <= FUTURE_WEEK_COUNT; week++) {
      scheduler.addLessonIfFree(
        lesson,
        scheduler.getInstant(student.dayOffset + week * 7, student.time),
      );
    }
  }

  const mia = addStudent({ name: 'Mia Thornton', postcode: 'LS6 1HZ', durationMin: 120 });
  const { record } = scheduler.addLesson(
    { ...mia, packageHours: 20 },
    scheduler.getInstant(-25, '13:00'),
  );
  const packageLesson = { ...mia, packageId: record.packageId ?? undefined };
  for (const dayOffset of [-18, -11, -4]) {
    scheduler.addLesson(packageLesson, scheduler.getInstant(dayOffset, '13:00'));
  }
  store.applyCommand(scheduler.addLesson(packageLesson, scheduler.getInstant(3, '13:00')), {
    action: 'move',
    actor: 'learner',
    now: now - 3 * HOUR_MS,
    startAt: scheduler.findStart(mia, scheduler.getInstant(6, '12:00')),
  });

  const isaac = addStudent({ name: 'Isaac Bell', postcode: 'LS3 1EX', durationMin: 60 });
  scheduler.addLesson(isaac, scheduler.getInstant(-5, '10:00'));
  store.applyCommand(scheduler.addLesson(isaac, scheduler.getInstant(2, '10:00')), {
    action: 'cancel',
    actor: 'learner',
    now: now - 4 * HOUR_MS,
    reason: 'Sorry, my shift has changed.',
  });

  const jack = addStudent({ name: 'Jack Oduya', postcode: 'LS6 3HY', durationMin: 90 });
  scheduler.addRequest(jack, scheduler.getInstant(4, '16:00'), 23.05);

  const hollie = addStudent({ name: 'Hollie Crabtree', postcode: 'LS18 4JJ', durationMin: 60 });
  hollie.learner.hasProvisionalLicence = false;
  const note = 'I have never driven and I am quite nervous. My licence should arrive this week.';
  scheduler.addRequest({ ...hollie, note }, scheduler.getInstant(10, '12:00'), 19.5);

  const ella = addStudent({ name: 'Ella Brook', postcode: 'LS4 2NS', durationMin: 120 });
  scheduler.addRequest({ ...ella, packageHours: 10 }, scheduler.getInstant(8, '08:30'), 0.05);
}
