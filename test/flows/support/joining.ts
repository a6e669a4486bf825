import { expect, type Page } from '@playwright/test';
import type { TestServer } from '../../../server/test/test-server.ts';
import { getField } from './locators.ts';

export const PASSWORD = 'mirror signal manoeuvre';

export async function fillFields(page: Page, valuesByLabel: Record<string, string>): Promise<void> {
  for (const [label, value] of Object.entries(valuesByLabel))
    await getField(page, label).fill(value);
}

/** Waits for the code input, which appears once the email is sent, and enters that email's code. */
export async function enterEmailedCode(
  page: Page,
  server: TestServer,
  email: string,
): Promise<void> {
  const input = getField(page, '6-digit code');
  await expect(input).toBeVisible();
  await input.fill(server.mail.getLatestCode(email));
}
