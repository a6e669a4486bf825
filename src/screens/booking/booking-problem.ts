import {
  areRangesOverlapping,
  formatHours,
  formatPrice,
  formatPriceChange,
  formatTime,
  getHoursLeft,
  getLessonRange,
  hasHoursFor,
  LEARNER_OVERLAP_MESSAGE,
  listActiveHolds,
  PACKAGE_HOURS_MESSAGE,
  SLOT_UNAVAILABLE_MESSAGE,
  toBookingState,
  toInstant,
  type Booking,
  type Instant,
  type RefusalCode,
} from '@kerbside/core';

import type { BookingRequest } from '@/api/booking-requests';

import type { BookingDraft } from './use-booking-draft';
import type { SlotsByDuration } from './use-slots-by-duration';

export interface BookingProblem {
  code: RefusalCode | 'unconfirmed';
  title: string;
  message?: string;
}

interface ProblemContext {
  draft: BookingDraft;
  slots: SlotsByDuration;
  request: BookingRequest;
  bookings: readonly Booking[];
  now: Instant;
}

const UNCONFIRMED_PROBLEM: BookingProblem = {
  code: 'unconfirmed',
  title: 'We couldn’t confirm your request',
  message: 'Try again. You won’t be booked twice.',
};

export function isTimeProblem(problem: BookingProblem | null): boolean {
  return problem?.code === 'slot_unavailable' || problem?.code === 'learner_overlap';
}

function findPackageProblem({ lessonPackage, durationMin }: BookingDraft): BookingProblem | null {
  if (!lessonPackage || hasHoursFor(lessonPackage, durationMin)) return null;
  const hoursLeft = formatHours(getHoursLeft(lessonPackage));
  return {
    code: 'package_hours',
    title: PACKAGE_HOURS_MESSAGE,
    message: `Your package has ${hoursLeft} left.`,
  };
}

function findTimeProblem({ draft, slots, bookings, now }: ProblemContext): BookingProblem | null {
  const { startAt, durationMin } = draft;
  const { data: starts, isFetching, isFetchedAfterMount } = slots[durationMin];
  const isOutdated = isFetching && !isFetchedAfterMount;
  if (!startAt || !starts || isOutdated || starts.includes(startAt)) return null;

  const lesson = getLessonRange(toInstant(startAt), durationMin);
  const ownHolds = bookings.flatMap((booking) => listActiveHolds(toBookingState(booking), now));
  if (ownHolds.some((hold) => areRangesOverlapping(hold, lesson))) {
    return { code: 'learner_overlap', title: LEARNER_OVERLAP_MESSAGE };
  }
  const fitsShorterLesson = slots[60].data?.includes(startAt);
  return {
    code: 'slot_unavailable',
    title: fitsShorterLesson
      ? `${formatTime(startAt)} isn’t free for ${formatHours(durationMin / 60)}`
      : SLOT_UNAVAILABLE_MESSAGE,
  };
}

function findPriceProblem({ totalPence, initialTotalPence }: BookingDraft): BookingProblem | null {
  if (totalPence === initialTotalPence) return null;
  return {
    code: 'price_changed',
    title: formatPriceChange(totalPence),
    message: `It was ${formatPrice(initialTotalPence)}. Check the total before you send.`,
  };
}

/** Returns what the learner must resolve or notice before sending, the most pressing first. */
export function findBookingProblem(context: ProblemContext): BookingProblem | null {
  const { draft, request } = context;
  // The learner's own request may be what has taken the slot or the package hours.
  if (request.isSending || request.booking) return null;
  if (request.unconfirmedBody) return UNCONFIRMED_PROBLEM;

  const blockingProblem = findPackageProblem(draft) ?? findTimeProblem(context);
  if (blockingProblem) return blockingProblem;

  const { refusal } = request;
  const priceProblem = findPriceProblem(draft);
  if (!refusal || refusal.code === priceProblem?.code) return priceProblem;
  return { code: refusal.code, title: refusal.message };
}
