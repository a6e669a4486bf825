import { Stack, usePathname, useSegments } from 'expo-router';
import { useEffect, type ReactNode } from 'react';

import { useSession } from '@/auth/session-context';
import { useDevice } from '@/device/device-context';

import { SideRailLayout } from './SideRailLayout';
import { stackOptions } from './stack-options';
import { getWindowTitle } from './window-title';

export function RootNavigator(): ReactNode {
  const { user, redirects } = useSession();
  const { setWindowTitle } = useDevice();
  const pathname = usePathname();
  const title = getWindowTitle(useSegments());

  useEffect(() => redirects.setCurrentUrl(pathname), [redirects, pathname]);
  useEffect(() => setWindowTitle?.(title), [setWindowTitle, title]);

  return (
    <SideRailLayout>
      <Stack screenOptions={stackOptions}>
        {/* Listed first, which makes it the fallback when a guard removes a screen. */}
        <Stack.Screen name="index" options={{ animation: 'none' }} />
        <Stack.Protected guard={!user}>
          <Stack.Screen name="welcome" options={{ animation: 'fade' }} />
          <Stack.Screen name="sign-up" />
          <Stack.Screen name="sign-in" />
          <Stack.Screen name="code" />
        </Stack.Protected>
        <Stack.Protected guard={user?.role === 'learner'}>
          <Stack.Screen name="learner" />
        </Stack.Protected>
        <Stack.Protected guard={user?.role === 'instructor'}>
          <Stack.Screen name="instructor" />
        </Stack.Protected>
        <Stack.Protected guard={user !== null}>
          <Stack.Screen name="bookings/[id]" />
          <Stack.Screen name="settings" />
          <Stack.Screen name="set-password" />
        </Stack.Protected>
      </Stack>
    </SideRailLayout>
  );
}
