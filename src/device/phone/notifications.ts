import * as ExpoNotifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import type {
  LocalNotification,
  NotificationData,
  NotificationPermission,
  Notifications,
  Unsubscribe,
} from '@/device/device-parts';

/** Equal to `defaultChannel` in app.config.js. */
const CHANNEL_ID = 'lessons';

/** Without a handler, a notification that arrives in the foreground is discarded. */
export function configureNotifications(): void {
  ExpoNotifications.setNotificationHandler({
    handleNotification: async () => ({
      // The app draws its own banner while it is in the foreground.
      shouldShowBanner: false,
      shouldShowList: true,
      // Android ignores `shouldShowBanner`, and omits its banner only for a silent notification.
      shouldPlaySound: Platform.OS === 'ios',
      shouldSetBadge: false,
    }),
  });
}

/** Idempotent, and a no-op on iOS. */
async function createChannel(): Promise<void> {
  await ExpoNotifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Requests and lessons',
    importance: ExpoNotifications.AndroidImportance.HIGH,
  });
}

function toPermission(
  response: ExpoNotifications.NotificationPermissionsStatus,
): NotificationPermission {
  if (response.status === 'granted') return 'granted';
  // Android reports `denied` before the first prompt, so only `canAskAgain` tells the two apart.
  return response.canAskAgain ? 'requestable' : 'denied';
}

async function requestPermission(): Promise<NotificationPermission> {
  // Android 13 shows no permission prompt until a channel exists.
  await createChannel();
  return toPermission(await ExpoNotifications.requestPermissionsAsync());
}

async function getDeviceToken(): Promise<string | null> {
  try {
    const { data } = await ExpoNotifications.getDevicePushTokenAsync();
    return String(data);
  } catch {
    // Expo Go, and an Android build that lacks Firebase, have no push token.
    return null;
  }
}

async function showNotification({ id, title, body, data }: LocalNotification): Promise<void> {
  await createChannel();
  await ExpoNotifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, data, sound: true },
    trigger: { channelId: CHANNEL_ID },
  });
}

async function resetNotifications(): Promise<void> {
  // Unregistering rejects wherever getDeviceToken resolves to null.
  await Promise.allSettled([
    ExpoNotifications.dismissAllNotificationsAsync(),
    ExpoNotifications.unregisterForNotificationsAsync(),
  ]);
}

function subscribeToTaps(listener: (data: NotificationData) => void): Unsubscribe {
  function handleResponse(response: ExpoNotifications.NotificationResponse): void {
    // Otherwise the next subscriber would receive the same response again.
    ExpoNotifications.clearLastNotificationResponse();
    listener(response.notification.request.content.data ?? {});
  }

  const launchResponse = ExpoNotifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);

  const subscription = ExpoNotifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}

export const notifications: Notifications = {
  getPermission: async () => toPermission(await ExpoNotifications.getPermissionsAsync()),
  requestPermission,
  openSettings: () => Linking.openSettings(),
  getDeviceToken,
  showNotification,
  resetNotifications,
  subscribeToTaps,
};
