import AsyncStorage from '@react-native-async-storage/async-storage';
import { Appearance } from 'react-native';

import type { DeviceParts } from '@/device/device-parts';
import { configureConnectivity, subscribeToConnectivity } from './connectivity';
import { DatePicker } from './DatePicker';
import { playHaptic } from './haptics';
import { getCurrentLocation } from './location';
import { hasGoogleMapsKey, MapView } from './MapView';
import { configureNotifications, notifications } from './notifications';
import { pickPhoto } from './pick-photo';
import { subscribeToScreenReader } from './screen-reader';
import { Slider } from './Slider';
import { TimePicker } from './TimePicker';
import { tokenStore } from './token-store';

/** Configures the native modules. Call it once, before the first render. */
export function createPhoneParts(): DeviceParts {
  configureConnectivity();
  configureNotifications();
  return {
    tokenStore,
    storage: AsyncStorage,
    notifications,
    playHaptic,
    pickPhoto,
    getCurrentLocation,
    subscribeToConnectivity,
    subscribeToScreenReader,
    DatePicker,
    TimePicker,
    Slider,
    MapView: hasGoogleMapsKey() ? MapView : null,
    setNativeAppearance: (appearance) =>
      Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
  };
}
