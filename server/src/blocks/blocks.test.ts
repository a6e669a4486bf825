import { formatDateTime } from '@kerbside/core';
import { describe, expect, test } from 'vitest';
import {
  callAction,
  createBookingScenario,
  FIVE_HOUR_PACKAGE,
  sendAction,
} from '../../test/booking-scenario.ts';
import { useTestServer } from '../../test/use-test-server.ts';

const server = useTestServer();

function blockDay({ instructor, getStart }, dayOffset, overrides = {}) {
  const body = {
    startAt: getStart(dayOffset, '00:00'),
    endAt: getStart(dayOffset, '24:00'),
    ...overrides,
  };
  return instructor.api.callRoute('createBlock', { body });
}

function cancelClashes({ instructor }, block) {
  const body = { bookingIds: block.clashes.map(({ id }) => id), reason: 'I am unwell' };
  return callAction(instructor, 'cancelBlockClashes', block, body);
}

test('a block lists the bookings that it overlaps and keeps them', async () => {
  const scenario = await createBookingScenario(server);
  const lesson = await scenario.bookLesson();
  await scenario.bookLesson({ startAt: scenario.getStart(8) });

  expect((await blockDay(scenario, 7)).clashes).toMatchObject([
    { id: lesson.id, status: 'accepted' },
  ]);
});

test('a request under a block cannot be accepted', async () => {
  const scenario = await createBookingScenario(server);
  const request = await scenario.requestLesson();
  await blockDay(scenario, 7);

  expect((await sendAction(scenario.instructor, 'acceptBooking', request)).body.message).toBe(
    'Slot no longer free',
  );
});

test('deleting a block releases its time', async () => {
  const scenario = await createBookingScenario(server);

  await callAction(scenario.instructor, 'deleteBlock', await blockDay(scenario, 7));

  expect((await scenario.sendRequest()).status).toBe(200);
});

test('editing a block moves the blocked time', async () => {
  const scenario = await createBookingScenario(server);
  const { instructor, getStart, sendRequest } = scenario;

  await callAction(instructor, 'updateBlock', await blockDay(scenario, 7), {
    startAt: getStart(8),
    endAt: getStart(8, '10:30'),
  });

  expect((await sendRequest({ startAt: getStart(8) })).status).toBe(409);
  expect((await sendRequest({ startAt: getStart(7) })).status).toBe(200);
});

describe('cancelling clashes', () => {
  test('cancels lessons and declines requests with one reason, and restores their hours', async () => {
    const scenario = await createBookingScenario(server);
    const lesson = await scenario.bookLesson(FIVE_HOUR_PACKAGE);
    const request = await scenario.requestLesson({
      packageId: lesson.packageId,
      startAt: scenario.getStart(7, '15:00'),
    });

    await cancelClashes(scenario, await blockDay(scenario, 7));

    expect(await scenario.getBooking(lesson)).toMatchObject({
      status: 'cancelled',
      cancelReason: 'I am unwell',
    });
    expect(await scenario.getBooking(request)).toMatchObject({
      status: 'declined',
      declineReason: 'I am unwell',
    });
    expect(await scenario.getPackage()).toMatchObject({ status: 'active', hoursUsed: 0 });
  });

  test('tells the learner', async () => {
    const scenario = await createBookingScenario(server);
    await scenario.bookLesson();

    await cancelClashes(scenario, await blockDay(scenario, 7));
    await server.drainJobs();

    expect(server.mail.listMessagesTo(scenario.learner.email).at(-1)).toMatchObject({
      subject: 'Lesson cancelled',
      text: expect.stringContaining('I am unwell'),
    });
  });

  test('keeps a clash whose id was not listed', async () => {
    const scenario = await createBookingScenario(server);
    const listedLesson = await scenario.bookLesson();
    const unlistedLesson = await scenario.bookLesson({ startAt: scenario.getStart(7, '15:00') });
    const block = await blockDay(scenario, 7);

    const result = await cancelClashes(scenario, { ...block, clashes: [listedLesson] });

    expect(result.clashes).toMatchObject([{ id: unlistedLesson.id, status: 'accepted' }]);
  });

  test('keeps a lesson when only the target of its move is blocked', async () => {
    const scenario = await createBookingScenario(server);
    const lesson = await scenario.bookLesson();
    await callAction(scenario.learner, 'requestMove', lesson, { startAt: scenario.getStart(8) });

    await cancelClashes(scenario, await blockDay(scenario, 8));

    expect(await scenario.getBooking(lesson)).toMatchObject({
      status: 'accepted',
      moveStartAt: null,
    });
  });
});

describe('a weekly block from Monday 25 March 2030, 16:00 to 17:00', () => {
  async function createWeeklyBlock(overrides = {}) {
    server.clock.setTime(Date.parse('2030-03-22T09:00:00Z'));
    const instructor = await server.createInstructor({
      rules: [{ weekday: 1, start: '16:00', end: '17:00' }],
    });
    const body = {
      startAt: '2030-03-25T16:00:00Z',
      endAt: '2030-03-25T17:00:00Z',
      repeatsWeekly: true,
      ...overrides,
    };
    const block = await instructor.api.callRoute('createBlock', { body });
    const listFreeTimes = async () =>
      (
        await instructor.api.callRoute('listSlots', {
          params: { id: instructor.id },
          query: { days: 21 },
        })
      ).starts.map(formatDateTime);
    return { instructor, block, listFreeTimes };
  }

  test('keeps its wall-clock time after the clocks go forward', async () => {
    const { listFreeTimes } = await createWeeklyBlock();
    expect(await listFreeTimes()).toEqual([]);
  });

  test('ends after repeatUntil', async () => {
    const { listFreeTimes } = await createWeeklyBlock({ repeatUntil: '2030-04-01' });
    expect(await listFreeTimes()).toEqual(['Mon 8 Apr, 16:00']);
  });

  test('releases only a skipped week', async () => {
    const { instructor, block, listFreeTimes } = await createWeeklyBlock();
    await callAction(instructor, 'skipBlockOccurrence', block, { date: '2030-04-01' });
    expect(await listFreeTimes()).toEqual(['Mon 1 Apr, 16:00']);
  });

  test('cannot skip a date with no occurrence', async () => {
    const { instructor, block } = await createWeeklyBlock();
    expect(
      (await sendAction(instructor, 'skipBlockOccurrence', block, { date: '2030-04-02' })).body
        .field,
    ).toBe('date');
  });
});
