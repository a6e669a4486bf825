import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatTimeOfDay } from '../time/london-calendar.ts';
import {
  addRules,
  createRules,
  includesRules,
  listDayWindows,
  replaceDayWindows,
  subtractRules,
  sumWeeklyHours,
} from './edit-weekly-hours.ts';
import type { AvailabilityRule } from './weekly-hours.ts';

const HALF_HOURS = Array.from({ length: 48 }, (_, index) => formatTimeOfDay(index * 30));

const rulesArbitrary = fc.array(
  fc.tuple(fc.nat(6), fc.nat(47), fc.nat(47)).map(([weekday, first, second]) => ({
    weekday,
    start: formatTimeOfDay(Math.min(first, second) * 30),
    end: formatTimeOfDay(Math.max(first, second) * 30 + 30),
  })),
);

/** The reference model: the set of half hours that `rules` cover. */
function listCells(rules: AvailabilityRule[]) {
  const cells = rules.flatMap(({ weekday, start, end }) =>
    HALF_HOURS.filter((time) => start <= time && time < end).map((time) => `${weekday} ${time}`),
  );
  return [...new Set(cells)].sort();
}

function checkProperty(check: (first: AvailabilityRule[], second: AvailabilityRule[]) => void) {
  fc.assert(fc.property(rulesArbitrary, rulesArbitrary, check), { seed: 1 });
}

test('addRules gives the union', () => {
  checkProperty((first, second) => {
    expect(listCells(addRules(first, second))).toEqual(listCells([...first, ...second]));
  });
});

test('subtractRules gives the difference', () => {
  checkProperty((first, second) => {
    const removedCells = listCells(second);
    const expected = listCells(first).filter((cell) => !removedCells.includes(cell));
    expect(listCells(subtractRules(first, second))).toEqual(expected);
  });
});

test('includesRules is true only if adding the subset changes nothing', () => {
  checkProperty((first, second) => {
    const expected = listCells([...first, ...second]).length === listCells(first).length;
    expect(includesRules(first, second)).toBe(expected);
  });
});

test('sumWeeklyHours counts overlapping time once', () => {
  checkProperty((rules) => {
    expect(sumWeeklyHours(rules)).toBe(listCells(rules).length / 2);
  });
});

test('touching windows merge, up to 24:00', () => {
  const rules = [
    { weekday: 1, start: '17:00', end: '24:00' },
    { weekday: 1, start: '09:00', end: '17:00' },
  ];
  expect(listDayWindows(rules, 1)).toEqual([{ start: '09:00', end: '24:00' }]);
});

test('replaceDayWindows changes only the given days', () => {
  const morning = { start: '08:00', end: '12:00' };
  const evening = { start: '18:00', end: '20:00' };
  expect(replaceDayWindows(createRules([1, 2], morning), [2, 0], [evening])).toEqual([
    ...createRules([1], morning),
    ...createRules([2, 0], evening),
  ]);
});
