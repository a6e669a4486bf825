import { expect, test } from 'vitest';
import {
  formatCountdown,
  formatDateRange,
  formatHours,
  formatLessonTime,
  formatRelativeDateTime,
} from '../index.ts';
import { NOW } from '../test/fixtures.ts';

test('formatLessonTime shows London time', () => {
  expect(formatLessonTime('2027-09-07T15:00:00Z', 90)).toBe('Tue 7 Sep, 16:00–17:30');
});

test.each([
  ['2027-01-11', 'today 16:00'],
  ['2027-01-12', 'tomorrow 16:00'],
  ['2027-01-17', 'Sun 16:00'],
  ['2027-01-18', 'Mon 18 Jan, 16:00'],
])('formatRelativeDateTime shows %s as "%s"', (date, expected) => {
  expect(formatRelativeDateTime(`${date}T16:00:00Z`, NOW)).toBe(expected);
});

test.each([
  ['2027-01-11', '2027-01-17', '11–17 January'],
  ['2027-03-29', '2027-04-04', '29 Mar – 4 Apr'],
])('formatDateRange(%s, %s) is "%s"', (first, last, expected) => {
  expect(formatDateRange(first, last)).toBe(expected);
});

test.each([
  [0, '0 hours'],
  [0.5, '½ hour'],
  [1, '1 hour'],
  [5.5, '5½ hours'],
])('formatHours(%d) is "%s"', (hours, expected) => {
  expect(formatHours(hours)).toBe(expected);
});

test.each([
  [86_280_000, '23h 58m'],
  [3_600_000, '1h 0m'],
  [2_530_000, '42m 10s'],
  [-5, '0m 0s'],
])('formatCountdown(%i) is "%s"', (remainingMs, expected) => {
  expect(formatCountdown(remainingMs)).toBe(expected);
});
