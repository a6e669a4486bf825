import { expect, onTestFinished, test, vi } from 'vitest';
import { createTestDatabase } from '../test/postgres.ts';
import { startTestServer, type TestServerOptions } from '../test/test-server.ts';
import { useTestServer } from '../test/use-test-server.ts';

const observer = useTestServer();

function startServer(options: TestServerOptions = {}) {
  return startTestServer({ databaseUrl: observer.settings.databaseUrl, ...options });
}

test('a server refuses to start on a database with pending migrations', async () => {
  const database = await createTestDatabase();
  onTestFinished(database.drop);

  await expect(startTestServer({ databaseUrl: database.url })).rejects.toThrow(
    'Run "npm run migrate"',
  );
});

test('without a PushSender a notification reaches the socket and email', async () => {
  const server = await startServer({ withoutPush: true });
  onTestFinished(server.close);
  const user = await server.createLearner();
  const socket = await server.connectSocket(user.token);

  await user.api.callRoute('sendTestNotification');
  await server.drainJobs();

  expect(await socket.waitForEvent('account.updated')).toHaveProperty('title');
  expect(server.mail.listMessagesTo(user.email)).toHaveLength(1);
});

test('closing lets a running request finish', async () => {
  const server = await startServer();
  const user = await server.createLearner();
  const socket = await server.connectSocket(user.token);
  // The request stays open until shutdown has reached the sockets.
  const send = vi
    .spyOn(server.mail, 'send')
    .mockImplementation(async () => void (await socket.closed));
  const response = server.api.sendRequest('requestCode', { body: { email: user.email } });
  await expect.poll(() => send.mock.calls).toHaveLength(1);

  await server.close();

  expect((await response).status).toBe(204);
  expect(await socket.closed).toBe(1001);
});

test('closing releases the connections of the job workers', async () => {
  const server = await startServer({ settings: { runJobs: true } });
  const listConnections = () =>
    observer.query(
      "SELECT FROM pg_stat_activity WHERE datname = current_database() AND application_name = 'kerbside-jobs'",
    );
  expect(await listConnections()).not.toEqual([]);

  await server.close();

  await expect.poll(listConnections).toEqual([]);
});
