import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '@/theme/create-styles';
import { useTheme } from '@/theme/ThemeProvider';

interface ProgressBarProps {
  label: string;
  max: number;
  /** Drawn end to end from the left. */
  segments: readonly { value: number; color?: 'primary' | 'accent' | 'amber' | 'text' }[];
}

export function ProgressBar({ label, max, segments }: ProgressBarProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const toPercent = (value: number): number => (max > 0 ? (100 * value) / max : 0);
  const total = segments.reduce((sum, segment) => sum + segment.value, 0);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      // Native accessibility values must be integers.
      aria-valuenow={Math.round(toPercent(total))}
      style={styles.track}
    >
      {segments.map(({ value, color = 'primary' }, index) => (
        <View
          key={index}
          style={{ width: `${toPercent(value)}%`, backgroundColor: colors[color] }}
        />
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors, radius, space }) => ({
  track: {
    flexDirection: 'row',
    height: space.sm,
    overflow: 'hidden',
    borderRadius: radius.pill,
    backgroundColor: colors.track,
  },
}));
