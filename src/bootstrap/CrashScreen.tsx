import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';

import { ThemeProvider } from '@/theme/ThemeProvider';
import { ErrorState } from '@/ui/ErrorState';
import { Screen } from '@/ui/Screen';

/** Replaces the root layout, and so its providers, after an uncaught render error. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  return (
    <ThemeProvider>
      <Screen narrow title="Kerbside">
        <ErrorState
          title="Something went wrong"
          message="Your lessons are safe. Try again, or close Kerbside and reopen it."
          onRetry={retry}
        />
      </Screen>
    </ThemeProvider>
  );
}
