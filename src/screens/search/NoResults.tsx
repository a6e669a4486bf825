import { formatMiles } from '@kerbside/core';
import { useState, type ReactNode } from 'react';

import { useInstructorSearch } from '@/api/instructors';
import { useIsOffline } from '@/api/reachability';
import { QueryFallback } from '@/components/QueryFallback';
import type { ButtonProps } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';

import { OriginSheet } from './OriginSheet';
import { countActiveFilters } from './search-options';
import type { SearchOrigin } from './search-origin';
import type { Search } from './use-search';
import { getWidenAction } from './widen-action';

/** Every state of a search that has no rows: no origin, loading, failed, offline or empty. */
export function NoResults({ search }: { search: Search }): ReactNode {
  const [isChoosingOrigin, setIsChoosingOrigin] = useState(false);
  const { origin, places, results } = search;
  const chooseOrigin = (): void => setIsChoosingOrigin(true);

  if (!origin && !places.data) return <QueryFallback query={places} />;
  if (origin && (!results.data || results.isPlaceholderData))
    return <QueryFallback query={results} />;

  return (
    <>
      {origin ? (
        <EmptyArea
          search={search}
          origin={origin}
          originAction={{ label: 'Try another place', onPress: chooseOrigin }}
        />
      ) : (
        <EmptyState
          icon="location"
          title="Where shall we look?"
          message="Choose where you’d like to be picked up, and see who teaches nearby."
          action={{ label: 'Choose where', onPress: chooseOrigin }}
        />
      )}
      {isChoosingOrigin && (
        <OriginSheet search={search} onClose={() => setIsChoosingOrigin(false)} />
      )}
    </>
  );
}

interface EmptyAreaProps {
  search: Search;
  origin: SearchOrigin;
  originAction: ButtonProps;
}

function EmptyArea({ search, origin, originAction }: EmptyAreaProps): ReactNode {
  const { filters, radiusKm, sort } = search;
  const isOffline = useIsOffline();
  const hasFilters = countActiveFilters(filters) > 0;
  // The same search without filters tells whether they are the cause.
  const unfiltered = useInstructorSearch(
    hasFilters ? { lat: origin.lat, lng: origin.lng, radiusKm, sort } : null,
  );
  const widenAction = getWidenAction(search, isOffline);

  if (hasFilters && unfiltered.isLoading) return <QueryFallback query={unfiltered} />;
  if (hasFilters && unfiltered.data?.length !== 0) {
    return (
      <EmptyState
        icon="options"
        title="No instructors match your filters"
        message="Clear them to see everyone who teaches here."
        action={{ label: 'Clear filters', onPress: () => search.setFilters({}) }}
        secondaryAction={widenAction}
      />
    );
  }

  const nextStepHint = widenAction
    ? 'Someone further away may still take you on.'
    : 'Check again soon, or try another place.';
  return (
    <EmptyState
      icon="search"
      title="No instructors cover this area yet"
      message={`We looked within ${formatMiles(radiusKm)}. ${nextStepHint}`}
      action={widenAction ?? originAction}
      secondaryAction={widenAction && originAction}
    />
  );
}
