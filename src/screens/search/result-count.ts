import { formatCount } from '@kerbside/core';

import type { Search } from './use-search';

/** '8 instructors', or '20+ instructors' while pages remain. Null until there is a current result. */
export function formatResultCount({
  data,
  hasNextPage,
  isPlaceholderData,
}: Search['results']): string | null {
  if (!data?.length || isPlaceholderData) return null;
  return hasNextPage ? `${data.length}+ instructors` : formatCount(data.length, 'instructor');
}
