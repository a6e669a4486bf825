import type { CalendarEntry, Instant, MailBody } from '@kerbside/core';
import ical, { ICalAttendeeStatus, ICalCalendarMethod, ICalEventStatus } from 'ical-generator';
import addressparser from 'nodemailer/lib/addressparser';

interface InvitationOptions {
  bookingId: string;
  bookingUrl: string;
  mailFrom: string;
  recipientEmail: string;
  createdAt: Instant;
}

/** The UID derives from the booking id, so a later invitation updates the same calendar entry. */
export function createCalendarInvitation(
  entry: CalendarEntry,
  options: InvitationOptions,
): MailBody['calendar'] {
  const [sender] = addressparser(options.mailFrom, { flatten: true });
  const calendar = ical({
    prodId: '//Kerbside//Lessons//EN',
    method: ICalCalendarMethod[entry.method],
  });
  calendar.createEvent({
    id: `${options.bookingId}@kerbside`,
    sequence: entry.sequence,
    status: entry.method === 'CANCEL' ? ICalEventStatus.CANCELLED : ICalEventStatus.CONFIRMED,
    stamp: new Date(options.createdAt),
    start: new Date(entry.startAt),
    end: new Date(entry.endAt),
    summary: entry.summary,
    description: `See the pickup, or move or cancel the lesson, in Kerbside: ${options.bookingUrl}`,
    url: options.bookingUrl,
    organizer: { name: sender?.name || 'Kerbside', email: sender?.address ?? options.mailFrom },
    attendees: [
      { email: options.recipientEmail, rsvp: false, status: ICalAttendeeStatus.ACCEPTED },
    ],
  });
  return { method: entry.method, content: calendar.toString() };
}
