import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';
import { enableScreens } from 'react-native-screens';

import { App } from '@/bootstrap/App';

import './covered-screens.css';
import { browserParts } from './parts/browser-parts';

/** Browser tests set this sessionStorage key, so that one export can use many servers. */
const API_URL_KEY = 'kerbside.api-url';

const apiUrl =
  sessionStorage.getItem(API_URL_KEY) ?? process.env.EXPO_PUBLIC_API_URL ?? window.location.origin;

// Detaches inactive tabs, as on a phone. By default a browser leaves them focusable.
enableScreens();

function BrowserApp(): ReactNode {
  return <App apiUrl={apiUrl} device={browserParts} />;
}

registerRootComponent(BrowserApp);
