import { toInstant } from '@kerbside/core';
import { afterAll, afterEach, describe, expect, test } from 'vitest';
import {
  callAction,
  createBookingScenario,
  FIVE_HOUR_PACKAGE,
  sendAction,
} from '../../server/test/booking-scenario.ts';
import { startCluster } from './support/cluster.ts';
import { raceInOrder } from './support/locks.ts';

const cluster = await startCluster();
afterEach(async () => expect(await cluster.listViolations()).toEqual([]));
afterAll(cluster.close);

const ACCEPTED = { status: 200, body: { status: 'accepted' } };
const INVALID_STATE = { status: 409, body: { code: 'invalid_state' } };
const SLOT_TAKEN = { status: 409, body: { message: 'Slot no longer free' } };

/** Requests a package's first lesson. `acceptRequest` and its competitor call different processes. */
async function createRace() {
  const scenario = await createBookingScenario(cluster);
  const { instructor } = scenario;
  const booking = await scenario.requestLesson(FIVE_HOUR_PACKAGE);
  return {
    ...scenario,
    booking,
    secondDevice: cluster.learnerServer.bindUser(instructor),
    acceptRequest: () => sendAction(instructor, 'acceptBooking', booking),
    runRace: (...actions: (() => Promise<unknown>)[]) =>
      raceInOrder(cluster.pool, instructor.id, actions),
    async getState() {
      const [state] = await cluster.query(
        `SELECT bookings.status AS booking, packages.status AS package, hours_used AS "hoursUsed"
         FROM bookings JOIN packages ON packages.id = package_id WHERE bookings.id = $1`,
        [booking.id],
      );
      return state;
    },
  };
}

const ACTIVE_STATE = { booking: 'accepted', package: 'active', hoursUsed: 1 };
const CANCELLED_STATE = { booking: 'cancelled', package: 'cancelled', hoursUsed: 0 };

test('accepting on two devices notifies the learner once', async () => {
  const { learner, booking, secondDevice, acceptRequest, runRace } = await createRace();

  const responses = await runRace(acceptRequest, () =>
    sendAction(secondDevice, 'acceptBooking', booking),
  );
  await cluster.waitForDeliveries();

  expect(responses).toMatchObject([ACCEPTED, INVALID_STATE]);
  expect(cluster.push.listMessagesTo(learner.id)).toHaveLength(1);
});

describe('a cancellation', () => {
  test('just after accepting restores the hours of the active package', async () => {
    const { learner, booking, acceptRequest, runRace, getState } = await createRace();

    await runRace(acceptRequest, () => sendAction(learner, 'cancelBooking', booking));

    expect(await getState()).toEqual({ booking: 'cancelled', package: 'active', hoursUsed: 0 });
  });

  test('just before accepting withdraws the package', async () => {
    const { learner, booking, acceptRequest, runRace, getState } = await createRace();

    const [, response] = await runRace(
      () => sendAction(learner, 'cancelBooking', booking),
      acceptRequest,
    );

    expect(response).toMatchObject(INVALID_STATE);
    expect(await getState()).toEqual(CANCELLED_STATE);
  });
});

describe('expiry on a server whose clock is ahead', () => {
  afterEach(() => cluster.setClocks(cluster.clock.now()));

  async function runExpiryAt(instant: string) {
    await cluster.learnerServer.setClock(toInstant(instant));
    await cluster.learnerServer.runJob('expire_bookings');
  }

  test('just after accepting keeps the lesson', async () => {
    const { booking, acceptRequest, runRace, getState } = await createRace();

    await runRace(acceptRequest, () => runExpiryAt(booking.respondBy));

    expect(await getState()).toEqual(ACTIVE_STATE);
  });

  test('just before accepting is final', async () => {
    const { booking, acceptRequest, runRace, getState } = await createRace();

    const [, response] = await runRace(() => runExpiryAt(booking.respondBy), acceptRequest);

    expect(response).toMatchObject(INVALID_STATE);
    expect(await getState()).toEqual({ booking: 'expired', package: 'cancelled', hoursUsed: 0 });
  });
});

