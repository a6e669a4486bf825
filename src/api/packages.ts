import type { LessonPackage, Page } from '@kerbside/core';
import type { UseQueryResult } from '@tanstack/react-query';

import { useApiQuery } from './use-api-query';

function selectItems(page: Page<LessonPackage>): LessonPackage[] {
  return page.items;
}

/** Newest first. `learnerId` limits an instructor's packages to those of one student. */
export function usePackages(learnerId?: string): UseQueryResult<LessonPackage[]> {
  return useApiQuery('listPackages', { query: { learnerId } }, { select: selectItems });
}
