import {
  getLessonEnd,
  ROLES,
  routes,
  type Role,
  type RouteDefinition,
  type RouteName,
} from '@kerbside/core';
import { callAction, createBookingScenario } from '../../../server/test/booking-scenario.ts';
import type { TestServer } from '../../../server/test/test-server.ts';

export type RouteScenario = Awaited<ReturnType<typeof createRouteScenario>>;

export const ROUTES = Object.entries<RouteDefinition>(routes).map(([name, route]) => ({
  ...route,
  name: name as RouteName,
}));

export function listAllowedRoles({ access }: RouteDefinition): Role[] {
  return ROLES.filter((role) => access === 'public' || access === 'user' || access === role);
}

/** Extends the booking scenario with the records that the routes act on. */
export async function createRouteScenario(
  server: TestServer,
  users?: Parameters<typeof createBookingScenario>[1],
) {
  const scenario = await createBookingScenario(server, users);
  const { learner, instructor, getStart, requestLesson, bookLesson } = scenario;
  const blockBody = {
    startAt: getStart(7, '09:00'),
    endAt: getStart(7, '12:00'),
    repeatsWeekly: true,
  };

  async function createEndedLesson() {
    const lesson = await bookLesson();
    server.clock.setTime(getLessonEnd(lesson));
    return lesson;
  }

  return {
    ...scenario,
    server,
    blockBody,
    createEndedLesson,
    createCompletedLesson: async () =>
      callAction(instructor, 'completeBooking', await createEndedLesson()),
    createSuggestion: async () =>
      callAction(instructor, 'suggestTime', await requestLesson(), { startAt: getStart(8) }),
    createMove: async () =>
      callAction(instructor, 'requestMove', await bookLesson(), { startAt: getStart(8) }),
    createBlock: () => instructor.api.callRoute('createBlock', { body: blockBody }),
    async requestCode() {
      await server.api.callRoute('requestCode', { body: { email: learner.email } });
      return server.mail.getLatestCode(learner.email);
    },
  };
}
