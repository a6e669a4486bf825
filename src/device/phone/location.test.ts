import * as Location from 'expo-location';

import { getCurrentLocation } from './location';

jest.mock('expo-location');

const library = jest.mocked(Location);
const position = { coords: { latitude: 53.82, longitude: -1.58 } } as Location.LocationObject;

function mockPermission(granted: boolean) {
  library.requestForegroundPermissionsAsync.mockResolvedValue({
    granted,
  } as Location.LocationPermissionResponse);
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.resetAllMocks();
  mockPermission(true);
});

test('reports a denied permission', async () => {
  mockPermission(false);
  expect(await getCurrentLocation()).toEqual({ status: 'denied' });
});

test('uses a recent position without waiting for a new fix', async () => {
  library.getLastKnownPositionAsync.mockResolvedValue(position);
  expect(await getCurrentLocation()).toEqual({ status: 'found', lat: 53.82, lng: -1.58 });
  expect(library.getCurrentPositionAsync).not.toHaveBeenCalled();
});

test('waits for a fix when there is no recent position', async () => {
  library.getCurrentPositionAsync.mockResolvedValue(position);
  expect(await getCurrentLocation()).toEqual({ status: 'found', lat: 53.82, lng: -1.58 });
});

test('reports unavailable when no fix arrives in 15 seconds', async () => {
  library.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
  const result = getCurrentLocation();
  await jest.advanceTimersByTimeAsync(15_000);
  expect(await result).toEqual({ status: 'unavailable' });
});
