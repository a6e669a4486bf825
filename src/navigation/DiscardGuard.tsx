import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState, type ReactNode } from 'react';

import { ConfirmSheet } from '@/ui/ConfirmSheet';

/** While `isDirty`, asks before the screen is left by a button, a swipe or Android's back. */
export function DiscardGuard({ isDirty }: { isDirty: boolean }): ReactNode {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isDirty, ({ data }) => setBlockedAction(data.action));
  if (!blockedAction) return null;

  return (
    <ConfirmSheet
      destructive
      title="Discard your changes?"
      message="They haven’t been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={() => {
        setBlockedAction(null);
        navigation.dispatch(blockedAction);
      }}
      onClose={() => setBlockedAction(null)}
    />
  );
}
