import type { ReactNode } from 'react';

import { usePushPermission } from '@/realtime/use-push-permission';
import { Notice } from '@/ui/Notice';

/** Explains the permission before the system prompt, and warns once it has been denied. */
export function PushPermissionCard(): ReactNode {
  const { permission, enablePush } = usePushPermission();

  if (permission === 'requestable') {
    return (
      <Notice
        icon="notifications-outline"
        title="Hear about requests at once"
        message="A request expires if you don’t answer in time."
        action={{ label: 'Turn on notifications', onPress: enablePush }}
      />
    );
  }
  if (permission === 'denied') {
    return (
      <Notice
        tone="warning"
        icon="notifications-off-outline"
        title="Notifications are off"
        message="New requests still appear here, but your phone won’t alert you."
        action={{ label: 'Open phone settings', onPress: enablePush }}
      />
    );
  }
  return null;
}
