import type { ReactNode } from 'react';

import { EmptyState } from './EmptyState';
import type { IconName } from './Icon';
import { useAnnouncement } from './use-announcement';

interface ErrorStateProps {
  title?: string;
  message: string;
  icon?: IconName;
  onRetry?: () => void;
}

export function ErrorState({
  title = 'That didn’t load',
  message,
  icon = 'alert',
  onRetry,
}: ErrorStateProps): ReactNode {
  useAnnouncement(title);
  return (
    <EmptyState
      tone="warning"
      icon={icon}
      title={title}
      message={message}
      action={
        onRetry && {
          label: 'Try again',
          icon: 'refresh',
          variant: 'secondary',
          onPress: onRetry,
        }
      }
    />
  );
}
