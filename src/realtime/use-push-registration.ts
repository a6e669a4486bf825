import { useEffect } from 'react';

import { useApi } from '@/api/api-context';
import { useIsOffline } from '@/api/reachability';
import { useDevice } from '@/device/device-context';

import { usePushPermission } from './use-push-permission';

/** Saves the device token at launch, when permission is granted, and after each outage. */
export function usePushRegistration(): void {
  const api = useApi();
  const { notifications } = useDevice();
  const { permission } = usePushPermission();
  const isOffline = useIsOffline();

  useEffect(() => {
    if (permission !== 'granted' || isOffline) return;
    notifications
      .getDeviceToken()
      .then((token) => (token ? api.callRoute('savePushToken', { body: { token } }) : undefined))
      // The socket and email do not depend on the token, and the next launch tries again.
      .catch(() => undefined);
  }, [api, notifications, permission, isOffline]);
}
