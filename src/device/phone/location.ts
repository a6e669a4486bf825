import * as Location from 'expo-location';
import type { LocationResult } from '@/device/device-parts';

const MAX_FIX_AGE_MS = 5 * 60_000;
const FIX_TIMEOUT_MS = 15_000;

/** expo-location has no timeout, and can wait indefinitely indoors. */
function getFreshPosition(): Promise<Location.LocationObject> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`No location fix within ${FIX_TIMEOUT_MS} ms`)),
      FIX_TIMEOUT_MS,
    );
    Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Balanced })
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

export async function getCurrentLocation(): Promise<LocationResult> {
  try {
    const permission = await Location.requestForegroundPermissionsAsync();
    if (!permission.granted) return { status: 'denied' };

    const recentPosition = await Location.getLastKnownPositionAsync({ maxAge: MAX_FIX_AGE_MS });
    const { coords } = recentPosition ?? (await getFreshPosition());
    return { status: 'found', lat: coords.latitude, lng: coords.longitude };
  } catch {
    // Location services are off, or the fix timed out.
    return { status: 'unavailable' };
  }
}
