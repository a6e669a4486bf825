import type { Role } from '@kerbside/core';
import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';

import { BottomClearanceContext } from '@/ui/screen-context';
import { useWindowClass } from '@/ui/use-window-class';

import { FloatingTabBar, useTabBarClearance } from './FloatingTabBar';
import type { TabItem } from './tab-item';
import { tabsByRole } from './tabs';
import { useWaitingCount } from './use-waiting-count';

function TabBar({ role, state, navigation }: BottomTabBarProps & { role: Role }): ReactNode {
  const waitingCount = useWaitingCount(role);

  const items = tabsByRole[role].map((tab): TabItem => ({
    ...tab,
    isSelected: state.routes[state.index]?.name === tab.name,
    waitingCount: tab.hasWaitingCount ? waitingCount : 0,
    // Merging keeps a tab's parameters, such as the diary's week.
    onPress: () => navigation.navigate(tab.name, undefined, { merge: true }),
  }));

  return <FloatingTabBar items={items} />;
}

/** In a wide window, SideRailLayout replaces the tab bar. */
export function RoleTabs({ role }: { role: Role }): ReactNode {
  const { isWide } = useWindowClass();
  const tabBarClearance = useTabBarClearance();
  return (
    <BottomClearanceContext value={isWide ? 0 : tabBarClearance}>
      <Tabs
        screenOptions={{ headerShown: false }}
        tabBar={(props) => (isWide ? null : <TabBar {...props} role={role} />)}
      >
        {tabsByRole[role].map(({ name }) => (
          <Tabs.Screen key={name} name={name} />
        ))}
      </Tabs>
    </BottomClearanceContext>
  );
}
