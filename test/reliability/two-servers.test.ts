import { randomUUID } from 'node:crypto';
import {
  addDays,
  DAY_MS,
  HOUR_MS,
  IDEMPOTENCY_KEY_HEADER,
  toInstant,
  toLondonDate,
} from '@kerbside/core';
import { afterAll, afterEach, describe, expect, test } from 'vitest';
import type { ApiResponse } from '../../server/test/api-client.ts';
import { createBookingScenario, FIVE_HOUR_PACKAGE } from '../../server/test/booking-scenario.ts';
import type { TestLearner, TestUser } from '../../server/test/factories.ts';
import { SocketClient } from '../../server/test/socket-client.ts';
import { startCluster } from './support/cluster.ts';
import { raceInOrder } from './support/locks.ts';

const cluster = await startCluster();
afterEach(async () => expect(await cluster.listViolations()).toEqual([]));
afterAll(cluster.close);

/** Creates a scenario whose learner calls the second process. */
function createSecondScenario(learner: TestLearner, instructor?: TestUser) {
  return createBookingScenario(cluster, {
    learner: cluster.instructorServer.bindUser(learner),
    instructor,
  });
}

/** A slow machine sheds load with 503 once a request has waited 5 seconds for a connection. */
async function retryWhileOverloaded(send: () => Promise<ApiResponse>): Promise<ApiResponse> {
  const response = await send();
  return response.status === 503 ? retryWhileOverloaded(send) : response;
}

test.for([
  { name: 'one slot', times: ['10:00'] },
  { name: 'overlapping starts', times: ['10:00', '10:30', '11:00'] },
])('of 200 simultaneous requests for $name, one wins and notifies', async ({ times }) => {
  const instructor = await cluster.createInstructor();
  const scenarios = await Promise.all(
    Array.from({ length: 200 }, async (_, index) =>
      index % 2 === 0
        ? createBookingScenario(cluster, { instructor })
        : createSecondScenario(await cluster.createLearner(), instructor),
    ),
  );

  const responses = await Promise.all(
    scenarios.map(({ sendRequest, getStart }, index) =>
      retryWhileOverloaded(() =>
        sendRequest({ startAt: getStart(7, times[index % times.length]) }),
      ),
    ),
  );
  await cluster.waitForDeliveries();

  const refusals = responses.filter(({ status }) => status !== 200).map(({ body }) => body.message);
  expect(refusals).toEqual(Array(199).fill('Slot no longer free'));
  expect(cluster.push.listMessagesTo(instructor.id)).toHaveLength(1);
  expect(cluster.mail.listMessagesTo(instructor.email)).toHaveLength(1);
});

test('a learner who asks two instructors for one time gets one request', async () => {
  const first = await createBookingScenario(cluster);
  const second = await createSecondScenario(first.learner);

  const responses = await raceInOrder(cluster.pool, first.learner.id, [
    first.sendRequest,
    second.sendRequest,
  ]);

  expect(responses).toMatchObject([{ status: 200 }, { body: { code: 'learner_overlap' } }]);
});

describe('one idempotency key on both servers', () => {
  async function raceWithOneKey(secondOverrides: object) {
    const headers = { [IDEMPOTENCY_KEY_HEADER]: randomUUID() };
    const first = await createBookingScenario(cluster);
    const second = await createSecondScenario(first.learner, first.instructor);
    const responses = await raceInOrder(cluster.pool, first.learner.id, [
      () => first.sendRequest(FIVE_HOUR_PACKAGE, headers),
      () => second.sendRequest({ ...FIVE_HOUR_PACKAGE, ...secondOverrides }, headers),
    ]);
    return { responses, packages: (await first.learner.api.callRoute('listPackages')).items };
  }

  test('returns one booking twice for the same body', async () => {
    const { responses, packages } = await raceWithOneKey({});

    expect(responses[1]).toMatchObject({ status: 200, body: responses[0].body });
    expect(packages).toMatchObject([{ hoursUsed: 1 }]);
  });

  test('is refused for another body', async () => {
    const { responses, packages } = await raceWithOneKey({ durationMin: 120 });

    expect(responses).toMatchObject([{ status: 200 }, { body: { code: 'idempotency_conflict' } }]);
    expect(packages).toMatchObject([{ hoursUsed: 1 }]);
  });
});

test('a request reaches a socket on the other server with the id of its one push', async () => {
  const { instructor, requestLesson } = await createBookingScenario(cluster);
  const socket = await SocketClient.connect(cluster.instructorServer.url, instructor.token);

  const booking = await requestLesson();

  const { id } = await socket.waitForEvent('request.created');
  await cluster.waitForDeliveries();
  expect(cluster.push.listMessagesTo(instructor.id)).toMatchObject([
    { data: { id, bookingId: booking.id } },
  ]);
});

test('signing out closes the socket on the other server', async () => {
  const learner = await cluster.createLearner();
  const socket = await SocketClient.connect(cluster.instructorServer.url, learner.token);

  await learner.api.callRoute('signOut');

  expect(await socket.closed).toBe(4401);
});

describe('a job that runs on both servers at once', () => {
  async function listPushTitlesAfterJob(jobName: string, now: number, user: TestUser) {
    await cluster.waitForDeliveries();
    await cluster.setClocks(now);
    await cluster.runJobOnBoth(jobName);
    await cluster.waitForDeliveries();
    return cluster.push.listMessagesTo(user.id).map(({ title }) => title);
  }

  test('expires a request once', async () => {
    const { learner, requestLesson } = await createBookingScenario(cluster);
    const { respondBy } = await requestLesson(FIVE_HOUR_PACKAGE);

    const titles = await listPushTitlesAfterJob('expire_bookings', toInstant(respondBy), learner);

    expect(titles).toEqual(['Request expired']);
  });

  test('sends a reminder once', async () => {
    const { instructor, requestLesson } = await createBookingScenario(cluster);
    const { respondBy } = await requestLesson();

    const titles = await listPushTitlesAfterJob(
      'expire_bookings',
      toInstant(respondBy) - HOUR_MS,
      instructor,
    );

    expect(titles).toEqual(['New request from Maya Patel', 'Maya’s request expires soon']);
  });

  test('expires a badge once', async () => {
    const now = cluster.clock.now();
    const instructor = await cluster.createInstructor({
      badgeExpiry: addDays(toLondonDate(now), 40),
    });

    const titles = await listPushTitlesAfterJob('expire_badges', now + 42 * DAY_MS, instructor);

    expect(titles).toEqual(['Your badge has expired']);
  });
});
