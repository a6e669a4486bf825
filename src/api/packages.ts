import type { LessonPackage } from '@kerbside/core';
import type { UseQueryResult } from '@tanstack/react-query';

import { selectItems } from './query-options';
import { useApiQuery } from './use-api-query';

/** Newest first. `learnerId` limits an instructor's packages to those of one student. */
export function usePackages(learnerId?: string): UseQueryResult<LessonPackage[]> {
  return useApiQuery('listPackages', { query: { learnerId } }, { select: selectItems });
}
