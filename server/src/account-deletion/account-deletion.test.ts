import { DAY_MS, getOtherRole, ROLES, DELETED_USER_NAMES } from '@kerbside/core';
import { describe, expect, test } from 'vitest';
import {
  callAction,
  createBookingScenario,
  FIVE_HOUR_PACKAGE,
} from '../../test/booking-scenario.ts';
import { useTestServer } from '../../test/use-test-server.ts';

const server = useTestServer();

/** Books a 5 hour package with its first lesson accepted, and requests a single lesson. */
async function createLiveBookings() {
  const scenario = await createBookingScenario(server);
  const lesson = await scenario.bookLesson(FIVE_HOUR_PACKAGE);
  const request = await scenario.requestLesson({ startAt: scenario.getStart(8) });
  return { ...scenario, lesson, request };
}

describe.for(ROLES)('deleting the %s', (role) => {
  const otherRole = getOtherRole(role);

  test('is previewed with what it would cancel', async () => {
    const scenario = await createLiveBookings();

    expect(await scenario[role].api.callRoute('getDeletionPreview')).toEqual({
      upcomingLessonCount: 1,
      openRequestCount: 1,
      activePackageCount: 1,
      unusedPackageHours: 5,
    });
  });

  test('cancels live bookings and anonymises them', async () => {
    const scenario = await createLiveBookings();

    await scenario[role].api.callRoute('deleteMe');

    for (const booking of [scenario.lesson, scenario.request]) {
      expect(await scenario.getBooking(booking, scenario[otherRole])).toMatchObject({
        status: 'cancelled',
        cancelReason: 'They have deleted their Kerbside account',
        [role]: { name: DELETED_USER_NAMES[role], isDeleted: true, phone: null },
      });
    }
  });

  test('closes the package with its hours restored', async () => {
    const scenario = await createLiveBookings();

    await scenario[role].api.callRoute('deleteMe');

    expect((await scenario[otherRole].api.callRoute('listPackages')).items).toMatchObject([
      { status: 'cancelled', hoursUsed: 0 },
    ]);
  });

  test('tells the other party', async () => {
    const scenario = await createLiveBookings();
    const { token, email } = scenario[otherRole];
    const socket = await server.connectSocket(token);

    await scenario[role].api.callRoute('deleteMe');
    await server.drainJobs();

    const event = await socket.waitForEvent(
      'booking.updated',
      ({ title }) => title === 'Lesson cancelled',
    );
    expect(event.body).toContain(DELETED_USER_NAMES[role]);
    expect(server.mail.listMessagesTo(email).map(({ subject }) => subject)).toContain(
      'Lesson cancelled',
    );
  });

  test('ends the sessions and closes the sockets', async () => {
    const user = (await createBookingScenario(server))[role];
    const socket = await server.connectSocket(user.token);

    await user.api.callRoute('deleteMe');

    expect((await user.api.sendRequest('getMe')).status).toBe(401);
    expect(await socket.closed).toBe(4401);
  });

  test('frees the email for a new account', async () => {
    const user = (await createBookingScenario(server))[role];
    await user.api.callRoute('deleteMe');

    const session = await server.api.callRoute('signUp', {
      body: { email: user.email, password: '12345678', role },
    });

    expect(session.user.id).not.toBe(user.id);
  });

  test('leaves no name when an update runs at the same time', async () => {
    const user = (await createBookingScenario(server))[role];
    const updateName = () => user.api.sendRequest('updateMe', { body: { name: 'Concurrent' } });

    await Promise.all([updateName(), user.api.callRoute('deleteMe'), updateName(), updateName()]);

    expect(await server.query('SELECT name FROM users WHERE id = $1', [user.id])).toEqual([
      { name: null },
    ]);
  });
});

test("a deleted learner's review keeps only its stars", async () => {
  const { learner, instructor, bookLesson } = await createBookingScenario(server);
  const lesson = await bookLesson();
  server.clock.advanceTime(8 * DAY_MS);
  await callAction(instructor, 'completeBooking', lesson);
  await callAction(learner, 'createReview', lesson, { stars: 4, text: 'Very calm' });

  await learner.api.callRoute('deleteMe');

  const { items } = await instructor.api.callRoute('listReviews', {
    params: { id: instructor.id },
    query: {},
  });
  expect(items).toMatchObject([{ stars: 4, text: '', authorFirstName: 'Former learner' }]);
});
