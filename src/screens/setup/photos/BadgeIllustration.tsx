import type { InstructorType } from '@kerbside/core';
import type { ReactNode } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { useTheme } from '@/theme/ThemeProvider';

/** An ADI's badge bears a green octagon, and a PDI's a pink triangle. */
const OCTAGON_PATH = 'M178 47h18l13 13v18l-13 13h-18l-13-13V60z';
const TRIANGLE_PATH = 'M187 48l23 42h-46z';

/** A badge lying square within a camera's viewfinder. */
export function BadgeIllustration({ type }: { type: InstructorType | null }): ReactNode {
  const { colors, tones } = useTheme();
  const isTrainee = type === 'PDI';
  const tone = isTrainee ? tones.trainee : tones.success;
  return (
    <Svg width="100%" height="100%" viewBox="0 0 320 180">
      <Rect
        x={96}
        y={32}
        width={128}
        height={116}
        rx={10}
        fill={colors.field}
        stroke={colors.borderStrong}
      />
      <Rect x={110} y={46} width={42} height={46} rx={6} fill={colors.track} />
      <Circle cx={131} cy={64} r={8} fill={colors.muted} />
      <Path d="M116 92a15 16 0 0 1 30 0z" fill={colors.muted} />
      <G strokeLinecap="round" strokeLinejoin="round" fill="none">
        <Path
          d={isTrainee ? TRIANGLE_PATH : OCTAGON_PATH}
          fill={tone.tint}
          stroke={isTrainee ? tone.text : colors.accent}
          strokeWidth={3}
        />
        <Path d="M113 107h70" stroke={colors.text} strokeWidth={6} />
        <Path d="M112 121h46M112 133h34M172 133h36" stroke={colors.borderStrong} strokeWidth={4} />
        <Path
          d="M80 42V28q0-10 10-10h14M216 18h14q10 0 10 10v14M240 138v14q0 10-10 10h-14M104 162H90q-10 0-10-10v-14"
          stroke={colors.primary}
          strokeWidth={3}
        />
      </G>
    </Svg>
  );
}
