import { DAY_MS, HOUR_MS } from '@kerbside/core';
import { expect, test } from 'vitest';
import { DEFAULT_NOW } from '../../test/test-server.ts';
import { useTestServer } from '../../test/use-test-server.ts';

const server = useTestServer({ now: DEFAULT_NOW });

test.for(['', 'Bearer', 'Bearer unknown', 'Basic dXNlcg=='])(
  'Authorization "%s" gets a 401',
  async (authorization) => {
    const response = await server.api.sendRequest('getMe', { headers: { authorization } });

    expect(response).toMatchObject({ status: 401, body: { code: 'unauthenticated' } });
  },
);

test('a session expires 90 days after its last use', async () => {
  const { api } = await server.createLearner();
  const statuses = [];

  for (const idleDays of [89, 89, 90]) {
    server.clock.advanceTime(idleDays * DAY_MS);
    statuses.push((await api.sendRequest('getMe')).status);
  }

  expect(statuses).toEqual([200, 200, 401]);
});

test('a request within an hour of the last use writes nothing', async () => {
  const user = await server.createLearner();
  server.clock.advanceTime(HOUR_MS - 1);

  await user.api.callRoute('getMe');

  const rows = await server.query('SELECT last_used_at FROM sessions WHERE user_id = $1', [
    user.id,
  ]);
  expect(rows).toEqual([{ last_used_at: new Date(DEFAULT_NOW) }]);
});

test('signing out ends only that session', async () => {
  const password = 'mirror signal manoeuvre';
  const { api, email } = await server.createLearner({ password });
  const otherSession = await server.api.callRoute('signIn', { body: { email, password } });

  await api.callRoute('signOut');

  expect((await api.sendRequest('getMe')).status).toBe(401);
  expect((await api.withToken(otherSession.token).sendRequest('getMe')).status).toBe(200);
});

test('the purge job deletes only expired sessions', async () => {
  const expired = await server.createLearner();
  server.clock.advanceTime(90 * DAY_MS);
  const active = await server.createLearner();

  await server.runJob('purge_sessions');

  const rows = await server.query('SELECT user_id FROM sessions WHERE user_id IN ($1, $2)', [
    expired.id,
    active.id,
  ]);
  expect(rows).toEqual([{ user_id: active.id }]);
});
