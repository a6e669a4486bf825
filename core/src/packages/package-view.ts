import type { LessonPackage } from '../api/schemas/packages.ts';
import { getLessonEnd } from '../bookings/deadlines.ts';
import type { BookingState } from '../bookings/booking.ts';
import { isAwaitingResponse } from '../bookings/holds.ts';
import { sumLessonHours } from '../money/prices.ts';
import { getAccountNotificationText } from '../notifications/account-wording.ts';
import type { Notification } from '../notifications/booking-notifications.ts';
import { DELETED_USER_NAMES, getOtherRole, type Role } from '../roles.ts';
import { toIso, type Instant } from '../time/instant.ts';
import type { PackageRecord } from './package.ts';

export interface PackageSource extends PackageRecord {
  /** A null name means a deleted account. */
  learnerName: string | null;
  instructorName: string | null;
  wasAccepted: boolean;
  /** At least the package's requested, suggested and accepted lessons. */
  lessons: Pick<BookingState, 'status' | 'startAt' | 'durationMin'>[];
}

export function listBookedLessons(
  { lessons }: PackageSource,
  now: Instant,
): PackageSource['lessons'] {
  return lessons.filter(
    (lesson) =>
      isAwaitingResponse(lesson.status) ||
      (lesson.status === 'accepted' && now < getLessonEnd(lesson)),
  );
}

export function toPackageView(source: PackageSource, now: Instant): LessonPackage {
  return {
    id: source.id,
    learnerId: source.learnerId,
    learnerName: source.learnerName ?? DELETED_USER_NAMES.learner,
    instructorId: source.instructorId,
    instructorName: source.instructorName ?? DELETED_USER_NAMES.instructor,
    hours: source.hours,
    pricePence: source.pricePence,
    hoursUsed: source.hoursUsed,
    hoursBooked: sumLessonHours(listBookedLessons(source, now)),
    status: source.status,
    wasAccepted: source.wasAccepted,
    createdAt: toIso(source.createdAt),
  };
}

/** Alerts the other party, and refreshes the devices of `actor`. */
export function listPackageClosedNotifications(source: PackageSource, actor: Role): Notification[] {
  const actorId = source[`${actor}Id`];
  const otherPartyName = source[`${actor}Name`] ?? DELETED_USER_NAMES[actor];
  return [
    { userId: actorId, event: 'account.updated' },
    {
      userId: source[`${getOtherRole(actor)}Id`],
      aboutUserId: actorId,
      event: 'account.updated',
      text: getAccountNotificationText({
        kind: 'package_closed',
        otherPartyName,
        lessonPackage: source,
      }),
      emailCategory: 'booking',
    },
  ];
}
