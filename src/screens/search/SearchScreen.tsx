import { MINUTE_MS } from '@kerbside/core';
import { useState, type ReactNode } from 'react';

import { useLastSearchResults } from '@/api/instructors';
import { useIsOffline } from '@/api/reachability';
import { useServerNow } from '@/api/server-clock';
import { loadNextPage } from '@/api/use-api-query';
import { useDevice } from '@/device/device-context';
import { IconButton } from '@/ui/IconButton';
import { ListScreen } from '@/ui/ListScreen';
import { Notice } from '@/ui/Notice';
import { Screen } from '@/ui/Screen';
import { useWindowClass } from '@/ui/use-window-class';

import { BookAgainCard } from './BookAgainCard';
import { InstructorCard } from './InstructorCard';
import { NoResults } from './NoResults';
import { ResultsFooter } from './ResultsFooter';
import { ResultsMap } from './ResultsMap';
import { SearchControls } from './SearchControls';
import { SortBar } from './SortBar';
import { useSearch } from './use-search';

const TITLE = 'Find an instructor';

export function SearchScreen(): ReactNode {
  const { MapView } = useDevice();
  const { isWide } = useWindowClass();
  const isOffline = useIsOffline();
  const search = useSearch();
  const now = useServerNow(MINUTE_MS);
  const [isMapShown, setIsMapShown] = useState(false);
  const { origin, results } = search;
  const instructors = results.data ?? [];
  const hasResults = instructors.length > 0;
  const lastResults = useLastSearchResults();
  const isFallbackShown = isOffline && !hasResults && lastResults.length > 0;

  const viewToggle = MapView && !isFallbackShown && (
    <IconButton
      showLabel
      icon={isMapShown ? 'list-outline' : 'map-outline'}
      label={isMapShown ? 'List' : 'Map'}
      onPress={() => setIsMapShown(!isMapShown)}
    />
  );

  if (MapView && isMapShown && !isFallbackShown) {
    return (
      <Screen title={TITLE} actions={viewToggle} scroll={!hasResults} gap="sm">
        <SearchControls search={search} isCollapsed={!isWide} />
        {origin && hasResults ? (
          <ResultsMap MapView={MapView} search={search} pickup={origin} now={now} />
        ) : (
          <NoResults search={search} />
        )}
      </Screen>
    );
  }

  return (
    <ListScreen
      title={TITLE}
      actions={viewToggle}
      onRefresh={origin ? results.refetch : search.places.refetch}
      data={isFallbackShown ? lastResults : instructors}
      keyExtractor={(instructor) => instructor.id}
      renderItem={({ item }) => (
        <InstructorCard
          instructor={item}
          now={now}
          onPress={() => search.openInstructor(item.id)}
        />
      )}
      onEndReached={() => loadNextPage(results)}
      listHeader={
        <>
          <SearchControls search={search} />
          <BookAgainCard now={now} />
          {hasResults && <SortBar search={search} />}
          {isFallbackShown && (
            <Notice
              tone="neutral"
              icon="time-outline"
              title="Showing your last results"
              message="They may be for another place or other filters."
            />
          )}
        </>
      }
      listFooter={hasResults && <ResultsFooter search={search} />}
      empty={<NoResults search={search} />}
    />
  );
}
