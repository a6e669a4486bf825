import {
  getLondonMinuteOfDay,
  toLondonDate,
  type DiaryLayout,
  type Instant,
  type TimeRange,
} from '@kerbside/core';
import { useState, type ReactNode } from 'react';
import { StyleSheet, type LayoutChangeEvent, type LayoutRectangle } from 'react-native';

import type { DiaryViewProps } from '@/screens/diary/diary-view';
import { space } from '@/theme/tokens';
import { Card } from '@/ui/Card';
import { Stack } from '@/ui/Stack';

import { DayColumn } from './DayColumn';
import { DayHeadings } from './DayHeadings';
import {
  GRID_TOP_PADDING,
  HOUR_AXIS_WIDTH,
  listVisibleHours,
  MIN_HOUR_HEIGHT,
  type GridMetrics,
} from './grid-metrics';
import { GridLegend } from './GridLegend';
import { GridScrollView } from './GridScrollView';
import { HourAxis } from './HourAxis';

interface WeekGridProps extends DiaryViewProps {
  /** Gaps are disabled without it. */
  onGapPress?: (range: TimeRange) => void;
}

/** The hours fill the viewport, but a one-hour lesson is never smaller than a touch target. */
function getGridMetrics(
  { days, visibleSpan }: DiaryLayout,
  viewport: LayoutRectangle,
): GridMetrics {
  const fittedHourHeight =
    (viewport.height - GRID_TOP_PADDING) / listVisibleHours(visibleSpan).length;
  return {
    visibleSpan,
    hourHeight: Math.max(MIN_HOUR_HEIGHT, Math.floor(fittedHourHeight)),
    columnWidth: (viewport.width - HOUR_AXIS_WIDTH) / days.length,
    viewportHeight: viewport.height,
  };
}

/** The present time in the current week; otherwise the earliest lesson or working hour. */
function getFocusMinute({ days, visibleSpan }: DiaryLayout, now: Instant): number {
  if (days.some(({ date }) => date === toLondonDate(now))) return getLondonMinuteOfDay(now);
  const spans = days.flatMap(({ items, workingSpans }) => [
    ...workingSpans,
    ...items.filter(({ type }) => type === 'lesson'),
  ]);
  if (spans.length === 0) return visibleSpan.startMinute;
  return Math.min(...spans.map(({ startMinute }) => startMinute));
}

export function WeekGrid({ layout, now, onItemPress, onGapPress }: WeekGridProps): ReactNode {
  const [viewport, setViewport] = useState<LayoutRectangle | null>(null);
  const metrics = viewport && getGridMetrics(layout, viewport);

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    // A hidden tab reports an empty layout.
    if (nativeEvent.layout.width > 0) setViewport(nativeEvent.layout);
  }

  return (
    <Card padded={false} gap="none" style={styles.card}>
      <DayHeadings dates={layout.days.map(({ date }) => date)} today={toLondonDate(now)} />
      <Stack testID="week-grid" flex onLayout={handleLayout}>
        {metrics && (
          <GridScrollView
            days={layout.days}
            metrics={metrics}
            initialMinute={getFocusMinute(layout, now)}
          >
            <HourAxis metrics={metrics} />
            {layout.days.map((day, index) => (
              // Keyed by index, so that paging reuses the hour cells instead of mounting new ones.
              <DayColumn
                key={index}
                day={day}
                metrics={metrics}
                now={now}
                onItemPress={onItemPress}
                onGapPress={onGapPress}
              />
            ))}
          </GridScrollView>
        )}
      </Stack>
      <GridLegend />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flex: 1, paddingRight: space.xs, overflow: 'hidden' } });
