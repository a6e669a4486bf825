import { z } from 'zod';

import type { NotificationPermission, Notifications } from '@/device/device-parts';

/** Set this sessionStorage key to simulate another permission state. */
const PERMISSION_KEY = 'kerbside.notification-permission';
const DEVICE_TOKEN_KEY = 'kerbside.device-token';

const permissionSchema = z.enum(['granted', 'requestable', 'denied']).catch('granted');

async function getPermission(): Promise<NotificationPermission> {
  return permissionSchema.parse(sessionStorage.getItem(PERMISSION_KEY));
}

async function grantPermission(): Promise<void> {
  sessionStorage.setItem(PERMISSION_KEY, 'granted');
}

async function requestPermission(): Promise<NotificationPermission> {
  if ((await getPermission()) === 'requestable') await grantPermission();
  return getPermission();
}

async function getDeviceToken(): Promise<string> {
  const token = sessionStorage.getItem(DEVICE_TOKEN_KEY) ?? `browser-${crypto.randomUUID()}`;
  sessionStorage.setItem(DEVICE_TOKEN_KEY, token);
  return token;
}

/** Simulates the permission and the device token, and logs each notification to the console. */
export const notifications: Notifications = {
  getPermission,
  requestPermission,
  openSettings: grantPermission,
  getDeviceToken,
  showNotification: async ({ title, body }) => console.info(`[notification] ${title}: ${body}`),
  resetNotifications: async () => sessionStorage.removeItem(DEVICE_TOKEN_KEY),
  subscribeToTaps: () => () => {},
};
