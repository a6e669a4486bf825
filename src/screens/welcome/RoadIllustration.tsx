import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Rect, Text as SvgText } from 'react-native-svg';

import { createStyles } from '@/theme/create-styles';
import { useTheme } from '@/theme/ThemeProvider';

// The paths extend past the view box, so they reach the edges at any aspect ratio.
const ROAD_PATH = 'M84-200V100a58 58 0 0 0 58 58H700';
const SIDE_STREETS_PATH = 'M-350 52H700M-350 220H700M-350 125H84M190-200V450M300-200V450';

/** A street map with a car on its way to a booked lesson. It takes the spare height of its column. */
export function RoadIllustration(): ReactNode {
  const styles = useStyles();
  const { brand, colors, fonts } = useTheme();
  return (
    <View aria-hidden style={styles.frame}>
      <Svg width="100%" height="100%" viewBox="0 55 350 140" style={StyleSheet.absoluteFill}>
        <Path d={SIDE_STREETS_PATH} stroke={colors.track} strokeWidth={9} opacity={0.85} />
        <Path d={ROAD_PATH} fill="none" stroke={colors.recessed} strokeWidth={50} />
        <Path
          d={ROAD_PATH}
          fill="none"
          stroke={brand.sand}
          strokeWidth={2.5}
          strokeDasharray="13 13"
          opacity={0.6}
        />
        <Rect x={205} y={135} width={46} height={20} rx={8} fill={brand.green} />
        <Rect x={212} y={138} width={5} height={14} rx={2} fill={brand.navy} />
        <Rect x={233} y={138} width={7} height={14} rx={2.5} fill={brand.navy} />
        <Rect x={150} y={72} width={176} height={42} rx={21} fill={brand.sand} />
        <Path d="M220 113h16l-8 10z" fill={brand.sand} />
        <Circle cx={172} cy={93} r={12} fill={brand.green} />
        <Path d="m166 93 4 4 8-8" fill="none" stroke={brand.navy} strokeWidth={2.5} />
        <SvgText x={192} y={98} fill={brand.navy} fontFamily={fonts.bold} fontSize={13}>
          Tue 16:00 booked
        </SvgText>
      </Svg>
    </View>
  );
}

const useStyles = createStyles(({ colors, radius }) => ({
  frame: {
    flexGrow: 1,
    minHeight: 110,
    maxHeight: 300,
    overflow: 'hidden',
    borderRadius: radius.sheet,
    backgroundColor: colors.card,
  },
}));
