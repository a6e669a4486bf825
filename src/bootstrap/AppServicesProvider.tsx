import { QueryClientProvider } from '@tanstack/react-query';
import {
  createContext,
  use,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';

import { ApiContext } from '@/api/api-context';
import { DeviceContext } from '@/device/device-context';
import type { DeviceParts } from '@/device/device-parts';
import { HapticsContext } from '@/ui/haptics';

import {
  createAppServices,
  restoreAppState,
  subscribeToSystemEvents,
  type AppServices,
} from './app-services';

/** What an entry point passes to the app. Both values are read once. */
export interface AppEnvironment {
  apiUrl: string;
  device: DeviceParts;
}

const AppServicesContext = createContext<AppServices | null>(null);

/** Renders `children` once the stored session has been read. */
export function AppServicesProvider({
  apiUrl,
  device,
  children,
}: PropsWithChildren<AppEnvironment>): ReactNode {
  const [services] = useState(() => createAppServices(apiUrl, device));
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => subscribeToSystemEvents(services), [services]);

  useEffect(() => {
    void restoreAppState(services).then(() => setIsRestored(true));
    return () => services.session.releaseCache();
  }, [services]);

  if (!isRestored) return null;
  return (
    <AppServicesContext value={services}>
      <DeviceContext value={services.device}>
        <ApiContext value={services.api}>
          <QueryClientProvider client={services.queryClient}>
            <HapticsContext value={services.device.playHaptic}>{children}</HapticsContext>
          </QueryClientProvider>
        </ApiContext>
      </DeviceContext>
    </AppServicesContext>
  );
}

export function useAppServices(): AppServices {
  const services = use(AppServicesContext);
  if (!services) throw new Error('useAppServices requires an AppServicesProvider ancestor');
  return services;
}
