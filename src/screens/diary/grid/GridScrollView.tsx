import type { DiaryDay } from '@kerbside/core';
import { useRef, useState, type PropsWithChildren, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { getMinuteOffset, GRID_TOP_PADDING, type GridMetrics } from './grid-metrics';
import { OverflowMarkers } from './OverflowMarkers';

/** How much of the day stays visible above the minute that is scrolled to. */
const LEAD_MINUTES = 120;

interface GridScrollViewProps extends PropsWithChildren {
  days: readonly DiaryDay[];
  metrics: GridMetrics;
  initialMinute: number;
}

/** Holds the scroll offset itself, so that scrolling does not re-render `children`. */
export function GridScrollView({
  days,
  metrics,
  initialMinute,
  children,
}: GridScrollViewProps): ReactNode {
  const scrollRef = useRef<ScrollView>(null);
  const isPositionedRef = useRef(false);
  const [scrollOffset, setScrollOffset] = useState(0);

  function scrollToMinute(minute: number): void {
    scrollRef.current?.scrollTo({
      y: getMinuteOffset(metrics, minute - LEAD_MINUTES),
      animated: false,
    });
  }

  function setInitialPosition(): void {
    if (isPositionedRef.current) return;
    isPositionedRef.current = true;
    scrollToMinute(initialMinute);
  }

  return (
    <>
      <ScrollView
        ref={scrollRef}
        tabIndex={0}
        scrollEventThrottle={16}
        contentContainerStyle={styles.content}
        onContentSizeChange={setInitialPosition}
        onScroll={({ nativeEvent }) => setScrollOffset(nativeEvent.contentOffset.y)}
      >
        {children}
      </ScrollView>
      {days.map((day, columnIndex) => (
        <OverflowMarkers
          key={day.date}
          day={day}
          columnIndex={columnIndex}
          metrics={metrics}
          scrollOffset={scrollOffset}
          onReveal={(item) => scrollToMinute(item.startMinute)}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexDirection: 'row', alignItems: 'flex-start', paddingTop: GRID_TOP_PADDING },
});
