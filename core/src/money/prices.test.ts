import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatPrice, getLessonPrice, parsePounds, suggestPackagePrices } from '../index.ts';
import { PROPERTY_OPTIONS } from '../test/fixtures.ts';

test.each([
  [4000, 90, 6000],
  [3333, 90, 5000],
  [3333, 120, 6666],
])('%i pence an hour for %i minutes costs %i', (rate, durationMin, expected) => {
  expect(getLessonPrice(rate, durationMin)).toBe(expected);
});

test('getLessonPrice equals integer arithmetic rounded half up', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1000, max: 15000 }),
      fc.constantFrom(60, 90, 120),
      (rate, durationMin) => {
        expect(BigInt(getLessonPrice(rate, durationMin))).toBe(
          (BigInt(rate * durationMin) + 30n) / 60n,
        );
      },
    ),
    PROPERTY_OPTIONS,
  );
});

test('suggestPackagePrices discounts larger packages more', () => {
  expect(suggestPackagePrices(4000)).toEqual({ 5: 19500, 10: 38000, 20: 74000 });
});

test.each(['40', '£40', '40.00', '40,00', ' £ 40.0 ', '40.'])(
  'parsePounds("%s") is 4000',
  (text) => {
    expect(parsePounds(text)).toBe(4000);
  },
);

test.each(['', 'forty', '40.005', '-40', '40,5000', '4e1'])('parsePounds("%s") is null', (text) => {
  expect(parsePounds(text)).toBeNull();
});

test('parsePounds inverts formatPrice', () => {
  fc.assert(
    fc.property(fc.nat(300_000), (pence) => {
      expect(parsePounds(formatPrice(pence))).toBe(pence);
    }),
    PROPERTY_OPTIONS,
  );
});
