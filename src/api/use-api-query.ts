import type { Page, RouteInput, RouteName, RouteResponse } from '@kerbside/core';
import {
  hashKey,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type QueryKey,
  type SkipToken,
  type UseInfiniteQueryOptions,
  type UseInfiniteQueryResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { useApi } from './api-context';
import { registerVisibleQuery } from './data-age';
import {
  createListOptions,
  createQueryOptions,
  flattenPages,
  type Cursor,
  type ListItem,
  type ListRouteName,
} from './query-options';

type SharedOption = 'enabled' | 'placeholderData' | 'staleTime' | 'refetchInterval';

/** While its screen has focus, a query counts as visible; on gaining focus it refetches if stale. */
function useScreenFocus(queryKey: QueryKey): void {
  const queryClient = useQueryClient();
  const queryHash = hashKey(queryKey);

  useFocusEffect(
    useCallback(() => {
      void queryClient.refetchQueries({
        stale: true,
        fetchStatus: 'idle',
        predicate: (query) => query.queryHash === queryHash,
      });
      return registerVisibleQuery(queryHash);
    }, [queryClient, queryHash]),
  );
}

/** Pass `skipToken` as `input` until the input is known. */
export function useApiQuery<Name extends RouteName, Data = RouteResponse<Name>>(
  name: Name,
  input: RouteInput<Name> | SkipToken,
  options?: Pick<UseQueryOptions<RouteResponse<Name>, Error, Data>, SharedOption | 'select'>,
): UseQueryResult<Data> {
  const queryOptions = createQueryOptions(useApi(), name, input);
  useScreenFocus(queryOptions.queryKey);
  return useQuery({ ...queryOptions, ...options });
}

/** A list paged by cursor. `data` holds the items of every loaded page. */
export function useApiList<Name extends ListRouteName>(
  name: Name,
  input: (RouteInput<Name> & { query: object }) | SkipToken,
  options?: Pick<
    UseInfiniteQueryOptions<Page<ListItem<Name>>, Error, ListItem<Name>[], QueryKey, Cursor>,
    SharedOption
  >,
): UseInfiniteQueryResult<ListItem<Name>[]> {
  const listOptions = createListOptions(useApi(), name, input);
  useScreenFocus(listOptions.queryKey);
  return useInfiniteQuery({ ...listOptions, ...options, select: flattenPages<ListItem<Name>> });
}

/** For a list's `onEndReached`. Does nothing on the last page, or while a fetch is running. */
export function loadNextPage(list: UseInfiniteQueryResult): void {
  if (list.hasNextPage && !list.isFetching) void list.fetchNextPage();
}
