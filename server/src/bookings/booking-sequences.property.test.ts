import { HOUR_MS, toInstant, toIso } from '@kerbside/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { listInvariantViolations } from '../../test/booking-invariants.ts';
import {
  createBookingScenario,
  FIVE_HOUR_PACKAGE,
  sendAction,
} from '../../test/booking-scenario.ts';
import { useTestServer } from '../../test/use-test-server.ts';

const server = useTestServer();

const REASON = { reason: 'fully_booked' };

/** Route, acting role and the statuses in which it can succeed. Repeated rows add weight. */
const ACTIONS = [
  ['acceptBooking', 'instructor', ['requested']],
  ['acceptBooking', 'instructor', ['requested']],
  ['acceptBooking', 'instructor', ['requested']],
  ['declineBooking', 'instructor', ['requested', 'suggested']],
  ['suggestTime', 'instructor', ['requested']],
  ['suggestTime', 'instructor', ['requested']],
  ['suggestTime', 'instructor', ['requested']],
  ['acceptSuggestion', 'learner', ['suggested']],
  ['rejectSuggestion', 'learner', ['suggested']],
  ['completeBooking', 'instructor', ['accepted', 'no_show']],
  ['markNoShow', 'instructor', ['accepted']],
  ...['learner', 'instructor'].flatMap((role) => [
    ['cancelBooking', role, ['requested', 'accepted']],
    ['requestMove', role, ['accepted']],
    ['requestMove', role, ['accepted']],
    ['acceptMove', role, ['moving']],
    ['acceptMove', role, ['moving']],
    ['rejectMove', role, ['moving']],
  ]),
];

// Few distinct times, so that steps often compete for the same slot.
const timeArbitrary = fc.record({
  hoursAhead: fc.constantFrom(24, 48, 72, 216),
  halfHourIndex: fc.nat(10),
});

const createStepArbitrary = (weight, kind, fields) => ({
  weight,
  arbitrary: fc.record({ kind: fc.constant(kind), index: fc.nat(1000), ...fields }),
});

const stepArbitrary = fc.oneof(
  createStepArbitrary(8, 'requestLesson', {
    time: timeArbitrary,
    durationMin: fc.constantFrom(60, 90, 120),
    payment: fc.constantFrom('single', 'package', 'package'),
  }),
  createStepArbitrary(32, 'applyAction', {
    time: timeArbitrary,
    action: fc.constantFrom(...ACTIONS),
  }),
  createStepArbitrary(3, 'advanceClock', {
    hours: fc.constantFrom(1, 24, 24, 48, 192),
    runsJob: fc.boolean(),
  }),
  createStepArbitrary(1, 'createBlock', {
    time: timeArbitrary,
    repeatsWeekly: fc.boolean(),
    cancelsClashes: fc.boolean(),
  }),
  createStepArbitrary(1, 'closePackage', {}),
);

function resolveTime({ hoursAhead, halfHourIndex }) {
  const nextHour = Math.ceil(server.clock.now() / HOUR_MS) * HOUR_MS;
  return toIso(nextHour + (hoursAhead + halfHourIndex / 2) * HOUR_MS);
}

/** Each handler returns the response of its last API call, if it made one. */
const STEP_HANDLERS = {
  async requestLesson(scenario, { time, durationMin, payment }) {
    const { items } = await scenario.instructor.api.callRoute('listPackages', {
      query: { learnerId: scenario.learner.id },
    });
    const activePackage = items.find(({ status }) => status === 'active');
    const packageFields = activePackage ? { packageId: activePackage.id } : FIVE_HOUR_PACKAGE;
    return scenario.sendRequest({
      startAt: resolveTime(time),
      durationMin,
      ...(payment === 'package' && packageFields),
    });
  },

  async applyAction(scenario, { index, time, action: [route, role, statuses] }) {
    const { items } = await scenario[role].api.callRoute('listBookings');
    const candidates = items.filter(
      ({ status, moveStartAt }) =>
        statuses.includes(status) || (moveStartAt && statuses.includes('moving')),
    );
    const booking = candidates[index % candidates.length];
    return (
      booking &&
      sendAction(scenario[role], route, booking, { ...REASON, startAt: resolveTime(time) })
    );
  },

  async advanceClock(_, { hours, runsJob }) {
    server.clock.advanceTime(hours * HOUR_MS);
    if (runsJob) await server.runJob('expire_bookings');
  },

  async createBlock({ instructor }, { time, repeatsWeekly, cancelsClashes }) {
    const startAt = resolveTime(time);
    const body = { startAt, endAt: toIso(toInstant(startAt) + 2 * HOUR_MS), repeatsWeekly };
    const block = await instructor.api.callRoute('createBlock', { body });
    const bookingIds = block.clashes.map(({ id }) => id);
    return (
      cancelsClashes &&
      sendAction(instructor, 'cancelBlockClashes', block, { ...REASON, bookingIds })
    );
  },

  async closePackage({ learner, getPackage }) {
    const lessonPackage = await getPackage();
    return lessonPackage && sendAction(learner, 'closePackage', lessonPackage);
  },
};

/** Pairs each of two learners with each of two instructors who work at all hours. */
async function createScenarios() {
  const rules = [0, 1, 2, 3, 4, 5, 6].map((weekday) => ({ weekday, start: '00:00', end: '24:00' }));
  const learners = [await server.createLearner(), await server.createLearner()];
  const instructors = [
    await server.createInstructor({ rules }),
    await server.createInstructor({ rules }),
  ];
  return Promise.all(
    learners.flatMap((learner) =>
      instructors.map((instructor) => createBookingScenario(server, { learner, instructor })),
    ),
  );
}

test(
  'random action sequences keep package hours and held times consistent',
  { timeout: 180_000 },
  async () => {
    const succeededSteps = new Set();

    await fc.assert(
      fc.asyncProperty(
        fc.array(stepArbitrary, { minLength: 100, maxLength: 100 }),
        async (steps) => {
          const scenarios = await createScenarios();
          for (const step of steps) {
            const response = await STEP_HANDLERS[step.kind](
              scenarios[step.index % scenarios.length],
              step,
            );
            if (response) expect(response.status).toBeLessThan(500);
            if (response?.status === 200) succeededSteps.add(step.action?.[0] ?? step.kind);
            expect(await listInvariantViolations(server.pool, server.clock.now())).toEqual([]);
          }
        },
      ),
      { seed: 20270108, numRuns: 12, unbiased: true, endOnFailure: true },
    );

    // Guards against a generator whose steps are all refused.
    expect(succeededSteps).toEqual(
      new Set(['requestLesson', 'createBlock', 'closePackage', ...ACTIONS.map(([route]) => route)]),
    );
  },
);
