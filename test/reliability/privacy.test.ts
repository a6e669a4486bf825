import { DAY_MS, getOtherRole, ROLES, type Role } from '@kerbside/core';
import { describe, expect, test } from 'vitest';
import { callAction } from '../../server/test/booking-scenario.ts';
import { useTestServer } from '../../server/test/use-test-server.ts';
import { readAllRoutes } from './support/read-all-routes.ts';
import { createRouteScenario, ROUTES, type RouteScenario } from './support/route-scenario.ts';
import { getOwnerRole, PASSWORD, VALID_INPUTS } from './support/valid-inputs.ts';

const server = useTestServer({ settings: { logLevel: 'debug' } });

const LEARNER = {
  name: 'Zara Quillfeather',
  phone: '+447700900781',
  address: '77 Larkspur Walk',
  postcode: 'LS4 2PR',
  lat: 53.812345,
  lng: -1.581234,
};
const INSTRUCTOR = { phone: '+447700900782', postcode: 'LS7 3QB', lat: 53.826789, lng: -1.536789 };

/** What the other party sees while a booking is accepted, and at no other time. */
const CONTACT_DETAILS = {
  learner: [LEARNER.phone, LEARNER.address, LEARNER.postcode],
  instructor: [INSTRUCTOR.phone],
};

type PrivacyScenario = Awaited<ReturnType<typeof createScenario>>;

function listPrivateValues(scenario: PrivacyScenario, role: Role): string[] {
  const { email, token } = scenario[role];
  const roleValues =
    role === 'learner'
      ? [LEARNER.lat, LEARNER.lng, scenario.learner.placeId]
      : [INSTRUCTOR.lat, INSTRUCTOR.lng, INSTRUCTOR.postcode, ...scenario.badgeSecrets];
  return [email, token, ...CONTACT_DETAILS[role], ...roleValues.map(String)];
}

function findValues(content: unknown, values: string[]): string[] {
  const text = JSON.stringify([Buffer.isBuffer(content) ? String(content) : content]);
  return values.filter((value) => text.includes(value));
}

/** Returns the other party's private values in a response to `viewer`. */
function findLeaks(scenario: PrivacyScenario, viewer: Role, body: any): string[] {
  const otherRole = getOtherRole(viewer);
  const privateValues = listPrivateValues(scenario, otherRole);
  if (body?.status === 'accepted') {
    return findValues(body, privateValues).filter(
      (value) => !CONTACT_DETAILS[otherRole].includes(value),
    );
  }
  if (typeof body !== 'object' || body === null || Buffer.isBuffer(body))
    return findValues(body, privateValues);
  return Object.values(body).flatMap((child) => findLeaks(scenario, viewer, child));
}

async function createScenario() {
  const learner = await server.createLearner(LEARNER);
  const instructor = await server.createInstructor(INSTRUCTOR);
  const [submission] = await server.query(
    'SELECT badge_upload_id, review_token FROM badge_submissions WHERE instructor_id = $1',
    [instructor.id],
  );
  const scenario = await createRouteScenario(server, { learner, instructor });
  return { ...scenario, badgeSecrets: Object.values<string>(submission) };
}

test.for(ROUTES)(
  '$name leaks nothing to its response, events, push, email or log',
  async ({ name }) => {
    const firstLogIndex = server.logLines.length;
    const scenario = await createScenario();
    const sockets = {
      learner: await server.connectSocket(scenario.learner.token),
      instructor: await server.connectSocket(scenario.instructor.token),
    };
    const privateValues = ROLES.flatMap((role) => listPrivateValues(scenario, role));
    const caller = getOwnerRole(name);

    const { body } = await scenario[caller].api.sendRequest(
      name,
      await VALID_INPUTS[name](scenario),
    );
    await server.drainJobs();
    // Frames are relayed in commit order, so this one follows all of the call's events.
    await server.publishFrame(scenario.instructor.id, { event: 'refetch' });
    await sockets.instructor.waitForEvent('refetch');

    expect(findLeaks(scenario, caller, body)).toEqual([]);
    for (const role of ROLES) {
      const { id, email } = scenario[role];
      const messages = [
        sockets[role].frames,
        server.push.listMessagesTo(id),
        server.mail.listMessagesTo(email),
      ];
      expect(
        findValues(
          messages,
          privateValues.filter((value) => value !== email),
        ),
      ).toEqual([]);
      sockets[role].close();
    }
    const logEntries = server.logLines.slice(firstLogIndex);
    expect(
      findValues(logEntries, [...privateValues, 'Zara', scenario.instructor.name, PASSWORD]),
    ).toEqual([]);
  },
);

const BOOKING_STATES: Record<string, (scenario: RouteScenario) => Promise<{ id: string }>> = {
  requested: ({ requestLesson }) => requestLesson(),
  suggested: ({ createSuggestion }) => createSuggestion(),
  accepted: ({ createMove }) => createMove(),
  declined: async ({ learner, createSuggestion }) =>
    callAction(learner, 'rejectSuggestion', await createSuggestion()),
  cancelled: async ({ learner, bookLesson }) =>
    callAction(learner, 'cancelBooking', await bookLesson()),
  no_show: async ({ instructor, createEndedLesson }) =>
    callAction(instructor, 'markNoShow', await createEndedLesson()),
  expired: async ({ requestLesson }) => {
    const booking = await requestLesson();
    server.clock.advanceTime(DAY_MS);
    return booking;
  },
  completed: async ({ learner, createCompletedLesson }) => {
    const booking = await createCompletedLesson();
    await callAction(learner, 'createReview', booking, { stars: 5 });
    return booking;
  },
};

describe.for(Object.entries(BOOKING_STATES))('with a booking that is %s', ([, createBooking]) => {
  test.for(ROLES)('the %s reads nothing private of the other party', async (role) => {
    const scenario = await createScenario();
    const booking = await createBooking(scenario);
    const { clashes } = await scenario.createBlock();

    const bodies = [
      await scenario.getBooking(booking, scenario[role]),
      ...(await readAllRoutes(scenario, role)),
    ];

    expect(findLeaks(scenario, role, bodies)).toEqual([]);
    expect(findLeaks(scenario, 'instructor', clashes)).toEqual([]);
  });

  test.for(ROLES)('another %s reads nothing of the booking or its learner', async (role) => {
    const scenario = await createScenario();
    const otherUsers = await createRouteScenario(server);
    const booking = await createBooking(scenario);
    const privateValues = ROLES.flatMap((party) => listPrivateValues(scenario, party));

    const bodies = await readAllRoutes(scenario, role, otherUsers[role].api);

    expect(
      findValues(bodies, [...privateValues, booking.id, scenario.learner.id, LEARNER.name]),
    ).toEqual([]);
  });
});

test('the leak check finds contact details outside an accepted booking', async () => {
  const scenario = await createScenario();
  const lesson = await scenario.bookLesson();

  const leaks = findLeaks(scenario, 'instructor', { items: [{ ...lesson, status: 'requested' }] });

  expect(leaks.toSorted()).toEqual(CONTACT_DETAILS.learner.toSorted());
});
