import type { DeviceParts, PhotoResult, PhotoSource, Unsubscribe } from '@/device/device-parts';
import { getCurrentLocation } from '@/device/phone/location';
import { pickPhoto } from '@/device/phone/pick-photo';

import { MapView } from '../map/MapView';
import { DatePicker } from './DatePicker';
import { notifications } from './notifications';
import { Slider } from './Slider';
import { storage, tokenStore } from './storage';
import { TimePicker } from './TimePicker';

/** A browser's FormData takes a Blob where the phone's takes a file URI. */
async function pickPhotoAsBlob(source: PhotoSource): Promise<PhotoResult> {
  const result = await pickPhoto(source);
  if (result.status !== 'picked') return result;
  const { uri } = result.photo;
  const response = await fetch(uri);
  return { status: 'picked', photo: { uri, formPart: await response.blob() } };
}

function subscribeToConnectivity(listener: (isConnected: boolean) => void): Unsubscribe {
  const controller = new AbortController();
  window.addEventListener('online', () => listener(true), { signal: controller.signal });
  window.addEventListener('offline', () => listener(false), { signal: controller.signal });
  listener(navigator.onLine);
  return () => controller.abort();
}

export const browserParts: DeviceParts = {
  tokenStore,
  storage,
  notifications,
  // Chromium logs an error for a vibration that comes before the first tap.
  playHaptic: () => undefined,
  pickPhoto: pickPhotoAsBlob,
  getCurrentLocation,
  subscribeToConnectivity,
  // A browser cannot detect a screen reader.
  subscribeToScreenReader: () => () => undefined,
  DatePicker,
  TimePicker,
  Slider,
  MapView,
  setWindowTitle: (title) => {
    document.title = title;
  },
};
