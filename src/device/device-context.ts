import { createContext, use } from 'react';

import type { DeviceParts } from './device-parts';

export const DeviceContext = createContext<DeviceParts | null>(null);

export function useDevice(): DeviceParts {
  const device = use(DeviceContext);
  if (!device) throw new Error('useDevice requires a DeviceContext ancestor');
  return device;
}
