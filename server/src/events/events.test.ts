import { once } from 'node:events';
import { EVENTS_PATH } from '@kerbside/core';
import { expect, onTestFinished, test } from 'vitest';
import { WebSocket } from 'ws';
import { SocketClient } from '../../test/socket-client.ts';
import { startTestServer } from '../../test/test-server.ts';
import { useTestServer } from '../../test/use-test-server.ts';
import { EventsGateway } from './events.gateway.ts';

const server = useTestServer({ expectsErrors: true });
const frame = { event: 'account.updated', data: { id: 'event-1' } } as const;

test('a frame reaches every socket of its user, on any server', async () => {
  const secondServer = await startTestServer({
    databaseUrl: server.settings.databaseUrl,
    expectsErrors: true,
  });
  onTestFinished(secondServer.close);
  const user = await server.createLearner();
  const sockets = [
    await server.connectSocket(user.token),
    await secondServer.connectSocket(user.token),
  ];

  await server.publishFrame(user.id, frame);

  for (const socket of sockets) expect(await socket.waitForEvent(frame.event)).toEqual(frame.data);
});

test('a frame reaches no other user', async () => {
  const [user, otherUser] = [await server.createLearner(), await server.createLearner()];
  const socket = await server.connectSocket(otherUser.token);

  await server.publishFrame(user.id, frame);
  await server.publishFrame(otherUser.id, { event: 'refetch' });
  await socket.waitForEvent('refetch');

  expect(socket.frames.map(({ event }) => event)).toEqual(['ready', 'refetch']);
});

test.for(['unknown', '\u0000', 42, null])(
  'the token %j closes the socket with 4401',
  async (token) => {
    const socket = await SocketClient.openSocket(server.url);

    socket.sendToken(token);

    expect(await socket.closed).toBe(4401);
  },
);

test('a socket that never authenticates is closed', async () => {
  const socket = await SocketClient.openSocket(server.url);

  expect(await socket.closed).toBe(4408);
});

test('malformed frames are ignored', async () => {
  const user = await server.createLearner();
  const client = await SocketClient.openSocket(server.url);

  for (const text of ['', '{', 'null', '[]', '{"event":"unknown"}']) client.socket.send(text);
  client.sendToken(user.token);
  await client.waitForEvent('ready');

  expect(client.frames).toEqual([{ event: 'ready' }]);
});

test('an oversize frame closes the socket with 1009', async () => {
  const client = await SocketClient.openSocket(server.url);

  client.socket.send('x'.repeat(2000));

  expect(await client.closed).toBe(1009);
});

test('signing out closes the socket with 4401', async () => {
  const user = await server.createLearner();
  const socket = await server.connectSocket(user.token);

  await user.api.callRoute('signOut');

  expect(await socket.closed).toBe(4401);
});

test('the heartbeat closes a socket whose session ended without an event', async () => {
  const user = await server.createLearner();
  const socket = await server.connectSocket(user.token);
  await server.query('DELETE FROM sessions WHERE user_id = $1', [user.id]);

  await server.app.get(EventsGateway).runHeartbeat();

  expect(await socket.closed).toBe(4401);
});

test('the heartbeat reaches every authenticated socket as a frame', async () => {
  const { token } = await server.createLearner();
  const clients = await Promise.all(Array.from({ length: 120 }, () => server.connectSocket(token)));
  const messages = Promise.all(clients.map(({ socket }) => once(socket, 'message')));

  await server.app.get(EventsGateway).runHeartbeat();

  expect((await messages).map(([data]) => String(data))).toEqual(
    clients.map(() => '{"event":"heartbeat"}'),
  );
});

test('a socket that misses a ping is terminated', async () => {
  const socket = new WebSocket(server.url + EVENTS_PATH, { autoPong: false });
  await once(socket, 'open');
  const closed = once(socket, 'close');

  await server.app.get(EventsGateway).runHeartbeat();
  await server.app.get(EventsGateway).runHeartbeat();

  expect((await closed)[0]).toBe(1006);
});
