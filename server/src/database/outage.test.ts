import { afterAll, expect, inject, test, vi } from 'vitest';
import { createTestDatabase } from '../../test/postgres.ts';
import { startTcpProxy } from '../../test/tcp-proxy.ts';
import { startTestServer } from '../../test/test-server.ts';
import { Database } from './database.ts';
import { isDatabaseUnavailable } from './errors.ts';

const database = await createTestDatabase(inject('templateDatabase'));
const proxy = await startTcpProxy(database.url, 5432);
const server = await startTestServer({
  databaseUrl: proxy.url,
  settings: { runJobs: true },
  expectsErrors: true,
});

afterAll(async () => {
  await server.close();
  await proxy.close();
  await database.drop();
});

async function endOutage() {
  proxy.resumeTraffic();
  await expect.poll(async () => (await server.api.sendRequest('getHealth')).status).toBe(200);
}

test('requests get a 503 during an outage and succeed after it', async () => {
  const { api, email } = await server.createLearner();
  proxy.dropConnections();

  const responses = [
    await api.sendRequest('getMe'),
    await api.sendRequest('requestCode', { body: { email } }),
    await api.sendRequest('getHealth'),
  ];
  await endOutage();

  for (const response of responses)
    expect(response).toMatchObject({ status: 503, body: { code: 'unavailable' } });
  expect((await api.sendRequest('getMe')).status).toBe(200);
});

test('a connection lost inside a transaction counts as an outage', async () => {
  const transaction = server.app.get(Database).runTransaction(async (manager) => {
    proxy.dropConnections();
    await server.api.sendRequest('getHealth');
    await manager.query('SELECT 1');
  });

  await expect(transaction).rejects.toSatisfy(isDatabaseUnavailable);
  await endOutage();
});

test('open sockets are told to refetch after an outage', async () => {
  const socket = await server.connectSocket((await server.createLearner()).token);

  proxy.dropConnections();
  await endOutage();

  await expect.poll(() => socket.frames).toContainEqual({ event: 'refetch' });
});

test('a push that an outage interrupts is sent once', async () => {
  const user = await server.createLearner({ emailConfirmed: false });
  const send = vi
    .spyOn(server.push, 'send')
    .mockImplementationOnce(async () => proxy.dropConnections());

  await user.api.sendRequest('sendTestNotification');
  await expect.poll(() => send.mock.calls).toHaveLength(1);
  expect((await server.api.sendRequest('getHealth')).status).toBe(503);
  await endOutage();

  await expect.poll(() => server.query('SELECT FROM deliveries')).toEqual([]);
  expect(send).toHaveBeenCalledTimes(1);
});

test('job workers resume after an outage', async () => {
  const user = await server.createLearner();
  proxy.dropConnections();
  await endOutage();

  await user.api.callRoute('sendTestNotification');

  await expect.poll(() => server.mail.listMessagesTo(user.email)).toHaveLength(1);
});
