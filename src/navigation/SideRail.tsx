import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles } from '@/theme/create-styles';
import { CountBadge } from '@/ui/CountBadge';
import { Logo } from '@/ui/Logo';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';

import { getTabControlProps, type TabItem } from './tab-item';
import { TabIcon } from './TabIcon';

const RAIL_WIDTH = 224;

/** Navy in both schemes, so it expects a DarkThemeScope ancestor. */
export function SideRail({ items }: { items: TabItem[] }): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View
      role="navigation"
      aria-label="Main"
      style={[styles.rail, { paddingTop: insets.top, paddingLeft: insets.left }]}
    >
      <View style={styles.logo}>
        <Logo size={34} withName />
      </View>
      <View role="tablist" style={styles.tabs}>
        {items.map((item) => (
          <Touchable
            key={item.name}
            {...getTabControlProps(item)}
            style={[styles.tab, item.isSelected && styles.selectedTab]}
          >
            <TabIcon item={item} background="page" />
            <Text
              variant="bodyStrong"
              tone={item.isSelected ? 'neutral' : 'muted'}
              flex
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {item.label}
            </Text>
            <CountBadge count={item.waitingCount} />
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, radius, space }) => ({
  rail: { borderRightWidth: 1, borderRightColor: colors.border, backgroundColor: colors.page },
  logo: { paddingHorizontal: space.xl, paddingTop: space.xl, paddingBottom: space.xxl },
  tabs: { width: RAIL_WIDTH, gap: space.xs, paddingHorizontal: space.md },
  tab: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.sm,
    borderRadius: radius.button,
  },
  selectedTab: { backgroundColor: colors.field },
}));
