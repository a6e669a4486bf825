import { expect, test } from 'vitest';
import {
  findNearestSlots,
  getDayPart,
  getNextWeeklyStart,
  groupSlotsByDate,
  toIso,
} from '../index.ts';

test('groupSlotsByDate uses the London date', () => {
  const groups = groupSlotsByDate(['2027-06-01T22:30:00Z', '2027-06-01T23:00:00Z']);
  expect([...groups.keys()]).toEqual(['2027-06-01', '2027-06-02']);
});

test.each([
  ['10:30', 'Morning'],
  ['11:00', 'Afternoon'],
  ['16:00', 'Evening'],
])('%s UTC in summer is in the %s', (time, expected) => {
  expect(getDayPart(`2027-06-01T${time}:00Z`)).toBe(expected);
});

test('findNearestSlots excludes the target and keeps chronological order', () => {
  const starts = ['08', '10', '12', '13', '18'].map((hour) => `2027-01-20T${hour}:00:00Z`);
  expect(findNearestSlots(starts, starts[2], 2)).toEqual([starts[1], starts[3]]);
});

test('getNextWeeklyStart keeps the wall-clock time across a clock change', () => {
  const start = getNextWeeklyStart('2027-03-09T16:00:00Z', Date.parse('2027-03-23T09:00:00Z'));
  expect(toIso(start)).toBe('2027-03-30T15:00:00.000Z');
});
