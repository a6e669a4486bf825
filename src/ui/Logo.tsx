import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { brandColors } from '@/theme/colors';

import { Row } from './Row';
import { Text } from './Text';

/** The centre line of the L, as in assets/mark.svg. */
const ROAD_PATH = 'M35 19v34a15 15 0 0 0 15 15h31';

export function Logo({ size = 38, withName }: { size?: number; withName?: boolean }): ReactNode {
  return (
    <Row gap="md">
      <View aria-hidden>
        <Svg width={size} height={size} viewBox="0 0 100 100">
          <Rect width={100} height={100} rx={26} fill={brandColors.green} />
          <Path d={ROAD_PATH} fill="none" stroke={brandColors.navy} strokeWidth={24} />
          <Path
            d={ROAD_PATH}
            fill="none"
            stroke={brandColors.sand}
            strokeWidth={3}
            strokeDasharray="9.5 8"
            strokeDashoffset={13}
          />
        </Svg>
      </View>
      {withName && <Text variant="price">Kerbside</Text>}
    </Row>
  );
}
