import { LIMITS, MINUTE_MS } from '@kerbside/core';
import { expect } from 'vitest';
import { testContract } from './support/contract-test.ts';
import { bookLesson, getStartAt, PASSWORD, requestLesson } from './support/scenario.ts';

testContract('the health check needs no sign-in', async ({ api }) => {
  expect(await api.callRoute('getHealth')).toMatchObject({ status: 'ok' });
});

testContract('a route refuses the other role', async ({ createLearner }) => {
  const learner = await createLearner();

  expect((await learner.api.sendRequest('getDashboard')).status).toBe(403);
});

testContract('sign-up refuses a short password', async ({ api }) => {
  const body = { email: 'maya@example.com', role: 'learner', password: 'short' };

  expect((await api.sendRequest('signUp', { body })).body.message).toBe(
    'Password under 8 characters',
  );
});

testContract('sign-up refuses a registered email in any case', async ({ api, createLearner }) => {
  const { email } = await createLearner();
  const body = { email: email.toUpperCase(), role: 'instructor', password: PASSWORD };

  expect((await api.sendRequest('signUp', { body })).body.message).toBe('Email already registered');
});

testContract('a wrong password is refused without a 401', async ({ api, createLearner }) => {
  const { email } = await createLearner();

  expect((await api.sendRequest('signIn', { body: { email, password: 'incorrect' } })).status).toBe(
    400,
  );
});

testContract("signing in returns the learner's places", async ({ api, createLearner }) => {
  const learner = await createLearner();

  const { places } = await api.callRoute('signIn', {
    body: { email: learner.email, password: PASSWORD },
  });

  expect(places).toHaveLength(1);
  expect(places).toEqual((await learner.api.callRoute('listPlaces')).items);
});

testContract('signing out ends the session', async ({ createLearner }) => {
  const { api } = await createLearner();

  await api.callRoute('signOut');

  expect((await api.sendRequest('getMe')).status).toBe(401);
});

testContract('changing the password signs out other devices', async ({ api, createLearner }) => {
  const learner = await createLearner();
  const { token } = await api.callRoute('signIn', {
    body: { email: learner.email, password: PASSWORD },
  });

  await learner.api.callRoute('setPassword', {
    body: { currentPassword: PASSWORD, password: 'another password' },
  });

  expect((await api.withToken(token).sendRequest('getMe')).status).toBe(401);
  expect((await learner.api.sendRequest('getMe')).status).toBe(200);
});

testContract('a code signs up a new email once a role is given', async ({ api, getLatestCode }) => {
  const email = 'new@example.com';
  await api.callRoute('requestCode', { body: { email } });
  const body = { email, code: getLatestCode(email) };

  expect((await api.sendRequest('verifyCode', { body })).body.code).toBe('role_required');
  expect(await api.callRoute('verifyCode', { body: { ...body, role: 'learner' } })).toMatchObject({
    user: { emailConfirmed: true, hasPassword: false },
  });
});

testContract('a code expires', async ({ api, clock, getLatestCode }) => {
  const email = 'new@example.com';
  await api.callRoute('requestCode', { body: { email } });
  clock.advanceTime(LIMITS.codeLifetimeMin * MINUTE_MS);

  const response = await api.sendRequest('verifyCode', {
    body: { email, code: getLatestCode(email) },
  });

  expect(response.body.code).toBe('wrong_code');
});

testContract(
  'the first code from another device takes the account over',
  async ({ api, createLearner, getLatestCode }) => {
    const { email, api: firstDevice } = await createLearner();
    await api.callRoute('requestCode', { body: { email } });

    const session = await api.callRoute('verifyCode', {
      body: { email, code: getLatestCode(email) },
    });

    expect(session.passwordCleared).toBe(true);
    expect((await firstDevice.sendRequest('getMe')).status).toBe(401);
  },
);

testContract('a corrected email can be confirmed', async ({ createLearner, getLatestCode }) => {
  const { api } = await createLearner();
  const email = 'corrected@example.com';
  await api.callRoute('correctEmail', { body: { email } });
  await api.callRoute('requestCode', { body: { email } });

  const user = await api.callRoute('confirmEmail', { body: { code: getLatestCode(email) } });

  expect(user).toMatchObject({ email, emailConfirmed: true, hasPassword: true });
});

testContract('a push token can be saved and deleted', async ({ createLearner }) => {
  const { api } = await createLearner();
  const body = { token: 'device-token' };

  expect((await api.sendRequest('savePushToken', { body })).status).toBe(204);
  expect((await api.sendRequest('deletePushToken', { body })).status).toBe(204);
});

testContract(
  'a test notification arrives as an event',
  async ({ createLearner, collectFrames }) => {
    const { api, token } = await createLearner();
    const frames = await collectFrames(token);

    await api.callRoute('sendTestNotification');

    await expect
      .poll(() => frames)
      .toMatchObject([{ event: 'ready' }, { data: { title: 'Test notification' } }]);
  },
);

testContract('deleting the default place promotes another', async ({ createLearner }) => {
  const { api } = await createLearner();
  const { id } = await api.callRoute('createPlace', {
    body: { label: 'Uni', address: 'Woodhouse Lane', postcode: 'ls29jt' },
  });
  await api.callRoute('updatePlace', { params: { id }, body: { isDefault: true } });

  await api.callRoute('deletePlace', { params: { id } });

  expect((await api.callRoute('listPlaces')).items).toMatchObject([
    { label: 'Home', isDefault: true },
  ]);
});

testContract(
  'a town positions a postcode that the lookup cannot find',
  async ({ createLearner }) => {
    const { api, placeId } = await createLearner();
    const postcode = 'BT7 1NN';
    expect((await api.sendRequest('lookUpPostcode', { params: { postcode } })).status).toBe(404);
    const [town] = (await api.callRoute('searchTowns', { query: { q: 'belfast' } })).items;

    const place = await api.callRoute('updatePlace', {
      params: { id: placeId },
      body: { postcode, townId: town!.townId },
    });

    expect(place).toMatchObject({ town: 'Belfast', approximate: true });
  },
);

for (const role of ['learner', 'instructor'] as const) {
  testContract(
    `deleting the ${role}'s account cancels and anonymises their bookings`,
    async (backend) => {
      const [learner, instructor] = [
        await backend.createLearner(),
        await backend.createInstructor(),
      ];
      await bookLesson(learner, instructor, { packageHours: 5, expectedPricePence: 19_000 });
      await requestLesson(learner, instructor, { startAt: getStartAt(4), note: 'Blue door' });
      const [deleted, remaining] =
        role === 'learner' ? [learner, instructor] : [instructor, learner];
      expect(await deleted.api.callRoute('getDeletionPreview')).toMatchObject({
        upcomingLessonCount: 1,
        openRequestCount: 1,
      });

      await deleted.api.callRoute('deleteMe');

      const expected = { status: 'cancelled', [role]: { name: `Former ${role}` } };
      expect((await remaining.api.callRoute('listBookings')).items).toMatchObject([
        expected,
        expected,
      ]);
      expect((await remaining.api.callRoute('listPackages')).items).toMatchObject([
        { status: 'cancelled' },
      ]);
    },
  );
}
