import { HOUR_MS } from '@kerbside/core';

import { ApiClient } from './api-client';
import { getErrorMessage } from './api-error';
import { getServerNow } from './server-clock';

const fetchMock = jest.fn();
const onUnauthenticated = jest.fn();
const onRequestFailure = jest.fn();

function createClient(getToken: () => string | null = () => 'token-1') {
  return new ApiClient({
    baseUrl: 'https://api.test/',
    getToken,
    onUnauthenticated,
    onRequestFailure,
  });
}

function mockResponse(status: number, body: unknown, headers?: Record<string, string>) {
  fetchMock.mockResolvedValue(new Response(JSON.stringify(body), { status, headers }));
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  globalThis.fetch = fetchMock;
});

test('sends the method, path, token, idempotency key and JSON body of a route', async () => {
  mockResponse(200, {});
  await createClient().callRoute(
    'cancelBooking',
    { params: { id: 'b1' }, body: { reason: 'Ill' } },
    'key-1',
  );
  expect(fetchMock).toHaveBeenCalledWith(
    'https://api.test/bookings/b1/cancel',
    expect.objectContaining({
      method: 'POST',
      body: '{"reason":"Ill"}',
      headers: {
        authorization: 'Bearer token-1',
        'content-type': 'application/json',
        'idempotency-key': 'key-1',
      },
    }),
  );
});

test('declares no content type for a call without a body', async () => {
  mockResponse(204, undefined);
  await createClient().callRoute('signOut', {});
  expect(fetchMock.mock.lastCall[1].headers).toEqual({ authorization: 'Bearer token-1' });
});

test('rejects with the code, message and field of a refusal', async () => {
  const refusal = { code: 'email_taken', message: 'Email already registered', field: 'email' };
  mockResponse(409, refusal);
  await expect(createClient().callRoute('getMe', {})).rejects.toMatchObject(refusal);
});

test('reports a 401 with the token that was sent, not the current one', async () => {
  let token = 'old-token';
  mockResponse(401, { code: 'unauthenticated', message: 'Please sign in' });
  const call = createClient(() => token).callRoute('getMe', {});
  token = 'new-token';
  await expect(call).rejects.toMatchObject({ code: 'unauthenticated' });
  expect(onUnauthenticated.mock.calls).toEqual([['old-token']]);
});

test('reports a network failure without ending the session', async () => {
  fetchMock.mockRejectedValue(new TypeError('Network request failed'));
  await expect(createClient().callRoute('getMe', {})).rejects.toMatchObject({
    kind: 'unreachable',
  });
  expect(onRequestFailure).toHaveBeenCalledTimes(1);
  expect(onUnauthenticated).not.toHaveBeenCalled();
});

test.each([502, 503, 504])('treats status %i as unreachable', async (status) => {
  mockResponse(status, {});
  await expect(createClient().callRoute('getMe', {})).rejects.toMatchObject({
    kind: 'unreachable',
  });
});

test.each([
  [500, '{"code":"internal","message":"relation does not exist"}'],
  [404, '<html>Not found</html>'],
  [200, '<html>Sign in to the Wi-Fi</html>'],
])('shows a general sentence for status %i with the body %s', async (status, body) => {
  fetchMock.mockResolvedValue(new Response(body, { status }));
  const message = await createClient().callRoute('getMe', {}).catch(getErrorMessage);
  expect(message).toBe('Something went wrong. Try again in a moment.');
});

test('aborts a call that has no response after 15 seconds', async () => {
  fetchMock.mockImplementation(
    (_url, { signal }) =>
      new Promise((_resolve, reject) => signal.addEventListener('abort', reject)),
  );
  const call = createClient().callRoute('getMe', {});
  jest.advanceTimersByTime(15_000);
  await expect(call).rejects.toMatchObject({ kind: 'timeout' });
});

test('adopts the server time of a response', async () => {
  const serverTime = Date.now() - 5 * HOUR_MS;
  mockResponse(200, {}, { 'x-server-time': String(serverTime) });
  await createClient().callRoute('getMe', {});
  jest.advanceTimersByTime(2000);
  expect(getServerNow()).toBe(serverTime + 2000);
});
