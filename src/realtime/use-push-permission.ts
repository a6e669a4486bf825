import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useDevice } from '@/device/device-context';
import type { NotificationPermission } from '@/device/device-parts';

const queryKey = ['notificationPermission'];

interface PushPermission {
  /** Undefined until it has been read. It is read again on each return to the foreground. */
  permission: NotificationPermission | undefined;
  /** Shows the system prompt, or opens the system settings if it can no longer be shown. */
  enablePush: () => Promise<void>;
}

export function usePushPermission(): PushPermission {
  const { notifications } = useDevice();
  const queryClient = useQueryClient();
  const { data: permission } = useQuery({ queryKey, queryFn: () => notifications.getPermission() });

  async function enablePush(): Promise<void> {
    if (permission === 'denied') await notifications.openSettings();
    else await notifications.requestPermission();
    await queryClient.invalidateQueries({ queryKey });
  }

  return { permission, enablePush };
}
