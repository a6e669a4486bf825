import {
  findGap,
  formatDate,
  getLondonMinuteOfDay,
  toLondonDate,
  type DiaryDay,
  type DiaryItem,
  type Instant,
  type TimeRange,
} from '@kerbside/core';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { getItemAccessibleName } from '@/screens/diary/item-appearance';
import { createStyles } from '@/theme/create-styles';
import { Touchable } from '@/ui/Touchable';

import { BlockTile } from './BlockTile';
import {
  getItemFrame,
  getMinuteOffset,
  getSpanFrame,
  listVisibleHours,
  type GridMetrics,
} from './grid-metrics';
import { LessonTile } from './LessonTile';

interface DayColumnProps {
  day: DiaryDay;
  metrics: GridMetrics;
  now: Instant;
  onItemPress: (item: DiaryItem) => void;
  onGapPress?: (range: TimeRange) => void;
}

function NowLine({ metrics, now }: Pick<DayColumnProps, 'metrics' | 'now'>): ReactNode {
  const styles = useStyles();
  const minute = getLondonMinuteOfDay(now);
  if (minute < metrics.visibleSpan.startMinute || minute >= metrics.visibleSpan.endMinute)
    return null;
  return (
    <View testID="now-line" style={[styles.nowLine, { top: getMinuteOffset(metrics, minute) }]}>
      <View style={styles.nowDot} />
    </View>
  );
}

export function DayColumn({
  day,
  metrics,
  now,
  onItemPress,
  onGapPress,
}: DayColumnProps): ReactNode {
  const styles = useStyles();
  return (
    <View role="group" aria-label={formatDate(day.date, 'long')} style={styles.column}>
      {day.workingSpans.map((span) => (
        <View key={span.startMinute} style={[styles.workingHours, getSpanFrame(metrics, span)]} />
      ))}
      {/* Screen readers and keyboards use the Block time button instead of these cells. */}
      <View aria-hidden>
        {listVisibleHours(metrics.visibleSpan).map((hour) => (
          <Pressable
            key={hour}
            testID={`hour-${hour}`}
            accessible={false}
            tabIndex={-1}
            disabled={!onGapPress}
            onPress={() => onGapPress?.(findGap(day, hour))}
            style={({ pressed }) => [
              styles.hourCell,
              { height: metrics.hourHeight },
              pressed && styles.pressedCell,
            ]}
          />
        ))}
      </View>
      {day.items.map((item) => {
        const frame = getItemFrame(metrics, item);
        return (
          <Touchable
            key={item.key}
            aria-label={getItemAccessibleName(item, now)}
            onPress={() => onItemPress(item)}
            style={[styles.item, frame, { zIndex: item.depth }]}
          >
            {item.type === 'lesson' ? (
              <LessonTile lesson={item} frame={frame} now={now} />
            ) : (
              <BlockTile block={item.block} frame={frame} />
            )}
          </Touchable>
        );
      })}
      {day.date === toLondonDate(now) && <NowLine metrics={metrics} now={now} />}
    </View>
  );
}

const useStyles = createStyles(({ colors, radius, tones }) => ({
  column: { flex: 1, backgroundColor: colors.recessed },
  workingHours: { position: 'absolute', backgroundColor: colors.card },
  hourCell: { borderTopWidth: 1, borderTopColor: colors.border },
  pressedCell: { backgroundColor: tones.neutral.tint },
  item: {
    position: 'absolute',
    overflow: 'hidden',
    borderRadius: radius.small,
    backgroundColor: colors.card,
  },
  nowLine: {
    position: 'absolute',
    zIndex: 100,
    left: 0,
    right: 0,
    justifyContent: 'center',
    height: 2,
    backgroundColor: colors.danger,
    pointerEvents: 'none',
  },
  nowDot: {
    width: 8,
    height: 8,
    marginLeft: -4,
    borderRadius: radius.pill,
    backgroundColor: colors.danger,
  },
}));
