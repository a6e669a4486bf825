import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

import type { HapticKind } from '@/ui/haptics';

const HAPTICS: Record<HapticKind, () => Promise<void>> = {
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
  error: () => notificationAsync(NotificationFeedbackType.Error),
  selection: () => selectionAsync(),
};

export function playHaptic(kind: HapticKind): void {
  // A device without a vibrator may reject; the visible feedback is sufficient there.
  HAPTICS[kind]().catch(() => undefined);
}
