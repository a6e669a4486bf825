import { HOUR_MS, type Instant } from '../time/instant.ts';
import type { BookingState } from './booking.ts';
import { getFreeCancellationEnd } from './deadlines.ts';
import type { BookingOutcome } from './transitions.ts';

const REQUEST_REMINDER_LEAD_MS = 2 * HOUR_MS;
const CANCELLATION_REMINDER_LEAD_MS = 2 * HOUR_MS;

interface Reminder extends Pick<BookingOutcome, 'notification' | 'recipients'> {
  sendAt: Instant;
  /** The deadline that the reminder announces. A reminder is never sent after it. */
  expiresAt: Instant;
}

/** Returns the one reminder that belongs to the booking's current status and start. */
export function getReminder(booking: BookingState): Reminder | null {
  if (booking.status === 'requested') {
    return {
      notification: 'request_expiring',
      recipients: ['instructor'],
      sendAt: booking.respondBy - REQUEST_REMINDER_LEAD_MS,
      expiresAt: booking.respondBy,
    };
  }
  if (booking.status !== 'accepted') return null;
  const expiresAt = getFreeCancellationEnd(booking.startAt);
  return {
    notification: 'free_cancellation_ending',
    recipients: ['learner'],
    sendAt: expiresAt - CANCELLATION_REMINDER_LEAD_MS,
    expiresAt,
  };
}
