import { randomUUID } from 'node:crypto';
import { DAY_MS, type Notification } from '@kerbside/core';
import { afterEach, expect, test, vi } from 'vitest';
import { useTestServer } from '../../test/use-test-server.ts';
import { Database } from '../database/database.ts';
import { NotificationsService } from './notifications.service.ts';

const server = useTestServer({ expectsErrors: true });
const text = { title: 'New request from Maya', body: 'Wed 9 Jan, 10:00.' };

afterEach(() => vi.restoreAllMocks());

function notifyUser(
  userId: string,
  overrides: Partial<Notification> = {},
  manager = server.app.get(Database).manager,
) {
  return server.app
    .get(NotificationsService)
    .notifyUsers(manager, [
      { userId, event: 'request.created', text, emailCategory: 'booking', ...overrides },
    ]);
}

test('socket, push and email carry the same wording, and push shares the event id', async () => {
  const user = await server.createInstructor();
  const socket = await server.connectSocket(user.token);
  const bookingId = randomUUID();

  await notifyUser(user.id, { bookingId });
  await server.drainJobs();

  const event = await socket.waitForEvent('request.created');
  expect(event).toEqual({ id: expect.any(String), bookingId, ...text });
  expect(server.push.listMessagesTo(user.id)).toEqual([
    { userId: user.id, ...text, data: { id: event.id, bookingId } },
  ]);
  expect(server.mail.listMessagesTo(user.email)).toMatchObject([
    { subject: text.title, text: expect.stringContaining(text.body) },
  ]);
});

test('the email links to a page that opens the booking in the app', async () => {
  const user = await server.createInstructor();
  const bookingId = randomUUID();

  await notifyUser(user.id, { bookingId });
  await server.drainJobs();

  const page = await server.api.sendRequest('openBooking', { params: { id: bookingId } });
  expect(server.mail.listMessagesTo(user.email)[0]?.html).toContain(
    `href="https://kerbside.example/open/bookings/${bookingId}"`,
  );
  expect(page.headers.get('content-type')).toContain('text/html');
  expect(String(page.body)).toContain(`href="kerbside://bookings/${bookingId}"`);
});

test('an email about no booking links to the app', async () => {
  const user = await server.createInstructor();

  await user.api.callRoute('sendTestNotification', {});
  await server.drainJobs();

  expect(server.mail.listMessagesTo(user.email)[0]?.html).toContain(
    'href="https://kerbside.example/open"',
  );
});

test('a rolled-back transaction notifies nobody', async () => {
  const user = await server.createInstructor();
  const socket = await server.connectSocket(user.token);

  const transaction = server.app.get(Database).runTransaction(async (manager) => {
    await notifyUser(user.id, {}, manager);
    throw new Error('rollback');
  });
  await expect(transaction).rejects.toThrow('rollback');
  await server.drainJobs();
  await server.publishFrame(user.id, { event: 'refetch' });
  await socket.waitForEvent('refetch');

  expect(socket.frames.map(({ event }) => event)).toEqual(['ready', 'refetch']);
  expect(server.push.listMessagesTo(user.id)).toEqual([]);
  expect(server.mail.listMessagesTo(user.email)).toEqual([]);
});

test('a notification without text reaches only the socket', async () => {
  const user = await server.createInstructor();
  const socket = await server.connectSocket(user.token);

  await notifyUser(user.id, { text: undefined });
  await server.drainJobs();

  expect(await socket.waitForEvent('request.created')).toEqual({ id: expect.any(String) });
  expect(server.push.listMessagesTo(user.id)).toEqual([]);
  expect(server.mail.listMessagesTo(user.email)).toEqual([]);
});

test.for([
  { change: 'email_confirmed_at = NULL', expected: [] },
  { change: 'booking_emails_enabled = false', expected: ['reminder', 'account'] },
  { change: 'reminder_emails_enabled = false', expected: ['booking', 'account'] },
])('with $change the emailed categories are $expected', async ({ change, expected }) => {
  const user = await server.createLearner();
  await server.query(`UPDATE users SET ${change} WHERE id = $1`, [user.id]);

  for (const emailCategory of ['booking', 'reminder', 'account', undefined] as const) {
    await notifyUser(user.id, { emailCategory, text: { title: String(emailCategory), body: '' } });
  }
  await server.drainJobs();

  expect(server.mail.listMessagesTo(user.email).map(({ subject }) => subject)).toEqual(expected);
});

test('a failed email is retried and sent once', async () => {
  const user = await server.createLearner();
  vi.spyOn(server.mail, 'send').mockRejectedValueOnce(new Error('connection refused'));
  await notifyUser(user.id);

  await server.drainJobs();
  expect(server.mail.listMessagesTo(user.email)).toHaveLength(0);
  await server.drainJobs();
  await server.drainJobs();

  expect(server.mail.listMessagesTo(user.email)).toHaveLength(1);
});

test('a mail error that quotes the recipient reaches neither the log nor the job', async () => {
  const user = await server.createLearner();
  vi.spyOn(server.mail, 'send').mockRejectedValueOnce(new Error(`451 <${user.email}> greylisted`));
  await notifyUser(user.id);

  await server.drainJobs();

  const failedJobs = await server.query('SELECT last_error FROM graphile_worker.jobs');
  expect(failedJobs).toHaveLength(1);
  expect(JSON.stringify([failedJobs, server.logLines])).not.toContain(user.email);
  await server.drainJobs();
});

test('an email is abandoned after two days', async () => {
  const user = await server.createLearner();
  await notifyUser(user.id);

  server.clock.advanceTime(2 * DAY_MS + 1);
  await server.runJob('purge_deliveries');
  await server.drainJobs();

  expect(server.mail.listMessagesTo(user.email)).toEqual([]);
  expect(await server.query('SELECT FROM graphile_worker.jobs')).toEqual([]);
});

test('a PushSender that throws is not called again', async () => {
  const user = await server.createLearner();
  const send = vi.spyOn(server.push, 'send').mockRejectedValue(new Error('provider error'));
  await notifyUser(user.id);

  await server.drainJobs();
  await server.drainJobs();

  expect(send).toHaveBeenCalledTimes(1);
});

test('the test notification uses every channel', async () => {
  const user = await server.createLearner();
  const socket = await server.connectSocket(user.token);

  await user.api.callRoute('sendTestNotification');
  await server.drainJobs();

  expect(await socket.waitForEvent('account.updated')).toMatchObject({
    title: 'Test notification',
  });
  expect(server.push.listMessagesTo(user.id)).toHaveLength(1);
  expect(server.mail.listMessagesTo(user.email)).toHaveLength(1);
});

test('an email-only notification raises no banner and no push', async () => {
  const user = await server.createInstructor();
  const socket = await server.connectSocket(user.token);

  await notifyUser(user.id, { isEmailOnly: true });
  await server.drainJobs();

  expect(await socket.waitForEvent('request.created')).toEqual({ id: expect.any(String) });
  expect(server.push.listMessagesTo(user.id)).toEqual([]);
  expect(server.mail.listMessagesTo(user.email)).toHaveLength(1);
});

test('a later notification of a booking drops its unsent reminder', async () => {
  const user = await server.createInstructor();
  const bookingId = randomUUID();
  await notifyUser(user.id, {
    bookingId,
    emailCategory: 'reminder',
    text: { title: 'Reminder', body: '' },
  });

  await notifyUser(user.id, { bookingId });
  await server.drainJobs();

  expect(server.push.listMessagesTo(user.id)).toMatchObject([{ title: text.title }]);
  expect(server.mail.listMessagesTo(user.email)).toMatchObject([{ subject: text.title }]);
});
