import { randomUUID } from 'node:crypto';
import { ROLES, type Role, type RouteName } from '@kerbside/core';
import { describe, expect, test } from 'vitest';
import { useTestServer } from '../../server/test/use-test-server.ts';
import {
  createRouteScenario,
  listAllowedRoles,
  ROUTES,
  type RouteScenario,
} from './support/route-scenario.ts';
import { getOwnerRole, VALID_INPUTS } from './support/valid-inputs.ts';

const server = useTestServer();

/** Their path names a record that any signed-in user may use. Every other path id is private. */
const SHARED_RECORD_ROUTES: RouteName[] = [
  'lookUpPostcode',
  'getInstructor',
  'listSlots',
  'listReviews',
  'reportReview',
];

const createOtherUser = (role: Role) =>
  role === 'learner' ? server.createLearner() : server.createInstructor();

async function prepareCall(name: RouteName) {
  const scenario = await createRouteScenario(server);
  return { scenario, input: await VALID_INPUTS[name](scenario) };
}

/** Returns every row of every table that holds the id of either party. */
async function listPartyRows({ learner, instructor }: RouteScenario) {
  const tables = await server.query("SELECT tablename FROM pg_tables WHERE schemaname = 'public'");
  const selects = tables.map(
    ({ tablename }) => `SELECT ${tablename}::text AS content FROM ${tablename}`,
  );
  return server.query(
    `SELECT content FROM (${selects.join(' UNION ALL ')}) AS all_rows
     WHERE strpos(content, $1) > 0 OR strpos(content, $2) > 0 ORDER BY content`,
    [learner.id, instructor.id],
  );
}

test('only the expected routes are public', () => {
  const publicNames = ROUTES.filter(({ access }) => access === 'public').map(({ name }) => name);

  expect(publicNames.toSorted()).toEqual([
    'getBadgeImageForReview',
    'getHealth',
    'getPhoto',
    'openApp',
    'openBooking',
    'requestCode',
    'signIn',
    'signUp',
    'verifyCode',
  ]);
});

describe.for(ROUTES)('$name', (route) => {
  const { name } = route;
  const allowedRoles = listAllowedRoles(route);

  test('succeeds for its owner', async () => {
    const { scenario, input } = await prepareCall(name);
    const { api } = route.access === 'public' ? server : scenario[getOwnerRole(name)];

    const { status, body } = await api.sendRequest(name, input);

    expect(status, body?.message).toBeLessThan(300);
  });

  if (route.access === 'public') return;

  test('responds 401 without a token', async () => {
    const { input } = await prepareCall(name);

    expect((await server.api.sendRequest(name, input)).status).toBe(401);
  });

  test.for(ROLES.filter((role) => !allowedRoles.includes(role)))(
    'responds 403 to the %s',
    async (role) => {
      const { scenario, input } = await prepareCall(name);

      expect((await scenario[role].api.sendRequest(name, input)).status).toBe(403);
    },
  );

  if (route.params && !SHARED_RECORD_ROUTES.includes(name)) {
    test.for(allowedRoles)('responds to another %s as for a missing record', async (role) => {
      const { input } = await prepareCall(name);
      const { api } = await createOtherUser(role);
      const missing = await api.sendRequest(name, { ...input, params: { id: randomUUID() } });

      expect(await api.sendRequest(name, input)).toMatchObject({ status: 404, body: missing.body });
    });
  }

  if (route.method !== 'GET') {
    test("changes none of the owner's rows when another user calls it", async () => {
      const { scenario, input } = await prepareCall(name);
      const otherUser = await createOtherUser(getOwnerRole(name));
      const rowsBefore = await listPartyRows(scenario);

      await otherUser.api.sendRequest(name, input);

      expect(await listPartyRows(scenario)).toEqual(rowsBefore);
    });
  }
});
