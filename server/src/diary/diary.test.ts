import { DAY_MS, toLondonDate } from '@kerbside/core';
import { expect, test } from 'vitest';
import { callAction, createBookingScenario } from '../../test/booking-scenario.ts';
import { useTestServer } from '../../test/use-test-server.ts';

const server = useTestServer();

const getWeek = (instructor, instant) =>
  instructor.api.callRoute('getDiary', { query: { weekStart: toLondonDate(instant) } });

test('a week lists requests and lessons in order, without cancelled ones', async () => {
  const { learner, instructor, requestLesson, bookLesson, getStart } =
    await createBookingScenario(server);
  await bookLesson({ startAt: getStart(7, '16:00') });
  await requestLesson();
  await callAction(learner, 'cancelBooking', await bookLesson({ startAt: getStart(7, '13:00') }));

  expect((await getWeek(instructor, getStart(7))).entries).toMatchObject([
    { status: 'requested', startAt: getStart(7), learnerName: 'Maya Patel', outcode: 'LS6' },
    { status: 'accepted', startAt: getStart(7, '16:00'), valuePence: 4000 },
  ]);
});

test('a completed lesson stays in the diary', async () => {
  const { instructor, bookLesson } = await createBookingScenario(server);
  const booking = await bookLesson();
  server.clock.advanceTime(8 * DAY_MS);
  await callAction(instructor, 'completeBooking', booking);

  expect((await getWeek(instructor, booking.startAt)).entries).toMatchObject([
    { status: 'completed' },
  ]);
});

test('an open move appears in both weeks', async () => {
  const { learner, instructor, bookLesson, getStart } = await createBookingScenario(server);
  await callAction(learner, 'requestMove', await bookLesson(), { startAt: getStart(21) });

  expect((await getWeek(instructor, getStart(7))).entries).toMatchObject([{ isMoveTarget: false }]);
  expect((await getWeek(instructor, getStart(21))).entries).toMatchObject([{ isMoveTarget: true }]);
});

test('a suggestion appears only in the week of the suggested time', async () => {
  const { instructor, requestLesson, getStart } = await createBookingScenario(server);
  await callAction(instructor, 'suggestTime', await requestLesson(), { startAt: getStart(21) });

  expect((await getWeek(instructor, getStart(7))).entries).toEqual([]);
  expect((await getWeek(instructor, getStart(21))).entries).toMatchObject([
    { status: 'suggested' },
  ]);
});

test('a later week has the weekly blocks but not the one-off ones', async () => {
  const { instructor, getStart } = await createBookingScenario(server);
  const range = { startAt: getStart(2), endAt: getStart(2, '11:00') };
  await instructor.api.callRoute('createBlock', { body: { ...range, note: 'MOT' } });
  await instructor.api.callRoute('createBlock', {
    body: { ...range, note: 'School run', repeatsWeekly: true },
  });

  expect((await getWeek(instructor, getStart(30))).blocks).toMatchObject([{ note: 'School run' }]);
});