describe('a new block', () => {
  async function createBlockRace() {
    const race = await createRace();
    const body = { startAt: race.getStart(7, '09:00'), endAt: race.getStart(7, '12:00') };
    return {
      ...race,
      createBlock: () => race.secondDevice.api.sendRequest('createBlock', { body }),
    };
  }

  test('just after accepting lists the lesson as a clash', async () => {
    const { booking, acceptRequest, createBlock, runRace } = await createBlockRace();

    const [, response] = await runRace(acceptRequest, createBlock);

    expect(response.body.clashes).toMatchObject([{ id: booking.id, status: 'accepted' }]);
  });

  test('just before accepting leaves the request open', async () => {
    const { acceptRequest, createBlock, runRace, getState } = await createBlockRace();

    const [, response] = await runRace(createBlock, acceptRequest);

    expect(response).toMatchObject(SLOT_TAKEN);
    expect(await getState()).toEqual({ booking: 'requested', package: 'requested', hoursUsed: 1 });
  });
});

describe('a move', () => {
  async function createMoveRace() {
    const race = await createRace();
    const { learner, instructor, booking } = race;
    const startAt = race.getStart(8);
    await race.acceptRequest();
    await callAction(learner, 'requestMove', booking, { startAt });
    return {
      ...race,
      startAt,
      acceptMove: () => sendAction(instructor, 'acceptMove', booking, { startAt }),
      withdrawMove: () => sendAction(learner, 'rejectMove', booking),
    };
  }

  test('accepted just before its withdrawal takes effect', async () => {
    const { booking, startAt, acceptMove, withdrawMove, runRace, getBooking } =
      await createMoveRace();

    const responses = await runRace(acceptMove, withdrawMove);

    expect(responses).toMatchObject([ACCEPTED, INVALID_STATE]);
    expect(await getBooking(booking)).toMatchObject({ startAt, moveStartAt: null });
  });

  test('withdrawn just before its acceptance keeps the first time', async () => {
    const { booking, acceptMove, withdrawMove, runRace, getBooking } = await createMoveRace();

    const responses = await runRace(withdrawMove, acceptMove);

    expect(responses).toMatchObject([ACCEPTED, INVALID_STATE]);
    expect(await getBooking(booking)).toMatchObject({
      startAt: booking.startAt,
      moveStartAt: null,
    });
  });

  test('replaced just before its acceptance stays open', async () => {
    const { learner, booking, acceptMove, withdrawMove, runRace, getBooking, getStart } =
      await createMoveRace();
    const replacement = { startAt: getStart(9) };
    await withdrawMove();

    const [, response] = await runRace(
      () => callAction(learner, 'requestMove', booking, replacement),
      acceptMove,
    );

    expect(response).toMatchObject(INVALID_STATE);
    expect(await getBooking(booking)).toMatchObject({ moveStartAt: replacement.startAt });
  });

  test('to a time that another learner has just requested is refused', async () => {
    const { instructor, booking, acceptRequest, runRace, getStart } = await createRace();
    const otherScenario = await createBookingScenario(cluster, { instructor });
    const body = { startAt: getStart(8) };
    await acceptRequest();

    const responses = await runRace(
      () => otherScenario.sendRequest(body),
      () => sendAction(instructor, 'requestMove', booking, body),
    );

    expect(responses).toMatchObject([{ status: 200 }, SLOT_TAKEN]);
  });
});

describe.for([
  { role: 'learner', device: 'learner', lateAcceptStatus: 409 },
  { role: 'instructor', device: 'secondDevice', lateAcceptStatus: 401 },
] as const)('deleting the account of the $role', ({ device, lateAcceptStatus }) => {
  test('just after accepting cancels the lesson', async () => {
    const race = await createRace();

    const responses = await race.runRace(race.acceptRequest, () =>
      race[device].api.sendRequest('deleteMe'),
    );

    expect(responses).toMatchObject([ACCEPTED, { status: 204 }]);
    expect(await race.getState()).toEqual(CANCELLED_STATE);
  });

  test('just before accepting is final', async () => {
    const race = await createRace();

    const responses = await race.runRace(
      () => race[device].api.sendRequest('deleteMe'),
      race.acceptRequest,
    );

    expect(responses).toMatchObject([{ status: 204 }, { status: lateAcceptStatus }]);
    expect(await race.getState()).toEqual(CANCELLED_STATE);
  });
});

test('a request to a new instructor just before the learner is deleted is cancelled', async () => {
  const { learner, instructor, sendRequest, getBooking } = await createBookingScenario(cluster);
  const deleteLearner = () => cluster.instructorServer.bindUser(learner).api.callRoute('deleteMe');

  const [response] = await raceInOrder(cluster.pool, learner.id, [sendRequest, deleteLearner]);

  expect(await getBooking(response.body, instructor)).toMatchObject({
    status: 'cancelled',
    pickup: null,
  });
});
