import { expect, expectAccessible, getIsoTime } from './support/fixtures.ts';
import { enterEmailedCode, fillFields, PASSWORD } from './support/joining.ts';
import { test } from './support/lessons.ts';
import { getButton, getField } from './support/locators.ts';

const PASSWORD_PATH = '/settings/password';
const NEW_PASSWORD = 'a different password';

test('a mistyped email is corrected and confirmed', async ({ server, openApp }) => {
  const learner = await server.createLearner({ email: 'maya@exmaple.com', emailConfirmed: false });
  const page = await openApp(learner, '/learner/settings');
  await page.getByRole('button', { name: /^Confirm your email/ }).click();
  await fillFields(page, { Email: 'maya@example.com' });
  await getButton(page, 'Send code').click();
  await enterEmailedCode(page, server, 'maya@example.com');

  await expect(page.getByText('Confirmed', { exact: true })).toBeVisible();
  await expect(page.getByText('maya@example.com', { exact: true })).toBeVisible();
});

test('the password changes when the current one is given', async ({ server, openApp }) => {
  const learner = await server.createLearner({ password: PASSWORD });
  const page = await openApp(learner, PASSWORD_PATH);
  await fillFields(page, { 'Current password': PASSWORD, 'New password': NEW_PASSWORD });
  await getButton(page, 'Save password').click();

  await expect(page).toHaveURL('/learner/settings');
  const session = await server.api.callRoute('signIn', {
    body: { email: learner.email, password: NEW_PASSWORD },
  });
  expect(session.user.id).toBe(learner.id);
});

test('a wrong current password shows inline', async ({ server, openApp }) => {
  const page = await openApp(await server.createLearner({ password: PASSWORD }), PASSWORD_PATH);
  await fillFields(page, { 'Current password': 'not the password', 'New password': NEW_PASSWORD });
  await getButton(page, 'Save password').click();

  await expect(page.getByRole('alert')).toContainText('That is not your current password');
  await expectAccessible(page);
});

test('a code replaces a forgotten current password', async ({ server, openApp }) => {
  const learner = await server.createLearner({ password: PASSWORD });
  const page = await openApp(learner, PASSWORD_PATH);
  await getButton(page, 'Forgotten it? Use a code').click();
  await getButton(page, 'Send code').click();
  await enterEmailedCode(page, server, learner.email);
  await expect(getField(page, 'Current password')).toBeHidden();
  await fillFields(page, { 'New password': NEW_PASSWORD });
  await getButton(page, 'Save password').click();

  await expect(page).toHaveURL('/learner/settings');
});

test('an account without a password can set one', async ({ learner, openApp }) => {
  const page = await openApp(learner, '/learner/settings');
  await getButton(page, 'Set a password').click();
  await fillFields(page, { 'New password': NEW_PASSWORD });
  await getButton(page, 'Save password').click();

  await expect(getButton(page, 'Change password')).toBeVisible();
});

test('signing out returns to Welcome and ends the session', async ({ learner, openApp }) => {
  const page = await openApp(learner, '/learner/settings');
  await getButton(page, 'Sign out').click();
  await getButton(page.getByRole('dialog'), 'Sign out').click();

  await expect(page).toHaveURL('/welcome');
  await expect.poll(async () => (await learner.api.sendRequest('getMe', {})).status).toBe(401);
});

test('deleting an account first lists what it cancels', async ({ learner, lessons, openApp }) => {
  await lessons.createAccepted({ packageHours: 5, expectedPricePence: 19_000 });
  await lessons.createRequested({ startAt: getIsoTime(4, '10:00') });
  const page = await openApp(learner, '/settings/delete-account');

  await expect(page.getByText('1 upcoming lesson')).toBeVisible();
  await expect(page.getByText('1 open request')).toBeVisible();
  await expect(page.getByText('1 package, with 5 hours unused')).toBeVisible();
  await expectAccessible(page);
});

test('a deleted learner shows as "Former learner" to the instructor', async ({
  learner,
  instructor,
  lessons,
  openApp,
}) => {
  const booking = await lessons.createCompleted();
  const page = await openApp(learner, '/settings/delete-account');
  await getButton(page, 'Delete my account').click();
  await getButton(page, 'Delete for good').click();
  await expect(page).toHaveURL('/welcome');

  const instructorPage = await openApp(instructor, `/bookings/${booking.id}`);
  await expect(instructorPage.getByRole('main')).toContainText('Former learner');
});

test('deleting an account sends no request with the revoked token', async ({
  learner,
  openApp,
}) => {
  const page = await openApp(learner, '/settings/delete-account');
  const statuses: number[] = [];
  page.on('response', (response) => statuses.push(response.status()));

  await getButton(page, 'Delete my account').click();
  await getButton(page, 'Delete for good').click();

  await expect(page).toHaveURL('/welcome');
  expect(statuses).not.toContain(401);
});
