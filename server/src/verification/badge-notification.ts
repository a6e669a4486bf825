import {
  getAccountNotificationText,
  type AccountNotification,
  type Notification,
} from '@kerbside/core';

export function createBadgeNotification(
  userId: string,
  notification: AccountNotification,
): Notification {
  return {
    userId,
    event: 'account.updated',
    text: getAccountNotificationText(notification),
    emailCategory: 'account',
  };
}
