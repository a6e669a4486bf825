import { LIMITS, SECOND_MS } from '@kerbside/core';
import type { Page } from '@playwright/test';
import type { TestServer } from '../../server/test/test-server.ts';
import { expect, expectAccessible, test } from './support/fixtures.ts';
import { enterEmailedCode, fillFields, PASSWORD } from './support/joining.ts';
import { getButton, getField, getPageTitle } from './support/locators.ts';

const EMAIL = 'noor+car@example.com';

async function requestCode(page: Page, buttonName = 'Send me a code instead'): Promise<void> {
  await fillFields(page, { Email: EMAIL });
  await getButton(page, buttonName).click();
  await expect(getPageTitle(page)).toHaveText('Check your email');
}

function getWrongCode(server: TestServer): string {
  return server.mail.getLatestCode(EMAIL) === '000000' ? '111111' : '000000';
}

test('a learner signs up with a code and no password', async ({ server, openApp }) => {
  const page = await openApp(null, '/sign-up?role=learner');
  await requestCode(page);
  await enterEmailedCode(page, server, EMAIL);

  await expect(getPageTitle(page)).toHaveText('About you');
});

test('a code pasted with spaces signs in', async ({ server, openApp }) => {
  await server.createLearner({ email: EMAIL });
  const page = await openApp(null, '/sign-in');
  await requestCode(page);
  const code = server.mail.getLatestCode(EMAIL);
  await getField(page, '6-digit code').fill(` ${code.slice(0, 3)} ${code.slice(3)} `);

  await expect(page).toHaveURL('/learner/search');
});

test('a wrong code shows inline', async ({ server, openApp }) => {
  const page = await openApp(null, '/sign-in');
  await requestCode(page);
  await getField(page, '6-digit code').pressSequentially(getWrongCode(server));

  await expect(page.getByRole('alert')).toContainText('That code is not right');
  await expectAccessible(page);
});

test('typing after a wrong code replaces it', async ({ server, openApp }) => {
  const page = await openApp(null, '/sign-up?role=learner');
  await requestCode(page);
  await getField(page, '6-digit code').pressSequentially(getWrongCode(server));
  await expect(page.getByRole('alert')).toBeVisible();
  await page.keyboard.type(server.mail.getLatestCode(EMAIL));

  await expect(getPageTitle(page)).toHaveText('About you');
});

test('requesting a code validates only the email', async ({ openApp }) => {
  const page = await openApp(null, '/sign-in');
  await getButton(page, 'Send me a code instead').click();

  await expect(page.getByRole('alert')).toHaveText([/Enter your email/]);
});

test('a new code can be requested once the countdown ends', async ({ server, openApp }) => {
  const page = await openApp(null, '/sign-in');
  await page.clock.install();
  await page.reload();
  await requestCode(page);
  await expect(page.getByRole('button', { name: /^Send a new code in/ })).toBeDisabled();

  server.clock.advanceTime(LIMITS.codeResendSeconds * SECOND_MS);
  await page.clock.fastForward(LIMITS.codeResendSeconds * SECOND_MS);
  await getButton(page, 'Send a new code').click();

  await expect.poll(() => server.mail.listMessagesTo(EMAIL)).toHaveLength(2);
});

test('a throttled request still leads to the code that was sent', async ({ server, openApp }) => {
  await server.createLearner({ email: EMAIL });
  await server.api.callRoute('requestCode', { body: { email: EMAIL } });
  const page = await openApp(null, '/sign-in');
  await fillFields(page, { Email: EMAIL });
  await getButton(page, 'Send me a code instead').click();
  await getButton(page, 'I already have a code').click();
  await enterEmailedCode(page, server, EMAIL);

  await expect(page).toHaveURL('/learner/search');
});

test('signing in by code with a new email asks for a role', async ({ server, openApp }) => {
  const page = await openApp(null, '/sign-in');
  await requestCode(page);
  await enterEmailedCode(page, server, EMAIL);
  await page.getByRole('radio', { name: /^Instructor/ }).click();
  await getButton(page, 'Create account').click();

  await expect(page).toHaveURL('/instructor/setup/profile');
});

test('a forgotten password is replaced after a code', async ({ server, openApp }) => {
  await server.createLearner({ email: EMAIL, password: 'the forgotten password' });
  const page = await openApp(null, '/sign-in');
  await requestCode(page, 'Forgotten password?');
  await enterEmailedCode(page, server, EMAIL);
  await fillFields(page, { 'New password': PASSWORD });
  await getButton(page, 'Save password').click();

  await expect(page).toHaveURL('/learner/search');
  const session = await server.api.callRoute('signIn', {
    body: { email: EMAIL, password: PASSWORD },
  });
  expect(session.user.email).toBe(EMAIL);
});

test('the first code explains the removed password, and a new one is optional', async ({
  server,
  openApp,
}) => {
  await server.createLearner({ email: EMAIL, password: PASSWORD, emailConfirmed: false });
  const page = await openApp(null, '/sign-in');
  await requestCode(page);
  await enterEmailedCode(page, server, EMAIL);

  await expect(page.getByText('removed its old password')).toBeVisible();
  await expectAccessible(page);
  await getButton(page, 'Not now').click();
  await expect(page).toHaveURL('/learner/search');
});

test('a code link with a malformed email opens Sign in', async ({ openApp }) => {
  const page = await openApp(null, '/code?email=x');

  await expect(page).toHaveURL('/sign-in');
});
