import { MINUTE_MS, type Dashboard } from '@kerbside/core';
import type { UseQueryResult } from '@tanstack/react-query';

import { useApiQuery } from './use-api-query';

export function useDashboard(): UseQueryResult<Dashboard> {
  // No event announces the end of a lesson or of the day, and both change the sections.
  return useApiQuery('getDashboard', {}, { refetchInterval: MINUTE_MS });
}
