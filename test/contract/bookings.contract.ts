import { DAY_MS, IDEMPOTENCY_KEY_HEADER } from '@kerbside/core';
import { expect } from 'vitest';
import { testPairContract } from './support/contract-test.ts';
import { bookLesson, buildBookingBody, getStartAt, requestLesson } from './support/scenario.ts';

testPairContract(
  'a request reaches the instructor as an event and a card',
  async ({ learner, instructor, collectFrames }) => {
    const frames = await collectFrames(instructor.token);

    const { id } = await requestLesson(learner, instructor, {
      durationMin: 90,
      expectedPricePence: 6000,
    });

    await expect
      .poll(() => frames.at(-1))
      .toMatchObject({ event: 'request.created', data: { bookingId: id } });
    expect((await instructor.api.callRoute('getDashboard')).requests).toMatchObject([
      { id, valuePence: 6000, pickup: { outcode: 'LS6', address: null } },
    ]);
  },
);

testPairContract(
  'a requested slot is neither offered nor bookable',
  async ({ learner, instructor, createLearner }) => {
    const { startAt } = await requestLesson(await createLearner('Tom Reed'), instructor);

    const { starts } = await learner.api.callRoute('listSlots', {
      params: { id: instructor.id },
      query: {},
    });
    const response = await learner.api.sendRequest('createBooking', {
      body: buildBookingBody(learner, instructor),
    });

    expect(starts).not.toContain(startAt);
    expect(response.body.message).toBe('Slot no longer free');
  },
);

testPairContract('a changed price is refused', async ({ learner, instructor }) => {
  await instructor.api.callRoute('updateInstructorProfile', { body: { pricePerHourPence: 4200 } });

  await expect(requestLesson(learner, instructor)).rejects.toThrow('price_changed');
});

testPairContract('a new learner may have three open requests', async ({ learner, instructor }) => {
  for (const dayOffset of [3, 4, 5])
    await requestLesson(learner, instructor, { startAt: getStartAt(dayOffset) });

  await expect(requestLesson(learner, instructor, { startAt: getStartAt(6) })).rejects.toThrow(
    'request_limit',
  );
});

testPairContract('an idempotency key identifies one request', async ({ learner, instructor }) => {
  const sendRequest = (startAt: string) =>
    learner.api.sendRequest('createBooking', {
      body: buildBookingBody(learner, instructor, { startAt }),
      headers: { [IDEMPOTENCY_KEY_HEADER]: 'key-1' },
    });
  const { body: booking } = await sendRequest(getStartAt(3));

  expect((await sendRequest(getStartAt(3))).body).toEqual(booking);
  expect((await sendRequest(getStartAt(4))).body.code).toBe('idempotency_conflict');
});

testPairContract('accepting shares the address', async ({ learner, instructor }) => {
  expect(await bookLesson(learner, instructor)).toMatchObject({
    status: 'accepted',
    pickup: { address: '12 Ash Road' },
  });
});

testPairContract('the learner sees the reason for a decline', async ({ learner, instructor }) => {
  const params = { id: (await requestLesson(learner, instructor)).id };

  await instructor.api.callRoute('declineBooking', {
    params,
    body: { reason: 'other', text: 'My car is in for repair' },
  });

  expect(await learner.api.callRoute('getBooking', { params })).toMatchObject({
    status: 'declined',
    declineReason: 'My car is in for repair',
  });
});

for (const [route, expected] of [
  ['acceptSuggestion', { status: 'accepted', startAt: '2030-01-08T11:00:00.000Z' }],
  ['rejectSuggestion', { status: 'declined' }],
] as const) {
  testPairContract(
    `${route} answers a suggestion of the first offered slot`,
    async ({ learner, instructor }) => {
      const params = { id: (await requestLesson(learner, instructor)).id };
      const { starts } = await instructor.api.callRoute('listSlots', {
        params: { id: instructor.id },
        query: { forBookingId: params.id },
      });
      await instructor.api.callRoute('suggestTime', { params, body: { startAt: starts[0]! } });

      expect(await learner.api.callRoute(route, { params })).toMatchObject(expected);
    },
  );
}

for (const [route, dayOffset] of [
  ['acceptMove', 5],
  ['rejectMove', 3],
] as const) {
  testPairContract(
    `${route} leaves the lesson on day ${dayOffset}`,
    async ({ learner, instructor }) => {
      const params = { id: (await bookLesson(learner, instructor)).id };
      await learner.api.callRoute('requestMove', { params, body: { startAt: getStartAt(5) } });

      expect(await instructor.api.callRoute(route, { params })).toMatchObject({
        startAt: getStartAt(dayOffset),
        moveStartAt: null,
      });
    },
  );
}

testPairContract(
  'cancelling 24 hours before the start is late',
  async ({ learner, instructor, clock }) => {
    const { id } = await bookLesson(learner, instructor);
    clock.advanceTime(2 * DAY_MS);

    expect(
      await learner.api.callRoute('cancelBooking', { params: { id }, body: {} }),
    ).toMatchObject({
      cancelledLate: true,
    });
  },
);

testPairContract(
  'the job expires an unanswered request and tells the learner',
  async ({ learner, instructor, ...backend }) => {
    const { id } = await requestLesson(learner, instructor);
    const frames = await backend.collectFrames(learner.token);
    backend.clock.advanceTime(DAY_MS);

    await backend.runExpiryJob();

    await expect
      .poll(() => frames.at(-1)?.data)
      .toMatchObject({ bookingId: id, title: expect.stringMatching(/expired/i) });
    expect(await learner.api.callRoute('getBooking', { params: { id } })).toMatchObject({
      status: 'expired',
    });
  },
);

testPairContract(
  'older bookings are listed a page at a time',
  async ({ learner, instructor, clock }) => {
    for (let dayOffset = 2; dayOffset < 14; dayOffset++)
      await bookLesson(learner, instructor, { startAt: getStartAt(dayOffset) });
    clock.advanceTime(30 * DAY_MS);

    const firstPage = await learner.api.callRoute('listBookings');
    const secondPage = await learner.api.callRoute('listBookings', {
      query: { cursor: firstPage.nextCursor! },
    });

    expect([firstPage.items.length, secondPage.items.length]).toEqual([10, 2]);
  },
);

testPairContract(
  "someone else's booking responds 404",
  async ({ learner, instructor, createLearner }) => {
    const { id } = await requestLesson(await createLearner('Tom Reed'), instructor);

    expect((await learner.api.sendRequest('getBooking', { params: { id } })).status).toBe(404);
  },
);

testPairContract(
  'the page behind an email link opens the app',
  async ({ api, learner, instructor }) => {
    const { id } = await requestLesson(learner, instructor);

    expect(String(await api.callRoute('openApp'))).toContain('href="kerbside://"');
    expect(String(await api.callRoute('openBooking', { params: { id } }))).toContain(
      `kerbside://bookings/${id}`,
    );
  },
);
