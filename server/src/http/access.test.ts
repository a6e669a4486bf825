import { routes, type RouteName } from '@kerbside/core';
import type { ExecutionContext } from '@nestjs/common';
import { expect, test } from 'vitest';
import { useTestServer } from '../../test/use-test-server.ts';
import { SessionsService } from '../sessions/sessions.service.ts';
import { AccessGuard } from './access.guard.ts';

const server = useTestServer();
const routeNames = Object.keys(routes) as RouteName[];

test('every route in the table has a handler', () => {
  const fastify = server.app.getHttpAdapter().getInstance();

  const unhandled = routeNames.filter(
    (name) => !fastify.hasRoute({ method: routes[name].method, url: routes[name].path }),
  );

  expect(unhandled).toEqual([]);
});

test('a handler without @Endpoint is refused', async () => {
  const context = {
    getType: () => 'http',
    getClass: () => class ExampleController {},
    getHandler: () => function getExample() {},
  } as unknown as ExecutionContext;

  await expect(
    new AccessGuard(server.app.get(SessionsService)).canActivate(context),
  ).rejects.toThrow('ExampleController.getExample declares no access');
});

test.for(routeNames.filter((name) => routes[name].access !== 'public'))(
  '%s refuses a signed-out caller',
  async (name) => {
    expect((await server.api.sendRequest(name)).status).toBe(401);
  },
);

test.for(routeNames.filter((name) => routes[name].access === 'instructor'))(
  '%s refuses a learner',
  async (name) => {
    const { api } = await server.createLearner();

    expect((await api.sendRequest(name)).status).toBe(403);
  },
);

test.for(routeNames.filter((name) => routes[name].access === 'learner'))(
  '%s refuses an instructor',
  async (name) => {
    const { api } = await server.createInstructor();

    expect((await api.sendRequest(name)).status).toBe(403);
  },
);
