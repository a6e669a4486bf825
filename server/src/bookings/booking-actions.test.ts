import { DAY_MS } from '@kerbside/core';
import { describe, expect, test } from 'vitest';
import { callAction, createBookingScenario, sendAction } from '../../test/booking-scenario.ts';
import { useTestServer } from '../../test/use-test-server.ts';

const server = useTestServer();

test('the learner reads the decline reason', async () => {
  const { instructor, requestLesson, getBooking } = await createBookingScenario(server);
  const booking = await requestLesson();

  await callAction(instructor, 'declineBooking', booking, {
    reason: 'other',
    text: ' Car is in the garage ',
  });

  expect(await getBooking(booking)).toMatchObject({
    status: 'declined',
    declineReason: 'Car is in the garage',
  });
});

test('an accepted suggestion confirms the lesson at the new time', async () => {
  const { learner, instructor, requestLesson, getBooking, getStart } =
    await createBookingScenario(server);
  const booking = await requestLesson();
  await callAction(instructor, 'suggestTime', booking, { startAt: getStart(7, '10:30') });

  await callAction(learner, 'acceptSuggestion', booking);

  expect(await getBooking(booking)).toMatchObject({
    status: 'accepted',
    startAt: getStart(7, '10:30'),
  });
});

test('a suggestion holds the suggested time and releases the requested one', async () => {
  const { instructor, requestLesson, getStart } = await createBookingScenario(server);
  const other = await createBookingScenario(server, { instructor });

  await callAction(instructor, 'suggestTime', await requestLesson(), { startAt: getStart(8) });

  expect((await other.sendRequest({ startAt: getStart(8) })).status).toBe(409);
  expect((await other.sendRequest({ startAt: getStart(7) })).status).toBe(200);
});

test('a time that the learner holds with another instructor cannot be suggested', async () => {
  const { learner, instructor, requestLesson, getStart } = await createBookingScenario(server);
  await (await createBookingScenario(server, { learner })).bookLesson({ startAt: getStart(8) });

  const response = await sendAction(instructor, 'suggestTime', await requestLesson(), {
    startAt: getStart(8),
  });

  expect(response.body.message).toBe('Slot no longer free');
});

test('an overdue request cannot be accepted before the job runs', async () => {
  const { instructor, requestLesson } = await createBookingScenario(server);
  const booking = await requestLesson();
  server.clock.advanceTime(DAY_MS);

  expect((await sendAction(instructor, 'acceptBooking', booking)).body.message).toBe(
    'This request has expired',
  );
});

describe('moving a lesson', () => {
  test.each([
    ['learner', 'instructor'],
    ['instructor', 'learner'],
  ])('the %s moves it by half an hour when the %s agrees', async (requester, respondent) => {
    const scenario = await createBookingScenario(server);
    const booking = await scenario.bookLesson();
    const startAt = scenario.getStart(7, '10:30');
    await callAction(scenario[requester], 'requestMove', booking, { startAt });

    await callAction(scenario[respondent], 'acceptMove', booking);

    expect(await scenario.getBooking(booking)).toMatchObject({
      status: 'accepted',
      startAt,
      moveStartAt: null,
      pricePence: 4000,
    });
  });

  test('an open move holds both times', async () => {
    const { learner, instructor, bookLesson, getStart } = await createBookingScenario(server);
    const other = await createBookingScenario(server, { instructor });

    await callAction(learner, 'requestMove', await bookLesson(), { startAt: getStart(8) });

    expect((await other.sendRequest({ startAt: getStart(7) })).status).toBe(409);
    expect((await other.sendRequest({ startAt: getStart(8) })).status).toBe(409);
  });
});

describe('contact details', () => {
  const CONTACT_PATTERN = /Ash Road|LS6 3HN|\+4477009/;

  test('a request shows the instructor only the outcode and distance', async () => {
    const { instructor, requestLesson, getBooking } = await createBookingScenario(server);

    const view = await getBooking(await requestLesson(), instructor);

    expect(view.pickup).toEqual({
      outcode: 'LS6',
      distanceKm: 1.7,
      label: null,
      address: null,
      postcode: null,
    });
    expect(JSON.stringify(view)).not.toMatch(CONTACT_PATTERN);
  });

  test('an accepted lesson shares the address and both phone numbers', async () => {
    const { bookLesson } = await createBookingScenario(server);

    expect(await bookLesson()).toMatchObject({
      pickup: { address: '12 Ash Road', postcode: 'LS6 3HN' },
      learner: { phone: '+447700900123' },
      instructor: { phone: '+447700900456' },
    });
  });

  test('a cancellation hides them again', async () => {
    const { instructor, bookLesson } = await createBookingScenario(server);

    const view = await callAction(instructor, 'cancelBooking', await bookLesson(), {
      reason: 'Unwell',
    });

    expect(JSON.stringify(view)).not.toMatch(CONTACT_PATTERN);
  });
});

describe('listing bookings', () => {
  async function createHistory() {
    const { learner, bookLesson, getStart } = await createBookingScenario(server);
    const ids = [];
    for (let dayOffset = 26; dayOffset > 1; dayOffset--)
      ids.push((await bookLesson({ startAt: getStart(dayOffset) })).id);
    return { learner, ids };
  }

  test('the first page has every future booking', async () => {
    const { learner, ids } = await createHistory();

    const page = await learner.api.callRoute('listBookings');

    expect({ ids: page.items.map(({ id }) => id), nextCursor: page.nextCursor }).toEqual({
      ids,
      nextCursor: null,
    });
  });

  test('paging through past bookings loses and repeats none', async () => {
    const { learner, ids } = await createHistory();
    server.clock.advanceTime(33 * DAY_MS);

    const pages = [await learner.api.callRoute('listBookings')];
    while (pages.at(-1).nextCursor) {
      pages.push(
        await learner.api.callRoute('listBookings', { query: { cursor: pages.at(-1).nextCursor } }),
      );
    }

    expect(pages).toHaveLength(3);
    expect(pages.flatMap(({ items }) => items.map(({ id }) => id))).toEqual(ids);
  });
});
