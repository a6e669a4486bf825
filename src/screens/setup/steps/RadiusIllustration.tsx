import { LIMITS } from '@kerbside/core';
import type { ReactNode } from 'react';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { PictureFrame } from '@/screens/setup/PictureFrame';
import { useTheme } from '@/theme/ThemeProvider';

const MIN_CIRCLE_RADIUS = 16;
const MAX_CIRCLE_RADIUS = 86;

/** A schematic map whose circle grows with `radiusKm`. It is not to scale. */
export function RadiusIllustration({ radiusKm }: { radiusKm: number }): ReactNode {
  const { colors, tones } = useTheme();
  const circleRadius =
    MIN_CIRCLE_RADIUS +
    (MAX_CIRCLE_RADIUS - MIN_CIRCLE_RADIUS) * Math.sqrt(radiusKm / LIMITS.maxRadiusKm);
  return (
    <PictureFrame aria-hidden>
      <Svg width="100%" height="100%" viewBox="0 0 320 180">
        <G fill="none">
          <Path
            d="M-10 150c50-30 80 20 140 8s110-50 200-22"
            stroke={tones.info.tint}
            strokeWidth={12}
          />
          <Path
            d="M40 0l14 180M104 0l-8 180M222 0l10 180M284 0l-12 180M0 30l320 12M0 124l320-10"
            stroke={colors.border}
            strokeWidth={2}
          />
          <Path
            d="M-10 70c70-8 110 22 170 20s100-26 170-18M176-10c-6 50-26 130-22 200"
            stroke={colors.border}
            strokeWidth={6}
          />
        </G>
        <Circle
          cx={160}
          cy={90}
          r={circleRadius}
          fill={tones.success.tint}
          stroke={colors.accent}
          strokeWidth={2}
        />
        <Circle cx={160} cy={90} r={14} fill={colors.primary} />
        <Path d="M160 82.5l7 6v8h-5v-5h-4v5h-5v-8z" fill={colors.onPrimary} />
      </Svg>
    </PictureFrame>
  );
}
