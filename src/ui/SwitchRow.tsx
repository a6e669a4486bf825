import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { createStyles } from '@/theme/create-styles';
import { motion } from '@/theme/tokens';

import { animateTo } from './animation';
import { ListRow, type ListRowProps } from './ListRow';

const THUMB_SIZE = 24;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 3;

interface SwitchRowProps extends Pick<
  ListRowProps,
  'label' | 'description' | 'icon' | 'tone' | 'disabled'
> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, which gives it a full-size target and one screen reader stop. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactNode {
  const styles = useStyles();
  const targetOffset = value ? THUMB_TRAVEL : 0;
  const offset = useSharedValue(targetOffset);
  const thumbStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  useEffect(() => offset.set(animateTo(targetOffset, motion.fast)), [offset, targetOffset]);

  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={value}
      hideChevron
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.activeTrack]}>
          <Animated.View style={[styles.thumb, thumbStyle]} />
        </View>
      }
    />
  );
}

const useStyles = createStyles(({ brand, colors, radius }) => ({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: radius.pill,
    backgroundColor: colors.borderStrong,
  },
  activeTrack: { backgroundColor: colors.accent },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radius.pill,
    backgroundColor: brand.white,
  },
}));
