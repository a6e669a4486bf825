import {
  GEARBOXES,
  getDistanceKm,
  INSTRUCTOR_TYPES,
  SEARCH_PAGE_SIZE,
  SEARCH_RADII_KM,
  SEARCH_SORTS,
} from '@kerbside/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { ORIGIN, useSearchFixture } from './test/search-fixture.ts';

const { addInstructor, addBlock, setRating, listPages, listNames } = useSearchFixture();

test.each(SEARCH_SORTS)(
  'paging by %s splits identical instructors with no loss or repeat',
  async (sort) => {
    const instructors = await Promise.all(
      Array.from({ length: 45 }, () => addInstructor({ kmNorth: 3 })),
    );

    const pages = await listPages({ sort });

    expect(pages.map((page) => page.length)).toEqual([20, 20, 5]);
    expect(pages.flat().map(({ id }) => id)).toEqual(instructors.map(({ id }) => id).sort());
  },
);

test('an exactly full page has no cursor', async () => {
  await Promise.all(Array.from({ length: SEARCH_PAGE_SIZE }, () => addInstructor()));

  expect(await listPages()).toHaveLength(1);
});

test('the availability filter looks past several batches of unavailable instructors', async () => {
  const unavailable = await Promise.all(Array.from({ length: 60 }, () => addInstructor()));
  for (const { id } of unavailable) await addBlock(id, '2030-01-01T00:00Z', '2030-02-01T00:00Z');
  await addInstructor({ name: 'Available', kmNorth: 4 });

  expect(await listPages({ availableThisWeek: true })).toMatchObject([[{ name: 'Available' }]]);
});

test('any filters and sort agree with a linear search', async () => {
  const instructorArbitrary = fc.record({
    lat: fc.integer({ min: -50, max: 50 }).map((step) => ORIGIN.lat + step / 100),
    lng: fc.integer({ min: -60, max: 60 }).map((step) => ORIGIN.lng + step / 64),
    radiusKm: fc.constantFrom(1, 15, 30, 40),
    gearbox: fc.constantFrom(...GEARBOXES),
    type: fc.constantFrom(...INSTRUCTOR_TYPES),
    pricePerHourPence: fc.constantFrom(3500, 4000, 4500),
    ratingAvg: fc.constantFrom(3.67, 4.5, 5),
    reviewCount: fc.constantFrom(6, 12),
    isAway: fc.boolean(),
  });
  const [samples = []] = fc.sample(
    fc.uniqueArray(instructorArbitrary, {
      minLength: 120,
      maxLength: 120,
      selector: ({ lat, lng }) => `${lat},${lng}`,
    }),
    { seed: 1, numRuns: 1, unbiased: true },
  );
  const instructors = samples.map((sample, index) => ({ ...sample, name: `Instructor ${index}` }));
  for (const instructor of instructors) {
    const { id } = await addInstructor(instructor);
    await setRating(id, instructor.ratingAvg, instructor.reviewCount);
    if (instructor.isAway) await addBlock(id, '2030-01-01T00:00Z', '2030-02-01T00:00Z');
  }
  // The origins are off the grid, so that no two instructors are equally distant.
  const queryArbitrary = fc.record(
    {
      lat: fc.constantFrom(53.8031, 53.4177),
      lng: fc.constantFrom(-1.5043, -2.3119),
      radiusKm: fc.constantFrom(...SEARCH_RADII_KM),
      sort: fc.constantFrom(...SEARCH_SORTS),
      gearbox: fc.constantFrom('manual', 'auto'),
      type: fc.constantFrom(...INSTRUCTOR_TYPES),
      minRating: fc.constantFrom(4, 4.5),
      availableThisWeek: fc.boolean(),
    },
    { requiredKeys: ['lat', 'lng', 'radiusKm', 'sort'] },
  );

  await fc.assert(
    fc.asyncProperty(queryArbitrary, async (query) => {
      const expected = instructors
        .filter((row) => getDistanceKm(query, row) <= Math.max(row.radiusKm, query.radiusKm))
        .filter((row) => !query.gearbox || [query.gearbox, 'both'].includes(row.gearbox))
        .filter((row) => !query.type || row.type === query.type)
        .filter((row) => row.ratingAvg >= (query.minRating ?? 0))
        .filter((row) => !query.availableThisWeek || !row.isAway)
        .sort((left, right) => getDistanceKm(query, left) - getDistanceKm(query, right));
      if (query.sort === 'price') {
        expected.sort((left, right) => left.pricePerHourPence - right.pricePerHourPence);
      } else if (query.sort === 'rating') {
        expected.sort(
          (left, right) => right.ratingAvg - left.ratingAvg || right.reviewCount - left.reviewCount,
        );
      }

      expect(await listNames(query)).toEqual(expected.map(({ name }) => name));
    }),
    { seed: 1, numRuns: 80 },
  );
});
