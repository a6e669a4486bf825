import { randomUUID } from 'node:crypto';
import type { Notification } from '@kerbside/core';
import { afterAll, expect, test } from 'vitest';
import { startSmtpInbox } from '../../test/smtp-inbox.ts';
import { useTestServer } from '../../test/use-test-server.ts';
import { Database } from '../database/database.ts';
import { NotificationsService } from '../notifications/notifications.service.ts';
import { createSmtpMailSender } from './smtp-mail-sender.ts';

const inbox = await startSmtpInbox();
afterAll(inbox.close);

const server = useTestServer({
  mailSender: createSmtpMailSender({
    smtpUrl: inbox.url,
    mailFrom: 'Kerbside <lessons@kerbside.example>',
  }),
});

async function deliverNotification(overrides: Partial<Notification>, email?: string) {
  const user = await server.createLearner({ email });
  await server.app.get(NotificationsService).notifyUsers(server.app.get(Database).manager, [
    {
      userId: user.id,
      event: 'booking.updated',
      emailCategory: 'booking',
      text: { title: 'Title', body: 'Body' },
      ...overrides,
    },
  ]);
  await server.drainJobs();
  return inbox.messages.at(-1)!;
}

test('a code read from an SMTP delivery signs in', async () => {
  const email = 'sian@example.com';
  await server.api.callRoute('requestCode', { body: { email } });
  const message = inbox.messages.at(-1)!;

  const { user } = await server.api.callRoute('verifyCode', {
    body: { email, code: message.text!.match(/\d{6}/)![0], role: 'learner' },
  });

  expect(message).toMatchObject({
    to: { text: email },
    from: { value: [{ address: 'lessons@kerbside.example' }] },
  });
  expect(user.email).toBe(email);
});

test('a code for a rejected recipient is refused by field', async () => {
  const response = await server.api.sendRequest('requestCode', {
    body: { email: 'unknown@example.com' },
  });

  expect(response).toMatchObject({ status: 400, body: { field: 'email' } });
});

test('a notification for a rejected recipient is not retried', async () => {
  await deliverNotification({}, 'unknown-learner@example.com');

  expect(await server.query('SELECT FROM graphile_worker.jobs')).toEqual([]);
});

test('consecutive emails share one connection', async () => {
  const sender = createSmtpMailSender({ smtpUrl: inbox.url, mailFrom: 'lessons@kerbside.example' });
  const body = { text: 'Body', html: 'Body' };

  await sender.send('rhys@example.com', 'First', body);
  await sender.send('rhys@example.com', 'Second', body);

  const [first, second] = inbox.listMessagesTo('rhys@example.com');
  expect(second!.connectionId).toBe(first!.connectionId);
});

test('a title that looks like a mail header stays in the subject', async () => {
  const message = await deliverNotification({
    text: { title: 'Siân 李\r\nX-Injected: 1', body: '' },
  });

  expect(message.subject).toBe('Siân 李 X-Injected: 1');
  expect(message.headers.has('x-injected')).toBe(false);
});

test('a body that looks like HTML stays text', async () => {
  const body = '<img src=x> & "O\'Neill" 🚗';

  const message = await deliverNotification({ text: { title: 'Title', body } });

  expect(message.text).toContain(body);
  expect(message.html).toContain('&lt;img src=x&gt; &amp; &quot;O&#39;Neill&quot; 🚗');
});

test('a calendar entry arrives as an escaped invitation from MAIL_FROM', async () => {
  const bookingId = randomUUID();

  const message = await deliverNotification({
    bookingId,
    calendar: {
      method: 'CANCEL',
      sequence: 2,
      summary: 'Lesson with Al\r\nLOCATION:x',
      startAt: Date.parse('2030-07-01T09:00:00Z'),
      endAt: Date.parse('2030-07-01T10:30:00Z'),
    },
  });

  expect(String(message.attachments[0]?.content).split(/\r?\n/)).toEqual(
    expect.arrayContaining([
      'METHOD:CANCEL',
      `UID:${bookingId}@kerbside`,
      'SEQUENCE:2',
      'DTSTART:20300701T090000Z',
      'DTEND:20300701T103000Z',
      'SUMMARY:Lesson with Al\\nLOCATION:x',
      'ORGANIZER;CN="Kerbside":mailto:lessons@kerbside.example',
      'STATUS:CANCELLED',
    ]),
  );
});
