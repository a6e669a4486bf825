import type { Booking } from '../api/schemas/bookings.ts';
import { formatBookingValue } from '../bookings/booking-view.ts';
import { getFreeCancellationEnd } from '../bookings/deadlines.ts';
import { getProposedStart, getResponseDeadline } from '../bookings/holds.ts';
import { getOtherRole, type Role } from '../roles.ts';
import { getFirstName } from '../text/format-text.ts';
import { formatDateTime, formatLessonTime } from '../time/format-time.ts';
import type { BookingNotificationKind, NotificationText } from './kinds.ts';

/** The only booking details that a notification may contain: no address and no phone number. */
interface WordingFields {
  /** The other party's name. */
  name: string;
  firstName: string;
  time: string;
  /** The suggested time or the target of the open move; otherwise `time`. */
  newTime: string;
  value: string;
  deadline: string;
  freeCancellationEnd: string;
  /** A sentence with a leading space, or ''. */
  reason: string;
  isLate: boolean;
}

const WORDING: Record<BookingNotificationKind, (fields: WordingFields) => NotificationText> = {
  requested: ({ name, time, value, deadline }) => ({
    title: `New request from ${name}`,
    body: `${time} · ${value}. Answer by ${deadline}.`,
  }),
  accepted: ({ firstName, time, value }) => ({
    title: `${firstName} accepted your lesson`,
    body: `${time} · ${value}.`,
  }),
  confirmed: ({ firstName, time, value }) => ({
    title: `Lesson with ${firstName} confirmed`,
    body: `${time} · ${value}.`,
  }),
  declined: ({ firstName, time, reason }) => ({
    title: `${firstName} declined your request`,
    body: `${time}.${reason}`,
  }),
  suggested: ({ firstName, newTime, deadline }) => ({
    title: `${firstName} suggested a new time`,
    body: `${newTime}. Answer by ${deadline}.`,
  }),
  suggestion_accepted: ({ firstName, time, value }) => ({
    title: `${firstName} accepted your suggested time`,
    body: `${time} · ${value}.`,
  }),
  suggestion_rejected: ({ firstName, newTime }) => ({
    title: `${firstName} turned down your suggested time`,
    body: `${newTime} is free again.`,
  }),
  request_withdrawn: ({ firstName, newTime, reason }) => ({
    title: `${firstName} withdrew a request`,
    body: `${newTime} is free again.${reason}`,
  }),
  expired: ({ firstName, newTime }) => ({
    title: 'Request expired',
    body: `${newTime} with ${firstName} was not answered in time.`,
  }),
  cancelled: ({ firstName, time, reason, isLate }) => ({
    title: isLate ? 'Lesson cancelled late' : 'Lesson cancelled',
    body: `${time} with ${firstName} will not go ahead.${reason}`,
  }),
  completed: ({ firstName, time }) => ({
    title: `How was your lesson with ${firstName}?`,
    body: `${time} is complete. You can now leave a review.`,
  }),
  no_show: ({ firstName, time }) => ({
    title: 'Lesson marked as missed',
    body: `${firstName} marked ${time} as a no-show.`,
  }),
  move_requested: ({ firstName, time, newTime, deadline }) => ({
    title: `${firstName} asked to move a lesson`,
    body: `From ${time} to ${newTime}. Answer by ${deadline}.`,
  }),
  move_accepted: ({ firstName, time }) => ({
    title: 'Lesson moved',
    body: `Your lesson with ${firstName} is now ${time}.`,
  }),
  move_rejected: ({ firstName, time }) => ({
    title: `${firstName} cannot move the lesson`,
    body: `It stays at ${time}.`,
  }),
  move_withdrawn: ({ firstName, time }) => ({
    title: `${firstName} no longer needs to move the lesson`,
    body: `It stays at ${time}.`,
  }),
  move_expired: ({ firstName, time }) => ({
    title: 'Move not answered in time',
    body: `Your lesson with ${firstName} stays at ${time}.`,
  }),
  request_expiring: ({ firstName, time, value, deadline }) => ({
    title: `${firstName}’s request expires soon`,
    body: `${time} · ${value}. Answer by ${deadline}.`,
  }),
  free_cancellation_ending: ({ firstName, time, freeCancellationEnd }) => ({
    title: `Your lesson with ${firstName} is coming up`,
    body: `${time}. Free to cancel until ${freeCancellationEnd}.`,
  }),
};

/** Returns the text used by the socket event, the push notification, the email and the banner. */
export function getBookingNotificationText(
  kind: BookingNotificationKind,
  booking: Booking,
  recipient: Role,
): NotificationText {
  const { name } = booking[getOtherRole(recipient)];
  const reason = booking.declineReason ?? booking.cancelReason;
  return WORDING[kind]({
    name,
    firstName: getFirstName(name),
    time: formatLessonTime(booking.startAt, booking.durationMin),
    newTime: formatLessonTime(getProposedStart(booking), booking.durationMin),
    value: formatBookingValue(booking),
    deadline: formatDateTime(getResponseDeadline(booking)),
    freeCancellationEnd: formatDateTime(getFreeCancellationEnd(booking.startAt)),
    reason: reason ? ` Reason: ${reason}` : '',
    isLate: booking.cancelledLate,
  });
}
