import { mkdir, writeFile } from 'node:fs/promises';
import { expect, type Page } from '@playwright/test';
import { SCENES } from './catalogue.ts';
import { test } from './fixtures.ts';

const OUTPUT_DIRECTORY = new URL('../../screenshots/', import.meta.url);
const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 640 },
  { width: 1280, height: 800 },
];

/** A resize takes several layout passes, so this waits for two identical captures in a row. */
async function captureStableScreenshot(page: Page): Promise<Buffer> {
  let screenshot = await page.screenshot({ animations: 'disabled' });
  await expect(async () => {
    const previous = screenshot;
    screenshot = await page.screenshot({ animations: 'disabled' });
    expect(screenshot.equals(previous)).toBe(true);
  }).toPass({ intervals: [0] });
  return screenshot;
}

test.beforeAll(() => mkdir(OUTPUT_DIRECTORY, { recursive: true }));

for (const scene of SCENES) {
  test(scene.name, async ({ openScene }) => {
    // Installing the clock on a loaded page briefly resets Date.now(), which skews the app's time.
    const page = await openScene(scene, (newPage) => newPage.clock.install());
    // Stops the countdowns.
    await page.clock.setFixedTime(Date.now());
    for (const viewport of VIEWPORTS) {
      await page.setViewportSize(viewport);
      for (const colorScheme of ['light', 'dark'] as const) {
        await page.emulateMedia({ colorScheme });
        const fileName = `${scene.name}.${viewport.width}.${colorScheme}.png`;
        await writeFile(new URL(fileName, OUTPUT_DIRECTORY), await captureStableScreenshot(page));
      }
    }
  });
}
