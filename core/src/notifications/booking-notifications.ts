import { toBookingView, type BookingRelations } from '../bookings/booking-view.ts';
import type { BookingRecord } from '../bookings/booking.ts';
import { getLessonEnd } from '../bookings/deadlines.ts';
import type { BookingOutcome } from '../bookings/transitions.ts';
import { getOtherRole, ROLES } from '../roles.ts';
import type { Instant } from '../time/instant.ts';
import { getBookingNotificationText } from './booking-wording.ts';
import { getBookingEventName, type EventName } from './events.ts';
import type { BookingNotificationKind, NotificationText } from './kinds.ts';

/** `booking` and `reminder` emails follow the user's settings; `account` emails are always sent. */
export type EmailCategory = 'booking' | 'reminder' | 'account';

/** A lesson as it appears in a calendar. It holds no address. */
export interface CalendarEntry {
  method: 'REQUEST' | 'CANCEL';
  /** Must rise with every change to the same booking. */
  sequence: number;
  summary: string;
  startAt: Instant;
  endAt: Instant;
}

export interface Notification {
  userId: string;
  event: EventName;
  bookingId?: string;
  /** Without `text` the user's devices only refetch: no banner, push or email. */
  text?: NotificationText;
  /** Sends `text` by email only, to a user who made the change and needs no alert. */
  isEmailOnly?: boolean;
  /** The other user whom `text` names or quotes, so that deleting that account can redact it. */
  aboutUserId?: string;
  /** Omit to send no email. */
  emailCategory?: EmailCategory;
  /** Attached to the email; requires `bookingId`. */
  calendar?: CalendarEntry;
}

const CALENDAR_METHODS: Partial<Record<BookingNotificationKind, CalendarEntry['method']>> = {
  accepted: 'REQUEST',
  suggestion_accepted: 'REQUEST',
  move_accepted: 'REQUEST',
  cancelled: 'CANCEL',
};

function getEmailCategory(kind: BookingNotificationKind): EmailCategory | undefined {
  if (kind === 'completed') return undefined;
  return kind === 'request_expiring' || kind === 'free_cancellation_ending'
    ? 'reminder'
    : 'booking';
}

function buildCalendarEntry(
  kind: BookingNotificationKind,
  booking: BookingRecord,
  otherPartyName: string,
): CalendarEntry | undefined {
  const method = CALENDAR_METHODS[kind];
  if (!method || booking.acceptedAt === null) return undefined;
  return {
    method,
    sequence: booking.calendarSequence,
    summary: `Driving lesson with ${otherPartyName}`,
    startAt: booking.startAt,
    endAt: getLessonEnd(booking),
  };
}

/** Returns one notification for each party to the booking. */
export function listBookingNotifications(
  { booking, notification: kind, recipients }: Omit<BookingOutcome, 'lessonPackage'>,
  relations: BookingRelations,
): Notification[] {
  return ROLES.map((role) => {
    const otherRole = getOtherRole(role);
    const view = toBookingView(booking, relations, role);
    const notification: Notification = {
      userId: booking[`${role}Id`],
      aboutUserId: booking[`${otherRole}Id`],
      bookingId: booking.id,
      event: 'booking.updated',
      emailCategory: getEmailCategory(kind),
      calendar: buildCalendarEntry(kind, booking, view[otherRole].name),
    };
    if (recipients.includes(role)) {
      const text = getBookingNotificationText(kind, view, role);
      return { ...notification, event: getBookingEventName(kind), text };
    }
    if (!notification.calendar) return notification;
    // The actor's own calendar must follow the change too.
    const receiptKind = notification.calendar.method === 'CANCEL' ? 'cancelled' : 'confirmed';
    const text = getBookingNotificationText(receiptKind, view, role);
    return { ...notification, text, isEmailOnly: true };
  });
}
