import {
  getLondonMinuteOfDay,
  toLondonDate,
  type DiaryLayout,
  type Instant,
  type TimeRange,
} from '@kerbside/core';
import { useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, type LayoutRectangle } from 'react-native';

import { layout as layoutTokens, space } from '@/theme/tokens';
import { Card } from '@/ui/Card';
import { Row } from '@/ui/Row';

import type { DiaryViewProps } from '../diary-view';
import { DayColumn } from './DayColumn';
import { DayHeadings } from './DayHeadings';
import {
  getMinuteOffset,
  HOUR_AXIS_WIDTH,
  listVisibleHours,
  type GridMetrics,
} from './grid-metrics';
import { GridLegend } from './GridLegend';
import { HourAxis } from './HourAxis';

/** Leaves room for the first hour label, which is centred on its line. */
const TOP_PADDING = space.sm;

interface WeekGridProps extends DiaryViewProps {
  /** Gaps are disabled without it. */
  onGapPress?: (range: TimeRange) => void;
}

/** The hours fill the viewport, but a one-hour lesson is never smaller than a touch target. */
function getGridMetrics(
  { days, visibleSpan }: DiaryLayout,
  viewport: LayoutRectangle,
): GridMetrics {
  const fittedHourHeight = (viewport.height - TOP_PADDING) / listVisibleHours(visibleSpan).length;
  return {
    visibleSpan,
    hourHeight: Math.max(layoutTokens.touchTarget, Math.floor(fittedHourHeight)),
    columnWidth: (viewport.width - HOUR_AXIS_WIDTH) / days.length,
  };
}

/** The present time in the current week; otherwise the earliest lesson or working hour. */
function getFocusMinute({ days }: DiaryLayout, now: Instant): number {
  if (days.some(({ date }) => date === toLondonDate(now))) return getLondonMinuteOfDay(now);
  const spans = days.flatMap(({ items, workingSpans }) => [
    ...workingSpans,
    ...items.filter(({ type }) => type === 'lesson'),
  ]);
  return Math.min(...spans.map(({ startMinute }) => startMinute));
}

export function WeekGrid({ layout, now, onItemPress, onGapPress }: WeekGridProps): ReactNode {
  const scrollRef = useRef<ScrollView>(null);
  const [viewport, setViewport] = useState<LayoutRectangle | null>(null);
  const metrics = viewport && getGridMetrics(layout, viewport);
  const hasScrolledRef = useRef(false);

  function scrollToFocusOnce(): void {
    if (!metrics || hasScrolledRef.current) return;
    hasScrolledRef.current = true;
    scrollRef.current?.scrollTo({
      y: getMinuteOffset(metrics, getFocusMinute(layout, now) - 120),
      animated: false,
    });
  }

  return (
    <Card padded={false} gap="none" style={styles.card}>
      <DayHeadings dates={layout.days.map(({ date }) => date)} today={toLondonDate(now)} />
      <ScrollView
        ref={scrollRef}
        tabIndex={0}
        onLayout={({ nativeEvent }) => {
          // A hidden tab reports an empty layout.
          if (nativeEvent.layout.width > 0) setViewport(nativeEvent.layout);
        }}
        style={styles.viewport}
      >
        {metrics && (
          <Row gap="none" align="flex-start" onLayout={scrollToFocusOnce} style={styles.columns}>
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
          </Row>
        )}
      </ScrollView>
      <GridLegend />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, paddingRight: space.xs, overflow: 'hidden' },
  viewport: { flex: 1 },
  columns: { paddingTop: TOP_PADDING },
});
