/* eslint-disable no-empty-pattern -- Playwright reads a fixture's dependencies from its pattern. */
import { routes } from '@kerbside/core';
import type { Page, Request, Route } from '@playwright/test';
import { insertDemoOnce } from '../../dev/demo/seed.ts';
import { createTestDatabase } from '../../server/test/postgres.ts';
import { startTestServer, type TestServer } from '../../server/test/test-server.ts';
import { expect, START_INSTANT, test as base } from '../flows/support/fixtures.ts';
import { createGalleryData, type GalleryData } from './gallery-data.ts';
import type { Scene } from './scene.ts';

/** These calls succeed in every scene, which keeps the app signed in and online. */
const SESSION_PATHS: string[] = [routes.getMe.path, routes.getHealth.path];
const FAILURE_RESPONSE = { status: 500, headers: { 'access-control-allow-origin': '*' }, json: {} };

function buildScenePath({ route, id }: Scene, { ids }: GalleryData): string {
  return id ? route.replace(/\[\w+\]/, ids[id]) : route;
}

/** Fails each data request, or for `loading` leaves it pending. */
function interceptRequest(route: Route, network: Scene['network']) {
  const request = route.request();
  const isDataRequest =
    request.method() === 'GET' && !SESSION_PATHS.includes(new URL(request.url()).pathname);
  if (!isDataRequest) return route.fallback();
  if (network === 'failed') return route.fulfill(FAILURE_RESPONSE);
}

function trackRequests(page: Page, pendingRequests: Set<Request>): void {
  page.on('request', (request) => pendingRequests.add(request));
  page.on('requestfinished', (request) => pendingRequests.delete(request));
  page.on('requestfailed', (request) => pendingRequests.delete(request));
}

async function waitUntilLoaded(page: Page, pendingRequests: Set<Request>): Promise<void> {
  await expect(page.getByRole('heading').first()).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
  await expect.poll(() => pendingRequests.size, { intervals: [50] }).toBe(0);
}

export const test = base.extend<
  { openScene: (scene: Scene, beforeLoad?: (page: Page) => Promise<void>) => Promise<Page> },
  { gallery: GalleryData & { server: TestServer } }
>({
  gallery: [
    async ({}, provide) => {
      const database = await createTestDatabase(process.env.FLOWS_TEMPLATE_DATABASE);
      try {
        await insertDemoOnce(database.url, START_INSTANT);
        const server = await startTestServer({ databaseUrl: database.url, now: START_INSTANT });
        await provide({ server, ...(await createGalleryData(server)) });
        await server.close();
      } finally {
        await database.drop();
      }
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  server: ({ gallery }, provide) => provide(gallery.server),

  openScene: ({ gallery, openApp, browserErrors }, provide) =>
    provide(async (scene, beforeLoad) => {
      const { account, network, notificationPermission, steps = [], sheet } = scene;
      const path = buildScenePath(scene, gallery);
      const isIntercepted = network === 'loading' || network === 'failed';
      if (network === 'failed') browserErrors.allowPattern(/status of 500/);

      const url = `${path}?${new URLSearchParams(scene.query)}`;
      const pendingRequests = new Set<Request>();
      const page = await openApp(account ? gallery.accounts[account] : null, url, {
        notificationPermission,
        beforeLoad: async (newPage) => {
          await beforeLoad?.(newPage);
          trackRequests(newPage, pendingRequests);
          if (isIntercepted)
            await newPage.route(`${gallery.server.url}/**`, (route) =>
              interceptRequest(route, network),
            );
        },
      });

      if (network === 'loading')
        await page.getByRole('progressbar', { name: 'Loading' }).first().waitFor();
      else if (network === 'failed')
        await page.getByRole('button', { name: 'Try again' }).first().waitFor();
      else await waitUntilLoaded(page, pendingRequests);

      if (network === 'offline') {
        await page.context().setOffline(true);
        await page.getByText('You’re offline').first().waitFor();
      }
      for (const runStep of steps) await runStep(page);
      if (sheet) await expect(page.getByRole('dialog', { name: sheet })).toBeVisible();
      if (steps.length > 0) await waitUntilLoaded(page, pendingRequests);
      // A route guard may have redirected to another screen.
      await expect(page).toHaveURL(({ pathname }) => pathname === path);
      return page;
    }),
});
