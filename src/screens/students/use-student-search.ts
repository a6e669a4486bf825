import { includesSearchText, type Student } from '@kerbside/core';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';

import { useStudents } from '@/api/progress';
import { useIsOffline } from '@/api/reachability';

interface StudentSearch {
  /** Undefined while there is nothing to show yet. */
  students: Student[] | undefined;
  /** The list to page, refresh and report errors from. */
  list: UseInfiniteQueryResult<Student[]>;
}

/** Filters loaded students at once, and asks the server only if more pages remain unloaded. */
export function useStudentSearch(typedText: string): StudentSearch {
  const searchText = typedText.trim();
  const isOffline = useIsOffline();
  const allStudents = useStudents();
  const needsServer = searchText !== '' && allStudents.hasNextPage && !isOffline;
  const list = useStudents(needsServer ? searchText : undefined);
  const loadedMatches = allStudents.data?.filter(({ name }) =>
    includesSearchText(name, searchText),
  );

  if (!needsServer) return { students: loadedMatches, list };
  return { students: list.data ?? (loadedMatches?.length ? loadedMatches : undefined), list };
}
