import {
  isBookingLive,
  toBookingState,
  type Booking,
  type CreateBookingBody,
  type Refusal,
} from '@kerbside/core';
import { useState } from 'react';

import { isRefusal } from './api-error';
import { useBookings } from './bookings';
import { getServerNow } from './server-clock';
import { useApiMutation } from './use-api-mutation';

export interface BookingRequest {
  /** Sending an equal `body` again reuses its idempotency key. */
  sendRequest: (body: CreateBookingBody) => void;
  /** Forgets a refusal or a failure. */
  clearError: () => void;
  isSending: boolean;
  /** The last body sent, while no response has said whether the server applied it. */
  unconfirmedBody: CreateBookingBody | null;
  refusal: Refusal | null;
  booking: Booking | null;
}

export function useBookingRequest(): BookingRequest {
  const { mutate, reset, data, error, variables, isPending } = useApiMutation('createBooking');
  const { data: bookings = [] } = useBookings();
  const [earlierIds, setEarlierIds] = useState<readonly string[]>([]);
  const refusal = isRefusal(error) ? error : null;
  const unconfirmedBody = error && !refusal ? variables.body : null;

  /** After a lost response, the refetched list shows whether the request was applied. */
  function isUnconfirmedRequest(booking: Booking): boolean {
    return (
      booking.instructorId === unconfirmedBody?.instructorId &&
      booking.startAt === unconfirmedBody.startAt &&
      !earlierIds.includes(booking.id) &&
      isBookingLive(toBookingState(booking), getServerNow())
    );
  }

  return {
    sendRequest: (body) => {
      setEarlierIds(bookings.map(({ id }) => id));
      mutate({ body });
    },
    clearError: () => {
      if (error) reset();
    },
    isSending: isPending,
    unconfirmedBody,
    refusal,
    booking: data ?? bookings.find(isUnconfirmedRequest) ?? null,
  };
}
