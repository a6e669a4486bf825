import { AccessibilityInfo } from 'react-native';
import type { Unsubscribe } from '@/device/device-parts';

export function subscribeToScreenReader(listener: (isEnabled: boolean) => void): Unsubscribe {
  void AccessibilityInfo.isScreenReaderEnabled().then(listener);
  const subscription = AccessibilityInfo.addEventListener('screenReaderChanged', listener);
  return () => subscription.remove();
}
