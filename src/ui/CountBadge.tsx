import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '@/theme/create-styles';

import { Text } from './Text';

const MAX_COUNT = 99;

export function CountBadge({ count }: { count: number }): ReactNode {
  const styles = useStyles();
  if (count === 0) return null;
  return (
    <View style={styles.badge}>
      <Text variant="pill" maxFontSizeMultiplier={1.3} style={styles.count}>
        {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ brand, radius }) => ({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 22,
    minHeight: 22,
    paddingHorizontal: 6,
    borderRadius: radius.pill,
    backgroundColor: brand.green,
  },
  count: { color: brand.navy },
}));
