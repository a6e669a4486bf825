import { formatDeclineReason, HOUR_MS, MINUTE_MS } from '@kerbside/core';
import { DEMO_LOGINS } from './logins.ts';
import type { People } from './people.ts';
import type { Scheduler } from './scheduler.ts';

/** Adds the learner login: 14 lessons driven, a package, an open move and a request in each state. */
export function addMainLearner(people: People, scheduler: Scheduler): void {
  const { store, now } = scheduler;
  const learner = people.addLearner('LS6 3HN', DEMO_LOGINS.learner.name);
  const university = people.addPlace(learner.id, 'Uni', 'LS2 9JT');
  const usualLesson = {
    learner,
    instructor: people.getInstructor(DEMO_LOGINS.instructor.name),
    durationMin: 90,
  } as const;
  const formerInstructor = people.getInstructor('Tom Walsh');

  for (const dayOffset of [-94, -87]) {
    scheduler.addLesson(
      { ...usualLesson, instructor: formerInstructor },
      scheduler.getInstant(dayOffset, '10:00'),
    );
  }
  for (let dayOffset = -80; dayOffset <= -17; dayOffset += 7) {
    scheduler.addLesson(usualLesson, scheduler.getInstant(dayOffset, '11:00'));
  }

  const { record } = scheduler.addLesson(
    { ...usualLesson, packageHours: 10 },
    scheduler.getInstant(-10, '11:00'),
  );
  const packageLesson = { ...usualLesson, packageId: record.packageId ?? undefined };
  scheduler.addLesson(packageLesson, scheduler.getInstant(-3, '11:00'));
  scheduler.addLesson(packageLesson, scheduler.getInstant(4, '11:00'));

  store.applyCommand(scheduler.addLesson(usualLesson, scheduler.getInstant(11, '11:00')), {
    action: 'move',
    actor: 'instructor',
    now: now - HOUR_MS,
    startAt: scheduler.findStart(usualLesson, scheduler.getInstant(12, '10:00')),
  });

  store.applyCommand(scheduler.addRequest(usualLesson, scheduler.getInstant(6, '09:00'), 5), {
    action: 'suggest',
    actor: 'instructor',
    now: now - 140 * MINUTE_MS,
    startAt: scheduler.findStart(usualLesson, scheduler.getInstant(7, '16:30')),
  });

  scheduler.addRequest(
    { learner, instructor: formerInstructor, durationMin: 60, place: university },
    scheduler.getInstant(8, '09:30'),
    14.8,
  );

  const declinedLesson = { ...usualLesson, instructor: people.getInstructor('Gareth Moss') };
  store.applyCommand(scheduler.addRequest(declinedLesson, scheduler.getInstant(5, '14:00'), 26), {
    action: 'decline',
    actor: 'instructor',
    now: now - 20 * HOUR_MS,
    reason: formatDeclineReason({ reason: 'fully_booked' }),
  });
}
