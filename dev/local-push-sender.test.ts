import { expect, test, vi } from 'vitest';
import { useTestServer } from '../server/test/use-test-server.ts';
import { createLocalPushSender } from './local-push-sender.ts';

const server = useTestServer();

test('a push reaches the socket as a frame with the id of its event', async () => {
  vi.spyOn(console, 'log').mockImplementation(() => undefined);
  const instructor = await server.createInstructor();
  const socket = await server.connectSocket(instructor.token);
  const data = { id: 'event-1', bookingId: 'booking-1' };

  await createLocalPushSender(server.publishFrame).send(instructor.id, 'Title', 'Body', data);

  await expect
    .poll(() => socket.frames)
    .toContainEqual({ event: 'booking.updated', data: { ...data, title: 'Title', body: 'Body' } });
});
