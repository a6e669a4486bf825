import { randomUUID } from 'node:crypto';
import { IDEMPOTENCY_KEY_HEADER } from '@kerbside/core';
import { afterAll, afterEach, describe, expect, inject, onTestFinished, test } from 'vitest';
import { createBookingScenario, FIVE_HOUR_PACKAGE } from '../../server/test/booking-scenario.ts';
import { createTestDatabase, runAdminCommand } from '../../server/test/postgres.ts';
import { startTcpProxy } from '../../server/test/tcp-proxy.ts';
import { startTestServer } from '../../server/test/test-server.ts';
import { holdUserLock, waitForLockWaiters } from './support/locks.ts';

const OUTAGE_MS = 10_000;
const UNAVAILABLE = { status: 503, body: { code: 'unavailable' } };

const database = await createTestDatabase(inject('templateDatabase'));
const proxy = await startTcpProxy(database.url, 5432);
const server = await startTestServer({
  databaseUrl: proxy.url,
  settings: { runJobs: true },
  expectsErrors: true,
});

async function endOutage() {
  proxy.resumeTraffic();
  await expect.poll(async () => (await server.api.sendRequest('getHealth')).body.status).toBe('ok');
}

afterEach(() => proxy.resumeTraffic());
afterAll(async () => {
  await server.close();
  await proxy.close();
  await database.drop();
});

describe.for([
  { name: 'refuses connections', startOutage: proxy.dropConnections },
  { name: 'drops packets silently', startOutage: proxy.pauseTraffic },
])('a database that $name for 10 seconds', ({ startOutage }) => {
  test('gives only 503s, after which a retried request is booked and delivered once', async () => {
    const { instructor, sendRequest } = await createBookingScenario(server);
    const socket = await server.connectSocket(instructor.token);
    const headers = { [IDEMPOTENCY_KEY_HEADER]: randomUUID() };

    startOutage();
    const outageEnd = AbortSignal.timeout(OUTAGE_MS);
    while (!outageEnd.aborted) {
      const responses = await Promise.all([
        sendRequest({}, headers),
        instructor.api.sendRequest('getDashboard'),
        server.api.sendRequest('getHealth'),
      ]);
      expect(responses).toMatchObject([UNAVAILABLE, UNAVAILABLE, UNAVAILABLE]);
    }
    await endOutage();
    const { body: booking } = await sendRequest({}, headers);

    expect(await socket.waitForEvent('request.created')).toMatchObject({ bookingId: booking.id });
    await expect.poll(() => server.query('SELECT channel FROM deliveries')).toEqual([]);
    expect(server.mail.listMessagesTo(instructor.email)).toHaveLength(1);
    expect(server.push.listMessagesTo(instructor.id)).toHaveLength(1);
  });
});

test('a dashboard that missed a request during an outage is told to refetch', async () => {
  const connectedServer = await startTestServer({ databaseUrl: database.url });
  onTestFinished(connectedServer.close);
  const instructor = await server.createInstructor();
  const { requestLesson } = await createBookingScenario(connectedServer, { instructor });
  const socket = await server.connectSocket(instructor.token);

  proxy.dropConnections();
  const { id } = await requestLesson();
  proxy.resumeTraffic();
  await socket.waitForEvent('refetch');

  expect((await instructor.api.callRoute('getDashboard')).requests).toMatchObject([{ id }]);
});

test('a transaction that a silent outage interrupts releases its locks', async () => {
  const { instructor, sendRequest } = await createBookingScenario(server);

  const response = await holdUserLock(server.pool, instructor.id, async () => {
    const pendingResponse = sendRequest();
    await waitForLockWaiters(server.pool, 1);
    proxy.pauseTraffic();
    return pendingResponse.finally(proxy.resumeTraffic);
  });

  expect(response).toMatchObject(UNAVAILABLE);
  const openTransactionsSql = `SELECT query FROM pg_stat_activity
    WHERE datname = current_database() AND state LIKE 'idle in transaction%'`;
  await expect.poll(() => server.query(openTransactionsSql)).toEqual([]);
  expect((await sendRequest()).status).toBe(200);
});

test('a request that waits for a lock that is never released gets a 503', async () => {
  const { instructor, sendRequest, getPackage } = await createBookingScenario(server);

  const response = await holdUserLock(server.pool, instructor.id, () =>
    sendRequest(FIVE_HOUR_PACKAGE),
  );

  expect(response).toMatchObject(UNAVAILABLE);
  expect(await getPackage()).toBeUndefined();
});

test('/health is degraded while only the LISTEN connection is down', async () => {
  await endOutage();
  await runAdminCommand(`ALTER DATABASE ${database.name} ALLOW_CONNECTIONS false`);
  onTestFinished(async () => {
    await runAdminCommand(`ALTER DATABASE ${database.name} ALLOW_CONNECTIONS true`);
  });

  await runAdminCommand(
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
     WHERE datname = '${database.name}' AND application_name = 'kerbside-events'`,
  );

  await expect
    .poll(() => server.api.callRoute('getHealth'))
    .toMatchObject({ status: 'degraded', isRelayingEvents: false });
});

test('a read-only database fails /health and writes with 503', async () => {
  const setReadOnly = async (isReadOnly: boolean) => {
    await runAdminCommand(
      `ALTER DATABASE ${database.name} SET default_transaction_read_only = ${isReadOnly}`,
    );
  };
  const { learner, buildBody } = await createBookingScenario(server);
  await setReadOnly(true);
  onTestFinished(() => setReadOnly(false));
  const readOnlyServer = await startTestServer({ databaseUrl: database.url, expectsErrors: true });
  onTestFinished(readOnlyServer.close);
  const api = readOnlyServer.api.withToken(learner.token);

  const responses = [
    await api.sendRequest('getHealth'),
    await api.sendRequest('createBooking', { body: buildBody() }),
  ];

  expect(responses).toMatchObject([UNAVAILABLE, UNAVAILABLE]);
});
