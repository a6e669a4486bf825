import type { BookingNotificationKind } from '../notifications/kinds.ts';
import { updatePackageForBooking, type PackageRecord } from '../packages/package.ts';
import { Refusal } from '../refusal.ts';
import { getOtherRole, ROLES, type Role } from '../roles.ts';
import type { Instant } from '../time/instant.ts';
import type { BookingAction, BookingCommand } from './booking-command.ts';
import {
  CLEARED_MOVE,
  type BookingRecord,
  type BookingState,
  type BookingStatus,
} from './booking.ts';
import { getLessonEnd, MARKING_WINDOW_MS } from './deadlines.ts';
import { getEffectiveStatus, hasOpenMove, isAwaitingResponse } from './holds.ts';
import { TRANSITIONS, type Transition } from './transition-table.ts';

/** A booking and its package, which always change in the same transaction. */
export interface BookingAggregate {
  booking: BookingRecord;
  lessonPackage: PackageRecord | null;
}

/** The records to store, and the notification to commit with them. */
export interface BookingOutcome extends BookingAggregate {
  notification: BookingNotificationKind;
  /** Who is alerted. The devices of both parties refresh in any case. */
  recipients: readonly Role[];
}

interface StateChange extends Pick<Transition, 'to' | 'restoresHours' | 'notification'> {
  /** Null for a job. */
  actor: Role | null;
  now: Instant;
  recipients: readonly Role[];
  changes?: Partial<BookingRecord>;
}

const STATUS_MESSAGES: Record<BookingStatus, string> = {
  requested: 'This request is still waiting for the instructor',
  suggested: 'A new time has been suggested for this request',
  accepted: 'This lesson is already confirmed',
  declined: 'This request has already been declined',
  expired: 'This request has expired',
  cancelled: 'This lesson has been cancelled',
  completed: 'This lesson is already marked completed',
  no_show: 'This lesson is already marked as a no-show',
};

function buildOutcome(
  { booking: previous, lessonPackage }: BookingAggregate,
  change: StateChange,
): BookingOutcome {
  const { to: status, notification, recipients } = change;
  const isClosing = status !== 'accepted' && !isAwaitingResponse(status);
  const closure = isClosing
    ? { ...CLEARED_MOVE, closedAt: change.now, closedBy: change.actor }
    : {};
  const booking = { ...previous, ...change.changes, ...closure, status };
  if (notification === 'move_accepted' || notification === 'cancelled') booking.calendarSequence++;
  // A late cancellation forfeits the lesson's package hours.
  const restoresHours = change.restoresHours === true && !booking.cancelledLate;
  return {
    booking,
    lessonPackage: lessonPackage && updatePackageForBooking(lessonPackage, booking, restoresHours),
    notification,
    recipients,
  };
}

function listTransitions(booking: BookingState, actor: Role, now: Instant): Transition[] {
  const status = getEffectiveStatus(booking, now);
  return TRANSITIONS.filter(({ from, by }) => from.includes(status) && by.includes(actor));
}

export function listAvailableActions(
  booking: BookingState,
  actor: Role,
  now: Instant,
): BookingAction[] {
  return listTransitions(booking, actor, now)
    .filter(({ onlyIf }) => onlyIf?.(booking, now, actor) ?? true)
    .map(({ action }) => action);
}

/** Applies a user's action. Throws a `Refusal` unless the transition table allows it. */
export function applyBookingCommand(
  aggregate: BookingAggregate,
  command: BookingCommand,
): BookingOutcome {
  const { booking } = aggregate;
  const { action, actor, now } = command;
  const candidates = listTransitions(booking, actor, now).filter((row) => row.action === action);
  const transition = candidates.find(({ onlyIf }) => onlyIf?.(booking, now, actor) ?? true);
  if (!transition) {
    const message = candidates[0]?.otherwise ?? STATUS_MESSAGES[getEffectiveStatus(booking, now)];
    throw new Refusal('invalid_state', message);
  }
  const changes = transition.getChanges?.(booking, command);
  const recipients = [getOtherRole(actor)];
  return buildOutcome(aggregate, { ...transition, actor, now, changes, recipients });
}

/** Returns the transition that a passed deadline causes, or null if no deadline has passed. */
export function applyDeadlines(aggregate: BookingAggregate, now: Instant): BookingOutcome | null {
  const { booking } = aggregate;
  if (getEffectiveStatus(booking, now) !== booking.status) {
    return buildOutcome(aggregate, {
      to: 'expired',
      restoresHours: true,
      notification: 'expired',
      actor: null,
      now: booking.respondBy,
      recipients: ROLES,
    });
  }
  if (booking.status !== 'accepted') return null;
  // Automatic completion means that an instructor cannot prevent a review by never marking.
  if (now >= getLessonEnd(booking) + MARKING_WINDOW_MS) {
    return buildOutcome(aggregate, {
      to: 'completed',
      notification: 'completed',
      actor: null,
      now,
      recipients: ['learner'],
    });
  }
  if (booking.moveStartAt !== null && !hasOpenMove(booking, now)) {
    return buildOutcome(aggregate, {
      to: 'accepted',
      changes: CLEARED_MOVE,
      notification: 'move_expired',
      actor: null,
      now,
      recipients: ROLES,
    });
  }
  return null;
}

/** Returns the first instant at which `applyDeadlines` has an effect, or null if it never will. */
export function getNextDeadline(booking: BookingState): Instant | null {
  if (isAwaitingResponse(booking.status)) return booking.respondBy;
  if (booking.status !== 'accepted') return null;
  return booking.moveRespondBy ?? getLessonEnd(booking) + MARKING_WINDOW_MS;
}

/** Cancels a live booking because `actor` deleted their account or lost their verification. */
export function terminateBooking(
  aggregate: BookingAggregate,
  { actor, now, reason }: { actor: Role; now: Instant; reason: string },
): BookingOutcome {
  return buildOutcome(aggregate, {
    to: 'cancelled',
    restoresHours: true,
    changes: { cancelReason: reason },
    notification: 'cancelled',
    actor,
    now,
    recipients: [getOtherRole(actor)],
  });
}
