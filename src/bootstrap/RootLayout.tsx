import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';

import { SessionProvider } from '@/auth/SessionProvider';
import { OfflineBanner } from '@/components/OfflineBanner';
import { NavigationTheme } from '@/navigation/NavigationTheme';
import { RootNavigator } from '@/navigation/RootNavigator';
import { RealtimeConnection } from '@/realtime/RealtimeConnection';
import { fontAssets } from '@/theme/fonts';
import { ThemeProvider } from '@/theme/ThemeProvider';
import { ScreenBannerContext } from '@/ui/screen-context';
import { ToastProvider } from '@/ui/ToastProvider';

import { useAppServices } from './AppServicesProvider';

const offlineBanner = <OfflineBanner />;

/** Mounts together with the first screen, after the fonts and the theme have loaded. */
function SplashDismissal(): ReactNode {
  useEffect(() => void SplashScreen.hide(), []);
  return null;
}

export function RootLayout(): ReactNode {
  const { session, redirects, reachability } = useAppServices();
  const [areFontsLoaded, fontError] = useFonts(fontAssets);

  if (!areFontsLoaded && !fontError) return null;
  return (
    <ThemeProvider>
      <SplashDismissal />
      <NavigationTheme>
        <ToastProvider>
          <ScreenBannerContext value={offlineBanner}>
            <SessionProvider store={session} redirects={redirects}>
              <RootNavigator />
              <RealtimeConnection reachability={reachability} />
            </SessionProvider>
          </ScreenBannerContext>
        </ToastProvider>
      </NavigationTheme>
    </ThemeProvider>
  );
}
