import { randomUUID } from 'node:crypto';
import { expect, onTestFinished, test } from 'vitest';
import { startTestServer } from '../../test/test-server.ts';
import { useTestServer } from '../../test/use-test-server.ts';
import { getNetworkKey } from './client-network.ts';
import { RATE_LIMITS, RateLimiter } from './rate-limiter.ts';

const server = useTestServer({ settings: { trustProxy: ['127.0.0.1'] } });
const password = 'mirror signal manoeuvre';

/** Starts a second server on the same database, without TRUST_PROXY. */
async function startSecondServer() {
  const secondServer = await startTestServer({ databaseUrl: server.settings.databaseUrl });
  onTestFinished(secondServer.close);
  return secondServer;
}

async function exhaustSignUps(network: string) {
  for (let index = 0; index < RATE_LIMITS.signUpsPerNetwork.limit; index++) {
    await server.app.get(RateLimiter).countAttempt('signUpsPerNetwork', network);
  }
}

function signUpFrom(forwardedFor: string, api = server.api) {
  return api.sendRequest('signUp', {
    body: { email: `${randomUUID()}@example.com`, password, role: 'learner' },
    headers: { 'x-forwarded-for': forwardedFor },
  });
}

async function failSignIns(email: string, count: number) {
  const body = { email, password: 'incorrect' };
  await Promise.all(
    Array.from({ length: count }, () => server.api.sendRequest('signIn', { body })),
  );
}

test('ten wrong passwords block password sign-in on every server', async () => {
  const { email } = await server.createLearner({ password });
  const secondServer = await startSecondServer();
  await failSignIns(email, 10);

  const response = await secondServer.api.sendRequest('signIn', { body: { email, password } });

  expect(response).toMatchObject({
    status: 429,
    body: { code: 'rate_limited', message: 'Too many wrong passwords. Try again in 15 minutes' },
  });
});

test('a successful sign-in resets the count of wrong passwords', async () => {
  const { email } = await server.createLearner({ password });
  await failSignIns(email, 9);
  await server.api.callRoute('signIn', { body: { email, password } });

  expect((await server.api.sendRequest('signIn', { body: { email, password } })).status).toBe(200);
});

test('a blocked account can still sign in with a code', async () => {
  const { email } = await server.createLearner({ password });
  await failSignIns(email, 11);
  await server.api.callRoute('requestCode', { body: { email } });

  const response = await server.api.sendRequest('verifyCode', {
    body: { email, code: server.mail.getLatestCode(email) },
  });

  expect(response.status).toBe(200);
});

test('behind a trusted proxy the limit applies to the address that the proxy appended', async () => {
  await exhaustSignUps('203.0.113.1');

  expect((await signUpFrom('198.51.100.9, 203.0.113.1')).status).toBe(429);
  expect((await signUpFrom('203.0.113.2')).status).toBe(200);
});

test('without TRUST_PROXY the X-Forwarded-For header is ignored', async () => {
  const secondServer = await startSecondServer();
  await exhaustSignUps('127.0.0.1');

  expect((await signUpFrom('203.0.113.3', secondServer.api)).status).toBe(429);
});

test('IPv6 addresses share a limit within their /64', () => {
  expect(getNetworkKey('2001:db8:0:1::1')).toBe(getNetworkKey('2001:db8:0:1:ffff::2'));
  expect(getNetworkKey('2001:db8:0:1::1')).not.toBe(getNetworkKey('2001:db8:0:2::1'));
});

test('an IPv4-mapped address counts as its IPv4 address', () => {
  expect(getNetworkKey('::ffff:203.0.113.1')).toBe('203.0.113.1');
});
