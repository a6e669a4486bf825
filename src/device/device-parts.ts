import type { ComponentType } from 'react';

import type { Appearance } from '@/theme/ThemeProvider';
import type { PlayHaptic } from '@/ui/haptics';

import type { MapViewProps } from './map/map-view';

export type Unsubscribe = () => void;

export interface TokenStore {
  getToken: () => Promise<string | null>;
  saveToken: (token: string) => Promise<void>;
  deleteToken: () => Promise<void>;
}

export interface KeyValueStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

/** `requestable` can still show the system prompt; `denied` changes only in the system settings. */
export type NotificationPermission = 'granted' | 'requestable' | 'denied';

export type NotificationData = Record<string, unknown>;

export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  data: NotificationData;
}

export interface Notifications {
  getPermission: () => Promise<NotificationPermission>;
  requestPermission: () => Promise<NotificationPermission>;
  openSettings: () => Promise<void>;
  /** Resolves to null when the build has no push service. */
  getDeviceToken: () => Promise<string | null>;
  showNotification: (notification: LocalNotification) => Promise<void>;
  /** Dismisses delivered notifications and invalidates the device token. */
  resetNotifications: () => Promise<void>;
  /** Also reports, once, the tap that launched the app. */
  subscribeToTaps: (listener: (data: NotificationData) => void) => Unsubscribe;
}

export type PhotoSource = 'camera' | 'library';

/** A JPEG. `uri` is for previews, and `formPart` is the value to append to a `FormData`. */
export interface Photo {
  uri: string;
  formPart: Blob | { uri: string; name: string; type: string };
}

export type PhotoResult =
  | { status: 'picked'; photo: Photo }
  | { status: 'cancelled' }
  | { status: 'denied' }
  | { status: 'failed' };

export type LocationResult =
  { status: 'found'; lat: number; lng: number } | { status: 'denied' } | { status: 'unavailable' };

/** Mounted while open. Values are `YYYY-MM-DD`. */
export interface DatePickerProps {
  title: string;
  value: string;
  minDate?: string;
  maxDate?: string;
  onConfirm: (value: string) => void;
  onDismiss: () => void;
}

/** Mounted while open. Values are `HH:mm`, from 00:00 to 23:59. */
export interface TimePickerProps {
  title: string;
  value: string;
  minuteInterval: 15 | 30;
  onConfirm: (value: string) => void;
  onDismiss: () => void;
}

export interface SliderProps {
  label: string;
  value: number;
  /** What a screen reader announces in place of `value`. */
  valueText: string;
  min: number;
  max: number;
  step: number;
  onChange: (value: number) => void;
}

/** What the app needs of a phone. An entry point supplies the implementations. */
export interface DeviceParts {
  tokenStore: TokenStore;
  storage: KeyValueStorage;
  notifications: Notifications;
  playHaptic: PlayHaptic;
  pickPhoto: (source: PhotoSource) => Promise<PhotoResult>;
  /** Requests the location permission, so call it only in response to a tap. */
  getCurrentLocation: () => Promise<LocationResult>;
  subscribeToConnectivity: (listener: (isConnected: boolean) => void) => Unsubscribe;
  /** Reports whether a screen reader is running, now and after each change. */
  subscribeToScreenReader: (listener: (isEnabled: boolean) => void) => Unsubscribe;
  DatePicker: ComponentType<DatePickerProps>;
  TimePicker: ComponentType<TimePickerProps>;
  Slider: ComponentType<SliderProps>;
  /** Null when the build has no Google Maps key. */
  MapView: ComponentType<MapViewProps> | null;
  /** Sets the scheme of system dialogs and pickers. Absent in a browser, which has none. */
  setNativeAppearance?: (appearance: Appearance) => void;
  /** Absent on a phone, where the window has no title. */
  setWindowTitle?: (title: string) => void;
}
