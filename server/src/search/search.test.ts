import { SEARCH_SORTS } from '@kerbside/core';
import { describe, expect, test } from 'vitest';
import type { InstructorOptions } from '../../test/factories.ts';
import { insertBooking } from '../../test/insert-booking.ts';
import { ORIGIN, useSearchFixture } from './test/search-fixture.ts';

// The clock starts on Monday 7 January 2030 at 09:00.
const { server, addInstructor, addBlock, setRating, listNames, listResults } = useSearchFixture();

describe.each<[string, InstructorOptions]>([
  ['is incomplete', { verifyStatus: 'incomplete' }],
  ['is pending review', { verifyStatus: 'pending_review' }],
  ['was rejected', { verifyStatus: 'rejected' }],
  ['is marked expired', { verifyStatus: 'expired' }],
  ['has a badge that expired before the daily job ran', { badgeExpiry: '2030-01-06' }],
  ['has no weekly hours', { rules: [] }],
])('an instructor who %s', (_name, options) => {
  test.each(['distance', 'price', 'rating'] as const)('is not listed by %s', async (sort) => {
    await addInstructor({ name: 'Bookable' });
    await addInstructor(options);

    expect(await listNames({ sort })).toEqual(['Bookable']);
  });

  test('has no public profile', async () => {
    const { id, api } = await addInstructor(options);

    expect((await api.sendRequest('getInstructor', { params: { id } })).status).toBe(404);
  });

  test('has no slots', async () => {
    const { id, api } = await addInstructor(options);

    expect(await api.callRoute('listSlots', { params: { id }, query: {} })).toEqual({ starts: [] });
  });
});

test.each([
  ['2030-06-30T22:59:59Z', 1],
  ['2030-06-30T23:00:00Z', 0],
])('a badge lasts until midnight in London: at %s search lists %i', async (now, expectedCount) => {
  await addInstructor({ badgeExpiry: '2030-06-30' });
  server.clock.setTime(Date.parse(now));

  expect(await listResults()).toHaveLength(expectedCount);
});

describe('area', () => {
  test('a distant instructor is listed when their own radius covers the pickup', async () => {
    await addInstructor({ kmNorth: 30, radiusKm: 31 });

    expect(await listResults()).toMatchObject([{ distanceKm: 30, coversPickup: true }]);
  });

  test('an instructor outside both radii is not listed', async () => {
    await addInstructor({ kmNorth: 9, radiusKm: 8 });

    expect(await listResults()).toEqual([]);
  });

  test('a wider search lists an instructor who does not cover the pickup', async () => {
    await addInstructor({ kmNorth: 79, radiusKm: 8 });

    expect(await listResults({ radiusKm: 80 })).toMatchObject([{ coversPickup: false }]);
  });

  test.each(SEARCH_SORTS)('a search by %s crosses whole degrees and the meridian', async (sort) => {
    for (const lat of [51.98, 52, 52.02]) {
      for (const lng of [-0.03, 0, 0.03]) await addInstructor({ lat, lng });
    }

    expect(await listResults({ lat: 52, lng: 0, sort })).toHaveLength(9);
  });

  test.each(SEARCH_SORTS)('a search by %s at the pole finds nobody', async (sort) => {
    await addInstructor();

    expect(await listResults({ lat: 90, radiusKm: 80, sort })).toEqual([]);
  });

  test('pins and distances use the rounded base', async () => {
    await addInstructor({ lat: ORIGIN.lat + 0.004, lng: ORIGIN.lng + 0.006 });

    expect(await listResults()).toMatchObject([{ ...ORIGIN, distanceKm: 0 }]);
  });
});

