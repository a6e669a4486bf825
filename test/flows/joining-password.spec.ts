import { expect, expectAccessible, test } from './support/fixtures.ts';
import { fillFields, PASSWORD } from './support/joining.ts';
import { getButton, getField, getPageTitle } from './support/locators.ts';

const SIGN_UP_PATH = '/sign-up?role=learner';

test('a learner signs up from Welcome and reaches onboarding', async ({ openApp }) => {
  const page = await openApp(null);
  await page.getByRole('button', { name: /^Learner/ }).click();
  await fillFields(page, { Email: 'noor@example.com', Password: PASSWORD });
  await getButton(page, 'Create account').click();

  await expect(getPageTitle(page)).toHaveText('About you');
});

test('an instructor signs up from Welcome and reaches setup', async ({ openApp }) => {
  const page = await openApp(null);
  await page.getByRole('button', { name: /^Instructor/ }).click();
  await fillFields(page, { Email: 'noor@example.com', Password: PASSWORD });
  await getButton(page, 'Create account').click();

  await expect(page).toHaveURL('/instructor/setup/profile');
});

test('a short password is flagged on its field until it is edited', async ({ openApp }) => {
  const page = await openApp(null, SIGN_UP_PATH);
  await fillFields(page, { Email: 'noor@example.com', Password: 'short' });
  await getButton(page, 'Create account').click();

  await expect(page.getByRole('alert')).toContainText('Password under 8 characters');
  await expect(getField(page, 'Password')).toBeFocused();
  await expectAccessible(page);

  await getField(page, 'Password').press('x');
  await expect(page.getByRole('alert')).toBeHidden();
});

test('a registered email is refused however it is typed', async ({ server, openApp }) => {
  await server.createLearner({ email: 'noor@example.com' });
  const page = await openApp(null, SIGN_UP_PATH);
  await fillFields(page, { Email: ' Noor@Example.com ', Password: PASSWORD });
  await getButton(page, 'Create account').click();

  await expect(page.getByRole('alert')).toContainText('Email already registered');
  await expect(getField(page, 'Password')).toHaveValue(PASSWORD);
});

test('the typed email carries over from Sign up to Sign in', async ({ openApp }) => {
  const page = await openApp(null, SIGN_UP_PATH);
  await fillFields(page, { Email: 'noor+car@example.com' });
  await getButton(page, 'Sign in').click();

  await expect(getPageTitle(page)).toHaveText('Welcome back');
  await expect(getField(page, 'Email')).toHaveValue('noor+car@example.com');
});

test('the return key signs in', async ({ server, openApp }) => {
  const { email } = await server.createInstructor({ password: PASSWORD });
  const page = await openApp(null, '/sign-in');
  await fillFields(page, { Email: email, Password: PASSWORD });
  await getField(page, 'Password').press('Enter');

  await expect(getPageTitle(page)).toHaveText('Dashboard');
});

test('a wrong password shows inline', async ({ server, openApp }) => {
  const { email } = await server.createLearner({ password: PASSWORD });
  const page = await openApp(null, '/sign-in');
  await fillFields(page, { Email: email, Password: 'not the password' });
  await getButton(page, 'Sign in').click();

  await expect(page.getByRole('alert')).toContainText('Wrong email or password');
  await expectAccessible(page);
});

test('signing in offline names the cause and keeps the input', async ({ openApp }) => {
  const page = await openApp(null, '/sign-in');
  await fillFields(page, { Email: 'noor@example.com', Password: PASSWORD });
  await page.context().setOffline(true);
  await getButton(page, 'Sign in').click();

  await expect(page.getByText('Check your connection and try again')).toBeVisible();
  await expect(getField(page, 'Password')).toHaveValue(PASSWORD);
});

test('Welcome is accessible', async ({ openApp }) => {
  const page = await openApp(null);
  await expect(getPageTitle(page)).toContainText('Driving lessons');
  await expectAccessible(page);
});

test('the privacy notice and data credits are readable before signing up', async ({ openApp }) => {
  const page = await openApp(null, SIGN_UP_PATH);
  await getButton(page, 'Privacy notice').click();

  await expect(page.getByRole('heading', { name: 'Your privacy' })).toBeVisible();
  await expect(page.getByText('Contains Ordnance Survey data')).toBeVisible();
  await expectAccessible(page);
});
