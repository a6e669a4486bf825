import type { Page, RouteInput, RouteName, RouteResponse } from '@kerbside/core';
import {
  useInfiniteQuery,
  useQuery,
  type QueryKey,
  type SkipToken,
  type UseInfiniteQueryOptions,
  type UseInfiniteQueryResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useApi } from './api-context';
import {
  createListOptions,
  createQueryOptions,
  flattenPages,
  type Cursor,
  type ListItem,
  type ListRouteName,
} from './query-options';
import { useQueryFocus } from './use-query-focus';

type SharedOption = 'enabled' | 'placeholderData' | 'staleTime' | 'refetchInterval';

/** Pass `skipToken` as `input` until the input is known. */
export function useApiQuery<Name extends RouteName, Data = RouteResponse<Name>>(
  name: Name,
  input: RouteInput<Name> | SkipToken,
  options?: Pick<UseQueryOptions<RouteResponse<Name>, Error, Data>, SharedOption | 'select'>,
): UseQueryResult<Data> {
  const queryOptions = createQueryOptions(useApi(), name, input);
  const query = useQuery({ ...queryOptions, ...options });
  useQueryFocus(queryOptions.queryKey);
  return query;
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
  const list = useInfiniteQuery({
    ...listOptions,
    ...options,
    select: flattenPages<ListItem<Name>>,
  });
  useQueryFocus(listOptions.queryKey);
  return list;
}

/** For a list's `onEndReached`. Does nothing on the last page, or while a fetch is running. */
export function loadNextPage(list: UseInfiniteQueryResult): void {
  if (list.hasNextPage && !list.isFetching) void list.fetchNextPage();
}
