import { SETUP_STEPS, type SetupStep } from '@kerbside/core';
import { router, useLocalSearchParams } from 'expo-router';

type SetupPage = SetupStep | 'preview';

/** The screen that opened a single page for editing. The guided sequence has no origin. */
type SetupOrigin = 'settings' | 'dashboard' | 'preview';

export const STEP_TITLES: Record<SetupStep, string> = {
  profile: 'Your profile',
  documents: 'Your badge',
  area: 'Your area',
  hours: 'Hours and prices',
};

export function useSetupOrigin(): SetupOrigin | undefined {
  return useLocalSearchParams<{ from?: SetupOrigin }>().from;
}

export function openSetupPage(page: SetupPage, origin?: SetupOrigin): void {
  router.push({ pathname: `/instructor/setup/${page}`, params: origin && { from: origin } });
}

export function openNextPage(step: SetupStep): void {
  openSetupPage(SETUP_STEPS[SETUP_STEPS.indexOf(step) + 1] ?? 'preview');
}

/** Removes every setup page from the history. After sign-up, no dashboard lies beneath them. */
export function leaveSetup(): void {
  if (router.canDismiss()) router.dismissAll();
  router.replace('/instructor/dashboard');
}
