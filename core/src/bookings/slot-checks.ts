import { isBadgeValid } from '../instructors/instructor.ts';
import { Refusal } from '../refusal.ts';
import type { Role } from '../roles.ts';
import {
  getLessonRange,
  hasScheduleConflict,
  isSlotFree,
  type Schedule,
} from '../slots/free-slots.ts';
import { areRangesOverlapping, type Instant } from '../time/instant.ts';

export const SLOT_UNAVAILABLE_MESSAGE = 'Slot no longer free';
export const LEARNER_OVERLAP_MESSAGE = 'You already have a lesson at that time';

interface SlotCheck {
  schedule: Schedule;
  actor: Role;
  now: Instant;
  startAt: Instant;
  durationMin: number;
}

/** Validates a newly chosen time: a request, a suggestion or a move. */
export function assertSlotFree({ schedule, actor, now, startAt, durationMin }: SlotCheck): void {
  if (isSlotFree(schedule, startAt, { now, durationMin })) return;
  const lesson = getLessonRange(startAt, durationMin);
  const isOnlyLearnerBusy =
    schedule.learnerLessons.some((held) => areRangesOverlapping(held, lesson)) &&
    isSlotFree({ ...schedule, learnerLessons: [] }, startAt, { now, durationMin });
  // An instructor is never told about the learner's lessons with other instructors.
  if (actor === 'learner' && isOnlyLearnerBusy) {
    throw new Refusal('learner_overlap', LEARNER_OVERLAP_MESSAGE, 'startAt');
  }
  throw new Refusal('slot_unavailable', SLOT_UNAVAILABLE_MESSAGE, 'startAt');
}

/** Validates a held time on acceptance. Notice and changed weekly hours do not apply. */
export function assertHoldAcceptable({ schedule, actor, startAt, durationMin }: SlotCheck): void {
  const lesson = getLessonRange(startAt, durationMin);
  if (!isBadgeValid(schedule.badgeExpiry, lesson.end - 1)) {
    throw new Refusal(
      'instructor_unavailable',
      actor === 'instructor'
        ? 'Your badge does not cover that date. Renew it first.'
        : 'This instructor cannot take lessons on that date',
    );
  }
  if (hasScheduleConflict(schedule, lesson)) {
    throw new Refusal('slot_unavailable', SLOT_UNAVAILABLE_MESSAGE);
  }
}
