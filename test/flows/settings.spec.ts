import { expect, expectAccessible } from './support/fixtures.ts';
import { fillFields } from './support/joining.ts';
import { test } from './support/lessons.ts';
import { getButton, getField, getPageTitle, getToasts } from './support/locators.ts';

const DARK_PAGE_COLOR = 'rgb(14, 23, 41)';

test('a saved profile shows in Settings', async ({ learner, openApp }) => {
  const page = await openApp(learner, '/learner/settings');
  await page.getByRole('button', { name: /^Profile/ }).click();
  await expect(getField(page, 'Phone number')).toHaveValue('07700 900123');
  await fillFields(page, { 'Full name': 'Maya Lindqvist' });
  await getButton(page, 'Save').click();

  await expect(page.getByText('Maya Lindqvist')).toBeVisible();
  await expectAccessible(page);
});

test('leaving an edited profile asks first', async ({ learner, openApp }) => {
  const page = await openApp(learner, '/learner/settings');
  await page.getByRole('button', { name: /^Profile/ }).click();
  await fillFields(page, { 'Full name': 'Maya Lindqvist' });
  await expectAccessible(page);
  await getButton(page, 'Back').click();
  await getButton(page, 'Discard').click();

  await expect(page.getByText('Maya Patel')).toBeVisible();
});

test('an instructor’s Settings summarise the listing and open its setup steps', async ({
  instructor,
  openApp,
}) => {
  const page = await openApp(instructor, '/instructor/settings');
  const row = page.getByRole('button', { name: /^Hours and prices/ });
  await expect(row).toContainText('£40 an hour');
  await expectAccessible(page);
  await row.click();

  await expect(page).toHaveURL('/instructor/setup/hours?from=settings');
});

test('the appearance override survives a restart', async ({ learner, openApp }) => {
  const page = await openApp(learner, '/learner/settings', { colorScheme: 'light' });
  await page.getByRole('button', { name: /^Appearance/ }).click();
  await page.getByRole('radio', { name: 'Dark' }).click();
  await getButton(page, 'Done').click();
  await page.reload();

  await expect(getPageTitle(page)).toHaveText('Settings');
  await expect(page.getByRole('main')).toHaveCSS('background-color', DARK_PAGE_COLOR);
});

test('an email switch saves only its own setting', async ({ learner, openApp }) => {
  const page = await openApp(learner, '/settings/notifications');
  await page.getByRole('switch', { name: /^Reminder emails/ }).click();

  await expect
    .poll(() => learner.api.callRoute('getMe', {}))
    .toMatchObject({ bookingEmailsEnabled: true, reminderEmailsEnabled: false });
  await expect(page.getByRole('switch', { name: /^Reminder emails/ })).not.toBeChecked();
  await expectAccessible(page);
});

test('a test notification arrives as a banner', async ({ instructor, openApp }) => {
  const page = await openApp(instructor, '/settings/notifications');
  await getButton(page, 'Send a test notification').click();

  await expect(getToasts(page)).toContainText('Test notification');
});

test('phone notifications can be allowed from Settings', async ({ instructor, openApp }) => {
  const page = await openApp(instructor, '/settings/notifications', {
    notificationPermission: 'requestable',
  });
  await page.getByRole('button', { name: /^Phone notifications/ }).click();

  await expect(page.getByText('On', { exact: true })).toBeVisible();
});
