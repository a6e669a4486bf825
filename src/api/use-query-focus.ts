import { hashKey, useQueryClient, type QueryKey } from '@tanstack/react-query';
import { useNavigation } from 'expo-router';
import { useEffect } from 'react';

import type { Unsubscribe } from '@/device/device-parts';

import { registerVisibleQuery } from './data-age';

/**
 * While its screen has focus, a query counts as visible; on gaining focus it refetches if stale.
 * `useFocusEffect` sets state on mount, which would render every screen twice before it appears.
 */
export function useQueryFocus(queryKey: QueryKey): void {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const queryHash = hashKey(queryKey);

  useEffect(() => {
    let unregisterQuery: Unsubscribe | undefined;

    function handleFocus(): void {
      // A new screen is already focused on mount, and then gets a focus event as well.
      if (unregisterQuery) return;
      unregisterQuery = registerVisibleQuery(queryHash);
      void queryClient.refetchQueries({
        stale: true,
        fetchStatus: 'idle',
        predicate: (query) => query.queryHash === queryHash,
      });
    }

    function handleBlur(): void {
      unregisterQuery?.();
      unregisterQuery = undefined;
    }

    if (navigation.isFocused()) handleFocus();
    const removeFocusListener = navigation.addListener('focus', handleFocus);
    const removeBlurListener = navigation.addListener('blur', handleBlur);
    return () => {
      removeFocusListener();
      removeBlurListener();
      handleBlur();
    };
  }, [navigation, queryClient, queryHash]);
}
