import { HOUR_MS } from '@kerbside/core';
import { expect, test } from 'vitest';
import { useTestServer } from '../../test/use-test-server.ts';

const server = useTestServer();
const password = 'mirror signal manoeuvre';
const newPasswordInput = { body: { password: 'a new password' } };

function createUnconfirmedUser() {
  return server.createLearner({ password, emailConfirmed: false });
}

async function requestCode(email: string) {
  await server.api.callRoute('requestCode', { body: { email } });
  return server.mail.getLatestCode(email);
}

async function signInWithCode(email: string, api = server.api) {
  return api.callRoute('verifyCode', { body: { email, code: await requestCode(email) } });
}

test('the first code from another device clears the password and signs the others out', async () => {
  const user = await createUnconfirmedUser();
  const socket = await server.connectSocket(user.token);

  const session = await signInWithCode(user.email);

  expect(session).toMatchObject({
    passwordCleared: true,
    user: { hasPassword: false, emailConfirmed: true },
  });
  expect((await user.api.sendRequest('getMe')).status).toBe(401);
  expect(await socket.closed).toBe(4401);
});

test('the first code from a device signed in to another account clears the password', async () => {
  const user = await createUnconfirmedUser();
  const otherUser = await server.createLearner();

  expect((await signInWithCode(user.email, otherUser.api)).passwordCleared).toBe(true);
});

test('the first code from a device signed in to the account keeps password and session', async () => {
  const user = await createUnconfirmedUser();

  const session = await signInWithCode(user.email, user.api);

  expect(session.passwordCleared).toBe(false);
  expect(await user.api.callRoute('getMe')).toMatchObject({
    hasPassword: true,
    emailConfirmed: true,
  });
});

test('a code for a confirmed account keeps password and sessions', async () => {
  const user = await server.createLearner({ password });

  await signInWithCode(user.email);

  expect((await user.api.callRoute('getMe')).hasPassword).toBe(true);
});

test('confirming in Settings keeps the password', async () => {
  const user = await createUnconfirmedUser();

  const confirmed = await user.api.callRoute('confirmEmail', {
    body: { code: await requestCode(user.email) },
  });

  expect(confirmed).toMatchObject({ emailConfirmed: true, hasPassword: true });
});

test('a session that just verified a code may replace a forgotten password once', async () => {
  const { email } = await server.createLearner({ password });
  const api = server.api.withToken((await signInWithCode(email)).token);

  expect((await api.sendRequest('setPassword', newPasswordInput)).status).toBe(200);
  expect((await api.sendRequest('setPassword', newPasswordInput)).status).toBe(400);
});

test('a signed-in user may replace a forgotten password after confirming a code', async () => {
  const user = await server.createLearner({ password });
  await user.api.callRoute('confirmEmail', { body: { code: await requestCode(user.email) } });

  expect((await user.api.sendRequest('setPassword', newPasswordInput)).status).toBe(200);
});

test('an hour after a code the current password is required again', async () => {
  const { email } = await server.createLearner({ password });
  const api = server.api.withToken((await signInWithCode(email)).token);
  server.clock.advanceTime(HOUR_MS);

  expect((await api.sendRequest('setPassword', newPasswordInput)).body.field).toBe(
    'currentPassword',
  );
});

test('an unconfirmed email can be corrected', async () => {
  const user = await createUnconfirmedUser();

  const corrected = await user.api.callRoute('correctEmail', {
    body: { email: 'Corrected@Example.com' },
  });

  expect(corrected).toMatchObject({ email: 'corrected@example.com', emailConfirmed: false });
});

test('a confirmed email cannot be changed', async () => {
  const user = await server.createLearner();

  const response = await user.api.sendRequest('correctEmail', {
    body: { email: 'changed@example.com' },
  });

  expect(response.body.code).toBe('invalid_state');
});

test('an email cannot be corrected to a registered one', async () => {
  const user = await createUnconfirmedUser();
  const { email } = await server.createLearner();

  expect((await user.api.sendRequest('correctEmail', { body: { email } })).body.code).toBe(
    'email_taken',
  );
});

test('a code sent to the previous address does not confirm the corrected one', async () => {
  const user = await createUnconfirmedUser();
  const code = await requestCode(user.email);
  await user.api.callRoute('correctEmail', { body: { email: 'someone-else@example.com' } });

  expect((await user.api.sendRequest('confirmEmail', { body: { code } })).body.code).toBe(
    'wrong_code',
  );
});
