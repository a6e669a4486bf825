import { DAY_MS, HOUR_MS, toInstant } from '@kerbside/core';
import { describe, expect, test } from 'vitest';
import { callAction, createBookingScenario } from '../../test/booking-scenario.ts';
import { useTestServer } from '../../test/use-test-server.ts';

const server = useTestServer({ now: Date.parse('2030-01-07T09:00:00Z') });

async function listEmails(user) {
  await server.drainJobs();
  return server.mail.listMessagesTo(user.email);
}

async function countEmails(user, subjectPattern) {
  return (await listEmails(user)).filter(({ subject }) => subjectPattern.test(subject)).length;
}

async function runJobAt(instant) {
  server.clock.setTime(instant);
  await server.runJob('expire_bookings');
}

test('a request reaches the socket, push and email of the instructor with one wording', async () => {
  const { instructor, requestLesson } = await createBookingScenario(server);
  const socket = await server.connectSocket(instructor.token);
  const title = 'New request from Maya Patel';
  const body = 'Mon 14 Jan, 10:00–11:30 · £60.00. Answer by Tue 8 Jan, 09:00.';

  const booking = await requestLesson({ durationMin: 90 });

  expect(await socket.waitForEvent('request.created')).toMatchObject({
    bookingId: booking.id,
    title,
    body,
  });
  expect(await listEmails(instructor)).toMatchObject([
    { subject: title, text: expect.stringContaining(body) },
  ]);
  expect(server.push.listMessagesTo(instructor.id)).toMatchObject([{ title, body }]);
});

test('the other devices of the actor refetch without an alert', async () => {
  const { learner, requestLesson } = await createBookingScenario(server);
  const socket = await server.connectSocket(learner.token);

  const booking = await requestLesson();

  expect(await socket.waitForEvent('booking.updated')).toEqual({
    id: expect.any(String),
    bookingId: booking.id,
  });
});

test('a suggestion reaches the learner as suggestion.created', async () => {
  const { learner, instructor, requestLesson, getStart } = await createBookingScenario(server);
  const socket = await server.connectSocket(learner.token);

  await callAction(instructor, 'suggestTime', await requestLesson(), { startAt: getStart(8) });

  expect(await socket.waitForEvent('suggestion.created')).toMatchObject({
    title: 'Sam suggested a new time',
  });
});

describe.each(['learner', 'instructor'])('the calendar entry of the %s', (role) => {
  async function listLifecycleEmails() {
    const scenario = await createBookingScenario(server);
    const { learner, instructor, getStart } = scenario;
    const booking = await scenario.bookLesson();
    await callAction(learner, 'requestMove', booking, { startAt: getStart(8) });
    await callAction(instructor, 'acceptMove', booking);
    await callAction(learner, 'cancelBooking', booking);
    const otherEmail = (role === 'learner' ? instructor : learner).email;
    return { booking, otherEmail, emails: await listEmails(scenario[role]) };
  }

  test('keeps one UID with a rising SEQUENCE through a move and a cancellation', async () => {
    const { booking, emails } = await listLifecycleEmails();

    const entries = emails
      .filter(({ calendar }) => calendar)
      .map(({ calendar }) =>
        ['UID', 'SEQUENCE', 'METHOD', 'DTSTART'].map(
          (name) => calendar.content.match(`\n${name}:(.*)`)[1],
        ),
      );

    const uid = `${booking.id}@kerbside`;
    expect(entries).toEqual([
      [uid, '0', 'REQUEST', '20300114T100000Z'],
      [uid, '1', 'REQUEST', '20300115T100000Z'],
      [uid, '2', 'CANCEL', '20300115T100000Z'],
    ]);
  });

  test('and its emails hold no address, phone number or other email', async () => {
    const { otherEmail, emails } = await listLifecycleEmails();

    const unfoldedText = JSON.stringify(emails).replaceAll('\\r\\n ', '');

    expect(unfoldedText).not.toMatch(new RegExp(`Ash Road|LS6 3HN|7700 ?900|${otherEmail}`));
  });
});

