import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import { createSmtpMailSender } from '../../server/src/mail/smtp-mail-sender.ts';
import { callAction, createBookingScenario } from '../../server/test/booking-scenario.ts';
import { startSmtpInbox } from '../../server/test/smtp-inbox.ts';
import { startTcpProxy } from '../../server/test/tcp-proxy.ts';
import { useTestServer } from '../../server/test/use-test-server.ts';

const inbox = await startSmtpInbox();
const proxy = await startTcpProxy(inbox.url, 25);
afterAll(async () => {
  await proxy.close();
  await inbox.close();
});
const server = useTestServer({
  mailSender: createSmtpMailSender({ smtpUrl: proxy.url, mailFrom: 'lessons@kerbside.example' }),
  settings: { runJobs: true },
  expectsErrors: true,
});

/** Covers an SMTP timeout and the first three retry delays. */
const RETRY_POLL_OPTIONS = { timeout: 60_000, interval: 200 };

const listSubjects = (email: string) => inbox.listMessagesTo(email).map(({ subject }) => subject);

async function waitForFailedEmail() {
  const sql =
    "SELECT FROM graphile_worker.jobs WHERE task_identifier = 'send_mail' AND last_error IS NOT NULL";
  await expect.poll(() => server.query(sql), RETRY_POLL_OPTIONS).not.toEqual([]);
}

async function waitForDeliveries() {
  await expect
    .poll(
      () => server.query("SELECT FROM graphile_worker.jobs WHERE task_identifier LIKE 'send%'"),
      RETRY_POLL_OPTIONS,
    )
    .toEqual([]);
}

test.for([
  { name: 'refuses connections', startOutage: proxy.dropConnections },
  { name: 'never responds', startOutage: proxy.pauseTraffic },
])(
  'while the mail server $name, a request is booked and its email follows',
  async ({ startOutage }) => {
    const { instructor, requestLesson } = await createBookingScenario(server);
    const socket = await server.connectSocket(instructor.token);

    startOutage();
    await requestLesson();
    await socket.waitForEvent('request.created');
    await waitForFailedEmail();
    proxy.resumeTraffic();
    await waitForDeliveries();

    expect(listSubjects(instructor.email)).toEqual(['New request from Maya Patel']);
  },
);

test("a booking's later emails wait for one that is being retried", async () => {
  const { learner, instructor, requestLesson } = await createBookingScenario(server);
  proxy.dropConnections();
  const booking = await requestLesson();
  await waitForFailedEmail();
  proxy.resumeTraffic();

  await callAction(instructor, 'acceptBooking', booking);
  await callAction(learner, 'cancelBooking', booking);
  await waitForDeliveries();

  expect(listSubjects(instructor.email)).toEqual([
    'New request from Maya Patel',
    'Lesson with Maya confirmed',
    'Lesson cancelled',
  ]);
});

test.for([
  {
    name: 'throws',
    send: () => {
      throw new Error('The push provider is not configured');
    },
  },
  { name: 'rejects', send: () => Promise.reject(new Error('The push provider is down')) },
  { name: 'hangs', send: () => new Promise<void>(() => undefined) },
])('with a PushSender that $name, a request reaches the socket and email', async ({ send }) => {
  const { instructor, requestLesson } = await createBookingScenario(server);
  const socket = await server.connectSocket(instructor.token);
  const sendSpy = vi.spyOn(server.push, 'send').mockImplementation(send);
  onTestFinished(() => sendSpy.mockRestore());

  await requestLesson();
  await socket.waitForEvent('request.created');
  await waitForDeliveries();

  expect(listSubjects(instructor.email)).toEqual(['New request from Maya Patel']);
  expect(sendSpy).toHaveBeenCalledTimes(1);
});
