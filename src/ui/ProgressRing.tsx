import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useTheme } from '@/theme/ThemeProvider';

import { Stack } from './Stack';
import { Text } from './Text';

const STROKE_WIDTH = 10;

interface ProgressRingProps {
  label: string;
  value: number;
  max: number;
  size?: number;
}

/** A ring with "value/max" at its centre. */
export function ProgressRing({ label, value, max, size = 96 }: ProgressRingProps): ReactNode {
  const { colors } = useTheme();
  const radius = (size - STROKE_WIDTH) / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: size / 2, cy: size / 2, r: radius, fill: 'none', strokeWidth: STROKE_WIDTH };

  return (
    <Stack
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={max}
      aria-valuenow={value}
      align="center"
      justify="center"
      style={{ width: size, height: size }}
    >
      <View style={styles.ring}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={colors.track} />
          {value > 0 && (
            <Circle
              {...circle}
              stroke={colors.accent}
              strokeLinecap="round"
              strokeDasharray={[(circumference * value) / max, circumference]}
            />
          )}
        </Svg>
      </View>
      <Text variant="heading" allowFontScaling={false}>{`${value}/${max}`}</Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  // An SVG circle starts at three o'clock.
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
