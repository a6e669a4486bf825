import { useSegments } from 'expo-router';
import { useEffect } from 'react';

import { useDevice } from '@/device/device-context';
import { openBooking } from '@/navigation/open-booking';

/** Opens the booking of a tapped notification, including the tap that launched the app. */
export function useNotificationTaps(): void {
  const { notifications } = useDevice();
  // Other top-level routes (`/`, sign-in) end in a redirect, which would replace the opened booking.
  const segments: string[] = useSegments();
  const isPastRedirects = segments.length > 1 || segments[0] === 'about';

  useEffect(() => {
    if (!isPastRedirects) return;
    return notifications.subscribeToTaps(({ bookingId }) => {
      if (typeof bookingId === 'string') openBooking(bookingId);
    });
  }, [isPastRedirects, notifications]);
}
