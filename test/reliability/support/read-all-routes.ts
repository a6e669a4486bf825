import type { Role } from '@kerbside/core';
import { listAllowedRoles, ROUTES, type RouteScenario } from './route-scenario.ts';
import { VALID_INPUTS } from './valid-inputs.ts';

const READ_ROUTES = ROUTES.filter(
  ({ method, params, path }) => method === 'GET' && (!params || path.startsWith('/instructors/')),
);

/** Returns the body of every list and public record that a user with `role` can request. */
export async function readAllRoutes(
  scenario: RouteScenario,
  role: Role,
  api = scenario[role].api,
): Promise<unknown[]> {
  const bodies = [];
  for (const { name } of READ_ROUTES.filter((route) => listAllowedRoles(route).includes(role))) {
    bodies.push(await api.callRoute(name, (await VALID_INPUTS[name](scenario)) as never));
  }
  return bodies;
}
