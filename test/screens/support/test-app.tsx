import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { renderRouter } from 'expo-router/testing-library';
import * as SecureStore from 'expo-secure-store';

import { AppServicesProvider } from '@/bootstrap/AppServicesProvider';
import { createPhoneParts } from '@/device/phone/phone-parts';
import { INSTALLATION_MARKER_KEY } from '@/device/phone/token-store';

import { TestClock } from '../../../server/test/test-doubles';
import { createAccountFactory, NOW, type Account } from '../../contract/support/scenario';
import { MemoryServer } from '../../memory-server/memory-server';
import { installMemoryNetwork } from './memory-network';

jest.mock('expo-notifications');
jest.mock('expo-secure-store');

/** Tests use these, because an import of their own could run before the mocks are registered. */
export const notifications = jest.mocked(Notifications);
export const secureStore = jest.mocked(SecureStore);

const API_URL = 'http://api.invalid';

// This is fake time, so a slow machine cannot exceed it.
configure({ asyncUtilTimeout: 5000 });

beforeEach(async () => {
  jest.clearAllMocks();
  onlineManager.setOnline(true);
  await AsyncStorage.clear();
  await AsyncStorage.setItem(INSTALLATION_MARKER_KEY, 'true');
  notifications.addNotificationResponseReceivedListener.mockReturnValue({ remove: jest.fn() });
  setNotificationPermission('granted');
});

export function setNotificationPermission(status: 'granted' | 'denied'): void {
  const permission = { status, canAskAgain: false } as Notifications.NotificationPermissionsStatus;
  notifications.getPermissionsAsync.mockResolvedValue(permission);
}

/** Starts an empty in-memory server at `NOW`, and connects the app's network to it. */
export function startBackend() {
  const clock = new TestClock(NOW);
  const server = new MemoryServer(clock);
  installMemoryNetwork(server);
  return { server, clock, ...createAccountFactory(API_URL, (id) => server.approveBadge(id)) };
}

/** `startBackend` with an onboarded learner and a bookable instructor. */
export async function startBackendWithPair() {
  const backend = startBackend();
  const learner = await backend.createLearner();
  return { ...backend, learner, instructor: await backend.createInstructor() };
}

/** Renders the whole app with the phone's device parts. A null `account` is signed out. */
export function renderApp(account: Account | null, initialUrl = '/'): void {
  secureStore.getItemAsync.mockResolvedValue(account?.token ?? null);
  const device = createPhoneParts();
  renderRouter('./app', {
    initialUrl,
    wrapper: ({ children }) => (
      <AppServicesProvider apiUrl={API_URL} device={device}>
        {children}
      </AppServicesProvider>
    ),
  });
}
