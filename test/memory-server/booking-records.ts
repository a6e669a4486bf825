import {
  applyDeadlines,
  listActiveHolds,
  listBookingNotifications,
  toBookingView,
  type Booking,
  type BookingAggregate,
  type BookingOutcome,
  type BookingRecord,
  type BookingRelations,
  type PackageRecord,
  type PackageSource,
  type Schedule,
} from '@kerbside/core';
import type { ServerContext, UserContext } from './handler-types.ts';
import type { Store } from './store.ts';

type Parties = Pick<BookingRecord, 'learnerId' | 'instructorId'>;

export function findApprovedName(store: Store, instructorId: string): string | null {
  return store.profiles.findRow({ id: instructorId })?.approvedSubmission?.name ?? null;
}

export function listAcceptedBookings(store: Store, where: Partial<BookingRecord>): BookingRecord[] {
  return store.bookings.listRows(where).filter(({ acceptedAt }) => acceptedAt !== null);
}

export function isStudent(store: Store, { learnerId, instructorId }: Parties): boolean {
  return listAcceptedBookings(store, { learnerId, instructorId }).length > 0;
}

export function getAggregate(store: Store, booking: BookingRecord): BookingAggregate {
  const { packageId } = booking;
  return { booking, lessonPackage: packageId ? store.packages.getRow({ id: packageId }) : null };
}

export function getRelations(store: Store, booking: BookingRecord): BookingRelations {
  const { learnerId, instructorId } = booking;
  return {
    learner: store.users.findRow({ id: learnerId }) ?? {
      name: null,
      phone: null,
      hasProvisionalLicence: null,
    },
    instructor: {
      name: findApprovedName(store, instructorId),
      phone: store.users.findRow({ id: instructorId })?.phone ?? null,
      photoUrl: store.profiles.findRow({ id: instructorId })?.photoUrl ?? null,
    },
    lessonPackage: getAggregate(store, booking).lessonPackage,
    reviewStars: store.reviews.findRow({ bookingId: booking.id })?.stars ?? null,
  };
}

export function getBookingView({ store, user }: UserContext, booking: BookingRecord): Booking {
  return toBookingView(booking, getRelations(store, booking), user.role);
}

export function getPackageSource(store: Store, lessonPackage: PackageRecord): PackageSource {
  const { id: packageId, learnerId, instructorId } = lessonPackage;
  return {
    ...lessonPackage,
    learnerName: store.users.findRow({ id: learnerId })?.name ?? null,
    instructorName: findApprovedName(store, instructorId),
    wasAccepted: listAcceptedBookings(store, { packageId }).length > 0,
    lessons: store.bookings.listRows({ packageId }),
  };
}

/** Returns null when the instructor has no profile. */
export function findSchedule(
  { store, now }: ServerContext,
  { learnerId, instructorId }: Parties,
  excludedBookingId?: string,
): Schedule | null {
  const profile = store.profiles.findRow({ id: instructorId });
  if (!profile) return null;
  const listHeldRanges = (where: Partial<Parties>) =>
    store.bookings
      .listRows(where)
      .filter(({ id }) => id !== excludedBookingId)
      .flatMap((booking) => listActiveHolds(booking, now));
  return {
    rules: profile.rules,
    badgeExpiry: profile.verifyStatus === 'verified' ? profile.approvedBadgeExpiry : null,
    blocks: store.blocks.listRows({ instructorId }),
    instructorLessons: listHeldRanges({ instructorId }),
    learnerLessons: listHeldRanges({ learnerId }),
  };
}

export function commitOutcome(
  { store, events }: ServerContext,
  outcome: BookingOutcome,
): BookingRecord {
  if (outcome.lessonPackage) store.packages.saveRow(outcome.lessonPackage);
  const booking = store.bookings.saveRow(outcome.booking);
  events.publishNotifications(listBookingNotifications(outcome, getRelations(store, booking)));
  return booking;
}

export function applyPassedDeadlines(context: ServerContext, where: Partial<Parties> = {}): void {
  for (const booking of context.store.bookings.listRows(where)) {
    const outcome = applyDeadlines(getAggregate(context.store, booking), context.now);
    if (outcome) commitOutcome(context, outcome);
  }
}
