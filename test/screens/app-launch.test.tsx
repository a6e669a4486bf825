// Launch paths that exist only on a phone, through the real routes and the real device parts.

import AsyncStorage from '@react-native-async-storage/async-storage';
import * as ExpoNotifications from 'expo-notifications';
import { router } from 'expo-router';
import { act, renderRouter, waitFor } from 'expo-router/testing-library';
import * as SecureStore from 'expo-secure-store';
import { AppState, type AppStateStatus } from 'react-native';

import { AppServicesProvider } from '@/bootstrap/AppServicesProvider';
import { createPhoneParts } from '@/device/phone/phone-parts';
import { INSTALLATION_MARKER_KEY } from '@/device/phone/token-store';

jest.mock('expo-notifications');
jest.mock('expo-secure-store');

const instructor = { id: 'instructor-1', role: 'instructor', name: 'Sam Okafor' };
const createSocket = jest.fn(() => ({ close: jest.fn() }));

function launchApp() {
  const device = createPhoneParts();
  const app = renderRouter('./app', {
    wrapper: ({ children }) => (
      <AppServicesProvider apiUrl="https://api.test" device={device}>
        {children}
      </AppServicesProvider>
    ),
  });
  return { waitForPath: (path: string) => waitFor(() => expect(app.getPathname()).toBe(path)) };
}

function emitAppState(state: AppStateStatus) {
  for (const [, listener] of jest.mocked(AppState.addEventListener).mock.calls) listener(state);
}

beforeEach(async () => {
  jest.clearAllMocks();
  await AsyncStorage.setItem(INSTALLATION_MARKER_KEY, 'true');
  jest.mocked(SecureStore.getItemAsync).mockResolvedValue('token-1');
  jest.mocked(ExpoNotifications.getLastNotificationResponse).mockReturnValue(null);
  jest
    .mocked(ExpoNotifications.addNotificationResponseReceivedListener)
    .mockReturnValue({ remove: jest.fn() });
  (ExpoNotifications.getPermissionsAsync as jest.Mock).mockResolvedValue({ status: 'denied' });
  Object.assign(globalThis, {
    WebSocket: createSocket,
    // Only the user is served, so every screen stays in its loading state.
    fetch: async (url: string) =>
      url.endsWith('/me') ? Response.json(instructor) : new Promise(() => {}),
  });
});

test('a notification that launched the app opens its booking above the dashboard', async () => {
  (ExpoNotifications.getLastNotificationResponse as jest.Mock).mockReturnValueOnce({
    notification: { request: { content: { data: { bookingId: 'booking-1' } } } },
  });
  const app = launchApp();
  await app.waitForPath('/bookings/booking-1');
  act(() => router.back());
  await app.waitForPath('/instructor/dashboard');
});

test('returning from the background replaces the socket', async () => {
  launchApp();
  await waitFor(() => expect(createSocket).toHaveBeenCalledTimes(1));
  await act(async () => emitAppState('background'));
  await act(async () => emitAppState('active'));
  expect(createSocket.mock.calls).toEqual([['wss://api.test/events'], ['wss://api.test/events']]);
});

test('an unreadable secure store leads to Welcome', async () => {
  jest.mocked(SecureStore.getItemAsync).mockRejectedValue(new Error('Could not decrypt the value'));
  await launchApp().waitForPath('/welcome');
});
