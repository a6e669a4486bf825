import { routes } from '@kerbside/core';
import { expect, test } from 'vitest';
import { useTestServer } from '../../test/use-test-server.ts';

const server = useTestServer();

async function postRawBody(path: string, body: string, headers: Record<string, string> = {}) {
  const response = await fetch(server.url + path, {
    method: 'POST',
    body,
    headers: { 'content-type': 'application/json', ...headers },
  });
  return { status: response.status, body: response.ok ? undefined : await response.json() };
}

test.for(['/health', '/me', '/missing', `/uploads/photos/${'a'.repeat(500)}`])(
  'response %# carries the server time and the CORS headers',
  async (path) => {
    const response = await fetch(server.url + path, { headers: { origin: 'https://app.example' } });

    expect(Object.fromEntries(response.headers)).toMatchObject({
      'x-server-time': String(server.clock.now()),
      'access-control-allow-origin': '*',
      'access-control-expose-headers': expect.stringContaining('x-server-time'),
    });
  },
);

test('API responses are neither cached nor sniffed', async () => {
  const { headers } = await server.api.sendRequest('getHealth');

  expect(Object.fromEntries(headers)).toMatchObject({
    'cache-control': 'no-store',
    'x-content-type-options': 'nosniff',
  });
});

test('a preflight allows the methods and headers of the app, and is cached', async () => {
  const response = await fetch(`${server.url}/me`, {
    method: 'OPTIONS',
    headers: {
      origin: 'https://app.example',
      'access-control-request-method': 'PATCH',
      'access-control-request-headers': 'authorization,idempotency-key',
    },
  });

  expect(Object.fromEntries(response.headers)).toMatchObject({
    'access-control-allow-methods': expect.stringContaining('PATCH'),
    'access-control-allow-headers': 'authorization,idempotency-key',
    'access-control-max-age': '86400',
  });
});

test('a URL that cannot be decoded gets a refusal with the server time', async () => {
  const response = await fetch(`${server.url}/uploads/photos/%E0%A4%A`);

  expect(await response.json()).toMatchObject({ code: 'invalid_input' });
  expect(response.headers.get('x-server-time')).toBe(String(server.clock.now()));
});

test('an unknown path gets a 404 refusal', async () => {
  expect(await postRawBody('/missing', '{}')).toEqual({
    status: 404,
    body: { code: 'not_found', message: 'We could not find that' },
  });
});

test.for([
  ['truncated JSON', '{"email":'],
  ['null', 'null'],
  ['an array', '[]'],
  ['a __proto__ key', '{"__proto__":{"role":"instructor"}}'],
  ['deep nesting', `{"email":${'['.repeat(30_000)}${']'.repeat(30_000)}}`],
  ['a NUL byte', '{"email":"a\\u0000@example.com","password":"12345678"}'],
] as const)('a body with %s gets a 400', async ([, body]) => {
  expect(await postRawBody(routes.signIn.path, body)).toMatchObject({
    status: 400,
    body: { code: 'invalid_input' },
  });
});

test('an oversize body is refused with the limit', async () => {
  const response = await postRawBody(routes.signIn.path, JSON.stringify('x'.repeat(70_000)));

  expect(response).toEqual({
    status: 413,
    body: { code: 'too_large', message: 'The request is over 64 KB' },
  });
});

test('an unsupported content type gets a 415', async () => {
  const response = await postRawBody(routes.signIn.path, '<a/>', {
    'content-type': 'application/xml',
  });

  expect(response).toMatchObject({ status: 415, body: { code: 'unsupported_media' } });
});

test('an empty JSON body counts as no body', async () => {
  const { token } = await server.createLearner();

  const response = await postRawBody(routes.signOut.path, '', { authorization: `Bearer ${token}` });

  expect(response.status).toBe(204);
});

test('the request log holds the route pattern and not the URL', async () => {
  const id = '0b0e5c5e-6f0c-4a4e-9d57-3c1f1d6a7b10';

  await server.api.sendRequest('openBooking', { params: { id }, query: { postcode: 'LS63HN' } });

  await expect.poll(() => server.logLines.join()).toContain('"route":"/open/bookings/:id"');
  expect(server.logLines.join()).not.toMatch(new RegExp(`${id}|LS63HN`));
});
