import { Stack, usePathname, useSegments } from 'expo-router';
import { useEffect, type ReactNode } from 'react';

import { useSession } from '@/auth/session-context';
import { useDevice } from '@/device/device-context';

import { getWindowTitle, SCREEN_GROUPS } from './screen-table';
import { SideRailLayout } from './SideRailLayout';

const OPTIONS_BY_SCREEN: Record<string, { animation: 'none' | 'fade' }> = {
  index: { animation: 'none' },
  welcome: { animation: 'fade' },
};

/** Separate from the navigator, which would otherwise render again after each navigation. */
function RouteObserver(): ReactNode {
  const { redirects } = useSession();
  const { setWindowTitle } = useDevice();
  const pathname = usePathname();
  const title = getWindowTitle(useSegments());

  useEffect(() => redirects.setCurrentUrl(pathname), [redirects, pathname]);
  useEffect(() => setWindowTitle?.(title), [setWindowTitle, title]);
  return null;
}

/** All screens share one stack, so `dismissTo` reaches the existing tabs from any depth. */
export function RootNavigator(): ReactNode {
  const { user } = useSession();
  return (
    <SideRailLayout>
      <Stack screenOptions={{ headerShown: false }}>
        {Object.entries(SCREEN_GROUPS).map(([groupName, { canOpen, screens }]) => (
          <Stack.Protected key={groupName} guard={canOpen(user)}>
            {Object.keys(screens).map((name) => (
              <Stack.Screen key={name} name={name} options={OPTIONS_BY_SCREEN[name]} />
            ))}
          </Stack.Protected>
        ))}
      </Stack>
      <RouteObserver />
    </SideRailLayout>
  );
}
