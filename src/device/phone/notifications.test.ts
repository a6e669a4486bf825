import * as ExpoNotifications from 'expo-notifications';

import { configureNotifications, notifications } from './notifications';

jest.mock('expo-notifications');

const library = jest.mocked(ExpoNotifications);

function createPermissionResponse(status: string, canAskAgain: boolean) {
  return { status, canAskAgain } as ExpoNotifications.NotificationPermissionsStatus;
}

function createTapResponse(data: object) {
  return {
    notification: { request: { content: { data } } },
  } as ExpoNotifications.NotificationResponse;
}

beforeEach(() => jest.resetAllMocks());

test.each([
  ['granted', true, 'granted'],
  ['undetermined', true, 'requestable'],
  ['denied', true, 'requestable'],
  ['denied', false, 'denied'],
])('maps status %s with canAskAgain %s to %s', async (status, canAskAgain, expected) => {
  library.getPermissionsAsync.mockResolvedValue(createPermissionResponse(status, canAskAgain));
  expect(await notifications.getPermission()).toBe(expected);
});

test('creates the channel before requesting permission', async () => {
  library.requestPermissionsAsync.mockResolvedValue(createPermissionResponse('granted', true));
  await notifications.requestPermission();
  const [channelOrder] = library.setNotificationChannelAsync.mock.invocationCallOrder;
  const [requestOrder] = library.requestPermissionsAsync.mock.invocationCallOrder;
  expect(channelOrder).toBeLessThan(requestOrder!);
});

test('returns the native token without calling the Expo push service', async () => {
  library.getDevicePushTokenAsync.mockResolvedValue({ type: 'ios', data: 'native-token' });
  expect(await notifications.getDeviceToken()).toBe('native-token');
  expect(library.getExpoPushTokenAsync).not.toHaveBeenCalled();
});

test('returns no token when the build has no push service', async () => {
  library.getDevicePushTokenAsync.mockRejectedValue(new Error('FirebaseApp is not initialized'));
  expect(await notifications.getDeviceToken()).toBeNull();
});

test('shows a notification immediately, under its event id', async () => {
  await notifications.showNotification({ id: 'event-1', title: 'New request', body: '', data: {} });
  expect(library.scheduleNotificationAsync).toHaveBeenCalledWith(
    expect.objectContaining({ identifier: 'event-1', trigger: { channelId: 'lessons' } }),
  );
});

test('lists a foreground notification without a system banner', async () => {
  configureNotifications();
  const handler = library.setNotificationHandler.mock.lastCall?.[0];
  expect(await handler?.handleNotification(createTapResponse({}).notification)).toMatchObject({
    shouldShowList: true,
    shouldShowBanner: false,
  });
});

test('reports and clears the tap that launched the app', () => {
  const listener = jest.fn();
  library.getLastNotificationResponse.mockReturnValue(createTapResponse({ bookingId: 'b1' }));
  notifications.subscribeToTaps(listener);
  expect(listener.mock.calls).toEqual([[{ bookingId: 'b1' }]]);
  expect(library.clearLastNotificationResponse).toHaveBeenCalled();
});

test('reports a tap while the app is running', () => {
  const listener = jest.fn();
  notifications.subscribeToTaps(listener);
  library.addNotificationResponseReceivedListener.mock.lastCall?.[0](
    createTapResponse({ bookingId: 'b2' }),
  );
  expect(listener.mock.calls).toEqual([[{ bookingId: 'b2' }]]);
});
