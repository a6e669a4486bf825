import { Refusal } from '../refusal.ts';
import type { Instant } from '../time/instant.ts';
import type { BookingCommand } from './booking-command.ts';
import { CLEARED_MOVE, type BookingRecord } from './booking.ts';
import { getRespondBy, SUGGESTION_NOTICE_MS } from './deadlines.ts';
import { getProposedStart } from './holds.ts';
import { assertHoldAcceptable, assertSlotFree } from './slot-checks.ts';

export function validateReason({ reason }: BookingCommand): string {
  if (!reason) throw new Refusal('invalid_input', 'Give a reason', 'reason');
  return reason;
}

function validateNewStart(booking: BookingRecord, command: BookingCommand): Instant {
  const { startAt } = command;
  if (startAt === undefined || startAt === booking.startAt) {
    throw new Refusal('invalid_input', 'Choose a different time', 'startAt');
  }
  assertSlotFree({ ...command, startAt, durationMin: booking.durationMin });
  return startAt;
}

export function confirmHold(
  booking: BookingRecord,
  command: BookingCommand,
): Partial<BookingRecord> {
  const startAt = getProposedStart(booking);
  assertHoldAcceptable({ ...command, startAt, durationMin: booking.durationMin });
  const acceptedAt = booking.acceptedAt ?? command.now;
  return { ...CLEARED_MOVE, startAt, suggestedStartAt: null, acceptedAt };
}

/** The other party may have replaced the move since the user last saw it. */
export function confirmMove(
  booking: BookingRecord,
  command: BookingCommand,
): Partial<BookingRecord> {
  if (command.startAt !== undefined && command.startAt !== booking.moveStartAt) {
    throw new Refusal('invalid_state', 'The new time has changed. Check it before you accept');
  }
  return confirmHold(booking, command);
}

export function suggestStart(
  booking: BookingRecord,
  command: BookingCommand,
): Partial<BookingRecord> {
  const suggestedStartAt = validateNewStart(booking, command);
  if (suggestedStartAt < command.now + SUGGESTION_NOTICE_MS) {
    throw new Refusal('slot_unavailable', 'Suggest a time at least 26 hours ahead', 'startAt');
  }
  return { suggestedStartAt, respondBy: getRespondBy(command.now, suggestedStartAt) };
}

export function requestMove(
  booking: BookingRecord,
  command: BookingCommand,
): Partial<BookingRecord> {
  const moveStartAt = validateNewStart(booking, command);
  const moveRespondBy = getRespondBy(command.now, Math.min(booking.startAt, moveStartAt));
  return { moveStartAt, moveRequestedBy: command.actor, moveRespondBy };
}
