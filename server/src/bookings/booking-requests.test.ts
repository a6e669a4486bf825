import { DAY_MS } from '@kerbside/core';
import { describe, expect, test } from 'vitest';
import {
  callAction,
  createBookingScenario,
  FIVE_HOUR_PACKAGE,
} from '../../test/booking-scenario.ts';
import { useTestServer } from '../../test/use-test-server.ts';

const server = useTestServer();

test('a request is stored with its price and deadline', async () => {
  const { requestLesson, getBooking, getStart } = await createBookingScenario(server);

  const booking = await requestLesson({ durationMin: 90, note: 'First lesson' });

  expect(booking).toMatchObject({
    status: 'requested',
    pricePence: 6000,
    respondBy: getStart(1, '09:00'),
    note: 'First lesson',
  });
  expect(await getBooking(booking)).toEqual(booking);
});

test('a price change after the request does not change the booking', async () => {
  const { instructor, requestLesson } = await createBookingScenario(server);
  const booking = await requestLesson();

  await instructor.api.callRoute('updateInstructorProfile', { body: { pricePerHourPence: 5000 } });

  expect(await callAction(instructor, 'acceptBooking', booking)).toMatchObject({
    pricePence: 4000,
  });
});

test.each([
  ['10:00', 409],
  ['11:00', 409],
  ['11:30', 200],
])('with 10:00 held, a request for %s responds %i', async (time, expectedStatus) => {
  const first = await createBookingScenario(server);
  const second = await createBookingScenario(server, { instructor: first.instructor });
  await first.requestLesson();

  const response = await second.sendRequest({ startAt: second.getStart(7, time) });

  expect(response.status).toBe(expectedStatus);
});

test('a learner cannot hold one time with two instructors', async () => {
  const first = await createBookingScenario(server);
  const second = await createBookingScenario(server, { learner: first.learner });
  await first.requestLesson();

  expect((await second.sendRequest()).body.code).toBe('learner_overlap');
});

test('an overdue request releases its slot before the job runs', async () => {
  const first = await createBookingScenario(server);
  const second = await createBookingScenario(server, { instructor: first.instructor });
  const overdueBooking = await first.requestLesson();
  server.clock.advanceTime(DAY_MS);

  await second.requestLesson();

  expect(await first.getBooking(overdueBooking)).toMatchObject({ status: 'expired' });
});

test('the database itself rejects overlapping holds', async () => {
  const { requestLesson, getStart } = await createBookingScenario(server);
  const first = await requestLesson();
  const second = await requestLesson({ startAt: getStart(8) });

  const update = server.query(
    'UPDATE bookings SET held = (SELECT held FROM bookings WHERE id = $1) WHERE id = $2',
    [first.id, second.id],
  );

  await expect(update).rejects.toMatchObject({ constraint: 'bookings_held_excl' });
});

describe('Idempotency-Key', () => {
  const headers = { 'idempotency-key': 'request-1' };

  test('a replay returns the first booking and deducts no more hours', async () => {
    const { sendRequest, getPackage } = await createBookingScenario(server);
    const first = await sendRequest(FIVE_HOUR_PACKAGE, headers);

    const replay = await sendRequest(FIVE_HOUR_PACKAGE, headers);

    expect(replay.body).toEqual(first.body);
    expect(await getPackage()).toMatchObject({ id: first.body.packageId, hoursUsed: 1 });
  });

  test('reuse with another body is refused', async () => {
    const { sendRequest, getStart } = await createBookingScenario(server);
    await sendRequest({}, headers);

    expect((await sendRequest({ startAt: getStart(8) }, headers)).body.code).toBe(
      'idempotency_conflict',
    );
  });
});

describe('request limits', () => {
  /** Requests one lesson a day until a request is refused. */
  async function requestUntilRefused(scenario, time = '10:00') {
    for (let requestCount = 0; ; requestCount++) {
      const { status, body } = await scenario.sendRequest({
        startAt: scenario.getStart(10 + requestCount, time),
      });
      if (status !== 200) return { requestCount, code: body.code };
    }
  }

  test('a new learner may have 3 open requests with one instructor', async () => {
    const scenario = await createBookingScenario(server);
    expect(await requestUntilRefused(scenario)).toEqual({ requestCount: 3, code: 'request_limit' });
  });

  test('a returning learner may have 10', async () => {
    const scenario = await createBookingScenario(server);
    await scenario.bookLesson();
    expect(await requestUntilRefused(scenario)).toEqual({
      requestCount: 10,
      code: 'request_limit',
    });
  });

  test('a learner may have 6 with new instructors in total', async () => {
    const learner = await server.createLearner();
    const requestCounts = [];
    for (const time of ['10:00', '13:00', '16:00']) {
      const scenario = await createBookingScenario(server, { learner });
      requestCounts.push((await requestUntilRefused(scenario, time)).requestCount);
    }
    expect(requestCounts).toEqual([3, 3, 0]);
  });

  test('the sixth open request from unconfirmed emails needs confirmation', async () => {
    const instructor = await server.createInstructor();
    const createUnconfirmedScenario = async () =>
      createBookingScenario(server, {
        instructor,
        learner: await server.createLearner({ emailConfirmed: false }),
      });
    await requestUntilRefused(await createUnconfirmedScenario());

    const result = await requestUntilRefused(await createUnconfirmedScenario(), '14:00');

    expect(result).toEqual({ requestCount: 2, code: 'email_unconfirmed' });
  });

  test('withdrawn requests count towards 60 requests an hour', async () => {
    const { learner, requestLesson, sendRequest } = await createBookingScenario(server);
    for (let index = 0; index < 60; index++)
      await callAction(learner, 'cancelBooking', await requestLesson());

    expect((await sendRequest()).status).toBe(429);
  });
});
