import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles } from '@/theme/create-styles';
import { Icon } from '@/ui/Icon';
import type { TabItem } from './tab-item';

const CIRCLE_SIZE = 34;

interface TabIconProps extends PropsWithChildren {
  item: TabItem;
  /** The colour of the circle while the tab is not selected. */
  background: 'card' | 'page';
}

export function TabIcon({ item, background, children }: TabIconProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.circle, item.isSelected ? styles.selected : styles[background]]}>
      <Icon name={item.icon} tone={item.isSelected ? 'onPrimary' : 'muted'} />
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    borderRadius: CIRCLE_SIZE / 2,
  },
  card: { backgroundColor: colors.card },
  page: { backgroundColor: colors.page },
  selected: { backgroundColor: colors.primary },
}));
