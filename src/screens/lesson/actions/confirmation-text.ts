import {
  formatDateTime,
  getProposedStart,
  type Booking,
  type BookingAction,
  type Role,
} from '@kerbside/core';
import { getCounterpart } from '@/screens/lesson/lesson-status';

const CONFIRMATIONS: Record<BookingAction, (name: string, time: string) => string> = {
  accept: (name, time) => `Accepted ${name} for ${time}`,
  decline: (name, time) => `Declined ${name} for ${time}`,
  suggest: (name, time) => `Suggested ${time} to ${name}`,
  'accept-suggestion': (name, time) => `Booked with ${name} for ${time}`,
  'reject-suggestion': (name, time) => `Rejected ${time} with ${name}`,
  cancel: (name, time) => `Cancelled ${time} with ${name}`,
  move: (name, time) => `Asked ${name} to move to ${time}`,
  'accept-move': (name, time) => `Lesson with ${name} moved to ${time}`,
  'reject-move': (name, time) => `Lesson with ${name} stays on ${time}`,
  complete: (name, time) => `Completed ${time} with ${name}`,
  'no-show': (name, time) => `Marked ${name} as a no-show for ${time}`,
};

/** Names the other party and the time of `updatedBooking`, so that a tap on a wrong card shows. */
export function getConfirmationText(
  action: BookingAction,
  updatedBooking: Booking,
  viewer: Role,
): string {
  const time = formatDateTime(getProposedStart(updatedBooking));
  return CONFIRMATIONS[action](getCounterpart(updatedBooking, viewer).name, time);
}
