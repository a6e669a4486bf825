import { Refusal } from '@kerbside/core';
import { onlineManager, QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import type { PropsWithChildren } from 'react';

import { ApiClient } from './api-client';
import { ApiContext } from './api-context';
import { RequestFailure } from './api-error';
import { createQueryClient } from './query-client';
import { getQueryKey } from './query-options';
import { useApiMutation } from './use-api-mutation';

const body = {
  instructorId: 'instructor-1',
  placeId: 'place-1',
  startAt: '2027-03-02T10:00:00.000Z',
  durationMin: 60,
  expectedPricePence: 4000,
} as const;

function renderCreateBooking() {
  const queryClient = createQueryClient();
  const api = new ApiClient({
    baseUrl: 'https://api.test',
    getToken: () => 'token',
    onUnauthenticated: jest.fn(),
    onRequestFailure: jest.fn(),
  });
  const callRoute = jest.spyOn(api, 'callRoute');
  const wrapper = ({ children }: PropsWithChildren) => (
    <ApiContext value={api}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </ApiContext>
  );
  const { result } = renderHook(() => useApiMutation('createBooking'), { wrapper });

  return {
    queryClient,
    callRoute,
    result,
    countDistinctKeys: () => new Set(callRoute.mock.calls.map((call) => call[2])).size,
    requestLesson: (startAt: string = body.startAt) =>
      act(async () => {
        result.current.mutate({ body: { ...body, startAt } });
        await jest.advanceTimersByTimeAsync(10_000);
      }),
  };
}

beforeEach(() => {
  jest.useFakeTimers();
  onlineManager.setOnline(true);
});

test('automatic and manual retries of a lost response share one idempotency key', async () => {
  const { callRoute, requestLesson, countDistinctKeys } = renderCreateBooking();
  callRoute.mockRejectedValue(new RequestFailure('unreachable'));
  await requestLesson();
  await requestLesson();
  expect(callRoute).toHaveBeenCalledTimes(6);
  expect(countDistinctKeys()).toBe(1);
});

test('a different input gets a different idempotency key', async () => {
  const { callRoute, requestLesson, countDistinctKeys } = renderCreateBooking();
  callRoute.mockRejectedValue(new RequestFailure('unreachable'));
  await requestLesson();
  await requestLesson('2027-03-03T10:00:00.000Z');
  expect(countDistinctKeys()).toBe(2);
});

test('the same input gets a new idempotency key after a refusal', async () => {
  const { callRoute, requestLesson, countDistinctKeys } = renderCreateBooking();
  callRoute.mockRejectedValue(new Refusal('slot_unavailable', 'Slot no longer free'));
  await requestLesson();
  await requestLesson();
  expect(callRoute).toHaveBeenCalledTimes(2);
  expect(countDistinctKeys()).toBe(2);
});

test('a refusal invalidates the cached slots', async () => {
  const { callRoute, requestLesson, queryClient } = renderCreateBooking();
  const slotsKey = getQueryKey('listSlots', { params: { id: body.instructorId }, query: {} });
  queryClient.setQueryData(slotsKey, { starts: [body.startAt] });
  callRoute.mockRejectedValue(new Refusal('slot_unavailable', 'Slot no longer free'));
  await requestLesson();
  expect(queryClient.getQueryState(slotsKey)?.isInvalidated).toBe(true);
});

test('a mutation fails while offline instead of being queued', async () => {
  const { callRoute, requestLesson, result } = renderCreateBooking();
  onlineManager.setOnline(false);
  callRoute.mockRejectedValue(new RequestFailure('unreachable'));
  await requestLesson();
  expect(result.current.status).toBe('error');
});
