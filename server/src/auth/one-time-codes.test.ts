import { randomUUID } from 'node:crypto';
import { MINUTE_MS, SECOND_MS } from '@kerbside/core';
import { expect, test, vi } from 'vitest';
import { useTestServer } from '../../test/use-test-server.ts';

const server = useTestServer({ expectsErrors: true });

async function requestCode(email = `${randomUUID()}@example.com`) {
  await server.api.callRoute('requestCode', { body: { email } });
  const code = server.mail.getLatestCode(email);
  return { email, code, wrongCode: code === '000000' ? '000001' : '000000' };
}

function verifyCode(email: string, code: string) {
  return server.api.sendRequest('verifyCode', { body: { email, code, role: 'instructor' } });
}

test('a code signs up a new email as confirmed and without a password', async () => {
  const { email, code } = await requestCode();

  const { body } = await verifyCode(email, `${code.slice(0, 3)} ${code.slice(3)}`);

  expect(body).toMatchObject({
    passwordCleared: false,
    user: { email, role: 'instructor', emailConfirmed: true, hasPassword: false },
  });
});

test('a code signs an existing account in with its own role', async () => {
  const learner = await server.createLearner();
  const { code } = await requestCode(learner.email);

  const { body } = await verifyCode(learner.email, code);

  expect(body.user).toMatchObject({ id: learner.id, role: 'learner' });
});

test('a missing role costs neither the code nor the last attempt', async () => {
  const { email, code, wrongCode } = await requestCode();
  for (let attempt = 0; attempt < 4; attempt++) await verifyCode(email, wrongCode);

  const refused = await server.api.sendRequest('verifyCode', { body: { email, code } });

  expect(refused.body.code).toBe('role_required');
  expect((await verifyCode(email, code)).status).toBe(200);
});

test('a code works once, also in parallel', async () => {
  const { email, code } = await requestCode((await server.createLearner()).email);

  const responses = await Promise.all([1, 2, 3].map(() => verifyCode(email, code)));

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 400, 400]);
});

test.for([
  { elapsedMs: 10 * MINUTE_MS - 1, expected: 200 },
  { elapsedMs: 10 * MINUTE_MS, expected: 400 },
])('a code that is $elapsedMs ms old gets $expected', async ({ elapsedMs, expected }) => {
  const { email, code } = await requestCode();
  server.clock.advanceTime(elapsedMs);

  expect((await verifyCode(email, code)).status).toBe(expected);
});

test('of 20 parallel guesses only five are compared, and they invalidate the code', async () => {
  const { email, code, wrongCode } = await requestCode();

  const responses = await Promise.all(
    Array.from({ length: 20 }, () => verifyCode(email, wrongCode)),
  );

  expect(responses.filter(({ body }) => body.message.includes('not right'))).toHaveLength(5);
  expect((await verifyCode(email, code)).body.message).toBe(
    'Too many wrong tries. Ask for a new code',
  );
});

test('an earlier code stays invalid after the newer one is used', async () => {
  const first = await requestCode();
  server.clock.advanceTime(30 * SECOND_MS);
  const second = await requestCode(first.email);

  expect((await verifyCode(first.email, second.code)).status).toBe(200);
  expect((await verifyCode(first.email, first.code)).status).toBe(400);
});

test('a resend within 30 seconds is refused with the time left', async () => {
  const { email } = await requestCode();
  server.clock.advanceTime(18 * SECOND_MS);

  const response = await server.api.sendRequest('requestCode', { body: { email } });

  expect(response).toMatchObject({
    status: 429,
    body: { message: 'We have just sent you a code. Try again in 12 seconds' },
  });
  expect(response.headers.get('retry-after')).toBe('12');
});

test('parallel requests send one code', async () => {
  const email = 'parallel@example.com';

  await Promise.all(
    [1, 2, 3, 4].map(() => server.api.sendRequest('requestCode', { body: { email } })),
  );

  expect(server.mail.listMessagesTo(email)).toHaveLength(1);
});

test('an email gets five codes in any hour', async () => {
  const email = 'hourly@example.com';
  const statuses = [];

  for (let index = 0; index < 7; index++) {
    statuses.push((await server.api.sendRequest('requestCode', { body: { email } })).status);
    server.clock.advanceTime(10 * MINUTE_MS);
  }

  expect(statuses).toEqual([204, 204, 204, 204, 204, 429, 204]);
});

test('a code is stored as an argon2id hash', async () => {
  const { email } = await requestCode();

  const rows = await server.query('SELECT code_hash FROM one_time_codes WHERE email = $1', [email]);

  expect(rows).toEqual([{ code_hash: expect.stringMatching(/^\$argon2id\$/) }]);
});

test('a failed email gets a 503 and leaves the previous code valid', async () => {
  const { email, code } = await requestCode();
  server.clock.advanceTime(MINUTE_MS);
  vi.spyOn(server.mail, 'send').mockRejectedValueOnce(new Error('connection refused'));

  const response = await server.api.sendRequest('requestCode', { body: { email } });

  expect(response).toMatchObject({
    status: 503,
    body: { message: 'We could not send the email. Try again in a moment' },
  });
  expect((await verifyCode(email, code)).status).toBe(200);
});

test('the purge job deletes codes that are over an hour old', async () => {
  const old = await requestCode();
  server.clock.advanceTime(61 * MINUTE_MS);
  const recent = await requestCode();

  await server.runJob('purge_one_time_codes');

  const rows = await server.query('SELECT email FROM one_time_codes WHERE email IN ($1, $2)', [
    old.email,
    recent.email,
  ]);
  expect(rows).toEqual([{ email: recent.email }]);
});
