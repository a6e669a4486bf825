/** What happened to a booking. Each kind has one wording for every delivery channel. */
export type BookingNotificationKind =
  | 'requested'
  | 'accepted'
  | 'confirmed'
  | 'declined'
  | 'suggested'
  | 'suggestion_accepted'
  | 'suggestion_rejected'
  | 'request_withdrawn'
  | 'expired'
  | 'cancelled'
  | 'completed'
  | 'no_show'
  | 'move_requested'
  | 'move_accepted'
  | 'move_rejected'
  | 'move_withdrawn'
  | 'move_expired'
  | 'request_expiring'
  | 'free_cancellation_ending';

export interface NotificationText {
  title: string;
  body: string;
}
