import type { Student } from '@kerbside/core';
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
  const loadedMatches = allStudents.data?.filter(({ name }) => matchesName(name, searchText));

  if (!needsServer) return { students: loadedMatches, list };
  return { students: list.data ?? (loadedMatches?.length ? loadedMatches : undefined), list };
}

/** Removes case, accents, spaces and punctuation, so that "zoe oneill" equals "Zoë O’Neill". */
function normaliseName(name: string): string {
  return name
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\u0300-\u036f\s'‘’.-]/g, '');
}

function matchesName(name: string, searchText: string): boolean {
  return normaliseName(name).includes(normaliseName(searchText));
}
