import { describe, expect, test } from 'vitest';
import { blockFormSchema, moveBlockPeriod, toBlockPeriod, type BlockPeriod } from './block-form.ts';
import { formatBlockTime } from './format-block.ts';

const period: BlockPeriod = {
  isAllDay: false,
  startDate: '2027-03-22',
  startTime: '16:00',
  endDate: '2027-03-22',
  endTime: '17:30',
};

function parseForm(periodOverrides: Partial<BlockPeriod>, overrides = {}) {
  return blockFormSchema.safeParse({
    period: { ...period, ...periodOverrides },
    note: '',
    repeatsWeekly: false,
    repeatUntil: null,
    ...overrides,
  });
}

function createRange(start: string, end: string) {
  return { start: Date.parse(start), end: Date.parse(end) };
}

describe('blockFormSchema', () => {
  test('an all-day fortnight runs between London midnights across a clock change', () => {
    expect(parseForm({ isAllDay: true, endDate: '2027-04-04' }).data).toMatchObject({
      startAt: '2027-03-22T00:00:00.000Z',
      endAt: '2027-04-04T23:00:00.000Z',
    });
  });

  test('an end before the start is reported on the period', () => {
    expect(parseForm({ endTime: '15:00' }).error?.issues).toMatchObject([
      { path: ['period'], message: 'End after the start time' },
    ]);
  });

  test('repeatUntil is ignored when the block does not repeat', () => {
    expect(parseForm({}, { repeatUntil: '2027-01-01' }).data?.repeatUntil).toBeNull();
  });
});

describe('block periods', () => {
  test('the 25-hour day in October is one all-day date', () => {
    expect(toBlockPeriod(createRange('2027-10-30T23:00Z', '2027-11-01T00:00Z'))).toMatchObject({
      isAllDay: true,
      startDate: '2027-10-31',
      endDate: '2027-10-31',
    });
  });

  test.each([
    ['2027-03-29', '16:00', '2027-03-29', '17:30'],
    ['2027-03-22', '08:15', '2027-03-22', '09:45'],
    ['2027-03-22', '22:30', '2027-03-22', '24:00'],
    ['2027-03-22', '23:00', '2027-03-23', '00:30'],
  ])('moving the start to %s %s keeps the length', (startDate, startTime, endDate, endTime) => {
    expect(moveBlockPeriod(period, startDate, startTime)).toMatchObject({ endDate, endTime });
  });
});

test.each([
  ['2027-01-12T16:00Z', '2027-01-12T16:30Z', 'Tue 12 Jan, 16:00–16:30'],
  ['2027-01-12T18:00Z', '2027-01-13T00:00Z', 'Tue 12 Jan, 18:00–24:00'],
  ['2027-01-12T00:00Z', '2027-01-13T00:00Z', 'Tue 12 Jan, all day'],
  ['2027-01-11T00:00Z', '2027-01-25T00:00Z', 'Mon 11 Jan to Sun 24 Jan'],
  ['2027-01-15T17:00Z', '2027-01-18T09:00Z', 'Fri 15 Jan, 17:00 to Mon 18 Jan, 09:00'],
])('formatBlockTime formats %s to %s', (start, end, expected) => {
  expect(formatBlockTime(createRange(start, end))).toBe(expected);
});
