import { routes } from '@kerbside/core';
import { focusManager, type QueryClient } from '@tanstack/react-query';
import { getLinkingURL } from 'expo-linking';
import { AppState, Linking } from 'react-native';

import { ApiClient } from '@/api/api-client';
import { createQueryClient } from '@/api/query-client';
import { ReachabilityMonitor } from '@/api/reachability';
import { persistServerClock, restoreServerClock } from '@/api/server-clock';
import { RedirectStore } from '@/auth/redirect-store';
import { SessionStore } from '@/auth/session-store';
import type { DeviceParts, Unsubscribe } from '@/device/device-parts';

/** The objects that live as long as the app does. */
export interface AppServices {
  device: DeviceParts;
  api: ApiClient;
  queryClient: QueryClient;
  reachability: ReachabilityMonitor;
  redirects: RedirectStore;
  session: SessionStore;
}

export function createAppServices(apiUrl: string, device: DeviceParts): AppServices {
  const api: ApiClient = new ApiClient({
    baseUrl: apiUrl,
    getToken: () => session.getToken(),
    onUnauthenticated: (token) => void session.expireSession(token),
    onRequestFailure: () => void reachability.probeServer(),
  });
  const queryClient = createQueryClient();
  const reachability = new ReachabilityMonitor(api.getUrl(routes.getHealth.path));
  const redirects = new RedirectStore(device.storage);
  const session = new SessionStore({ api, queryClient, redirects, device });
  return { device, api, queryClient, reachability, redirects, session };
}

/** Reads what the previous launch stored. A part that cannot be read keeps its default. */
export async function restoreAppState({ device, redirects, session }: AppServices): Promise<void> {
  const launchUrl = getLinkingURL();
  await Promise.allSettled([
    restoreServerClock(device.storage),
    redirects.restoreDeepLink(),
    session.restoreSession(),
  ]);
  if (session.getToken()) redirects.setCurrentUrl(launchUrl);
  else redirects.captureDeepLink(launchUrl);
}

export function subscribeToSystemEvents({
  device,
  reachability,
  redirects,
  session,
}: AppServices): Unsubscribe {
  const stopPersistingClock = persistServerClock(device.storage);
  const stopMonitoring = reachability.startMonitoring(device.subscribeToConnectivity);
  // iOS reports `inactive` under a system dialog, while the app keeps running.
  const appStateSubscription = AppState.addEventListener('change', (state) =>
    focusManager.setFocused(state !== 'background'),
  );
  const linkSubscription = Linking.addEventListener('url', ({ url }) => {
    if (!session.getToken()) redirects.captureDeepLink(url);
  });

  return () => {
    stopPersistingClock();
    stopMonitoring();
    appStateSubscription.remove();
    linkSubscription.remove();
  };
}
