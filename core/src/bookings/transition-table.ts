import type { BookingNotificationKind } from '../notifications/kinds.ts';
import type { Role } from '../roles.ts';
import type { Instant } from '../time/instant.ts';
import type { BookingAction, BookingCommand } from './booking-command.ts';
import {
  CLEARED_MOVE,
  type BookingRecord,
  type BookingState,
  type BookingStatus,
} from './booking.ts';
import {
  getLessonEnd,
  isLateCancellation,
  MARKING_WINDOW_MS,
  NO_SHOW_GRACE_MS,
} from './deadlines.ts';
import { hasOpenMove } from './holds.ts';
import {
  confirmHold,
  confirmMove,
  requestMove,
  suggestStart,
  validateReason,
} from './transition-changes.ts';

export interface Transition {
  action: BookingAction;
  from: readonly BookingStatus[];
  by: readonly Role[];
  /** A condition that the app can evaluate too, to decide which buttons to show. */
  onlyIf?: (booking: BookingState, now: Instant, actor: Role) => boolean;
  /** The refusal message when `onlyIf` is false. */
  otherwise?: string;
  to: BookingStatus;
  restoresHours?: boolean;
  notification: BookingNotificationKind;
  /** Validates the command and returns the other changed fields. Throws a `Refusal`. */
  getChanges?: (booking: BookingRecord, command: BookingCommand) => Partial<BookingRecord>;
}

function isMoveRecipient(booking: BookingState, now: Instant, actor: Role): boolean {
  return hasOpenMove(booking, now) && booking.moveRequestedBy !== actor;
}

/** Every action a user may take. The first matching row applies; anything else is refused. */
export const TRANSITIONS: readonly Transition[] = [
  {
    action: 'accept',
    from: ['requested'],
    by: ['instructor'],
    to: 'accepted',
    notification: 'accepted',
    getChanges: confirmHold,
  },
  {
    action: 'decline',
    from: ['requested', 'suggested'],
    by: ['instructor'],
    to: 'declined',
    restoresHours: true,
    notification: 'declined',
    getChanges: (_, command) => ({ declineReason: validateReason(command) }),
  },
  {
    action: 'suggest',
    from: ['requested'],
    by: ['instructor'],
    to: 'suggested',
    notification: 'suggested',
    getChanges: suggestStart,
  },
  {
    action: 'accept-suggestion',
    from: ['suggested'],
    by: ['learner'],
    to: 'accepted',
    notification: 'suggestion_accepted',
    getChanges: confirmHold,
  },
  {
    action: 'reject-suggestion',
    from: ['suggested'],
    by: ['learner'],
    to: 'declined',
    restoresHours: true,
    notification: 'suggestion_rejected',
  },
  {
    action: 'cancel',
    from: ['requested', 'suggested'],
    by: ['learner'],
    to: 'cancelled',
    restoresHours: true,
    notification: 'request_withdrawn',
    getChanges: (_, { reason }) => ({ cancelReason: reason || null }),
  },
  {
    action: 'cancel',
    from: ['accepted'],
    by: ['learner'],
    onlyIf: ({ startAt }, now) => now < startAt,
    otherwise: 'This lesson has already started',
    to: 'cancelled',
    restoresHours: true,
    notification: 'cancelled',
    getChanges: ({ startAt }, { reason, now }) => ({
      cancelReason: reason || null,
      cancelledLate: isLateCancellation(startAt, now),
    }),
  },
  {
    action: 'cancel',
    from: ['accepted'],
    by: ['instructor'],
    onlyIf: (booking, now) => now < getLessonEnd(booking),
    otherwise: 'This lesson has already ended',
    to: 'cancelled',
    restoresHours: true,
    notification: 'cancelled',
    getChanges: (_, command) => ({ cancelReason: validateReason(command) }),
  },
  {
    action: 'move',
    from: ['accepted'],
    by: ['learner', 'instructor'],
    onlyIf: (booking, now) =>
      !isLateCancellation(booking.startAt, now) && !hasOpenMove(booking, now),
    otherwise: 'A lesson can be moved until 24 hours before it starts, one move at a time',
    to: 'accepted',
    notification: 'move_requested',
    getChanges: requestMove,
  },
  {
    action: 'accept-move',
    from: ['accepted'],
    by: ['learner', 'instructor'],
    onlyIf: isMoveRecipient,
    otherwise: 'There is no move waiting for your answer',
    to: 'accepted',
    notification: 'move_accepted',
    getChanges: confirmMove,
  },
  {
    action: 'reject-move',
    from: ['accepted'],
    by: ['learner', 'instructor'],
    onlyIf: isMoveRecipient,
    otherwise: 'There is no move waiting for an answer',
    to: 'accepted',
    notification: 'move_rejected',
    getChanges: () => CLEARED_MOVE,
  },
  {
    action: 'reject-move',
    from: ['accepted'],
    by: ['learner', 'instructor'],
    onlyIf: (booking, now, actor) => hasOpenMove(booking, now) && booking.moveRequestedBy === actor,
    to: 'accepted',
    notification: 'move_withdrawn',
    getChanges: () => CLEARED_MOVE,
  },
  {
    action: 'complete',
    from: ['accepted'],
    by: ['instructor'],
    onlyIf: (booking, now) => now >= getLessonEnd(booking),
    otherwise: 'You can mark a lesson completed once it has ended',
    to: 'completed',
    notification: 'completed',
  },
  {
    action: 'no-show',
    from: ['accepted'],
    by: ['instructor'],
    onlyIf: ({ startAt }, now) => now >= startAt + NO_SHOW_GRACE_MS,
    otherwise: 'You can mark a no-show 15 minutes after the start',
    to: 'no_show',
    notification: 'no_show',
  },
  {
    action: 'complete',
    from: ['no_show'],
    by: ['instructor'],
    onlyIf: ({ closedAt }, now) => closedAt !== null && now <= closedAt + MARKING_WINDOW_MS,
    otherwise: 'A no-show can only be changed within 7 days',
    to: 'completed',
    notification: 'completed',
  },
];
