import { formatPackageName, formatUnusedHours } from '../packages/format-package.ts';
import type { PackageRecord } from '../packages/package.ts';
import { getFirstName } from '../text/format-text.ts';
import { formatDate } from '../time/format-time.ts';
import type { LondonDate } from '../time/london-calendar.ts';
import type { NotificationText } from './kinds.ts';

/** A notification that concerns no single booking. */
export type AccountNotification =
  | { kind: 'badge_approved' }
  | { kind: 'badge_rejected'; reason: string }
  | { kind: 'badge_expiring'; badgeExpiry: LondonDate }
  | { kind: 'badge_expired' }
  | { kind: 'package_closed'; otherPartyName: string; lessonPackage: PackageRecord }
  /** Replaces an unsent notification that names a user who has since deleted their account. */
  | { kind: 'redacted' }
  | { kind: 'test' };

export function getAccountNotificationText(notification: AccountNotification): NotificationText {
  switch (notification.kind) {
    case 'badge_approved':
      return {
        title: 'Your badge is verified',
        body: 'Learners nearby can find you and request lessons in your weekly hours.',
      };
    case 'badge_rejected':
      return {
        title: 'We couldn’t verify your badge',
        body: `Correct your details and submit them again. Reason: ${notification.reason}`,
      };
    case 'badge_expiring':
      return {
        title: 'Your badge expires soon',
        body: `Send us your new badge by ${formatDate(notification.badgeExpiry, 'withYear')} to stay in search.`,
      };
    case 'badge_expired':
      return {
        title: 'Your badge has expired',
        body: 'You’re hidden from search until we’ve verified your new badge.',
      };
    case 'package_closed': {
      const { otherPartyName, lessonPackage } = notification;
      return {
        title: `Your ${formatPackageName(lessonPackage)} with ${getFirstName(otherPartyName)} is closed`,
        body: `${formatUnusedHours(lessonPackage)}.`,
      };
    }
    case 'redacted':
      return { title: 'Your lessons have changed', body: 'Open Kerbside to see the latest.' };
    case 'test':
      return { title: 'Test notification', body: 'This is how Kerbside tells you about lessons.' };
  }
}
