/* eslint-disable no-empty-pattern -- Playwright reads a fixture's dependencies from its pattern. */
import { addDays, toLondonDate } from '@kerbside/core';
import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import type { TestUser } from '../../../server/test/factories.ts';
import { toIsoTime } from '../../../server/test/iso-time.ts';
import { createTestDatabase } from '../../../server/test/postgres.ts';
import {
  getStartInstant,
  startTestServer,
  type TestServer,
} from '../../../server/test/test-server.ts';
import { BrowserErrors } from './browser-errors.ts';

export { expect };
export { expectAccessible } from './accessibility.ts';

/** Where each test's server clock starts: 09:00 in London, on FLOWS_START_DATE if that is set. */
export const START_INSTANT = getStartInstant(process.env.FLOWS_START_DATE);

/** Returns the ISO instant of the London `time` ('HH:mm'), `dayOffset` days after the start date. */
export function getIsoTime(dayOffset: number, time: string): string {
  return toIsoTime(addDays(toLondonDate(START_INSTANT), dayOffset), time);
}

interface AppOptions extends BrowserContextOptions {
  notificationPermission?: 'granted' | 'requestable' | 'denied';
  /** Runs before the first navigation, for example to intercept requests. */
  beforeLoad?: (page: Page) => Promise<unknown>;
}

/** Opens the app on a new device, signed in as `user` or signed out for null. */
type OpenApp = (
  user: Pick<TestUser, 'token'> | null,
  path?: string,
  options?: AppOptions,
) => Promise<Page>;

interface Fixtures {
  /** The real server with running job workers, on a database of its own. */
  server: TestServer;
  browserErrors: BrowserErrors;
  openApp: OpenApp;
}

/** Runs in the page on every load. It writes once, so that a reload does not undo a sign-out. */
function initialiseStorage(entries: Record<string, string | undefined>): void {
  if (sessionStorage.length > 0) return;
  for (const [key, value] of Object.entries(entries)) {
    if (value !== undefined) sessionStorage.setItem(key, value);
  }
}

export const test = base.extend<Fixtures>({
  server: async ({}, provide) => {
    const database = await createTestDatabase(process.env.FLOWS_TEMPLATE_DATABASE);
    try {
      const server = await startTestServer({
        databaseUrl: database.url,
        now: START_INSTANT,
        settings: { runJobs: true },
      });
      await provide(server);
      await server.close();
    } finally {
      await database.drop();
    }
  },

  browserErrors: async ({}, provide) => provide(new BrowserErrors()),

  openApp: async ({ browser, server, browserErrors }, provide) => {
    const baseURL = process.env.APP_URL ?? process.env.FLOWS_EXPORT_URL;
    const contexts: BrowserContext[] = [];
    await provide(
      async (user, path = '/', { notificationPermission, beforeLoad, ...options } = {}) => {
        const context = await browser.newContext({ baseURL, ...options });
        contexts.push(context);
        browserErrors.watchContext(context, server.url);
        // Metro's sockets would reload the page whenever a source file changes.
        if (process.env.APP_URL) await context.routeWebSocket(/\/(hot|message)$/, () => undefined);
        const page = await context.newPage();
        await page.addInitScript(initialiseStorage, {
          'kerbside.api-url': server.url,
          'kerbside.token': user?.token,
          'kerbside.notification-permission': notificationPermission,
        });
        await beforeLoad?.(page);
        await page.goto(path);
        return page;
      },
    );
    const unexpectedErrors = browserErrors.listUnexpected();
    await Promise.all(contexts.map((context) => context.close()));
    expect(unexpectedErrors, 'browser errors').toEqual([]);
  },
});
