import type { Role } from '@kerbside/core';
import { router, useSegments } from 'expo-router';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSession } from '@/auth/session-context';
import { DarkThemeScope } from '@/theme/ThemeProvider';
import { useWindowClass } from '@/ui/use-window-class';

import { SideRail } from './SideRail';
import type { TabItem } from './tab-item';
import { tabsByRole } from './tabs';
import { useWaitingCount } from './use-waiting-count';

/** Route segments of the joining flows, which fill the window. */
const SEGMENTS_WITHOUT_RAIL = ['onboarding', 'setup', 'set-password'];

function RoleRail({ role, segments }: { role: Role; segments: string[] }): ReactNode {
  const waitingCount = useWaitingCount(role);
  const isTabScreen = segments.includes('(tabs)');
  // From a pushed screen, `navigate` would stack a second set of tabs.
  const openTab = isTabScreen ? router.navigate : router.dismissTo;

  const items = tabsByRole[role].map((tab): TabItem => ({
    ...tab,
    isSelected: segments.includes(tab.name),
    waitingCount: tab.hasWaitingCount ? waitingCount : 0,
    onPress: () => openTab(`/${role}/${tab.name}`),
  }));
  return (
    <DarkThemeScope>
      <SideRail items={items} />
    </DarkThemeScope>
  );
}

/** In a wide window, keeps the side rail beside tab screens and pushed screens alike. */
export function SideRailLayout({ children }: PropsWithChildren): ReactNode {
  const { user } = useSession();
  const { isWide } = useWindowClass();
  const segments: string[] = useSegments();
  const isJoining = segments.some((segment) => SEGMENTS_WITHOUT_RAIL.includes(segment));
  return (
    <View style={styles.row}>
      {user && isWide && !isJoining && <RoleRail role={user.role} segments={segments} />}
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row' },
  content: { flex: 1 },
});
