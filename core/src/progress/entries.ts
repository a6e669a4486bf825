import { createNotFoundRefusal } from '../api/request-checks.ts';
import type { ParsedRouteInput } from '../api/routes.ts';
import type { ProgressEntry } from '../api/schemas/progress.ts';
import type { BookingRecord } from '../bookings/booking.ts';
import { Refusal } from '../refusal.ts';

export const STUDENT_PAGE_SIZE = 30;

interface ProgressContext {
  instructorId: string;
  learnerId: string;
  isLearnerDeleted: boolean;
  /** The row with the body's `bookingId`, whoever owns it. */
  booking: Pick<BookingRecord, 'instructorId' | 'learnerId' | 'acceptedAt'> | null;
}

/** Returns one entry per rating, then one for the note if there is one. */
export function buildProgressEntries(
  { bookingId, ratings, note }: ParsedRouteInput<'recordProgress'>['body'],
  { instructorId, learnerId, isLearnerDeleted, booking }: ProgressContext,
): Omit<ProgressEntry, 'id' | 'createdAt'>[] {
  if (isLearnerDeleted) throw new Refusal('invalid_state', 'This learner has left Kerbside');
  const isSharedLesson =
    booking?.instructorId === instructorId &&
    booking.learnerId === learnerId &&
    booking.acceptedAt !== null;
  if (bookingId && !isSharedLesson) {
    throw createNotFoundRefusal('lesson', 'bookingId');
  }
  const references = { instructorId, learnerId, bookingId: bookingId ?? null };
  return [
    ...ratings.map((rating) => ({ ...references, ...rating, note: '' })),
    ...(note ? [{ ...references, skill: null, level: null, note }] : []),
  ];
}
