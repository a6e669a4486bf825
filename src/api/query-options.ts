import type { Page, RouteInput, RouteName, RouteResponse } from '@kerbside/core';
import {
  skipToken,
  type DataTag,
  type InfiniteData,
  type QueryKey,
  type SkipToken,
} from '@tanstack/react-query';

import type { ApiClient } from './api-client';

export type ListRouteName = {
  [Name in RouteName]: RouteResponse<Name> extends Page<unknown> ? Name : never;
}[RouteName];

export type ListItem<Name extends ListRouteName> =
  RouteResponse<Name> extends Page<infer Item> ? Item : never;

export type ListData<Name extends ListRouteName> = InfiniteData<Page<ListItem<Name>>, Cursor>;

export type Cursor = string | null;

interface QueryOptions<Data> {
  queryKey: QueryKey;
  queryFn: (() => Promise<Data>) | SkipToken;
}

interface ListOptions<Item> {
  queryKey: QueryKey;
  queryFn: ((context: { pageParam: Cursor }) => Promise<Page<Item>>) | SkipToken;
  initialPageParam: Cursor;
  getNextPageParam: (page: Page<Item>) => Cursor;
}

/** The tag gives `getQueryData` and `setQueryData` the route's response type. */
export function getQueryKey<Name extends RouteName>(
  name: Name,
  input: RouteInput<Name>,
): DataTag<QueryKey, RouteResponse<Name>> {
  const queryKey: QueryKey = [name, input];
  return queryKey as DataTag<QueryKey, RouteResponse<Name>>;
}

export function getListKey<Name extends ListRouteName>(
  name: Name,
  input: RouteInput<Name>,
): DataTag<QueryKey, ListData<Name>> {
  const queryKey: QueryKey = [name, input, 'pages'];
  return queryKey as DataTag<QueryKey, ListData<Name>>;
}

export function isQueryOf(names: readonly RouteName[], query: { queryKey: QueryKey }): boolean {
  return names.some((name) => name === query.queryKey[0]);
}

export function selectItems<Item>(page: Page<Item>): Item[] {
  return page.items;
}

export function flattenPages<Item>(data: InfiniteData<Page<Item>>): Item[] {
  return data.pages.flatMap(selectItems);
}

/** Returns a copy of `queries` with the most recently fetched first. */
export function sortByFetchTime<Query extends { state: { dataUpdatedAt: number } }>(
  queries: readonly Query[],
): Query[] {
  return [...queries].sort(
    (first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt,
  );
}

export function createQueryOptions<Name extends RouteName>(
  api: ApiClient,
  name: Name,
  input: RouteInput<Name> | SkipToken,
): QueryOptions<RouteResponse<Name>> {
  if (input === skipToken) return { queryKey: ['skipped', name], queryFn: skipToken };
  return { queryKey: getQueryKey(name, input), queryFn: () => api.callRoute(name, input) };
}

export function createListOptions<Name extends ListRouteName>(
  api: ApiClient,
  name: Name,
  input: (RouteInput<Name> & { query: object }) | SkipToken,
): ListOptions<ListItem<Name>> {
  const paging = {
    initialPageParam: null,
    getNextPageParam: (page: Page<unknown>): Cursor => page.nextCursor,
  };
  if (input === skipToken)
    return { ...paging, queryKey: ['skipped', name, 'pages'], queryFn: skipToken };

  return {
    ...paging,
    queryKey: getListKey(name, input),
    queryFn: async ({ pageParam }) => {
      const query = { ...input.query, cursor: pageParam ?? undefined };
      return (await api.callRoute(name, { ...input, query })) as Page<ListItem<Name>>;
    },
  };
}
