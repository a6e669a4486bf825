import type { ParsedRouteInput } from '../api/routes.ts';
import type { ProgressEntry } from '../api/schemas/progress.ts';
import type { BookingRecord } from '../bookings/booking.ts';
import { Refusal } from '../refusal.ts';

export const STUDENT_PAGE_SIZE = 30;

interface ProgressContext {
  instructorId: string;
  learnerId: string;
  /** The row with the body's `bookingId`, whoever owns it. */
  booking: Pick<BookingRecord, 'instructorId' | 'learnerId' | 'acceptedAt'> | null;
}

/** Returns one entry per rating, then one for the note if there is one. */
export function buildProgressEntries(
  { bookingId, ratings, note }: ParsedRouteInput<'recordProgress'>['body'],
  { instructorId, learnerId, booking }: ProgressContext,
): Omit<ProgressEntry, 'id' | 'createdAt'>[] {
  const isSharedLesson =
    booking?.instructorId === instructorId &&
    booking.learnerId === learnerId &&
    booking.acceptedAt !== null;
  if (bookingId && !isSharedLesson) {
    throw new Refusal('not_found', 'We could not find that lesson', 'bookingId');
  }
  const references = { instructorId, learnerId, bookingId: bookingId ?? null };
  return [
    ...ratings.map((rating) => ({ ...references, ...rating, note: '' })),
    ...(note ? [{ ...references, skill: null, level: null, note }] : []),
  ];
}
