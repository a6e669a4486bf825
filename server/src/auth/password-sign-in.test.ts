import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { useTestServer } from '../../test/use-test-server.ts';

const server = useTestServer();
const password = 'mirror signal manoeuvre';

function createEmail() {
  return `${randomUUID()}@example.com`;
}

test('sign-up returns a working token and an empty account', async () => {
  const email = createEmail();

  const { token, user } = await server.api.callRoute('signUp', {
    body: { email, password, role: 'learner' },
  });

  expect(user).toEqual({
    id: expect.any(String),
    role: 'learner',
    email,
    name: null,
    phone: null,
    hasProvisionalLicence: null,
    emailConfirmed: false,
    hasPassword: true,
    bookingEmailsEnabled: true,
    reminderEmailsEnabled: true,
    createdAt: new Date(server.clock.now()).toISOString(),
  });
  expect(await server.api.withToken(token).callRoute('getMe')).toEqual(user);
});

test('a registered email is refused in any case and for any role', async () => {
  const { email } = await server.createLearner();

  const response = await server.api.sendRequest('signUp', {
    body: { email: ` ${email.toUpperCase()} `, password, role: 'instructor' },
  });

  expect(response).toMatchObject({
    status: 409,
    body: { code: 'email_taken', message: 'Email already registered', field: 'email' },
  });
});

test('simultaneous sign-ups with one email create one account', async () => {
  const body = { email: createEmail(), password, role: 'instructor' };

  const responses = await Promise.all(
    [1, 2, 3].map(() => server.api.sendRequest('signUp', { body })),
  );

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 409, 409]);
});

test('a short password is refused by field', async () => {
  const response = await server.api.sendRequest('signUp', {
    body: { email: createEmail(), password: '1234567', role: 'learner' },
  });

  expect(response).toMatchObject({
    status: 400,
    body: { message: 'Password under 8 characters', field: 'password' },
  });
});

test('the database holds an argon2id hash and no plain token', async () => {
  const { token, user } = await server.api.callRoute('signUp', {
    body: { email: createEmail(), password, role: 'learner' },
  });

  const [row] = await server.query(
    'SELECT * FROM users JOIN sessions ON user_id = users.id WHERE user_id = $1',
    [user.id],
  );

  expect(row.password_hash).toMatch(/^\$argon2id\$/);
  expect(JSON.stringify(row)).not.toContain(token);
});

test('sign-in accepts a password whose accents are composed differently', async () => {
  const { id, email } = await server.createLearner({ password: 'Siân drives'.normalize('NFC') });

  const { user } = await server.api.callRoute('signIn', {
    body: { email, password: 'Siân drives'.normalize('NFD') },
  });

  expect(user.id).toBe(id);
});

test('a wrong password, a missing password and an unknown email get the same 400', async () => {
  const withPassword = await server.createLearner({ password });
  const withoutPassword = await server.createLearner();

  for (const email of [withPassword.email, withoutPassword.email, createEmail()]) {
    expect(
      await server.api.sendRequest('signIn', { body: { email, password: 'incorrect' } }),
    ).toMatchObject({
      status: 400,
      body: { code: 'wrong_credentials', message: 'Wrong email or password' },
    });
  }
});

test.for([undefined, 'incorrect'])(
  'changing the password refuses currentPassword %s',
  async (currentPassword) => {
    const user = await server.createLearner({ password });

    const response = await user.api.sendRequest('setPassword', {
      body: { currentPassword, password: 'a new password' },
    });

    expect(response).toMatchObject({ status: 400, body: { field: 'currentPassword' } });
  },
);

test('a changed password replaces the old one', async () => {
  const { api, email } = await server.createLearner({ password });

  await api.callRoute('setPassword', {
    body: { currentPassword: password, password: 'a new password' },
  });

  expect((await server.api.sendRequest('signIn', { body: { email, password } })).status).toBe(400);
  expect(
    (await server.api.sendRequest('signIn', { body: { email, password: 'a new password' } }))
      .status,
  ).toBe(200);
});

test('changing the password ends every other session', async () => {
  const { api, email } = await server.createLearner({ password });
  const otherSession = await server.api.callRoute('signIn', { body: { email, password } });

  await api.callRoute('setPassword', {
    body: { currentPassword: password, password: 'a new password' },
  });

  expect((await api.sendRequest('getMe')).status).toBe(200);
  expect((await api.withToken(otherSession.token).sendRequest('getMe')).status).toBe(401);
});
