import type { EventData } from '@kerbside/core';
import { useState } from 'react';

import { useDevice } from '@/device/device-context';
import { openBooking } from '@/navigation/open-booking';
import { useHaptics } from '@/ui/haptics';
import { useToast } from '@/ui/ToastProvider';

import { usePushPermission } from './use-push-permission';

/** Returns the function that alerts the user to an event, at most once for each event id. */
export function useEventNotifier(): (event: EventData) => void {
  const playHaptic = useHaptics();
  const { notifications } = useDevice();
  const { permission } = usePushPermission();
  const toast = useToast();
  // The socket and a PushSender can each deliver the same event.
  const [shownEventIds] = useState(() => new Set<string>());

  return ({ id, bookingId, title, body = '' }) => {
    if (!title || shownEventIds.has(id)) return;
    shownEventIds.add(id);

    toast.showNotification({
      title,
      body,
      onPress: bookingId ? () => openBooking(bookingId) : undefined,
    });
    playHaptic('success');
    if (permission === 'granted') {
      void notifications.showNotification({ id, title, body, data: { id, bookingId } });
    }
  };
}
