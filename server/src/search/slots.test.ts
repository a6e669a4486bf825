import { randomUUID } from 'node:crypto';
import { DAY_MS, type BookingRecord, type RouteInput } from '@kerbside/core';
import { beforeEach, describe, expect, test } from 'vitest';
import type { TestUser } from '../../test/factories.ts';
import { insertBooking } from '../../test/insert-booking.ts';
import { useSearchFixture } from './test/search-fixture.ts';

// The clock starts on Monday 7 January 2030 at 09:00.
const { server, addBlock } = useSearchFixture();
const THURSDAY = '2030-01-10';
const ALL_TIMES = ['09:00', '09:30', '10:00', '10:30', '11:00', '11:30', '12:00'];
const toInstant = (time: string, date = THURSDAY) => Date.parse(`${date}T${time}Z`);

let instructor: TestUser;
let learner: TestUser;
let otherLearner: TestUser;
beforeEach(async () => {
  const rules = [1, 2, 4].map((weekday) => ({ weekday, start: '09:00', end: '13:00' }));
  instructor = await server.createInstructor({ rules });
  learner = await server.createLearner();
  otherLearner = await server.createLearner();
});

function addBooking(overrides: Partial<BookingRecord> = {}) {
  return insertBooking(server, {
    instructorId: instructor.id,
    learnerId: otherLearner.id,
    startAt: toInstant('10:30'),
    ...overrides,
  });
}

async function listStarts(query: RouteInput<'listSlots'>['query'] = {}, user = learner) {
  return (await user.api.callRoute('listSlots', { params: { id: instructor.id }, query })).starts;
}

async function listThursdayTimes(...parameters: Parameters<typeof listStarts>) {
  const starts = await listStarts(...parameters);
  return starts.filter((start) => start.startsWith(THURSDAY)).map((start) => start.slice(11, 16));
}

test('a slot fits wholly inside the weekly hours', async () => {
  expect(await listThursdayTimes({ durationMin: 120 })).toEqual(ALL_TIMES.slice(0, 5));
});

test.each([
  [undefined, '2030-01-21T09:00:00.000Z'],
  [56, '2030-03-04T09:00:00.000Z'],
])('days=%s runs from 24 hours ahead to %s', async (days, expectedLast) => {
  const starts = await listStarts({ days });

  expect([starts[0], starts.at(-1)]).toEqual(['2030-01-08T09:00:00.000Z', expectedLast]);
});

describe('held lessons', () => {
  test.each(['requested', 'accepted'] as const)(
    'a %s lesson holds its time and a buffer',
    async (status) => {
      await addBooking({ status });

      expect(await listThursdayTimes()).toEqual(['09:00', '12:00']);
    },
  );

  test.each(['declined', 'expired', 'cancelled'] as const)(
    'a %s lesson holds nothing',
    async (status) => {
      await addBooking({ status });

      expect(await listThursdayTimes()).toEqual(ALL_TIMES);
    },
  );

  test('a suggestion holds the new time and frees the old', async () => {
    await addBooking({
      status: 'suggested',
      startAt: toInstant('09:00'),
      suggestedStartAt: toInstant('12:00'),
    });

    expect(await listThursdayTimes()).toEqual(['09:00', '09:30', '10:00', '10:30']);
  });

  test('a move holds its new time even when the lesson is outside the listed days', async () => {
    await addBooking({
      startAt: toInstant('09:00', '2030-02-21'),
      moveStartAt: toInstant('10:30'),
      moveRequestedBy: 'learner',
      moveRespondBy: server.clock.now() + DAY_MS,
    });

    expect(await listThursdayTimes()).toEqual(['09:00', '12:00']);
  });

  test('a passed deadline frees the time before the expiry job runs', async () => {
    const { respondBy } = await addBooking({ status: 'requested' });
    server.clock.setTime(respondBy);

    expect(await listThursdayTimes()).toEqual(ALL_TIMES);
  });

  test('a lesson just after the listed days still takes its buffer', async () => {
    await addBooking({ startAt: toInstant('11:00') });

    expect(await listThursdayTimes({ days: 3, durationMin: 120 })).toEqual([]);
  });

  test("the learner's lesson with another instructor hides overlapping times from them only", async () => {
    await addBooking({ instructorId: (await server.createInstructor()).id, learnerId: learner.id });

    expect(await listThursdayTimes()).toEqual(['09:00', '09:30', '11:30', '12:00']);
    expect(await listThursdayTimes({}, otherLearner)).toEqual(ALL_TIMES);
  });
});

describe('blocks', () => {
  test('a block takes no buffer', async () => {
    await addBlock(instructor.id, `${THURSDAY}T10:00Z`, `${THURSDAY}T12:00Z`);

    expect(await listThursdayTimes()).toEqual(['09:00', '12:00']);
  });

  test.each([
    ['applies in later weeks', {}, ['09:00', '12:00']],
    ['ends on its last date', { repeat_until: '2030-01-09' }, ALL_TIMES],
    ['leaves out a skipped date', { skipped_dates: [THURSDAY] }, ALL_TIMES],
  ])('a weekly block %s', async (_name, columns, expected) => {
    await addBlock(instructor.id, '2029-12-06T10:00Z', '2029-12-06T12:00Z', {
      repeats_weekly: true,
      ...columns,
    });

    expect(await listThursdayTimes()).toEqual(expected);
  });
});

describe('forBookingId', () => {
  test('offers every time but the present one, overlapping times included', async () => {
    const { id } = await addBooking({ learnerId: learner.id });

    expect(await listThursdayTimes({ forBookingId: id })).toEqual(
      ALL_TIMES.filter((time) => time !== '10:30'),
    );
  });

  test("uses the booking's duration", async () => {
    const { id } = await addBooking({ durationMin: 120 });

    expect(await listThursdayTimes({ forBookingId: id }, instructor)).toEqual([
      '09:00',
      '09:30',
      '10:00',
      '11:00',
    ]);
  });

  test('offers suggestions from 26 hours ahead', async () => {
    const { id } = await addBooking({ status: 'requested' });

    expect((await listStarts({ forBookingId: id }, instructor))[0]).toBe(
      '2030-01-08T11:00:00.000Z',
    );
  });

  test('offers the instructor only times when the learner is free', async () => {
    const { id } = await addBooking({
      status: 'requested',
      startAt: toInstant('09:00', '2030-01-17'),
    });
    await addBooking({ instructorId: (await server.createInstructor()).id });

    expect(await listThursdayTimes({ forBookingId: id }, instructor)).toEqual([
      '09:00',
      '09:30',
      '11:30',
      '12:00',
    ]);
  });

  test("responds 404 for someone else's booking", async () => {
    const { id } = await addBooking();

    await expect(listStarts({ forBookingId: id })).rejects.toThrow('responded 404');
  });
});

test('an unknown instructor responds 404', async () => {
  expect(
    (await learner.api.sendRequest('listSlots', { params: { id: randomUUID() } })).status,
  ).toBe(404);
});
