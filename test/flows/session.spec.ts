import type { Page } from '@playwright/test';
import { expect } from './support/fixtures.ts';
import { fillFields, PASSWORD } from './support/joining.ts';
import { DASHBOARD_PATH, getLessonCard, test, UPCOMING_PATH } from './support/lessons.ts';
import { getButton } from './support/locators.ts';
import { readStorage } from './support/network.ts';

test.use({
  learner: async ({ server }, provide) =>
    provide(await server.createLearner({ password: PASSWORD })),
  instructor: async ({ server }, provide) =>
    provide(await server.createInstructor({ password: PASSWORD })),
});

async function submitSignIn(page: Page, email: string) {
  await fillFields(page, { Email: email, Password: PASSWORD });
  await getButton(page, 'Sign in').click();
}

async function signOut(page: Page) {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await getButton(page, 'Sign out').click();
  await getButton(page.getByRole('dialog'), 'Sign out').click();
  await expect(page).toHaveURL('/welcome');
}

test('a signed-out visitor is sent to Welcome', async ({ openApp }) => {
  const page = await openApp(null, DASHBOARD_PATH);
  await expect(page).toHaveURL('/welcome');
});

test('a learner who opens an instructor screen is sent to Search', async ({ openApp, learner }) => {
  const page = await openApp(learner, DASHBOARD_PATH);
  await expect(page).toHaveURL('/learner/search');
  await expect(page).toHaveTitle('Find an instructor · Kerbside');
});

test('an unknown path offers the way home', async ({ openApp, instructor }) => {
  const page = await openApp(instructor, '/no/such/screen');
  await getButton(page, 'Go to Kerbside').click();
  await expect(page).toHaveURL(DASHBOARD_PATH);
});

test('Back from a booking that was opened by a link leads to a tab', async ({
  openApp,
  instructor,
  lessons,
}) => {
  const booking = await lessons.createRequested();
  const page = await openApp(instructor, `/bookings/${booking.id}`);
  await getButton(page, 'Back').click();
  await expect(page).toHaveURL(DASHBOARD_PATH);
});

test('a link to a booking survives a reload and sign-in', async ({
  openApp,
  instructor,
  lessons,
}) => {
  const booking = await lessons.createRequested();
  const page = await openApp(null, `/bookings/${booking.id}`);
  await expect(page).toHaveURL('/sign-in');

  await page.reload();
  await submitSignIn(page, instructor.email);

  await expect(page).toHaveURL(`/bookings/${booking.id}`);
  await expect(page.getByRole('main')).toContainText('Maya Patel');
});

test('a stored token that the server rejects leads to Sign in', async ({ openApp }) => {
  const page = await openApp({ token: 'unknown-token' }, DASHBOARD_PATH);
  await expect(page).toHaveURL('/sign-in');
  expect(await readStorage(page)).not.toContain('unknown-token');
});

test('a link to a booking survives a rejected token', async ({ openApp, instructor, lessons }) => {
  const booking = await lessons.createRequested();
  const page = await openApp({ token: 'unknown-token' }, `/bookings/${booking.id}`);
  await submitSignIn(page, instructor.email);
  await expect(page).toHaveURL(`/bookings/${booking.id}`);
});

test('a session revoked on an open booking leads to Sign in and back', async ({
  openApp,
  learner,
  lessons,
}) => {
  const booking = await lessons.createAccepted();
  const page = await openApp(learner, `/bookings/${booking.id}`);
  await expect(page.getByRole('main')).toContainText('Sam Okafor');

  await learner.api.callRoute('signOut', {});
  await expect(page).toHaveURL('/sign-in');
  await submitSignIn(page, learner.email);

  await expect(page).toHaveURL(`/bookings/${booking.id}`);
});

test('signing out deletes the push token on the server', async ({
  server,
  openApp,
  instructor,
}) => {
  const listPushTokens = () => server.query('SELECT * FROM push_tokens');
  const page = await openApp(instructor, DASHBOARD_PATH);
  await expect.poll(listPushTokens).toHaveLength(1);
  await signOut(page);
  await expect.poll(listPushTokens).toHaveLength(0);
});

test('signing out offline leaves nothing of the account on the device', async ({
  openApp,
  learner,
  lessons,
}) => {
  const booking = await lessons.createAccepted();
  const page = await openApp(learner, UPCOMING_PATH);
  await expect.poll(() => readStorage(page)).toContain(booking.id);

  await page.context().setOffline(true);
  await signOut(page);

  const storage = await readStorage(page);
  for (const value of [learner.token, learner.email, booking.id])
    expect(storage).not.toContain(value);
});

test('a second account sees nothing of the first one’s cache', async ({
  server,
  openApp,
  learner,
  lessons,
}) => {
  await lessons.createAccepted();
  const secondLearner = await server.createLearner({ name: 'Leo Hart', password: PASSWORD });
  const page = await openApp(learner, UPCOMING_PATH);
  await expect(getLessonCard(page)).toBeVisible();
  await signOut(page);

  // With the list unavailable, any lesson on screen could only have come from the cache.
  await page.route(`${server.url}/bookings`, (route) => route.abort('internetdisconnected'));
  await page.getByRole('button', { name: 'Sign in' }).click();
  await submitSignIn(page, secondLearner.email);
  await page.getByRole('tab', { name: 'Lessons' }).click();

  await expect(page.getByRole('heading', { name: 'That didn’t load' })).toBeVisible();
  await expect(getLessonCard(page)).toBeHidden();
});
