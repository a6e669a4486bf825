import type { Booking, BookingAction, Role, RouteName } from '@kerbside/core';

import { useApiMutation, type ApiMutation } from '@/api/use-api-mutation';
import { useHaptics } from '@/ui/haptics';
import { useToast } from '@/ui/ToastProvider';

import { getConfirmationText } from './confirmation-text';

const ROUTES_BY_ACTION = {
  accept: 'acceptBooking',
  decline: 'declineBooking',
  suggest: 'suggestTime',
  'accept-suggestion': 'acceptSuggestion',
  'reject-suggestion': 'rejectSuggestion',
  cancel: 'cancelBooking',
  move: 'requestMove',
  'accept-move': 'acceptMove',
  'reject-move': 'rejectMove',
  complete: 'completeBooking',
  'no-show': 'markNoShow',
} as const satisfies Record<BookingAction, RouteName>;

interface BookingActionCallbacks {
  onSuccess?: (updatedBooking: Booking) => void;
  onError?: (error: Error) => void;
}

/** The mutation for `action`. Its toast and callbacks run even if the caller has unmounted. */
export function useBookingAction<Action extends BookingAction>(
  action: Action,
  viewer: Role,
  { onSuccess, onError }: BookingActionCallbacks,
): ApiMutation<(typeof ROUTES_BY_ACTION)[Action]> {
  const playHaptic = useHaptics();
  const toast = useToast();
  return useApiMutation(ROUTES_BY_ACTION[action], {
    onSuccess: (response) => {
      // Every action responds with the booking, which TypeScript cannot infer for a generic route.
      const updatedBooking = response as Booking;
      playHaptic('success');
      toast.showSuccess(getConfirmationText(action, updatedBooking, viewer));
      onSuccess?.(updatedBooking);
    },
    onError: (error) => {
      playHaptic('error');
      onError?.(error);
    },
  });
}
