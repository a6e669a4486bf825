import type { DeletionPreview } from '@kerbside/core';
import type { UseQueryResult } from '@tanstack/react-query';

import { useApiQuery } from './use-api-query';

export function useDeletionPreview(): UseQueryResult<DeletionPreview> {
  return useApiQuery('getDeletionPreview', {}, { staleTime: 0 });
}
