import type { RouteInput } from '@kerbside/core';
import { expect } from 'vitest';
import { testContract } from './support/contract-test.ts';
import { getStartAt, IMAGE, type Account } from './support/scenario.ts';

async function searchNames(
  { api }: Account,
  query: Partial<RouteInput<'searchInstructors'>['query']> = {},
) {
  const page = await api.callRoute('searchInstructors', {
    query: { lat: 53.82, lng: -1.58, ...query },
  });
  return page.items.map(({ name }) => name);
}

testContract('an incomplete profile cannot be submitted', async ({ signUp }) => {
  const { api } = await signUp('instructor', 'Sam Okafor');

  expect((await api.sendRequest('submitInstructorProfile')).body).toMatchObject({ field: 'name' });
  expect(await api.callRoute('getInstructorProfile')).toMatchObject({ verifyStatus: 'incomplete' });
});

testContract('an instructor is listed only once approved', async (backend) => {
  const [learner, applicant] = [await backend.createLearner(), await backend.createApplicant()];
  expect(await searchNames(learner)).toEqual([]);

  await backend.approveBadge(applicant.id);

  expect(await searchNames(learner)).toEqual(['Sam Okafor']);
});

testContract(
  'the approved name stays public while a change waits',
  async ({ createInstructor }) => {
    const { id, api } = await createInstructor();
    await api.callRoute('updateInstructorProfile', { body: { name: 'Samuel Okafor' } });

    expect(await api.callRoute('submitInstructorProfile')).toMatchObject({
      renewalStatus: 'pending_review',
    });
    expect(await api.callRoute('getInstructor', { params: { id } })).toMatchObject({
      name: 'Sam Okafor',
    });
  },
);

testContract('an expired badge hides the profile', async ({ createInstructor, clock }) => {
  const { id, api } = await createInstructor({ badgeExpiry: '2030-01-08' });
  clock.setTime(Date.parse('2030-01-09T00:00Z'));

  expect((await api.sendRequest('getInstructor', { params: { id } })).status).toBe(404);
  expect(await api.callRoute('getInstructorProfile')).toMatchObject({ verifyStatus: 'expired' });
});

testContract('a profile photo is public', async ({ api, signUp }) => {
  const instructor = await signUp('instructor', 'Sam Okafor');
  const { url } = await instructor.api.callRoute('createUpload', {
    query: { kind: 'photo' },
    file: IMAGE,
  });

  expect(
    (await api.sendRequest('getPhoto', { params: { id: url.split('/').at(-1) } })).status,
  ).toBe(200);
});

testContract("another instructor's badge photo is private", async (backend) => {
  const [owner, other] = [
    await backend.createApplicant(),
    await backend.signUp('instructor', 'Jo Hale'),
  ];
  const { badgeImageUrl } = await owner.api.callRoute('getInstructorProfile');
  const params = { id: badgeImageUrl!.split('/').at(-1) };

  expect((await owner.api.sendRequest('getBadgeImage', { params })).status).toBe(200);
  expect((await other.api.sendRequest('getBadgeImage', { params })).status).toBe(404);
  expect(
    (await other.api.sendRequest('updateInstructorProfile', { body: { badgeImageUrl } })).status,
  ).toBe(400);
});

testContract('an unknown review link responds 404', async ({ api }) => {
  expect(
    (await api.sendRequest('getBadgeImageForReview', { params: { token: 'unknown' } })).status,
  ).toBe(404);
});

testContract('search applies each filter and sort', async ({ createLearner, createInstructor }) => {
  const learner = await createLearner();
  const near = await createInstructor({ name: 'Near' });
  await createInstructor({
    name: 'Trainee',
    type: 'PDI',
    sponsorSchool: 'Aire',
    gearbox: 'both',
    basePostcode: 'LS1 4DY',
    pricePerHourPence: 3000,
  });
  await createInstructor({ name: 'Distant', basePostcode: 'YO1 7HH' });
  await near.api.callRoute('createBlock', {
    body: { startAt: getStartAt(0), endAt: getStartAt(9) },
  });

  expect(await searchNames(learner)).toEqual(['Near', 'Trainee']);
  expect(await searchNames(learner, { radiusKm: 40, sort: 'rating' })).toEqual([
    'Near',
    'Trainee',
    'Distant',
  ]);
  expect(await searchNames(learner, { sort: 'price' })).toEqual(['Trainee', 'Near']);
  expect(await searchNames(learner, { gearbox: 'auto' })).toEqual(['Trainee']);
  expect(await searchNames(learner, { type: 'ADI' })).toEqual(['Near']);
  expect(await searchNames(learner, { availableThisWeek: true })).toEqual(['Trainee']);
  expect(await searchNames(learner, { minRating: 1 })).toEqual([]);
});
