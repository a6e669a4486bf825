import { formatDate, type DiaryDay, type DiaryItem } from '@kerbside/core';
import type { ReactNode } from 'react';

import { createStyles } from '@/theme/create-styles';
import { layout } from '@/theme/tokens';
import { Icon } from '@/ui/Icon';
import { Touchable } from '@/ui/Touchable';

import {
  getMinuteOffset,
  GRID_TOP_PADDING,
  HOUR_AXIS_WIDTH,
  type GridMetrics,
} from './grid-metrics';
import { TileText } from './TileText';

const MARKER_WIDTH = 32;
const MARKER_HEIGHT = 20;
/** An item counts as hidden when less than this much of it shows. */
const MIN_VISIBLE_HEIGHT = 8;

interface OverflowMarkersProps {
  day: DiaryDay;
  columnIndex: number;
  metrics: GridMetrics;
  scrollOffset: number;
  onReveal: (item: DiaryItem) => void;
}

/** Counts a day's items above and below the viewport, so that an evening lesson is not missed. */
export function OverflowMarkers({
  day,
  columnIndex,
  metrics,
  scrollOffset,
  onReveal,
}: OverflowMarkersProps): ReactNode {
  const styles = useStyles();
  const left = HOUR_AXIS_WIDTH + (columnIndex + 0.5) * metrics.columnWidth - MARKER_WIDTH / 2;

  function getViewportOffset(minute: number): number {
    return GRID_TOP_PADDING + getMinuteOffset(metrics, minute) - scrollOffset;
  }

  function renderMarker(direction: 'earlier' | 'later', items: DiaryItem[]): ReactNode {
    const [firstItem] = items;
    if (!firstItem) return null;
    return (
      <Touchable
        aria-label={`${items.length} ${direction} on ${formatDate(day.date, 'long')}`}
        hitSlop={(layout.touchTarget - MARKER_HEIGHT) / 2}
        onPress={() => onReveal(firstItem)}
        style={[styles.marker, styles[direction], { left }]}
      >
        <TileText variant="pill" tone="onPrimary">
          {items.length}
        </TileText>
        <Icon
          name={direction === 'earlier' ? 'arrow-up' : 'arrow-down'}
          size={12}
          tone="onPrimary"
        />
      </Touchable>
    );
  }

  return (
    <>
      {renderMarker(
        'earlier',
        day.items.filter((item) => getViewportOffset(item.endMinute) < MIN_VISIBLE_HEIGHT),
      )}
      {renderMarker(
        'later',
        day.items.filter(
          (item) =>
            getViewportOffset(item.startMinute) > metrics.viewportHeight - MIN_VISIBLE_HEIGHT,
        ),
      )}
    </>
  );
}

const useStyles = createStyles(({ colors, radius }) => ({
  marker: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    width: MARKER_WIDTH,
    height: MARKER_HEIGHT,
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
  },
  earlier: { top: 2 },
  later: { bottom: 2 },
}));
