import { MINUTE_MS } from '@kerbside/core';
import { useState, type ReactNode } from 'react';

import { useServerNow } from '@/api/server-clock';
import { loadNextPage } from '@/api/use-api-query';
import { useDevice } from '@/device/device-context';
import { IconButton } from '@/ui/IconButton';
import { ListScreen } from '@/ui/ListScreen';
import { Screen } from '@/ui/Screen';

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
  const search = useSearch();
  const now = useServerNow(MINUTE_MS);
  const [isMapShown, setIsMapShown] = useState(false);
  const { origin, results } = search;
  const instructors = results.data ?? [];
  const hasResults = instructors.length > 0;

  const viewToggle = MapView && (
    <IconButton
      showLabel
      icon={isMapShown ? 'list-outline' : 'map-outline'}
      label={isMapShown ? 'List' : 'Map'}
      onPress={() => setIsMapShown(!isMapShown)}
    />
  );

  if (MapView && isMapShown) {
    return (
      <Screen title={TITLE} actions={viewToggle} scroll={!hasResults} gap="sm">
        <SearchControls search={search} isCollapsed />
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
      data={instructors}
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
        </>
      }
      listFooter={hasResults && <ResultsFooter search={search} />}
      empty={<NoResults search={search} />}
    />
  );
}
