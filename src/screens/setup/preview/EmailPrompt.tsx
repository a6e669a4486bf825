import { useState, type ReactNode } from 'react';

import { ConfirmEmailSheet } from '@/screens/auth/ConfirmEmailSheet';
import { leaveSetup } from '@/screens/setup/setup-navigation';
import { EmptyState } from '@/ui/EmptyState';
import { Screen } from '@/ui/Screen';

/** Ends the setup of an instructor whose email is unconfirmed. */
export function EmailPrompt(): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <Screen narrow title="Submitted for review">
      <EmptyState
        icon="mail-unread-outline"
        title="One last thing"
        message="Email is how you hear that you’re verified, and about requests while Kerbside is closed."
        action={{ label: 'Confirm your email', onPress: () => setIsConfirming(true) }}
        secondaryAction={{ label: 'Not now', onPress: leaveSetup }}
      />
      {isConfirming && (
        <ConfirmEmailSheet onConfirmed={leaveSetup} onClose={() => setIsConfirming(false)} />
      )}
    </Screen>
  );
}
