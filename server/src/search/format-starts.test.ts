import { MINUTE_MS, toIso } from '@kerbside/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatStarts } from './format-starts.ts';

test('formatStarts agrees with toIso', () => {
  const startArbitrary = fc
    .nat(10_000)
    .map((minutes) => Date.UTC(2029, 11, 29) + minutes * MINUTE_MS);
  fc.assert(
    fc.property(fc.array(startArbitrary), (starts) => {
      expect(formatStarts(starts)).toEqual(starts.map(toIso));
    }),
    { seed: 1 },
  );
});
