import type { ReactNode } from 'react';

import { EmptyState } from './EmptyState';
import type { IconName } from './Icon';
import { useAnnouncement } from './use-announcement';

interface ErrorStateProps {
  title?: string;
  message: string;
  icon?: IconName;
  onRetry?: () => void;
  retrying?: boolean;
}

export function ErrorState({
  title = 'That didn’t load',
  message,
  icon = 'alert',
  onRetry,
  retrying,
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
          loading: retrying,
          onPress: onRetry,
        }
      }
    />
  );
}
