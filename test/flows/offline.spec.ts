import { HOUR_MS } from '@kerbside/core';
import type { Page } from '@playwright/test';
import { expect, expectAccessible } from './support/fixtures.ts';
import {
  DASHBOARD_PATH,
  getLessonCard,
  getRequestCard,
  test,
  UPCOMING_PATH,
} from './support/lessons.ts';
import { getButton } from './support/locators.ts';
import { interceptServer, readStorage } from './support/network.ts';

function getOfflineBanner(page: Page) {
  return page.getByRole('status').filter({ hasText: 'You’re offline' });
}

test('a cold start without a server shows the cached dashboard and its age', async ({
  server,
  openApp,
  instructor,
  lessons,
}) => {
  const booking = await lessons.createRequested();
  const page = await openApp(instructor, DASHBOARD_PATH);
  await expect.poll(() => readStorage(page)).toContain(booking.id);

  const connection = await interceptServer(page, server.url);
  connection.dropConnections();
  await page.clock.setSystemTime(Date.now() + 2.5 * HOUR_MS);
  await page.reload();

  await expect(getOfflineBanner(page)).toContainText('Updated 2 hours ago');
  await expect(getRequestCard(page)).toContainText(/21h \d+m left/);
  await expect(getRequestCard(page).getByRole('button', { name: /^Accept/ })).toBeDisabled();
  await expectAccessible(page);
});

test('My lessons is readable offline without having been opened', async ({
  openApp,
  learner,
  lessons,
}) => {
  const booking = await lessons.createAccepted();
  const page = await openApp(learner, '/learner/search');
  await expect.poll(() => readStorage(page)).toContain(booking.id);

  await page.context().setOffline(true);
  await page.getByRole('tab', { name: 'Lessons' }).click();

  await expect(getOfflineBanner(page)).toBeVisible();
  await expect(getLessonCard(page)).toBeVisible();
});

test('a screen with nothing cached loads by itself when the connection returns', async ({
  openApp,
  instructor,
  lessons,
}) => {
  await lessons.createAccepted();
  const page = await openApp(instructor, DASHBOARD_PATH);
  await expect(page.getByRole('heading', { name: 'Dashboard' })).toBeVisible();

  await page.context().setOffline(true);
  await page.getByRole('tab', { name: 'Students' }).click();
  await expect(page.getByRole('heading', { name: 'Not saved on this phone' })).toBeVisible();

  await page.context().setOffline(false);
  await expect(page.getByRole('main')).toContainText('Maya Patel');
  await expect(getOfflineBanner(page)).toBeHidden();
});

test('a server outage shows the banner, and recovery shows what was missed', async ({
  server,
  openApp,
  instructor,
  lessons,
}) => {
  const page = await openApp(instructor, DASHBOARD_PATH);
  const connection = await interceptServer(page, server.url);

  connection.dropConnections();
  await expect(getOfflineBanner(page)).toBeVisible();
  await lessons.createRequested();
  connection.resumeTraffic();

  await expect(getRequestCard(page).getByRole('button', { name: /^Accept/ })).toBeEnabled();
  await expect(getOfflineBanner(page)).toBeHidden();
});

test('a 503 counts as offline and signs nobody out', async ({
  server,
  openApp,
  browserErrors,
  learner,
  lessons,
}) => {
  browserErrors.allowPattern(/503/);
  const booking = await lessons.createAccepted();
  const page = await openApp(learner, UPCOMING_PATH);
  await expect.poll(() => readStorage(page)).toContain(booking.id);

  await page.route(`${server.url}/**`, (route) => route.fulfill({ status: 503 }));
  await page.reload();

  await expect(getOfflineBanner(page)).toBeVisible();
  await expect(getLessonCard(page)).toBeVisible();
});

test('a slow call offers a retry that sends a new request', async ({
  server,
  openApp,
  instructor,
  lessons,
}) => {
  await lessons.createAccepted();
  const page = await openApp(instructor, DASHBOARD_PATH);
  let isStalled = true;
  await page.route(`${server.url}/students*`, (route) =>
    isStalled ? undefined : route.continue(),
  );

  await page.getByRole('tab', { name: 'Students' }).click();
  await expect(page.getByRole('main')).toContainText('This is taking longer than usual');
  isStalled = false;
  await getButton(page, 'Try again').click();

  await expect(page.getByRole('main')).toContainText('Maya Patel');
});