describe('filters', () => {
  test.each(['manual', 'auto'] as const)('gearbox %s also matches both', async (gearbox) => {
    await addInstructor({ name: 'manual', gearbox: 'manual' });
    await addInstructor({ name: 'auto', gearbox: 'auto' });
    await addInstructor({ name: 'both', gearbox: 'both', kmNorth: 2 });

    expect(await listNames({ gearbox })).toEqual([gearbox, 'both']);
  });

  test('type lists only trainees, with their school', async () => {
    await addInstructor();
    await addInstructor({ type: 'PDI', sponsorSchool: 'Aire Valley' });

    expect(await listResults({ type: 'PDI' })).toMatchObject([{ sponsorSchool: 'Aire Valley' }]);
  });

  test('the minimum rating is inclusive', async () => {
    await setRating((await addInstructor({ name: 'Equal' })).id, 4.5, 2);
    await setRating((await addInstructor({ name: 'Lower' })).id, 4.4, 5);

    expect(await listNames({ minRating: 4.5 })).toEqual(['Equal']);
  });

  test('an instructor with no reviews fails any minimum rating', async () => {
    await addInstructor();

    expect(await listNames({ minRating: 1 })).toEqual([]);
  });

  test('available this week means a free hour starting within 7 days', async () => {
    await addBlock(
      (await addInstructor({ name: 'Within' })).id,
      '2030-01-01T00:00Z',
      '2030-01-14T09:00Z',
    );
    await addBlock(
      (await addInstructor({ name: 'After' })).id,
      '2030-01-01T00:00Z',
      '2030-01-14T09:30Z',
    );

    expect(await listNames({ availableThisWeek: true })).toEqual(['Within']);
  });
});

describe('the next free time', () => {
  test('respects the 24 hour notice', async () => {
    await addInstructor();

    expect(await listResults()).toMatchObject([{ nextFreeAt: '2030-01-08T09:00:00.000Z' }]);
  });

  test('clears a held lesson and its buffer', async () => {
    const [instructor, learner] = [await addInstructor(), await server.createLearner()];
    await insertBooking(server, {
      instructorId: instructor.id,
      learnerId: learner.id,
      startAt: Date.parse('2030-01-08T09:00Z'),
    });

    expect(await listResults()).toMatchObject([{ nextFreeAt: '2030-01-08T10:30:00.000Z' }]);
  });

  test.each([
    '2030-01-09T09:00:00.000Z',
    '2030-01-09T09:30:00.000Z',
    '2030-01-14T09:30:00.000Z',
    '2030-01-15T09:00:00.000Z',
    '2030-01-15T09:30:00.000Z',
    '2030-03-04T09:00:00.000Z',
  ])('is found after a holiday that ends at %s', async (endAt) => {
    await addBlock((await addInstructor()).id, '2030-01-01T00:00Z', endAt);

    expect(await listResults()).toMatchObject([{ nextFreeAt: endAt }]);
  });

  test('is null when nothing is free for 8 weeks', async () => {
    await addBlock((await addInstructor()).id, '2030-01-01T00:00Z', '2030-03-04T09:30Z');

    expect(await listResults({ availableThisWeek: false })).toMatchObject([{ nextFreeAt: null }]);
  });
});

test('the profile holds approved, public fields only', async () => {
  const { id, api } = await addInstructor({ name: 'Sam Okafor', lat: ORIGIN.lat + 0.004 });
  await server.query("UPDATE users SET name = 'Unreviewed Name' WHERE id = $1", [id]);

  expect(await api.callRoute('getInstructor', { params: { id } })).toEqual({
    id,
    name: 'Sam Okafor',
    photoUrl: null,
    type: 'ADI',
    sponsorSchool: null,
    gearbox: 'manual',
    car: 'Ford Fiesta',
    bio: expect.any(String),
    town: 'Leeds',
    ...ORIGIN,
    radiusKm: 10,
    pricePerHourPence: 4000,
    packagePrices: { 5: 19_000, 10: 37_000, 20: 72_000 },
    ratingAvg: 0,
    reviewCount: 0,
    starCounts: [0, 0, 0, 0, 0],
  });
});

test.each([
  ['lat', 91],
  ['lng', 'west'],
  ['radiusKm', 81],
  ['sort', 'age'],
  ['cursor', 'page-2'],
])('%s=%s is refused', async (field, value) => {
  const { api } = await server.createLearner();

  expect(
    await api.sendRequest('searchInstructors', { query: { ...ORIGIN, [field]: value } }),
  ).toMatchObject({ status: 400, body: { field } });
});
