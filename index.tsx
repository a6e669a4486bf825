import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';

import { App } from '@/bootstrap/App';
import { createPhoneParts } from '@/device/phone/phone-parts';

function getApiUrl(): string {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL must be set when the app is bundled');
  return apiUrl;
}

const device = createPhoneParts();

function PhoneApp(): ReactNode {
  return <App apiUrl={getApiUrl()} device={device} />;
}

registerRootComponent(PhoneApp);
