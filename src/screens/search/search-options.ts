import type { SearchQuery, SearchSort } from '@kerbside/core';

/** An inactive filter is undefined, so that equal searches share one cache entry. */
export type SearchFilters = Pick<SearchQuery, 'gearbox' | 'type' | 'minRating'> & {
  availableThisWeek?: true;
};

export const RATING_OPTIONS = [4, 4.5, 4.8].map((value) => ({ value, label: `${value}+` }));

export const SORT_LABELS: Record<SearchSort, string> = {
  distance: 'Nearest first',
  price: 'Lowest price first',
  rating: 'Highest rated first',
};

export function countActiveFilters(filters: SearchFilters): number {
  return Object.values(filters).filter((value) => value !== undefined).length;
}
