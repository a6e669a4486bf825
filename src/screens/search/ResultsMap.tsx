import {
  formatShortPrice,
  type Coordinates,
  type Instant,
  type SearchResult,
} from '@kerbside/core';
import { use, useState, type ComponentType, type ReactNode } from 'react';
import { View } from 'react-native';

import { useIsOffline } from '@/api/reachability';
import { loadNextPage } from '@/api/use-api-query';
import type { MapPin, MapViewProps } from '@/device/map/map-view';
import { createStyles } from '@/theme/create-styles';
import { space } from '@/theme/tokens';
import { Chip } from '@/ui/Chip';
import { BottomClearanceContext } from '@/ui/screen-context';
import { useWindowClass } from '@/ui/use-window-class';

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
  const { isWide } = useWindowClass();
  const tabsHeight = use(BottomClearanceContext);
  const isOffline = useIsOffline();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [maxCardHeight, setMaxCardHeight] = useState(0);
  const cardOffset = isWide ? space.md : tabsHeight + space.sm;
  const { results } = search;
  const instructors = results.data ?? [];
  const selected = instructors.find(({ id }) => id === selectedId) ?? instructors[0];

  return (
    // On a phone the map runs through the screen's padding, to its edges and behind the tabs.
    <View
      style={isWide ? styles.frame : [styles.fullBleed, { marginBottom: -(space.lg + tabsHeight) }]}
    >
      <MapView
        pickup={pickup}
        pins={instructors.map(toPin)}
        selectedId={selected?.id ?? null}
        onSelect={setSelectedId}
        bottomInset={cardOffset + maxCardHeight}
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
          style={[styles.card, { bottom: cardOffset }]}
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

const useStyles = createStyles(({ colors, floatingShadow, layout, radius }) => ({
  frame: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.recessed,
  },
  fullBleed: {
    flex: 1,
    overflow: 'hidden',
    marginHorizontal: -layout.gutter,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.recessed,
  },
  more: { position: 'absolute', top: space.xs, left: space.sm },
  card: {
    position: 'absolute',
    right: space.md,
    left: space.md,
    maxWidth: layout.formMaxWidth,
    borderRadius: radius.card,
    boxShadow: floatingShadow,
  },
}));
