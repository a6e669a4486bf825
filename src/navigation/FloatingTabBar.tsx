import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles } from '@/theme/create-styles';
import { space } from '@/theme/tokens';
import { CountBadge } from '@/ui/CountBadge';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';

import { getTabControlProps, type TabItem } from './tab-item';
import { TabIcon } from './TabIcon';

const BAR_HEIGHT = 72;

function useBottomOffset(): number {
  return Math.max(useSafeAreaInsets().bottom, space.lg);
}

/** The distance from the window's bottom edge to the top of the bar. */
export function useTabBarClearance(): number {
  return useBottomOffset() + BAR_HEIGHT;
}

export function FloatingTabBar({ items }: { items: TabItem[] }): ReactNode {
  const styles = useStyles();
  const bottomOffset = useBottomOffset();
  return (
    <View
      role="navigation"
      aria-label="Main"
      style={[styles.container, { paddingBottom: bottomOffset }]}
    >
      <View style={styles.contentMask} />
      <View role="tablist" style={styles.bar}>
        {items.map((item) => (
          <Touchable key={item.name} {...getTabControlProps(item)} style={styles.tab}>
            <TabIcon item={item} background="card">
              {item.waitingCount > 0 && (
                <View style={styles.count}>
                  <CountBadge count={item.waitingCount} />
                </View>
              )}
            </TabIcon>
            <Text
              variant={item.isSelected ? 'pill' : 'captionStrong'}
              tone={item.isSelected ? 'neutral' : 'muted'}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={1.3}
            >
              {item.label}
            </Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, floatingShadow, layout, radius }) => ({
  container: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    alignItems: 'center',
    paddingHorizontal: space.md,
    pointerEvents: 'box-none',
  },
  // Hides content that has scrolled below the bar's centre line.
  contentMask: {
    position: 'absolute',
    top: BAR_HEIGHT / 2,
    left: 0,
    right: 0,
    bottom: 0,
    backgroundColor: colors.page,
  },
  bar: {
    flexDirection: 'row',
    width: '100%',
    maxWidth: layout.contentMaxWidth,
    height: BAR_HEIGHT,
    paddingHorizontal: space.sm,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: floatingShadow,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: radius.sheet,
  },
  count: {
    position: 'absolute',
    top: -space.sm,
    left: space.xxl,
    padding: 2,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
  },
}));
