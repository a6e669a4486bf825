import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import type { Block, DiaryEntry, DiaryWeek } from '../api/schemas/diary.ts';
import { MINUTE_MS, toIso } from '../time/instant.ts';
import { getLondonInstant } from '../time/london-calendar.ts';
import { areSpansOverlapping } from './day-span.ts';
import { buildDiaryLayout, findGap } from './diary-layout.ts';
import { formatBlockTime } from './format-block.ts';
import { getWeekTotals } from './week-totals.ts';

const WINTER_WEEK = '2027-01-11';
const MARCH_CHANGE_WEEK = '2027-03-22';
const OCTOBER_CHANGE_WEEK = '2027-10-25';

function createEntry(startAt: string, overrides: Partial<DiaryEntry> = {}): DiaryEntry {
  return {
    bookingId: startAt,
    learnerName: 'Sam Reid',
    status: 'accepted',
    isMoveTarget: false,
    startAt,
    durationMin: 60,
    valuePence: 4000,
    outcode: 'LS6',
    ...overrides,
  };
}

function createBlock(startAt: string, endAt: string, overrides: Partial<Block> = {}): Block {
  return {
    id: startAt,
    instructorId: 'instructor',
    startAt,
    endAt,
    note: '',
    repeatsWeekly: false,
    repeatUntil: null,
    skippedDates: [],
    ...overrides,
  };
}

function createWeek(overrides: Partial<DiaryWeek>): DiaryWeek {
  return { weekStart: WINTER_WEEK, rules: [], entries: [], blocks: [], ...overrides };
}

function listItems(week: Partial<DiaryWeek>) {
  return buildDiaryLayout(createWeek(week)).days.flatMap(({ date, items }) =>
    items.map((item) => ({ ...item, date })),
  );
}

/** Returns [date, start hour, end hour] for each item. */
function listPositions(week: Partial<DiaryWeek>) {
  return listItems(week).map((item) => [item.date, item.startMinute / 60, item.endMinute / 60]);
}

function getVisibleHours(week: Partial<DiaryWeek>) {
  const { startMinute, endMinute } = buildDiaryLayout(createWeek(week)).visibleSpan;
  return [startMinute / 60, endMinute / 60];
}

describe('item positions', () => {
  test('a summer lesson is positioned by London time', () => {
    const week = { weekStart: '2027-07-05', entries: [createEntry('2027-07-06T15:00Z')] };
    expect(listPositions(week)).toEqual([['2027-07-06', 16, 17]]);
  });

  test('a lesson across midnight appears on both days', () => {
    const entries = [createEntry('2027-01-12T23:30Z', { durationMin: 90 })];
    expect(listPositions({ entries })).toEqual([
      ['2027-01-12', 23.5, 24],
      ['2027-01-13', 0, 1],
    ]);
  });

  test('a lesson that ends at midnight appears on one day', () => {
    const entries = [createEntry('2027-01-12T23:00Z')];
    expect(listPositions({ entries })).toEqual([['2027-01-12', 23, 24]]);
  });

  test.each([
    [MARCH_CHANGE_WEEK, '2027-03-28T09:00Z', '2027-03-28'],
    [OCTOBER_CHANGE_WEEK, '2027-10-31T10:00Z', '2027-10-31'],
  ])('a 10:00 lesson is at 10 on the clock-change day of week %s', (weekStart, startAt, date) => {
    expect(listPositions({ weekStart, entries: [createEntry(startAt)] })).toEqual([[date, 10, 11]]);
  });

  test('a lesson inside the repeated hour keeps its length', () => {
    const week = { weekStart: OCTOBER_CHANGE_WEEK, entries: [createEntry('2027-10-31T00:30Z')] };
    expect(listPositions(week)).toEqual([['2027-10-31', 1.5, 2.5]]);
  });

  test('a weekly block from winter keeps its hour in summer', () => {
    const blocks = [createBlock('2027-01-12T16:00Z', '2027-01-12T17:00Z', { repeatsWeekly: true })];
    expect(listPositions({ weekStart: '2027-07-05', blocks })).toEqual([['2027-07-06', 16, 17]]);
  });

  test('a lesson is stacked above a block that starts during it', () => {
    const entries = [createEntry('2027-01-12T10:00Z')];
    const blocks = [createBlock('2027-01-12T10:30Z', '2027-01-12T12:00Z')];
    expect(listItems({ entries, blocks })).toMatchObject([
      { type: 'lesson', depth: 1, overlapsBlock: true },
      { type: 'block', depth: 0 },
    ]);
  });

  test('every item is visible, and overlapping items differ in depth', () => {
    const halfHourIndex = fc.oneof(fc.nat(330), fc.integer({ min: 284, max: 296 }));
    const property = fc.property(
      fc.constantFrom(WINTER_WEEK, MARCH_CHANGE_WEEK, OCTOBER_CHANGE_WEEK),
      fc.uniqueArray(halfHourIndex),
      fc.array(fc.tuple(halfHourIndex, fc.integer({ min: 1, max: 120 })), { maxLength: 4 }),
      (weekStart, lessonStarts, blockRanges) => {
        const getTime = (index: number) =>
          toIso(getLondonInstant(weekStart) + index * 30 * MINUTE_MS);
        const entries = lessonStarts.map((start) => createEntry(getTime(start)));
        const blocks = blockRanges.map(([start, length]) =>
          createBlock(getTime(start), getTime(start + length)),
        );
        const { days, visibleSpan } = buildDiaryLayout(createWeek({ weekStart, entries, blocks }));
        for (const { items } of days) {
          for (const item of items) {
            const overlapping = items.filter((other) => areSpansOverlapping(item, other));
            expect(areSpansOverlapping(item, visibleSpan)).toBe(true);
            expect(overlapping.filter(({ depth }) => depth === item.depth)).toEqual([item]);
          }
        }
      },
    );
    fc.assert(property, { seed: 1, numRuns: 200 });
  });
});

