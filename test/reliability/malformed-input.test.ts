import { randomUUID } from 'node:crypto';
import {
  errorBodySchema,
  IDEMPOTENCY_KEY_HEADER,
  UNAUTHENTICATED_CLOSE_CODE,
  type RouteName,
} from '@kerbside/core';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { SocketClient } from '../../server/test/socket-client.ts';
import { useTestServer } from '../../server/test/use-test-server.ts';
import { listInputFields, replaceField } from './support/input-fields.ts';
import { createRouteScenario, ROUTES } from './support/route-scenario.ts';
import { getOwnerRole, VALID_INPUTS } from './support/valid-inputs.ts';

const server = useTestServer();

const SEED = 7;
const LONG_TEXT = 'x'.repeat(5_000);
const DEEP_ARRAY = JSON.parse('['.repeat(1_000) + ']'.repeat(1_000));
const encodeCursor = (sortKey: string) =>
  Buffer.from(`${randomUUID()}_${sortKey}`).toString('base64url');

/** No field accepts these. */
const INVALID_VALUES = {
  params: [LONG_TEXT],
  query: [LONG_TEXT, 'a\0b'],
  body: [LONG_TEXT, DEEP_ARRAY, 1e308],
};

const UNUSUAL_TEXTS = [
  '',
  'a\0b',
  '-1',
  '1e309',
  '1e-320',
  "%_\\'; --",
  '2030-02-30',
  '0000-00-00T00:00:00Z',
  '2099-12-31',
  '2099-12-31T23:59:59.999999-23:59',
  '2000-01-01T00:00:00+23:59',
  encodeCursor('-1e13_1e308'),
  encodeCursor('1e-320'),
  ...fc.sample(fc.string({ unit: 'binary' }), { seed: SEED, numRuns: 3 }),
];
/** Some fields accept some of these. */
const UNUSUAL_VALUES = {
  params: UNUSUAL_TEXTS,
  query: UNUSUAL_TEXTS,
  body: [
    ...UNUSUAL_TEXTS,
    '\ud800',
    null,
    true,
    -1,
    0.5,
    2 ** 31,
    [],
    { toString: 1 },
    ...fc.sample(fc.jsonValue(), { seed: SEED, numRuns: 3 }),
  ],
};

async function prepareCall(name: RouteName) {
  const scenario = await createRouteScenario(server);
  return { api: scenario[getOwnerRole(name)].api, input: await VALID_INPUTS[name](scenario) };
}

describe.for(ROUTES.filter((route) => listInputFields(route).length > 0))('$name', (route) => {
  const { name } = route;
  const fields = listInputFields(route);

  test('names the field that holds an invalid value', async () => {
    const { api, input } = await prepareCall(name);

    for (const field of fields) {
      for (const value of INVALID_VALUES[field.part]) {
        const { status, body } = await api.sendRequest(name, replaceField(input, field, value));

        expect({ status, field: body?.field }).toEqual({
          status: 400,
          field: expect.stringContaining(field.path.join('.')),
        });
      }
    }
  });

  test('never responds 5xx to an unusual value', async () => {
    const { api, input } = await prepareCall(name);

    for (const field of fields) {
      for (const value of UNUSUAL_VALUES[field.part]) {
        const { status } = await api.sendRequest(name, replaceField(input, field, value));

        expect.soft(status, `${field.path.join('.')} = ${JSON.stringify(value)}`).toBeLessThan(500);
      }
    }
  });

  if (!route.body) return;

  test('refuses a body that is not an object', async () => {
    const { api, input } = await prepareCall(name);

    for (const body of ['text', 1, DEEP_ARRAY]) {
      const response = await api.sendRequest(name, { ...input, body });

      expect(response).toMatchObject({ status: 400, body: expect.schemaMatching(errorBodySchema) });
    }
  });

  test('names the limit of an oversize body', async () => {
    const { api, input } = await prepareCall(name);

    const response = await api.sendRequest(name, { ...input, body: { note: 'x'.repeat(70_000) } });

    expect(response).toMatchObject({ status: 413, body: { message: 'The request is over 64 KB' } });
  });
});

test('an oversize idempotency key is refused by name', async () => {
  const { sendRequest } = await createRouteScenario(server);

  const response = await sendRequest({}, { [IDEMPOTENCY_KEY_HEADER]: LONG_TEXT });

  expect(response).toMatchObject({ status: 400, body: { field: IDEMPOTENCY_KEY_HEADER } });
});

describe('the socket', () => {
  test('closes on a token of any other type or content', async () => {
    for (const token of UNUSUAL_VALUES.body) {
      const client = await SocketClient.openSocket(server.url);

      client.sendToken(token);

      expect(await client.closed).toBe(UNAUTHENTICATED_CLOSE_CODE);
    }
  });

  test('still authenticates and receives events after generated frames', async () => {
    const { instructor, requestLesson } = await createRouteScenario(server);
    const eventName = fc.oneof(
      fc.constantFrom('__proto__', 'constructor', 'close', 'error', 'ready'),
      fc.jsonValue({ maxDepth: 1 }),
    );
    const frame = fc.oneof(
      fc.uint8Array(),
      fc.string({ unit: 'binary' }),
      fc.json({ maxDepth: 1 }),
      fc.record({ event: eventName, data: fc.string() }).map((value) => JSON.stringify(value)),
    );
    const client = await SocketClient.openSocket(server.url);

    for (const content of fc.sample(frame, { seed: SEED, numRuns: 300 }))
      client.socket.send(content);
    client.sendToken(instructor.token);
    await client.waitForEvent('ready');
    const { id } = await requestLesson();

    expect(await client.waitForEvent('request.created')).toMatchObject({ bookingId: id });
  });
});
