import {
  buildDeletionPreview,
  DELETION_CANCEL_REASON,
  getAccountNotificationText,
  isBookingLive,
  terminateBooking,
  type User,
} from '@kerbside/core';
import {
  applyPassedDeadlines,
  commitOutcome,
  getAggregate,
  getPackageSource,
} from '../booking-records.ts';
import type { Handlers, UserContext } from '../handler-types.ts';
import { toPartyFilter, type StoredUser } from '../store.ts';
import { commitPackageClosure } from './packages.ts';

export function toUserView(user: StoredUser): User {
  return { ...user, hasPassword: user.password !== null };
}

function eraseAccount({ store, user }: UserContext): void {
  const { id } = user;
  store.users.deleteRows({ id });
  store.sessions.deleteRows({ userId: id });
  store.codesByEmail.delete(user.email);
  store.profiles.deleteRows({ id });
  store.uploads.deleteRows({ ownerId: id });
  store.blocks.deleteRows({ instructorId: id });
  store.places.deleteRows({ learnerId: id });
  store.progressEntries.deleteRows({ learnerId: id });
  store.progressEntries.deleteRows({ instructorId: id, skill: null });
  store.reviews.updateRows(toPartyFilter(user), { text: '' });
  store.bookings.updateRows(toPartyFilter(user), {
    note: null,
    declineReason: null,
    cancelReason: null,
  });
  store.bookings.updateRows(
    { learnerId: id },
    {
      placeId: null,
      pickupLabel: null,
      pickupAddress: null,
      pickupPostcode: null,
      pickupDistanceKm: null,
    },
  );
}

export const accountHandlers = {
  getMe: ({ user }) => toUserView(user),

  updateMe: ({ store, user, body }) => toUserView(store.users.saveRow({ ...user, ...body })),

  getDeletionPreview({ store, now, user }) {
    const party = toPartyFilter(user);
    const packages = store.packages.listRows(party).map((row) => getPackageSource(store, row));
    return buildDeletionPreview(store.bookings.listRows(party), packages, now);
  },

  deleteMe(context) {
    const { store, now, user } = context;
    const party = toPartyFilter(user);
    applyPassedDeadlines(context, party);
    eraseAccount(context);
    const termination = { actor: user.role, now, reason: DELETION_CANCEL_REASON };
    for (const booking of store.bookings.listRows(party).filter((row) => isBookingLive(row, now))) {
      commitOutcome(context, terminateBooking(getAggregate(store, booking), termination));
    }
    for (const lessonPackage of store.packages.listRows({ ...party, status: 'active' })) {
      commitPackageClosure(context, lessonPackage);
    }
  },

  // No route reads a push token back, and this server has no PushSender.
  savePushToken: () => undefined,
  deletePushToken: () => undefined,

  sendTestNotification({ events, user }) {
    const text = getAccountNotificationText({ kind: 'test' });
    events.publishNotifications([{ userId: user.id, event: 'account.updated', text }]);
  },
} satisfies Partial<Handlers>;
