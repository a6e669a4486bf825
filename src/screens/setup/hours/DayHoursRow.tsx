import { MINUTES_PER_DAY, parseTimeOfDay, type TimeWindow } from '@kerbside/core';
import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';

import { createStyles } from '@/theme/create-styles';
import { Icon } from '@/ui/Icon';
import { Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';
import { useWindowClass } from '@/ui/use-window-class';

import { formatWindow } from './hours-text';

// Fixed column widths, scaled with the text, align the bars of all seven rows.
const DAY_COLUMN_WIDTH = 38;
const TIME_COLUMN_WIDTH = 96;

interface DayHoursRowProps {
  dayName: string;
  windows: TimeWindow[];
  onPress: () => void;
}

function getBarPosition({ start, end }: TimeWindow): ViewStyle {
  const toPercent = (time: string): number => (100 * parseTimeOfDay(time)) / MINUTES_PER_DAY;
  return { left: `${toPercent(start)}%`, right: `${100 - toPercent(end)}%` };
}

export function DayHoursRow({ dayName, windows, onPress }: DayHoursRowProps): ReactNode {
  const styles = useStyles();
  const { fontScale } = useWindowClass();
  const isDayOff = windows.length === 0;
  const lines = isDayOff ? ['Day off'] : windows.map(formatWindow);
  return (
    <Touchable aria-label={`${dayName}: ${lines.join(', ')}`} onPress={onPress} style={styles.row}>
      <Text variant="bodyStrong" style={{ width: DAY_COLUMN_WIDTH * fontScale }}>
        {dayName.slice(0, 3)}
      </Text>
      <View style={styles.track}>
        {windows.map((window) => (
          <View key={window.start} style={[styles.bar, getBarPosition(window)]} />
        ))}
      </View>
      <Stack align="flex-end" style={{ width: TIME_COLUMN_WIDTH * fontScale }}>
        {lines.map((line) => (
          <Text
            key={line}
            variant={isDayOff ? 'detail' : 'label'}
            tone={isDayOff ? 'muted' : 'neutral'}
            tabular
          >
            {line}
          </Text>
        ))}
      </Stack>
      <Icon name="chevron-forward" size={16} tone="muted" />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, layout, radius, space }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    gap: space.sm,
    minHeight: layout.touchTarget,
    paddingHorizontal: layout.cardPadding,
    paddingVertical: space.sm,
    borderRadius: radius.card,
  },
  track: { flex: 1, height: space.sm, borderRadius: radius.pill, backgroundColor: colors.track },
  bar: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
}));
