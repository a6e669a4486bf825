import type { Page } from '@playwright/test';
import type { GalleryData } from './gallery-data.ts';

const NETWORK_STATES = ['loading', 'failed', 'offline'] as const;

type Step = (page: Page) => Promise<unknown>;

/** One screen or sheet in one state. Scenes share a database, so one that saves needs its own account. */
export interface Scene {
  name: string;
  /** The route as expo-router names it, such as '/bookings/[id]'. */
  route: string;
  /** The record that fills the dynamic segment of `route`. */
  id?: keyof GalleryData['ids'];
  query?: Record<string, string>;
  /** Signed out by default. */
  account?: keyof GalleryData['accounts'];
  network?: (typeof NETWORK_STATES)[number];
  notificationPermission?: 'requestable' | 'denied';
  steps?: Step[];
  /** The title of the sheet that `steps` must open. */
  sheet?: string | RegExp;
}

interface ScreenDefinition extends Scene {
  /** Adds the loading, failed and offline scenes. */
  loadsData?: boolean;
}

/** Returns the screen's own scene, and one named '<screen>-<variant>' for each of `variants`. */
export function defineScenes(
  { loadsData, ...screen }: ScreenDefinition,
  variants: Record<string, Partial<Scene>> = {},
): Scene[] {
  const networkVariants = loadsData
    ? NETWORK_STATES.map((network) => [network, { network }] as const)
    : [];
  const variantScenes = [...Object.entries(variants), ...networkVariants].map(
    ([suffix, overrides]) => ({ ...screen, ...overrides, name: `${screen.name}-${suffix}` }),
  );
  return [screen, ...variantScenes];
}

export function tapControl(role: Parameters<Page['getByRole']>[0], name: string | RegExp): Step {
  return (page) => page.getByRole(role, { name, exact: true }).first().click();
}

export function tapButton(name: string | RegExp): Step {
  return tapControl('button', name);
}

export function fillField(name: string, text: string): Step {
  return (page) => page.getByRole('textbox', { name }).fill(text);
}

/** A variant that taps `buttonNames` in order, which must open the sheet titled `sheet`. */
export function openSheet(
  sheet: string | RegExp,
  ...buttonNames: (string | RegExp)[]
): Partial<Scene> {
  return { sheet, steps: buttonNames.map(tapButton) };
}
