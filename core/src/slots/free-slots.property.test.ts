import fc from 'fast-check';
import { DateTime } from 'luxon';
import { expect, test } from 'vitest';
import {
  DAY_MS,
  formatTimeOfDay,
  getLessonRange,
  isSlotFree,
  listFreeSlots,
  MINUTE_MS,
} from '../index.ts';
import { PROPERTY_OPTIONS } from '../test/fixtures.ts';

// Every generated time is a multiple of this step, so sampling at the step is exhaustive.
const STEP_MS = 15 * MINUTE_MS;
const GRID_MS = 30 * MINUTE_MS;

const londonTimeCache = new Map();

/** Uses the IANA database, so the reference shares no time zone code with the implementation. */
function getLondonTime(instant) {
  if (!londonTimeCache.has(instant)) {
    londonTimeCache.set(instant, DateTime.fromMillis(instant, { zone: 'Europe/London' }));
  }
  return londonTimeCache.get(instant);
}

function listGridStarts(now) {
  const firstStart = Math.floor(now / GRID_MS) * GRID_MS;
  return Array.from({ length: 58 * 48 }, (_, index) => firstStart + index * GRID_MS);
}

function expandBlock(block) {
  return Array.from({ length: block.repeatsWeekly ? 14 : 1 }, (_, weeks) => ({
    start: getLondonTime(block.startAt).plus({ weeks }),
    end: getLondonTime(block.endAt).plus({ weeks }),
  }))
    .filter(({ start }) => !block.skippedDates.includes(start.toISODate()))
    .filter(({ start }) => block.repeatUntil === null || start.toISODate() <= block.repeatUntil)
    .map(({ start, end }) => ({ start: start.toMillis(), end: end.toMillis() }));
}

function listSlotsByBruteForce(schedule, now, durationMin) {
  const unbufferedRanges = [...schedule.blocks.flatMap(expandBlock), ...schedule.learnerLessons];
  const isInstantFree = (instant) => {
    const londonTime = getLondonTime(instant);
    const time = londonTime.toISOTime().slice(0, 5);
    return (
      londonTime.toISODate() <= schedule.badgeExpiry &&
      schedule.rules.some(
        ({ weekday, start, end }) =>
          weekday === londonTime.weekday % 7 && start <= time && time < end,
      ) &&
      !unbufferedRanges.some(({ start, end }) => start <= instant && instant < end) &&
      !schedule.instructorLessons.some(
        ({ start, end }) => start - 15 * MINUTE_MS <= instant && instant < end + 15 * MINUTE_MS,
      )
    );
  };
  return listGridStarts(now)
    .filter((start) => start >= now + DAY_MS && start <= now + 56 * DAY_MS)
    .filter((start) =>
      Array.from({ length: durationMin / 15 }, (_, index) => start + index * STEP_MS).every(
        isInstantFree,
      ),
    );
}

const durationArbitrary = fc.constantFrom(60, 90, 120);

const ruleArbitrary = fc
  .tuple(fc.nat(6), fc.nat(95), fc.integer({ min: 1, max: 60 }))
  .map(([weekday, startStep, stepCount]) => ({
    weekday,
    start: formatTimeOfDay(startStep * 15),
    end: formatTimeOfDay(Math.min(96, startStep + stepCount) * 15),
  }));

function createScenarioArbitrary(origin) {
  const getDate = (dayIndex) => getLondonTime(origin + dayIndex * DAY_MS).toISODate();
  const lessonArbitrary = fc
    .tuple(fc.nat(58 * 96), durationArbitrary)
    .map(([step, durationMin]) => getLessonRange(origin + step * STEP_MS, durationMin));
  // Blocks lie between 03:00 and 23:00 UTC, where no wall-clock time is ambiguous.
  const blockArbitrary = fc
    .tuple(
      fc.integer({ min: -21, max: 56 }),
      fc.integer({ min: 12, max: 60 }),
      fc.integer({ min: 1, max: 32 }),
      fc.boolean(),
      fc.option(fc.nat(60)),
      fc.array(fc.nat(8), { maxLength: 2 }),
    )
    .map(([dayIndex, startStep, stepCount, repeatsWeekly, repeatDays, skippedWeeks]) => ({
      startAt: origin + dayIndex * DAY_MS + startStep * STEP_MS,
      endAt: origin + dayIndex * DAY_MS + (startStep + stepCount) * STEP_MS,
      repeatsWeekly,
      repeatUntil: repeatDays === null ? null : getDate(dayIndex + repeatDays),
      skippedDates: skippedWeeks.map((week) => getDate(dayIndex + week * 7)),
    }));
  return fc.record({
    now: fc.nat(DAY_MS).map((offsetMs) => origin + offsetMs),
    durationMin: durationArbitrary,
    schedule: fc.record({
      rules: fc.array(ruleArbitrary, { minLength: 3, maxLength: 20 }),
      blocks: fc.array(blockArbitrary, { maxLength: 6 }),
      instructorLessons: fc.array(lessonArbitrary, { minLength: 20, maxLength: 60 }),
      learnerLessons: fc.array(lessonArbitrary, { maxLength: 10 }),
      badgeExpiry: fc.integer({ min: 10, max: 120 }).map(getDate),
    }),
  });
}

// The eight weeks after the second and third dates contain a clock change.
const scenarioArbitrary = fc
  .constantFrom('2026-12-14', '2027-03-08', '2027-10-11')
  .chain((date) => createScenarioArbitrary(Date.parse(date)));

const OPTIONS = { ...PROPERTY_OPTIONS, numRuns: 60 };

test('listFreeSlots equals the brute-force statement of the rule', { timeout: 60_000 }, () => {
  fc.assert(
    fc.property(scenarioArbitrary, ({ schedule, now, durationMin }) => {
      expect(listFreeSlots(schedule, { now, durationMin })).toEqual(
        listSlotsByBruteForce(schedule, now, durationMin),
      );
    }),
    OPTIONS,
  );
});

test('isSlotFree accepts exactly the listed slots', { timeout: 60_000 }, () => {
  fc.assert(
    fc.property(scenarioArbitrary, ({ schedule, now, durationMin }) => {
      const acceptedStarts = listGridStarts(now).filter((start) =>
        isSlotFree(schedule, start, { now, durationMin }),
      );
      expect(acceptedStarts).toEqual(listFreeSlots(schedule, { now, durationMin }));
    }),
    { ...OPTIONS, numRuns: 20 },
  );
});
