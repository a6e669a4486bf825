import type { RouteName } from '@kerbside/core';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { DehydratedState, QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
  type PersistedClient,
} from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';
import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';

import type { KeyValueStorage } from '@/device/device-parts';

import { CACHE_LIFETIME_MS } from './query-client';
import { isQueryOf, sortByFetchTime } from './query-options';

const STORAGE_KEY = 'kerbside.cache';

/** In characters. Android cannot read back an AsyncStorage value of more than 2 MB. */
export const MAX_CACHE_LENGTH = 1_000_000;

/** The person's own records, which browsing must never evict. */
const ACCOUNT_ROUTES: RouteName[] = [
  'getMe',
  'getInstructorProfile',
  'getDashboard',
  'listBookings',
  'listPackages',
  'listPlaces',
  'getProgress',
];

/** One entry per input, of which the most recently fetched are kept. */
const BROWSED_ROUTES: RouteName[] = [
  'getBooking',
  'getDiary',
  'listStudents',
  'getStudent',
  'searchInstructors',
  'getInstructor',
  'listSlots',
  'listReviews',
];

type StoredQuery = DehydratedState['queries'][number];

/** A failed refetch leaves the data intact, and its error must not outlive the launch. */
function clearError(query: StoredQuery): StoredQuery {
  return {
    ...query,
    state: { ...query.state, status: 'success', error: null, fetchFailureReason: null },
  };
}

function selectQueries(queries: StoredQuery[]): StoredQuery[] {
  const newestFirst = sortByFetchTime(queries).map(clearError);
  const candidates = [
    ...newestFirst.filter((query) => isQueryOf(ACCOUNT_ROUTES, query)),
    ...newestFirst.filter((query) => isQueryOf(BROWSED_ROUTES, query)),
  ];

  const selected: StoredQuery[] = [];
  let remainingLength = MAX_CACHE_LENGTH;
  for (const query of candidates) {
    const { length } = JSON.stringify(query);
    if (length > remainingLength) continue;
    selected.push(query);
    remainingLength -= length;
  }
  return selected;
}

function serializeClient(client: PersistedClient): string {
  const queries = selectQueries(client.clientState.queries);
  return JSON.stringify({ ...client, clientState: { queries, mutations: [] } });
}

/**
 * Restores the data stored under `token`, discards any other, and stores each later change.
 * Resolves to the function that stops storing.
 */
export async function openOfflineCache(
  queryClient: QueryClient,
  storage: KeyValueStorage,
  token: string,
): Promise<() => void> {
  let isOpen = true;
  const persister = createAsyncStoragePersister({
    key: STORAGE_KEY,
    serialize: serializeClient,
    storage: {
      getItem: (key) => storage.getItem(key),
      removeItem: (key) => storage.removeItem(key),
      // Writes are throttled, so one can run after sign-out.
      setItem: (key, value) => isOpen && storage.setItem(key, value),
    },
  });
  const tokenHash = await digestStringAsync(CryptoDigestAlgorithm.SHA256, token);
  const options = {
    queryClient,
    persister,
    buster: `${Constants.expoConfig?.version}:${tokenHash}`,
  };

  // Rejects after deleting an unreadable cache, and the app then starts with an empty one.
  await persistQueryClientRestore({ ...options, maxAge: CACHE_LIFETIME_MS }).catch(() => undefined);
  // Events were missed while the app was closed, however briefly.
  await queryClient.invalidateQueries({ refetchType: 'none' });

  const unsubscribe = persistQueryClientSubscribe({
    ...options,
    dehydrateOptions: { shouldDehydrateQuery: (query) => query.state.data !== undefined },
  });
  return () => {
    isOpen = false;
    unsubscribe();
  };
}

export function deleteOfflineCache(storage: KeyValueStorage): Promise<void> {
  return storage.removeItem(STORAGE_KEY);
}
