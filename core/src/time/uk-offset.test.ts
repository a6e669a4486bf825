import fc from 'fast-check';
import { IANAZone } from 'luxon';
import { expect, test } from 'vitest';
import {
  fromWallClock,
  getLondonDayRange,
  getUkOffsetMs,
  HOUR_MS,
  MINUTE_MS,
  toWallClock,
} from '../index.ts';
import { PROPERTY_OPTIONS } from '../test/fixtures.ts';

const londonZone = IANAZone.create('Europe/London');
const instantArbitrary = fc.integer({ min: Date.UTC(2000, 0), max: Date.UTC(2100, 0) });

test('getUkOffsetMs equals the IANA offset', () => {
  fc.assert(
    fc.property(instantArbitrary, (instant) => {
      expect(getUkOffsetMs(instant)).toBe(londonZone.offset(instant) * MINUTE_MS);
    }),
    PROPERTY_OPTIONS,
  );
});

test('getUkOffsetMs changes at the same millisecond as the IANA offset', () => {
  for (let year = 2024; year <= 2050; year++) {
    for (let day = 25; day <= 31; day++) {
      const candidates = [2, 9].map((monthIndex) => Date.UTC(year, monthIndex, day, 1));
      for (const instant of candidates.flatMap((candidate) => [candidate - 1, candidate])) {
        expect(getUkOffsetMs(instant)).toBe(londonZone.offset(instant) * MINUTE_MS);
      }
    }
  }
});

test('fromWallClock returns an instant with the given wall-clock time', () => {
  fc.assert(
    fc.property(instantArbitrary.map(toWallClock), (wallClock) => {
      expect(toWallClock(fromWallClock(wallClock))).toBe(wallClock);
    }),
    PROPERTY_OPTIONS,
  );
});

test.each([
  ['2027-03-28', 23],
  ['2027-06-01', 24],
  ['2027-10-31', 25],
])('%s lasts %i hours', (date, expectedHours) => {
  const { start, end } = getLondonDayRange(date);
  expect((end - start) / HOUR_MS).toBe(expectedHours);
});
