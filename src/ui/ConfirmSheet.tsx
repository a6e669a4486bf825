import type { PropsWithChildren, ReactNode } from 'react';

import { Sheet } from './Sheet';
import { Text } from './Text';

interface ConfirmSheetProps extends PropsWithChildren {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  loading?: boolean;
  disabled?: boolean;
  error?: string | null;
  onConfirm: () => void;
  onClose: () => void;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel = 'Not now',
  destructive,
  loading,
  disabled,
  onConfirm,
  children,
  ...sheetProps
}: ConfirmSheetProps): ReactNode {
  return (
    <Sheet
      {...sheetProps}
      cancelLabel={cancelLabel}
      action={{
        label: confirmLabel,
        variant: destructive ? 'danger' : 'primary',
        loading,
        disabled,
        onPress: onConfirm,
      }}
    >
      <Text>{message}</Text>
      {children}
    </Sheet>
  );
}
