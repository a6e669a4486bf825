import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';

import { AppServicesProvider, type AppEnvironment } from './AppServicesProvider';

const routeContext = require.context('../../app', true, /\.tsx$/);

// RootLayout hides the splash screen when the first screen can be drawn.
void preventAutoHideAsync();

export function App(environment: AppEnvironment): ReactNode {
  return (
    <AppServicesProvider {...environment}>
      <ExpoRoot context={routeContext} />
    </AppServicesProvider>
  );
}
