// Mocks of the native modules that jest-expo does not cover.

import { NativeModules } from 'react-native';

// Android modules that their libraries require at import time.
Object.assign(NativeModules, {
  RNCDatePicker: { dismiss: jest.fn() },
  RNCTimePicker: { dismiss: jest.fn() },
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: {},
});
Object.assign(globalThis.expo.modules, {
  ExpoNotificationChannelManager: { setNotificationChannelAsync: async () => null },
  ExpoNotificationChannelGroupManager: {},
});

// jest-expo presents itself as Expo Go, in which expo-notifications disables push.
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

// Importing this library throws without its native module, and it ships no mock.
jest.mock('react-native-maps', () => {
  const { View } = jest.requireActual('react-native');
  return {
    __esModule: true,
    default: View,
    Marker: View,
    Polyline: View,
    PROVIDER_GOOGLE: 'google',
  };
});

// The library's mock returns the same value for every call, which would hide key collisions.
jest.mock('expo-crypto', () => {
  const crypto = jest.requireActual('node:crypto');
  return {
    ...jest.requireActual('expo-crypto'),
    randomUUID: () => crypto.randomUUID(),
    digestStringAsync: async (algorithm: string, text: string) =>
      crypto.createHash(algorithm).update(text).digest('hex'),
  };
});
