import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '@/theme/ThemeProvider';

const STRIPE_SPACING = 11;
const STRIPE_WIDTH = 3;

/** Diagonal stripes behind the content of the parent. */
export function Hatching({ width, height }: { width: number; height: number }): ReactNode {
  const { colors } = useTheme();
  // Each stripe overshoots both sides, so that its square ends are clipped.
  const stripeSpan = width + 2 * STRIPE_WIDTH;
  const stripes = Array.from(
    { length: Math.ceil((height + stripeSpan) / STRIPE_SPACING) },
    (_, index) => `M${-STRIPE_WIDTH} ${index * STRIPE_SPACING}l${stripeSpan} ${-stripeSpan}`,
  );
  return (
    <View style={styles.layer}>
      <Svg width={width} height={height}>
        <Path d={stripes.join('')} stroke={colors.track} strokeWidth={STRIPE_WIDTH} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
});
