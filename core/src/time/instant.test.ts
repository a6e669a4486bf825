import fc from 'fast-check';
import { expect, test } from 'vitest';
import { PROPERTY_OPTIONS } from '../test/fixtures.ts';
import { MINUTE_MS, toIso } from './instant.ts';

const MAX_INSTANT = Date.UTC(2100, 0, 1);

test.each([1, MINUTE_MS])('toIso equals toISOString for multiples of %d ms', (unitMs) => {
  const maxCount = MAX_INSTANT / unitMs;
  fc.assert(
    fc.property(fc.integer({ min: -maxCount, max: maxCount }), (count) => {
      expect(toIso(count * unitMs)).toBe(new Date(count * unitMs).toISOString());
    }),
    PROPERTY_OPTIONS,
  );
});

test('toIso throws for NaN', () => {
  expect(() => toIso(NaN)).toThrow(RangeError);
});
