import { DAY_MS, HOUR_MS, toInstant } from '@kerbside/core';
import { expect, test } from 'vitest';
import { callAction, createBookingScenario } from '../../test/booking-scenario.ts';
import { useTestServer } from '../../test/use-test-server.ts';

const server = useTestServer();

const getDashboard = (instructor) => instructor.api.callRoute('getDashboard');

test('requests are ordered by deadline', async () => {
  const { instructor, requestLesson, getStart } = await createBookingScenario(server);
  const older = await requestLesson({ startAt: getStart(9) });
  server.clock.advanceTime(HOUR_MS);
  const newer = await requestLesson({ startAt: getStart(8) });

  expect((await getDashboard(instructor)).requests).toMatchObject([
    { id: older.id, isReturningLearner: false },
    { id: newer.id },
  ]);
});

test('an overdue request is not listed before the job runs', async () => {
  const { instructor, requestLesson } = await createBookingScenario(server);
  await requestLesson();
  server.clock.advanceTime(DAY_MS);

  expect((await getDashboard(instructor)).requests).toEqual([]);
});

test('a request shows the nearest lessons of the same day only', async () => {
  const { instructor, requestLesson, bookLesson, getStart } = await createBookingScenario(server);
  for (const startAt of [getStart(7, '08:00'), getStart(7, '14:00'), getStart(8, '08:00')])
    await bookLesson({ startAt });
  await requestLesson({ startAt: getStart(7, '16:00') });

  expect((await getDashboard(instructor)).requests).toMatchObject([
    {
      isReturningLearner: true,
      lessonBefore: { endAt: getStart(7, '15:00'), outcode: 'LS6' },
      lessonAfter: null,
    },
  ]);
});

test.each([
  ['learner', 'requests'],
  ['instructor', 'awaitingLearner'],
])('a move requested by the %s is listed under %s', async (role, section) => {
  const scenario = await createBookingScenario(server);
  const booking = await callAction(scenario[role], 'requestMove', await scenario.bookLesson(), {
    startAt: scenario.getStart(8),
  });

  expect(await getDashboard(scenario.instructor)).toMatchObject({
    requests: [],
    awaitingLearner: [],
    [section]: [{ id: booking.id }],
  });
});

test('lessons are split into today, to mark and next', async () => {
  const { instructor, bookLesson, getStart } = await createBookingScenario(server);
  const starts = [getStart(6), getStart(7), getStart(7, '16:00'), getStart(8), getStart(9)];
  for (const startAt of starts) await bookLesson({ startAt });
  server.clock.setTime(toInstant(getStart(7, '12:00')));

  expect(await getDashboard(instructor)).toMatchObject({
    toMark: [{ startAt: starts[0] }, { startAt: starts[1] }],
    today: [{ startAt: starts[1] }, { startAt: starts[2] }],
    nextLesson: { startAt: starts[3] },
  });
});

test('a lesson that the learner cancelled is listed until its start', async () => {
  const { learner, instructor, bookLesson } = await createBookingScenario(server);
  const booking = await callAction(learner, 'cancelBooking', await bookLesson());

  expect((await getDashboard(instructor)).cancelled).toMatchObject([{ id: booking.id }]);
  server.clock.setTime(toInstant(booking.startAt));
  expect((await getDashboard(instructor)).cancelled).toEqual([]);
});
