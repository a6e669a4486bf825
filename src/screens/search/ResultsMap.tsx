import {
  formatShortPrice,
  type Coordinates,
  type Instant,
  type SearchResult,
} from '@kerbside/core';
import { useState, type ComponentType, type ReactNode } from 'react';
import { View } from 'react-native';

import { useIsOffline } from '@/api/reachability';
import { loadNextPage } from '@/api/use-api-query';
import type { MapPin, MapViewProps } from '@/device/map/map-view';
import { createStyles } from '@/theme/create-styles';
import { Chip } from '@/ui/Chip';

import { InstructorCard } from './InstructorCard';
import type { Search } from './use-search';

interface ResultsMapProps {
  MapView: ComponentType<MapViewProps>;
  search: Search;
  pickup: Coordinates;
  now: Instant;
}

function toPin({ id, name, lat, lng, pricePerHourPence }: SearchResult): MapPin {
  const label = formatShortPrice(pricePerHourPence);
  return { id, lat, lng, label, accessibleName: `${label} an hour, ${name}` };
}

export function ResultsMap({ MapView, search, pickup, now }: ResultsMapProps): ReactNode {
  const styles = useStyles();
  const isOffline = useIsOffline();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [maxCardHeight, setMaxCardHeight] = useState(0);
  const { results } = search;
  const instructors = results.data ?? [];
  const selected = instructors.find(({ id }) => id === selectedId) ?? instructors[0];

  return (
    <View style={styles.frame}>
      <MapView
        pickup={pickup}
        pins={instructors.map(toPin)}
        selectedId={selected?.id ?? null}
        onSelect={setSelectedId}
        bottomInset={maxCardHeight}
      />
      {results.hasNextPage && (
        <Chip
          icon="add"
          label={results.isFetchNextPageError ? 'That didn’t load. Try again' : 'Show more'}
          disabled={isOffline || results.isFetching}
          onPress={() => loadNextPage(results)}
          style={styles.more}
        />
      )}
      {selected && (
        <View
          aria-live="polite"
          style={styles.card}
          // Cards differ in height. Keeping the maximum stops the map refitting for each pin.
          onLayout={(event) =>
            setMaxCardHeight(Math.max(maxCardHeight, event.nativeEvent.layout.height))
          }
        >
          <InstructorCard
            instructor={selected}
            now={now}
            onPress={() => search.openInstructor(selected.id)}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, radius, space }) => ({
  frame: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.recessed,
  },
  more: { position: 'absolute', top: space.xs, left: space.sm },
  card: { position: 'absolute', right: 0, bottom: 0, left: 0, padding: 6, paddingTop: 0 },
}));
