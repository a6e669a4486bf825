import { notifyManager, useQueryClient, type QueryCache } from '@tanstack/react-query';
import { useCallback, useSyncExternalStore } from 'react';

import type { Unsubscribe } from '@/device/device-parts';

/** One entry per mounted hook, so a hash can occur more than once. */
const visibleQueries = new Set<{ queryHash: string }>();
const listeners = new Set<() => void>();

function notifyListeners(): void {
  listeners.forEach((listener) => listener());
}

export function registerVisibleQuery(queryHash: string): Unsubscribe {
  const entry = { queryHash };
  visibleQueries.add(entry);
  notifyListeners();
  return () => {
    visibleQueries.delete(entry);
    notifyListeners();
  };
}

function getOldestFetchTime(cache: QueryCache): number | null {
  const fetchTimes = [...visibleQueries]
    .map(({ queryHash }) => cache.get(queryHash)?.state.dataUpdatedAt ?? 0)
    .filter((fetchTime) => fetchTime > 0);
  return fetchTimes.length > 0 ? Math.min(...fetchTimes) : null;
}

/** When the focused screen's oldest data was fetched, by the phone's clock; null without data. */
export function useVisibleDataFetchTime(): number | null {
  const cache = useQueryClient().getQueryCache();
  const subscribeToFetchTimes = useCallback(
    (listener: () => void) => {
      listeners.add(listener);
      // The cache also notifies during a render; batchCalls defers the listener until after it.
      const unsubscribeFromCache = cache.subscribe(notifyManager.batchCalls(listener));
      return () => {
        listeners.delete(listener);
        unsubscribeFromCache();
      };
    },
    [cache],
  );
  return useSyncExternalStore(subscribeToFetchTimes, () => getOldestFetchTime(cache));
}
