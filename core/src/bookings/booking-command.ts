import type { Role } from '../roles.ts';
import type { Schedule } from '../slots/free-slots.ts';
import type { Instant } from '../time/instant.ts';

/** Each action is also the last path segment of its route. */
export type BookingAction =
  | 'accept'
  | 'decline'
  | 'suggest'
  | 'accept-suggestion'
  | 'reject-suggestion'
  | 'cancel'
  | 'move'
  | 'accept-move'
  | 'reject-move'
  | 'complete'
  | 'no-show';

export interface BookingCommand {
  action: BookingAction;
  actor: Role;
  now: Instant;
  /** Must exclude the booking's own holds. */
  schedule: Schedule;
  /** The new time, for `suggest` and `move`, and optionally `accept-move`. */
  startAt?: Instant;
  /** The text shown to the other party, for `decline` and `cancel`. */
  reason?: string;
}
