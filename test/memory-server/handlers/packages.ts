import {
  closePackage,
  listBookedLessons,
  listPackageClosedNotifications,
  toPackageView,
  type LessonPackage,
  type PackageRecord,
} from '@kerbside/core';
import { applyPassedDeadlines, getPackageSource } from '../booking-records.ts';
import type { Handlers, UserContext } from '../handler-types.ts';
import { toPartyFilter } from '../store.ts';

export function commitPackageClosure(
  { store, events, now, user }: UserContext,
  lessonPackage: PackageRecord,
): LessonPackage {
  const source = getPackageSource(store, lessonPackage);
  const closedPackage = closePackage(lessonPackage, listBookedLessons(source, now).length);
  store.packages.saveRow(closedPackage);
  events.publishNotifications(listPackageClosedNotifications(source, user.role));
  return toPackageView({ ...source, ...closedPackage }, now);
}

export const packageHandlers = {
  listPackages({ store, now, user, query }) {
    const items = store.packages
      .listRows(toPartyFilter(user))
      .filter(({ learnerId }) => learnerId === (query.learnerId ?? learnerId))
      .map((lessonPackage) => toPackageView(getPackageSource(store, lessonPackage), now));
    return { items: items.reverse(), nextCursor: null };
  },

  closePackage(context) {
    const party = toPartyFilter(context.user);
    applyPassedDeadlines(context, party);
    return commitPackageClosure(
      context,
      context.store.packages.getRow({ ...context.params, ...party }),
    );
  },
} satisfies Partial<Handlers>;
