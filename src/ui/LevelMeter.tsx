import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '@/theme/create-styles';

interface LevelMeterProps {
  label: string;
  level: number;
  max?: number;
  /** Draws the filled steps in green. */
  highlighted?: boolean;
  /** Stretches the steps across the parent, as a step indicator. */
  fullWidth?: boolean;
}

export function LevelMeter({
  label,
  level,
  max = 5,
  highlighted,
  fullWidth,
}: LevelMeterProps): ReactNode {
  const styles = useStyles();
  const filledStyle = highlighted ? styles.highlighted : styles.filled;
  return (
    <View accessible role="img" aria-label={`${label}: ${level} of ${max}`} style={styles.meter}>
      {Array.from({ length: max }, (_, index) => (
        <View
          key={index}
          style={[styles.step, fullWidth && styles.stretched, index < level && filledStyle]}
        />
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors, radius, space }) => ({
  meter: { flexDirection: 'row', gap: 3 },
  step: {
    width: space.xl,
    height: space.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.track,
  },
  stretched: { flexGrow: 1 },
  filled: { backgroundColor: colors.text },
  highlighted: { backgroundColor: colors.accent },
}));
