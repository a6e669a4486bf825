import {
  BOOKING_HORIZON_DAYS,
  type LessonDuration,
  type PublicInstructor,
  type RouteResponse,
  type SearchQuery,
  type SearchResult,
} from '@kerbside/core';
import {
  keepPreviousData,
  skipToken,
  useQueryClient,
  type QueryClient,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { flattenPages, isQueryOf, sortByFetchTime, type ListData } from './query-options';
import { useApiList, useApiQuery } from './use-api-query';

/** Keeps the previous results on screen while a changed `query` loads. */
export function useInstructorSearch(
  query: SearchQuery | null,
): UseInfiniteQueryResult<SearchResult[]> {
  return useApiList('searchInstructors', query ? { query } : skipToken, {
    placeholderData: query ? keepPreviousData : undefined,
  });
}

export function useInstructor(id: string): UseQueryResult<PublicInstructor> {
  return useApiQuery('getInstructor', { params: { id } });
}

/** Returns the rows of each cached search, the most recently fetched first. */
function listCachedSearches(queryClient: QueryClient): SearchResult[][] {
  const queries = queryClient
    .getQueryCache()
    .findAll({ predicate: (query) => isQueryOf(['searchInstructors'], query) });
  return sortByFetchTime(queries)
    .map(({ queryKey }) => queryClient.getQueryData<ListData<'searchInstructors'>>(queryKey))
    .map((data) => (data ? flattenPages(data) : []));
}

/** Returns the latest cached search that found anyone. It does not subscribe to the cache. */
export function useLastSearchResults(): SearchResult[] {
  return listCachedSearches(useQueryClient()).find((results) => results.length > 0) ?? [];
}

/** Returns the instructor's latest cached search row. It does not subscribe to the cache. */
export function useCachedSearchResult(id: string): SearchResult | undefined {
  return listCachedSearches(useQueryClient())
    .flat()
    .find((result) => result.id === id);
}

interface SlotsRequest {
  instructorId: string;
  durationMin: LessonDuration;
  days?: number;
  /** Ignores this booking's own holds. */
  forBookingId?: string;
}

function selectStarts({ starts }: RouteResponse<'listSlots'>): string[] {
  return starts;
}

export function useSlots({
  instructorId,
  days = BOOKING_HORIZON_DAYS,
  ...query
}: SlotsRequest): UseQueryResult<string[]> {
  return useApiQuery(
    'listSlots',
    { params: { id: instructorId }, query: { ...query, days } },
    { select: selectStarts },
  );
}
