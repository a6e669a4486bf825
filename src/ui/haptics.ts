import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

const HAPTICS = {
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
  error: () => notificationAsync(NotificationFeedbackType.Error),
  selection: () => selectionAsync(),
};

export function playHaptic(kind: keyof typeof HAPTICS): void {
  // A device without a vibrator may reject; the visible feedback is sufficient there.
  HAPTICS[kind]().catch(() => undefined);
}
