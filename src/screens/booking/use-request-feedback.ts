import { getFirstName } from '@kerbside/core';
import { router } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import type { BookingRequest } from '@/api/booking-requests';
import { usePushPermission } from '@/realtime/use-push-permission';
import { useHaptics } from '@/ui/haptics';
import { useToast } from '@/ui/ToastProvider';

import { REQUESTS_HREF } from './booking-href';

/** Signals a refusal, and leaves for My lessons once the booking exists. */
export function useRequestFeedback(
  { booking, refusal }: BookingRequest,
  instructorName: string,
): void {
  const playHaptic = useHaptics();
  const toast = useToast();
  const { permission, enablePush } = usePushPermission();
  const isRequested = booking !== null;

  const handleSuccess = useEffectEvent(() => {
    playHaptic('success');
    toast.showSuccess(`Request sent to ${getFirstName(instructorName)}`);
    router.dismissTo(REQUESTS_HREF);
    // The learner now has an answer to wait for, which is the reason to allow notifications.
    if (permission === 'requestable') void enablePush();
  });

  useEffect(() => {
    if (isRequested) handleSuccess();
  }, [isRequested]);

  useEffect(() => {
    if (refusal) playHaptic('warning');
  }, [refusal, playHaptic]);
}
