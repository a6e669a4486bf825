import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  BOOKING_HORIZON_DAYS,
  getLessonRange,
  listOfferedSlots,
  MINUTE_MS,
  Refusal,
} from '../index.ts';
import {
  applyAction,
  createSchedule,
  NOW,
  PROPERTY_OPTIONS,
  requestLesson,
} from '../test/fixtures.ts';

const STEP_MS = 30 * MINUTE_MS;
/** Eight days of half hours, which include the lesson's present start. */
const CANDIDATE_STARTS = Array.from({ length: 8 * 48 }, (_, index) => NOW + index * STEP_MS);

const lessonsArbitrary = fc.array(
  fc.constantFrom(...CANDIDATE_STARTS).map((start) => getLessonRange(start, 90)),
);
const requested = requestLesson();

test.each([
  ['suggest', requested],
  ['move', applyAction(requested, 'instructor', 'accept')],
] as const)('the offered slots are exactly those that %s accepts', (action, aggregate) => {
  fc.assert(
    fc.property(lessonsArbitrary, lessonsArbitrary, (instructorLessons, learnerLessons) => {
      const schedule = createSchedule({ instructorLessons, learnerLessons });
      const isAccepted = (startAt: number) => {
        try {
          applyAction(aggregate, 'instructor', action, { schedule, startAt });
          return true;
        } catch (error) {
          if (error instanceof Refusal) return false;
          throw error;
        }
      };
      const { booking } = aggregate;
      const request = { now: NOW, days: BOOKING_HORIZON_DAYS, durationMin: 120, booking };

      const offeredStarts = listOfferedSlots(schedule, request);

      expect(offeredStarts.filter((start) => CANDIDATE_STARTS.includes(start))).toEqual(
        CANDIDATE_STARTS.filter(isAccepted),
      );
    }),
    { ...PROPERTY_OPTIONS, numRuns: 5 },
  );
});
