import { addDays, type DiaryWeek, type LondonDate, type SavedBlock } from '@kerbside/core';
import { useQueries, type UseQueryResult } from '@tanstack/react-query';

import { useApi } from './api-context';
import { createQueryOptions } from './query-options';
import { useApiQuery } from './use-api-query';

/** Also keeps the adjacent weeks up to date, so that paging shows them without a request. */
export function useDiaryWeek(weekStart: LondonDate): UseQueryResult<DiaryWeek> {
  const api = useApi();
  const week = useApiQuery('getDiary', { query: { weekStart } });
  useQueries({
    queries: [7, -7].map((dayOffset) => ({
      ...createQueryOptions(api, 'getDiary', {
        query: { weekStart: addDays(weekStart, dayOffset) },
      }),
      notifyOnChangeProps: [],
    })),
  });
  return week;
}

export function useBlock(id: string): UseQueryResult<SavedBlock> {
  return useApiQuery('getBlock', { params: { id } });
}