describe('the expiry job', () => {
  test('expires an overdue request and notifies the learner once', async () => {
    const { learner, requestLesson, getBooking } = await createBookingScenario(server);
    const booking = await requestLesson();

    await runJobAt(toInstant(booking.respondBy));
    await runJobAt(toInstant(booking.respondBy) + 1);

    expect(await getBooking(booking)).toMatchObject({ status: 'expired' });
    expect(await countEmails(learner, /Request expired/)).toBe(1);
  });

  test('ends an unanswered move and keeps the lesson', async () => {
    const { learner, bookLesson, getBooking, getStart } = await createBookingScenario(server);
    const booking = await callAction(learner, 'requestMove', await bookLesson(), {
      startAt: getStart(8),
    });

    await runJobAt(toInstant(booking.moveRespondBy));

    expect(await getBooking(booking)).toMatchObject({
      status: 'accepted',
      startAt: getStart(7),
      moveStartAt: null,
    });
  });

  test('completes a lesson that was unmarked for 7 days', async () => {
    const { bookLesson, getBooking } = await createBookingScenario(server);
    const booking = await bookLesson();

    await runJobAt(toInstant(booking.startAt) + HOUR_MS + 7 * DAY_MS);

    expect(await getBooking(booking)).toMatchObject({ status: 'completed' });
  });
});

describe('the reminder before a request expires', () => {
  test.each([
    { hoursBefore: [2.1], expectedCount: 0 },
    { hoursBefore: [2, 1.9, 1], expectedCount: 1 },
    { hoursBefore: [0], expectedCount: 0 },
  ])(
    'job runs at $hoursBefore hours before send $expectedCount',
    async ({ hoursBefore, expectedCount }) => {
      const { instructor, requestLesson } = await createBookingScenario(server);
      const booking = await requestLesson();

      for (const hours of hoursBefore)
        await runJobAt(toInstant(booking.respondBy) - hours * HOUR_MS);

      expect(await countEmails(instructor, /expires soon/)).toBe(expectedCount);
    },
  );

  test('is dropped from the mail queue when the request is answered', async () => {
    const { instructor, requestLesson } = await createBookingScenario(server);
    const booking = await requestLesson();
    await runJobAt(toInstant(booking.respondBy) - HOUR_MS);

    await callAction(instructor, 'acceptBooking', booking);

    expect(await countEmails(instructor, /expires soon/)).toBe(0);
  });
});

describe('the reminder before free cancellation ends', () => {
  const runReminderJob = (booking) => runJobAt(toInstant(booking.startAt) - 25 * HOUR_MS);

  test('is sent once', async () => {
    const { learner, bookLesson } = await createBookingScenario(server);
    const booking = await bookLesson();

    await runReminderJob(booking);
    await runReminderJob(booking);

    expect(await countEmails(learner, /coming up/)).toBe(1);
  });

  test('is not sent once free cancellation has ended', async () => {
    const { learner, bookLesson } = await createBookingScenario(server);

    await runJobAt(toInstant((await bookLesson()).startAt) - DAY_MS);

    expect(await countEmails(learner, /coming up/)).toBe(0);
  });

  test('is not sent for a cancelled lesson', async () => {
    const { learner, bookLesson } = await createBookingScenario(server);

    await runReminderJob(await callAction(learner, 'cancelBooking', await bookLesson()));

    expect(await countEmails(learner, /coming up/)).toBe(0);
  });

  test('is not sent for the old time of a moved lesson', async () => {
    const { learner, instructor, bookLesson, getStart } = await createBookingScenario(server);
    const booking = await callAction(learner, 'requestMove', await bookLesson(), {
      startAt: getStart(10),
    });
    await callAction(instructor, 'acceptMove', booking);

    await runReminderJob(booking);

    expect(await countEmails(learner, /coming up/)).toBe(0);
  });
});
