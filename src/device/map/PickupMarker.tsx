import type { ReactNode } from 'react';
import { View } from 'react-native';

import { brandColors } from '@/theme/colors';
import { createStyles } from '@/theme/create-styles';
import { Icon } from '@/ui/Icon';

import { PICKUP_MARKER_SIZE } from './place-pins';

export const PICKUP_MARKER_NAME = 'Your pickup';

export function PickupMarker(): ReactNode {
  const styles = useStyles();
  return (
    <View accessible role="img" aria-label={PICKUP_MARKER_NAME} style={styles.marker}>
      <Icon name="location" size={16} color={brandColors.navy} />
    </View>
  );
}

const useStyles = createStyles(({ brand, radius }) => ({
  marker: {
    alignItems: 'center',
    justifyContent: 'center',
    width: PICKUP_MARKER_SIZE,
    height: PICKUP_MARKER_SIZE,
    borderRadius: radius.pill,
    borderWidth: 3,
    borderColor: brand.white,
    backgroundColor: brand.green,
  },
}));
