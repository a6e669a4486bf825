import { addDays, toLondonDate, type CreateBookingBody, type RouteName } from '@kerbside/core';
import { createBookingBody } from './booking-body.ts';
import type { TestLearner, TestUser } from './factories.ts';
import { toIsoTime } from './iso-time.ts';
import type { TestServer } from './test-server.ts';

type ScenarioServer = Pick<TestServer, 'clock' | 'createLearner' | 'createInstructor'>;

export const FIVE_HOUR_PACKAGE = { packageHours: 5, expectedPricePence: 19_000 } as const;

/** Posts a booking action and resolves for every status. */
export function sendAction(
  user: TestUser,
  route: RouteName,
  { id }: { id: string },
  body?: object,
) {
  return user.api.sendRequest(route, { params: { id }, body });
}

/** Posts a booking action and throws unless it succeeds. */
export function callAction(
  user: TestUser,
  route: RouteName,
  { id }: { id: string },
  body?: object,
) {
  return user.api.callRoute(route, { params: { id }, body } as never) as Promise<any>;
}

/** Creates a learner and an instructor, with shortcuts for the bookings between them. */
export async function createBookingScenario(
  server: ScenarioServer,
  users: { learner?: TestLearner; instructor?: TestUser } = {},
) {
  const learner = users.learner ?? (await server.createLearner());
  const instructor = users.instructor ?? (await server.createInstructor());
  const today = toLondonDate(server.clock.now());

  /** Returns the ISO instant of a London `time`, `dayOffset` days after the scenario's first day. */
  const getStart = (dayOffset: number, time = '10:00') =>
    toIsoTime(addDays(today, dayOffset), time);

  const buildBody = (overrides: Partial<CreateBookingBody> = {}): CreateBookingBody =>
    createBookingBody(learner, instructor, { startAt: getStart(7), ...overrides });
  const requestLesson = (overrides?: Partial<CreateBookingBody>) =>
    learner.api.callRoute('createBooking', { body: buildBody(overrides) });

  return {
    learner,
    instructor,
    getStart,
    buildBody,
    requestLesson,
    sendRequest: (overrides?: Partial<CreateBookingBody>, headers?: Record<string, string>) =>
      learner.api.sendRequest('createBooking', { body: buildBody(overrides), headers }),
    bookLesson: async (overrides?: Partial<CreateBookingBody>) =>
      callAction(instructor, 'acceptBooking', await requestLesson(overrides)),
    getBooking: ({ id }: { id: string }, viewer: TestUser = learner) =>
      viewer.api.callRoute('getBooking', { params: { id } }),
    getPackage: async () => (await learner.api.callRoute('listPackages')).items[0],
  };
}
