import type { Progress, Student, StudentDetail } from '@kerbside/core';
import {
  skipToken,
  useQueryClient,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { getQueryKey } from './query-options';
import { useApiMutation, type ApiMutation } from './use-api-mutation';
import { useApiList, useApiQuery } from './use-api-query';

export function useProgress(): UseQueryResult<Progress> {
  return useApiQuery('getProgress', {});
}

export function useStudents(searchText?: string): UseInfiniteQueryResult<Student[]> {
  return useApiList('listStudents', { query: { q: searchText || undefined } });
}

export function useStudent(id: string | undefined): UseQueryResult<StudentDetail> {
  return useApiQuery('getStudent', id ? { params: { id } } : skipToken);
}

export function useRecordProgress(): ApiMutation<'recordProgress'> {
  const queryClient = useQueryClient();
  return useApiMutation('recordProgress', {
    onSuccess: (student, { params }) => {
      // Replaces an existing entry only: after a sign-out the cache must stay empty.
      queryClient.setQueryData(
        getQueryKey('getStudent', { params }),
        (cached) => cached && student,
      );
    },
  });
}
