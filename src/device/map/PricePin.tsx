import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '@/theme/create-styles';
import { Text } from '@/ui/Text';

import type { Size } from './map-layout';

interface PricePinProps {
  label: string;
  selected: boolean;
  /** The touch target, which is larger than the visible pill. */
  size: Size;
}

export function PricePin({ label, selected, size }: PricePinProps): ReactNode {
  const styles = useStyles();
  return (
    <View collapsable={false} style={[styles.target, { width: size.width, height: size.height }]}>
      <View style={[styles.pill, selected && styles.selected]}>
        <Text
          variant="detailStrong"
          tone="onPrimary"
          style={!selected && styles.unselectedLabel}
          allowFontScaling={false}
        >
          {label}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ brand, colors, radius }) => ({
  target: { justifyContent: 'center', paddingHorizontal: 2 },
  pill: {
    alignItems: 'center',
    paddingVertical: 3,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: brand.white,
    boxShadow: `0 2px 4px ${colors.shadow}`,
  },
  unselectedLabel: { color: brand.navy },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
