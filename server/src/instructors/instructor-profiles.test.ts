import { DAY_MS, toPublicCoordinates } from '@kerbside/core';
import { expect, test } from 'vitest';
import { uploadImage } from '../../test/images.ts';
import { useTestServer } from '../../test/use-test-server.ts';

const server = useTestServer();

test('a new instructor has an empty, incomplete profile', async () => {
  const { token } = await server.api.callRoute('signUp', {
    body: { email: 'new@example.com', password: '12345678', role: 'instructor' },
  });

  expect(await server.api.withToken(token).callRoute('getInstructorProfile')).toMatchObject({
    verifyStatus: 'incomplete',
    name: null,
    rules: [],
    hasUnsubmittedChanges: false,
  });
});

test('an update changes only the given fields', async () => {
  const { api } = await server.createInstructor();
  const before = await api.callRoute('getInstructorProfile');
  const body = { bio: 'Siân’s lessons 🚗', car: '', pricePerHourPence: 3750 };

  await api.callRoute('updateInstructorProfile', { body });

  expect(await api.callRoute('getInstructorProfile')).toEqual({ ...before, ...body });
});

test('an instructor cannot set their own status, rating or position', async () => {
  const { api } = await server.createInstructor({ verifyStatus: 'pending_review' });
  const before = await api.callRoute('getInstructorProfile');

  const response = await api.sendRequest('updateInstructorProfile', {
    body: { verifyStatus: 'verified', ratingAvg: 5, reviewCount: 9, baseLat: 51 },
  });

  expect(response.body).toEqual(before);
});

test('the base postcode sets an exact private position and a rounded public one', async () => {
  const { api, id } = await server.createInstructor();

  const profile = await api.callRoute('updateInstructorProfile', {
    body: { basePostcode: 'm139pl' },
  });

  const [row] = await server.query(
    'SELECT public_lat AS lat, public_lng AS lng FROM instructor_profiles WHERE user_id = $1',
    [id],
  );
  expect(profile).toMatchObject({ basePostcode: 'M13 9PL', baseLat: expect.closeTo(53.47, 1) });
  expect(row).toEqual(toPublicCoordinates({ lat: profile.baseLat!, lng: profile.baseLng! }));
});

test('a base with an unknown outcode is refused by field', async () => {
  const { api } = await server.createInstructor();

  const response = await api.sendRequest('updateInstructorProfile', {
    body: { basePostcode: 'BT7 1NN' },
  });

  expect(response).toMatchObject({ status: 400, body: { field: 'basePostcode' } });
});

test('a base with an unknown outcode takes the position of the chosen town', async () => {
  const { api } = await server.createInstructor();
  const [town] = (await api.callRoute('searchTowns', { query: { q: 'Belfast' } })).items;

  const profile = await api.callRoute('updateInstructorProfile', {
    body: { basePostcode: 'BT7 1NN', townId: town!.townId },
  });

  expect(profile).toMatchObject({ town: 'Belfast', baseLat: town!.lat });
});

test('weekly hours are replaced as a whole and returned in order', async () => {
  const { api } = await server.createInstructor();
  const expected = [
    { weekday: 1, start: '09:00', end: '12:00' },
    { weekday: 1, start: '17:00', end: '24:00' },
    { weekday: 6, start: '08:00', end: '13:00' },
  ];

  const profile = await api.callRoute('setAvailability', {
    body: { rules: expected.toReversed() },
  });

  expect(profile.rules).toEqual(expected);
});

test.for([
  ['photo', 'photoUrl'],
  ['badge', 'badgeImageUrl'],
] as const)("another instructor's %s cannot be attached", async ([kind, field]) => {
  const url = await uploadImage((await server.createInstructor()).api, kind);
  const { api } = await server.createInstructor();

  const response = await api.sendRequest('updateInstructorProfile', { body: { [field]: url } });

  expect(response).toMatchObject({ status: 400, body: { field } });
});

test('a badge photo cannot become the profile photo', async () => {
  const { api } = await server.createInstructor();

  const response = await api.sendRequest('updateInstructorProfile', {
    body: { photoUrl: await uploadImage(api, 'badge') },
  });

  expect(response.status).toBe(400);
});

test('a removed photo is no longer served', async () => {
  const { api } = await server.createInstructor();
  const photoUrl = await uploadImage(api, 'photo');
  await api.callRoute('updateInstructorProfile', { body: { photoUrl } });

  await api.callRoute('updateInstructorProfile', { body: { photoUrl: null } });

  expect((await fetch(server.url + photoUrl)).status).toBe(404);
});

test('the purge job deletes only uploads that stayed unattached for a day', async () => {
  const { api } = await server.createInstructor();
  const [attachedUrl, unattachedUrl] = [
    await uploadImage(api, 'photo'),
    await uploadImage(api, 'photo'),
  ];
  await api.callRoute('updateInstructorProfile', { body: { photoUrl: attachedUrl } });
  server.clock.advanceTime(DAY_MS + 1);
  const recentUrl = await uploadImage(api, 'photo');

  await server.runJob('purge_uploads');

  const responses = await Promise.all(
    [attachedUrl, unattachedUrl, recentUrl].map((url) => fetch(server.url + url)),
  );
  expect(responses.map(({ status }) => status)).toEqual([200, 404, 200]);
});
