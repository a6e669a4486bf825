import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { useTheme } from '@/theme/ThemeProvider';
import { radius } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';

const WIDTH = 200;
const HEIGHT = 132;
const SIGN_SIZE = 56;

interface RoadSignIllustrationProps {
  icon: IconName;
  tone: 'success' | 'warning';
}

/** A kerbside scene whose road sign carries `icon`. */
export function RoadSignIllustration({ icon, tone }: RoadSignIllustrationProps): ReactNode {
  const { brand, colors, tones } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={WIDTH} height={HEIGHT}>
        <Path d="M18 108a84 84 0 1 1 164 0z" fill={colors.track} opacity={0.5} />
        <Path
          d="M20 46h34M32 35h30M148 30h28"
          stroke={colors.track}
          strokeWidth={8}
          strokeLinecap="round"
        />
        <Circle cx={156} cy={76} r={17} fill={tones.success.tint} />
        <Circle cx={147} cy={84} r={11} fill={tones.success.tint} />
        <Path
          d="M155 108V80m0 14-7-7"
          stroke={colors.muted}
          strokeWidth={2}
          strokeLinecap="round"
          fill="none"
        />
        <Path d="M30 108a15 15 0 0 1 30 0z" fill={tones.success.tint} />
        <Path d="M50 108a10 10 0 0 1 20 0z" fill={tones.success.tint} />
        <Rect x={98} y={70} width={4} height={40} fill={colors.muted} />
        <Rect y={108} width={WIDTH} height={22} rx={11} fill={colors.navyCard} />
        <Path
          d="M15 119h172"
          stroke={brand.sand}
          strokeWidth={2}
          strokeDasharray="10 10"
          opacity={0.7}
        />
      </Svg>
      <View
        style={[styles.sign, { backgroundColor: tone === 'success' ? brand.green : colors.amber }]}
      >
        <Icon name={icon} size={28} color={brand.navy} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  sign: {
    position: 'absolute',
    top: 24,
    left: (WIDTH - SIGN_SIZE) / 2,
    alignItems: 'center',
    justifyContent: 'center',
    width: SIGN_SIZE,
    height: SIGN_SIZE,
    borderRadius: radius.card,
  },
});
