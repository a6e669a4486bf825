import { createMemoryStorage } from '../../test/screens/support/memory-storage';
import { deleteOfflineCache, MAX_CACHE_LENGTH, openOfflineCache } from './offline-cache';
import { createQueryClient } from './query-client';

const WRITE_DELAY_MS = 5000;
const DASHBOARD_KEY = ['getDashboard', {}];

let storage: ReturnType<typeof createMemoryStorage>;

async function launchApp(token = 'token-1') {
  const queryClient = createQueryClient();
  const closeCache = await openOfflineCache(queryClient, storage, token);
  return { queryClient, closeCache };
}

async function relaunchApp(token?: string) {
  await jest.advanceTimersByTimeAsync(WRITE_DELAY_MS);
  return (await launchApp(token)).queryClient;
}

beforeEach(() => {
  jest.useFakeTimers();
  storage = createMemoryStorage();
});

test('restores data after a cold start, marked for refetching', async () => {
  const { queryClient } = await launchApp();
  queryClient.setQueryData(DASHBOARD_KEY, 'dashboard');
  const restoredClient = await relaunchApp();
  expect(restoredClient.getQueryState(DASHBOARD_KEY)).toMatchObject({
    data: 'dashboard',
    isInvalidated: true,
  });
});

test('keeps data whose latest refetch failed', async () => {
  const { queryClient } = await launchApp();
  queryClient.setQueryData(DASHBOARD_KEY, 'dashboard');
  const queryFn = () => Promise.reject(new Error('unreachable'));
  await queryClient.prefetchQuery({ queryKey: DASHBOARD_KEY, queryFn, staleTime: 0 });
  const restoredClient = await relaunchApp();
  expect(restoredClient.getQueryState(DASHBOARD_KEY)).toMatchObject({
    data: 'dashboard',
    status: 'success',
    error: null,
  });
});

test('deletes, and never restores, the data of another token', async () => {
  const { queryClient } = await launchApp('token-1');
  queryClient.setQueryData(DASHBOARD_KEY, 'dashboard');
  const restoredClient = await relaunchApp('token-2');
  expect(restoredClient.getQueryData(DASHBOARD_KEY)).toBeUndefined();
  expect(storage.items.size).toBe(0);
});

test('does not store the token', async () => {
  const { queryClient } = await launchApp('secret-token');
  queryClient.setQueryData(DASHBOARD_KEY, 'dashboard');
  await jest.advanceTimersByTimeAsync(WRITE_DELAY_MS);
  expect([...storage.items.values()]).toEqual([expect.not.stringContaining('secret-token')]);
});

test('does not store routes that are not listed', async () => {
  const { queryClient } = await launchApp();
  queryClient.setQueryData(['getDeletionPreview', {}], 'preview');
  const restoredClient = await relaunchApp();
  expect(restoredClient.getQueryCache().getAll()).toEqual([]);
});

test('evicts the oldest browsed records, and not account data, to stay within the bound', async () => {
  const { queryClient } = await launchApp();
  queryClient.setQueryData(DASHBOARD_KEY, 'dashboard');
  for (const id of ['first', 'second', 'third']) {
    jest.advanceTimersByTime(1);
    queryClient.setQueryData(['getInstructor', id], 'x'.repeat(MAX_CACHE_LENGTH * 0.4));
  }
  const restoredClient = await relaunchApp();
  expect(
    restoredClient
      .getQueryCache()
      .getAll()
      .map((query) => query.queryKey),
  ).toEqual([DASHBOARD_KEY, ['getInstructor', 'third'], ['getInstructor', 'second']]);
});

test('drops a throttled write that falls due after the cache was deleted', async () => {
  const { queryClient, closeCache } = await launchApp();
  queryClient.setQueryData(DASHBOARD_KEY, 'first version');
  queryClient.setQueryData(DASHBOARD_KEY, 'second version');
  closeCache();
  await deleteOfflineCache(storage);
  await jest.advanceTimersByTimeAsync(WRITE_DELAY_MS);
  expect(storage.items.size).toBe(0);
});
