import type { BookingAction } from '../bookings/booking-command.ts';
import { isBookingLive, listActiveHolds, type HoldFields } from '../bookings/holds.ts';
import {
  applyBookingCommand,
  type BookingAggregate,
  type BookingOutcome,
} from '../bookings/transitions.ts';
import { Refusal } from '../refusal.ts';
import {
  isRangeBlocked,
  listBlockOccurrences,
  type BlockRecord,
  type BlockTiming,
} from '../slots/blocks.ts';
import { EMPTY_SCHEDULE, getLessonRange } from '../slots/free-slots.ts';
import type { Instant } from '../time/instant.ts';
import { getLondonDayRange, type LondonDate } from '../time/london-calendar.ts';

/** Returns the live bookings with a held time that overlaps an occurrence of `block`. */
export function listBlockClashes<Booking extends HoldFields>(
  block: BlockTiming,
  bookings: readonly Booking[],
  now: Instant,
): Booking[] {
  return bookings.filter(
    (booking) =>
      isBookingLive(booking, now) &&
      listActiveHolds(booking, now).some((hold) => isRangeBlocked([block], hold)),
  );
}

/** If only the target of an open move is blocked, the move ends and the lesson is kept. */
export function getClashAction(block: BlockTiming, booking: HoldFields): BookingAction {
  if (booking.status !== 'accepted') return 'decline';
  const lesson = getLessonRange(booking.startAt, booking.durationMin);
  return isRangeBlocked([block], lesson) ? 'cancel' : 'reject-move';
}

export function cancelBlockClash(
  block: BlockTiming,
  aggregate: BookingAggregate,
  { now, reason }: { now: Instant; reason: string },
): BookingOutcome {
  const action = getClashAction(block, aggregate.booking);
  return applyBookingCommand(aggregate, {
    action,
    actor: 'instructor',
    now,
    reason,
    schedule: EMPTY_SCHEDULE,
  });
}

/** Skipping the same `date` again changes nothing. */
export function skipBlockOccurrence(block: BlockRecord, date: LondonDate): BlockRecord {
  if (block.skippedDates.includes(date)) return block;
  const day = getLondonDayRange(date);
  const startsOnDate = listBlockOccurrences(block, day).some(({ start }) => start >= day.start);
  if (!block.repeatsWeekly || !startsOnDate) {
    throw new Refusal('invalid_input', 'This block does not repeat on that date', 'date');
  }
  return { ...block, skippedDates: [...block.skippedDates, date] };
}

/** A `date` that is not skipped changes nothing. */
export function restoreBlockOccurrence(block: BlockRecord, date: LondonDate): BlockRecord {
  return {
    ...block,
    skippedDates: block.skippedDates.filter((skippedDate) => skippedDate !== date),
  };
}
