import { DAY_MS } from '@kerbside/core';
import { expect, test } from 'vitest';
import {
  callAction,
  createBookingScenario,
  FIVE_HOUR_PACKAGE,
  sendAction,
} from '../../test/booking-scenario.ts';
import { useTestServer } from '../../test/use-test-server.ts';

const server = useTestServer();

/** Starts a five-hour package whose first, two-hour lesson is accepted. */
async function createPackageScenario() {
  const scenario = await createBookingScenario(server);
  const firstLesson = await scenario.bookLesson({ ...FIVE_HOUR_PACKAGE, durationMin: 120 });
  return { ...scenario, firstLesson, packageId: firstLesson.packageId };
}

test('the balance separates hours taken from hours booked', async () => {
  const { bookLesson, getPackage, getStart, packageId } = await createPackageScenario();
  await bookLesson({ packageId, startAt: getStart(14), durationMin: 90 });

  server.clock.advanceTime(8 * DAY_MS);

  expect(await getPackage()).toMatchObject({ status: 'active', hoursUsed: 3.5, hoursBooked: 1.5 });
});

test('two requests racing for the last hour create one booking', async () => {
  const { bookLesson, sendRequest, getStart, packageId } = await createPackageScenario();
  await bookLesson({ packageId, startAt: getStart(8), durationMin: 120 });

  const responses = await Promise.all(
    [9, 10].map((dayOffset) => sendRequest({ packageId, startAt: getStart(dayOffset) })),
  );

  expect(responses.map(({ body }) => body.status ?? body.message).sort()).toEqual([
    'Not enough package hours',
    'requested',
  ]);
});

test('requests that expire in one job run each restore their hours', async () => {
  const { requestLesson, getPackage, getStart, packageId } = await createPackageScenario();
  for (const dayOffset of [8, 9, 10])
    await requestLesson({ packageId, startAt: getStart(dayOffset) });

  server.clock.advanceTime(DAY_MS);
  await server.runJob('expire_bookings');

  expect(await getPackage()).toMatchObject({ status: 'active', hoursUsed: 2 });
});

test('a lesson of a fully booked package can be moved', async () => {
  const { learner, instructor, bookLesson, getPackage, getStart, packageId, firstLesson } =
    await createPackageScenario();
  for (const dayOffset of [8, 9])
    await bookLesson({ packageId, startAt: getStart(dayOffset), durationMin: 90 });
  await callAction(learner, 'requestMove', firstLesson, { startAt: getStart(12) });

  expect(await callAction(instructor, 'acceptMove', firstLesson)).toMatchObject({
    startAt: getStart(12),
  });
  expect(await getPackage()).toMatchObject({ status: 'used', hoursUsed: 5 });
});

test('a package with a live lesson cannot be closed', async () => {
  const { learner, packageId } = await createPackageScenario();

  expect((await sendAction(learner, 'closePackage', { id: packageId })).body.code).toBe(
    'invalid_state',
  );
});

test('closing a package tells the other party the unused hours and their value', async () => {
  const { learner, instructor, getPackage, packageId } = await createPackageScenario();
  server.clock.advanceTime(8 * DAY_MS);
  const socket = await server.connectSocket(learner.token);

  await callAction(instructor, 'closePackage', { id: packageId });

  expect(await socket.waitForEvent('account.updated')).toMatchObject({
    body: '3 hours unused, worth £114.00.',
  });
  expect(await getPackage()).toMatchObject({ status: 'cancelled', wasAccepted: true });
});
