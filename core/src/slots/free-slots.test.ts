import { afterEach, describe, expect, test, vi } from 'vitest';
import {
  DAY_MS,
  formatTime,
  getLessonRange,
  listFreeSlots,
  toIso,
  toLondonDate,
} from '../index.ts';
import { createBlock, createSchedule, NOW } from '../test/fixtures.ts';

const parseUtc = (text) => Date.parse(`${text}:00Z`);

// `windows` are London wall-clock times on the weekday of `date`; all other times are UTC.
const CASES = [
  {
    name: 'a lesson may end at closing time but not span a gap',
    date: '2027-01-19',
    windows: ['09:00-11:00', '12:00-14:00'],
    durationMin: 90,
    expected: '09:00 09:30 12:00 12:30',
  },
  {
    name: 'an off-grid window offers only grid starts',
    date: '2027-01-19',
    windows: ['08:10-10:50'],
    expected: '08:30 09:00 09:30',
  },
  {
    name: 'the notice rounds up to the grid',
    now: '2027-07-05T09:05',
    date: '2027-07-06',
    windows: ['09:00-12:00'],
    expected: '09:30 10:00',
  },
  {
    name: 'a start exactly 24 hours ahead is offered',
    date: '2027-01-12',
    windows: ['08:00-10:00'],
    expected: '09:00',
  },
  {
    name: 'a held lesson has a buffer on both sides',
    date: '2027-01-19',
    windows: ['08:00-14:00'],
    lessons: ['10:00'],
    expected: '08:00 08:30 11:30 12:00 12:30 13:00',
  },
  {
    name: 'a gap of exactly 15 minutes satisfies the buffer',
    date: '2027-01-19',
    windows: ['09:00-12:30'],
    lessons: ['10:15'],
    expected: '09:00 11:30',
  },
  {
    name: 'unsorted blocks apply without a buffer',
    date: '2027-01-19',
    windows: ['08:00-14:00'],
    blocks: ['12:00-13:00', '09:05-09:10'],
    expected: '08:00 09:30 10:00 10:30 11:00 13:00',
  },
  {
    name: 'touching windows merge',
    date: '2027-01-19',
    windows: ['10:15-12:00', '09:00-10:15'],
    durationMin: 120,
    expected: '09:00 09:30 10:00',
  },
  {
    name: 'overlapping windows produce no duplicates',
    date: '2027-01-19',
    windows: ['08:00-09:30', '07:00-09:30'],
    expected: '07:00 07:30 08:00 08:30',
  },
  {
    name: 'hours keep their wall-clock time when clocks go forward',
    now: '2027-03-20T09:00',
    date: '2027-03-28',
    windows: ['10:00-12:00'],
    expected: '09:00 09:30 10:00',
  },
  {
    name: 'the notice is elapsed time when clocks go back',
    now: '2027-10-30T10:00',
    date: '2027-10-31',
    windows: ['09:00-12:00'],
    expected: '10:00 10:30 11:00',
  },
  {
    name: 'the 56-day horizon is inclusive',
    date: '2027-03-08',
    windows: ['08:00-12:00'],
    expected: '08:00 08:30 09:00',
  },
];

afterEach(() => vi.unstubAllEnvs());

describe.each(['Europe/London', 'UTC', 'America/Los_Angeles'])('with TZ=%s', (timeZone) => {
  test.each(CASES)(
    '$name',
    ({ now, date, windows, lessons = [], blocks = [], durationMin = 60, expected }) => {
      vi.stubEnv('TZ', timeZone);
      const parseTime = (time) => parseUtc(`${date}T${time}`);
      const schedule = createSchedule({
        rules: windows.map((window) => {
          const [start, end] = window.split('-');
          return { weekday: new Date(date).getUTCDay(), start, end };
        }),
        instructorLessons: lessons.map((time) => getLessonRange(parseTime(time), 60)),
        blocks: blocks.map((range) => createBlock(...range.split('-').map(parseTime))),
      });

      const starts = listFreeSlots(schedule, { now: now ? parseUtc(now) : NOW, durationMin });

      const times = starts
        .filter((start) => toLondonDate(start) === date)
        .map((start) => toIso(start).slice(11, 16));
      expect(times.join(' ')).toBe(expected);
    },
  );
});

test('windows merge across Saturday midnight', () => {
  const rules = [
    { weekday: 0, start: '00:00', end: '01:00' },
    { weekday: 6, start: '23:00', end: '24:00' },
  ];
  const starts = listFreeSlots(createSchedule({ rules }), {
    now: NOW,
    durationMin: 90,
    latestStart: NOW + 7 * DAY_MS,
  });
  expect(starts.map(formatTime)).toEqual(['23:00', '23:30']);
});

test('the last slot is on the expiry date of the badge', () => {
  const starts = listFreeSlots(createSchedule({ badgeExpiry: '2027-01-20' }), {
    now: NOW,
    durationMin: 60,
  });
  expect(starts.at(-1)).toBe(parseUtc('2027-01-20T19:00'));
});

test('limit returns only the earliest slots', () => {
  expect(listFreeSlots(createSchedule(), { now: NOW, durationMin: 60, limit: 1 })).toEqual([
    NOW + DAY_MS,
  ]);
});
