import type { LessonGearbox } from '../instructors/instructor.ts';
import type { LessonDuration } from '../money/prices.ts';
import type { Role } from '../roles.ts';
import type { Instant } from '../time/instant.ts';

export const BOOKING_STATUSES = [
  'requested',
  'accepted',
  'declined',
  'suggested',
  'expired',
  'cancelled',
  'completed',
  'no_show',
] as const;
export type BookingStatus = (typeof BOOKING_STATUSES)[number];

/** The fields that determine which times a booking holds and which actions it allows. */
export interface BookingState {
  status: BookingStatus;
  startAt: Instant;
  durationMin: LessonDuration;
  /** The deadline of the open request or suggestion. */
  respondBy: Instant;
  suggestedStartAt: Instant | null;
  /** The three move fields are set together, while a move is open. */
  moveStartAt: Instant | null;
  moveRequestedBy: Role | null;
  moveRespondBy: Instant | null;
  /** When the booking left the statuses requested, suggested and accepted. */
  closedAt: Instant | null;
  /** Null while the booking is open, and when a job closed it. */
  closedBy: Role | null;
}

export interface BookingRecord extends BookingState {
  id: string;
  learnerId: string;
  instructorId: string;
  packageId: string | null;
  /** True for the lesson that was requested together with its package. */
  startsPackage: boolean;
  /** 0 for a package lesson. */
  pricePence: number;
  /** `pricePence`, or a package lesson's share of the package's price. */
  valuePence: number;
  note: string | null;
  gearbox: LessonGearbox | null;
  placeId: string | null;
  /** The pickup fields copy the place at request time. Account deletion sets them to null. */
  pickupLabel: string | null;
  pickupAddress: string | null;
  pickupPostcode: string | null;
  pickupDistanceKm: number | null;
  declineReason: string | null;
  cancelReason: string | null;
  cancelledLate: boolean;
  acceptedAt: Instant | null;
  /** The iCalendar SEQUENCE; it increases when an accepted lesson is moved or cancelled. */
  calendarSequence: number;
  createdAt: Instant;
}

export const DECLINE_REASONS = ['fully_booked', 'outside_area', 'not_suitable', 'other'] as const;
type DeclineReason = (typeof DECLINE_REASONS)[number];

export const DECLINE_REASON_LABELS: Record<DeclineReason, string> = {
  fully_booked: 'Fully booked',
  outside_area: 'Outside area',
  not_suitable: 'Not suitable',
  other: 'Other',
};

/** Returns the text that is stored as `declineReason` and shown to the learner. */
export function formatDeclineReason(input: { reason: DeclineReason; text?: string }): string {
  const label = DECLINE_REASON_LABELS[input.reason];
  if (!input.text) return label;
  return input.reason === 'other' ? input.text : `${label}. ${input.text}`;
}

export const CLEARED_MOVE = { moveStartAt: null, moveRequestedBy: null, moveRespondBy: null };
