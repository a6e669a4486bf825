import { useState, type ReactNode } from 'react';

import { useUser } from '@/auth/session-context';
import { Notice } from '@/ui/Notice';

import { ConfirmEmailSheet } from './ConfirmEmailSheet';

/** Offers to confirm the user's email. Renders nothing once it is confirmed. */
export function UnconfirmedEmailNotice({ message }: { message: string }): ReactNode {
  const { emailConfirmed } = useUser();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      {!emailConfirmed && (
        <Notice
          tone="warning"
          icon="mail-unread-outline"
          title="Your email isn’t confirmed"
          message={message}
          action={{ label: 'Confirm your email', onPress: () => setIsConfirming(true) }}
        />
      )}
      {isConfirming && <ConfirmEmailSheet onClose={() => setIsConfirming(false)} />}
    </>
  );
}
