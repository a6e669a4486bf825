import { addDays, toLondonDate } from '@kerbside/core';
import type { Page } from '@playwright/test';
import { renderBadgeImage } from '../../../dev/demo/badge-image.ts';
import type { TestUser } from '../../../server/test/factories.ts';
import type { TestServer } from '../../../server/test/test-server.ts';
import { expect, START_INSTANT } from './fixtures.ts';
import { getButton, getField, getPageTitle } from './locators.ts';
import { pickDate } from './pickers.ts';

export const BADGE_EXPIRY = addDays(toLondonDate(START_INSTANT), 400);

/** Creates an instructor who has not started setup. */
export async function createNewInstructor(
  server: TestServer,
): Promise<Pick<TestUser, 'email' | 'token' | 'api'>> {
  const email = 'nia@example.com';
  const { token } = await server.api.callRoute('signUp', {
    body: { email, password: 'long enough', role: 'instructor' },
  });
  return { email, token, api: server.api.withToken(token) };
}

export async function expectScreen(page: Page, title: string): Promise<void> {
  await expect(getPageTitle(page)).toHaveText(title);
}

export async function continueTo(page: Page, title: string): Promise<void> {
  await getButton(page, 'Continue').click();
  await expectScreen(page, title);
}

export async function choosePhoto(page: Page): Promise<void> {
  const buffer = await renderBadgeImage();
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Photo library').click();
  await (await fileChooser).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
}

export async function uploadPhoto(page: Page): Promise<void> {
  const response = page.waitForResponse(/\/uploads\?/);
  await choosePhoto(page);
  expect((await response).ok()).toBe(true);
  await expect(getButton(page, 'Photo library')).toBeVisible();
}

export async function fillProfileStep(page: Page): Promise<void> {
  await getField(page, 'Full name').fill('Nia O’Neill');
  await page.getByRole('radio', { name: /^ADI/ }).click();
  await page.getByRole('radio', { name: 'Manual' }).click();
}

export async function fillDocumentsStep(page: Page): Promise<void> {
  await getField(page, 'Badge number').fill('482 913');
  await pickDate(page.getByRole('button', { name: /^Badge expiry/ }), BADGE_EXPIRY);
  await uploadPhoto(page);
}

export async function fillHoursStep(page: Page): Promise<void> {
  await page.getByRole('checkbox', { name: 'Weekdays' }).click();
  await page.getByRole('checkbox', { name: 'Weekends' }).click();
  await getField(page, 'Price for an hour').fill('£40');
}

/** Decides as the reviewer does in the database console. */
export async function approveSubmission(server: TestServer): Promise<void> {
  expect(await server.query('SELECT approve_badge(submission_id) FROM review_queue')).toHaveLength(
    1,
  );
}

export async function rejectSubmission(server: TestServer, reason: string): Promise<void> {
  expect(
    await server.query('SELECT reject_badge(submission_id, $1) FROM review_queue', [reason]),
  ).toHaveLength(1);
}