describe('visible hours', () => {
  const rules = [{ weekday: 1, start: '08:30', end: '18:30' }];

  test('working hours are rounded outwards', () => {
    expect(getVisibleHours({ rules })).toEqual([8, 19]);
  });

  test('a lesson outside working hours extends them', () => {
    expect(getVisibleHours({ rules, entries: [createEntry('2027-01-16T20:30Z')] })).toEqual([
      8, 22,
    ]);
  });

  test('a timed block outside working hours extends them', () => {
    const blocks = [createBlock('2027-01-12T06:30Z', '2027-01-12T07:00Z')];
    expect(getVisibleHours({ rules, blocks })).toEqual([6, 19]);
  });

  test('a holiday adds no night hours', () => {
    const blocks = [createBlock('2027-01-12T12:00Z', '2027-01-26T00:00Z')];
    expect(getVisibleHours({ rules, blocks })).toEqual([8, 19]);
  });
});

describe('findGap', () => {
  const entries = [
    createEntry('2027-01-11T09:30Z'),
    createEntry('2027-01-11T12:30Z', { durationMin: 120 }),
  ];
  const monday = buildDiaryLayout(createWeek({ entries })).days[0]!;

  test.each([
    ['is a whole free hour', 16, '16:00–17:00'],
    ['starts when the previous lesson ends', 10, '10:30–11:30'],
    ['ends when the next lesson starts', 12, '12:00–12:30'],
    ['is the hour itself when all of it is occupied', 13, '13:00–14:00'],
  ])('the gap %s', (_description, hour, expected) => {
    expect(formatBlockTime(findGap(monday, hour))).toBe(`Mon 11 Jan, ${expected}`);
  });

  test('the skipped hour in March gives the hour after it', () => {
    const sunday = buildDiaryLayout(createWeek({ weekStart: MARCH_CHANGE_WEEK })).days[6]!;
    expect(formatBlockTime(findGap(sunday, 1))).toBe('Sun 28 Mar, 02:00–03:00');
  });
});

describe('getWeekTotals', () => {
  test('sums accepted and completed lessons', () => {
    const entries = [
      createEntry('2027-01-11T09:00Z', { status: 'completed' }),
      createEntry('2027-01-17T23:30Z', { durationMin: 90, valuePence: 5700 }),
    ];
    expect(getWeekTotals(createWeek({ entries }))).toEqual({
      lessonCount: 2,
      hours: 2.5,
      valuePence: 9700,
    });
  });

  test.each([
    ['a request', createEntry('2027-01-11T09:00Z', { status: 'requested' })],
    ['a no-show', createEntry('2027-01-11T09:00Z', { status: 'no_show' })],
    ['a move target', createEntry('2027-01-11T09:00Z', { isMoveTarget: true })],
    ['a lesson that started in the previous week', createEntry('2027-01-10T23:30Z')],
  ])('excludes %s', (_description, entry) => {
    expect(getWeekTotals(createWeek({ entries: [entry] })).lessonCount).toBe(0);
  });
});
