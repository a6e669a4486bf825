import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { EmptyState } from '@/ui/EmptyState';
import { Screen } from '@/ui/Screen';

export function NotFoundScreen(): ReactNode {
  return (
    <Screen narrow title="Page not found">
      <EmptyState
        tone="warning"
        icon="return-up-back"
        title="No through road"
        message="That link doesn’t lead anywhere in Kerbside."
        action={{ label: 'Go to Kerbside', onPress: () => router.replace('/') }}
      />
    </Screen>
  );
}
