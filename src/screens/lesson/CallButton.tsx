import { formatPhone } from '@kerbside/core';
import type { ReactNode } from 'react';

import { IconButton } from '@/ui/IconButton';

import { useOpenUrl } from './use-open-url';

/** Renders nothing while `phone` is not shared. */
export function CallButton({ name, phone }: { name: string; phone: string | null }): ReactNode {
  const openUrl = useOpenUrl();
  if (!phone) return null;
  return (
    <IconButton
      icon="call-outline"
      label={`Call ${name}`}
      onPress={() =>
        openUrl(`tel:${phone}`, `Couldn’t start the call. Dial ${formatPhone(phone)}.`)
      }
    />
  );
}
