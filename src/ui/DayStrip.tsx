import { useRef, type ReactNode } from 'react';
import { ScrollView, View, type LayoutChangeEvent } from 'react-native';

import { createStyles } from '@/theme/create-styles';
import { layout } from '@/theme/tokens';

import { Text } from './Text';
import { Touchable } from './Touchable';
import { useWindowClass } from './use-window-class';

export interface DayStripDay {
  /** The value passed to `onSelect`, such as the date. */
  key: string;
  weekday: string;
  dayOfMonth: string | number;
  /** The count, such as "4 free". */
  caption: string;
  /** The accessible name, such as "Tuesday 12 January, 4 free". */
  label: string;
  disabled?: boolean;
}

interface DayStripProps {
  days: readonly DayStripDay[];
  selectedKey: string | null | undefined;
  onSelect: (key: string) => void;
  label?: string;
}

export function DayStrip({ days, selectedKey, onSelect, label = 'Day' }: DayStripProps): ReactNode {
  const styles = useStyles();
  const { isCompact } = useWindowClass();
  const scrollRef = useRef<ScrollView>(null);

  /** With large text, the selected day can start beyond the viewport. */
  function revealCell(event: LayoutChangeEvent): void {
    const { x, width } = event.nativeEvent.layout;
    scrollRef.current?.scrollTo({ x: Math.max(0, x - width), animated: false });
  }

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      role="radiogroup"
      aria-label={label}
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.viewport, isCompact && styles.compactViewport]}
      contentContainerStyle={styles.strip}
    >
      {days.map((day) => (
        <DayCell
          key={day.key}
          day={day}
          selected={day.key === selectedKey}
          onPress={() => onSelect(day.key)}
          onLayout={day.key === selectedKey ? revealCell : undefined}
        />
      ))}
    </ScrollView>
  );
}

interface DayCellProps {
  day: DayStripDay;
  selected: boolean;
  onPress: () => void;
  onLayout?: (event: LayoutChangeEvent) => void;
}

function DayCell({ day, selected, onPress, onLayout }: DayCellProps): ReactNode {
  const styles = useStyles();
  const { isCompact, fontScale } = useWindowClass();
  // In narrow cells only some counts would wrap, so all of them do.
  const caption = isCompact ? day.caption.replace(' ', '\n') : day.caption;
  const unselectedTone = day.disabled ? 'muted' : 'neutral';
  const tone = selected ? 'onPrimary' : unselectedTone;

  return (
    <Touchable
      role="radio"
      aria-label={day.label}
      aria-checked={selected}
      disabled={day.disabled}
      onPress={onPress}
      onLayout={onLayout}
      style={[styles.target, { width: layout.touchTarget * fontScale }]}
    >
      <View style={[styles.cell, day.disabled && styles.disabled, selected && styles.selected]}>
        <Text variant="captionStrong" tone={tone}>
          {day.weekday}
        </Text>
        <Text variant="heading" tone={tone}>
          {day.dayOfMonth}
        </Text>
        <Text
          variant="caption"
          tone={selected ? 'onPrimaryMuted' : 'muted'}
          align="center"
          style={isCompact && styles.compactCaption}
        >
          {caption}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radius }) => ({
  viewport: { flexGrow: 0, flexShrink: 0, marginHorizontal: -2 },
  // Seven touch targets fit a 320-point phone only by entering its gutters. Larger text scrolls.
  compactViewport: { marginHorizontal: -10 },
  strip: { flexGrow: 1 },
  target: { flexGrow: 1, paddingHorizontal: 2, borderRadius: radius.button },
  cell: {
    flexGrow: 1,
    alignItems: 'center',
    paddingVertical: 6,
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  disabled: { backgroundColor: colors.transparent },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  compactCaption: { letterSpacing: -0.5 },
}));
