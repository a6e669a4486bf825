import { formatDateTime, getFreeCancellationEnd, HOUR_MS, toInstant } from '@kerbside/core';
import { expect, expectAccessible, getIsoTime } from './support/fixtures.ts';
import { enterEmailedCode } from './support/joining.ts';
import {
  DASHBOARD_PATH,
  DEFAULT_START,
  getLessonCard,
  PAST_PATH,
  REQUESTS_PATH,
  test,
  UPCOMING_PATH,
} from './support/lessons.ts';
import { getButton } from './support/locators.ts';

test('the address and phone number appear once the instructor accepts', async ({
  server,
  openApp,
  instructor,
  lessons,
}) => {
  const learner = await server.createLearner({ address: '7 Oak Road' });
  const { id } = await lessons.createRequested({ learner });
  const page = await openApp(instructor, `/bookings/${id}`);
  await expect(page.getByText('from your base')).toBeVisible();
  await expect(page.getByText('7 Oak Road')).toBeHidden();

  await getButton(page, 'Accept').click();

  await expect(page.getByText('7 Oak Road')).toBeVisible();
  await expect(page.getByText('07700 900123')).toBeVisible();
  await expectAccessible(page);
});

test('a cancellation more than 24 hours ahead is free', async ({ openApp, learner, lessons }) => {
  const { id } = await lessons.createAccepted();
  const page = await openApp(learner, `/bookings/${id}`);

  await getButton(page, 'Cancel lesson').click();
  await expect(page.getByRole('dialog')).toContainText(
    `Free to cancel until ${formatDateTime(getFreeCancellationEnd(DEFAULT_START))}`,
  );
  await getButton(page.getByRole('dialog'), 'Cancel lesson').click();

  await expect(page.getByText('You cancelled.')).toBeVisible();
});

test('a late cancellation is warned first and stays on the dashboard', async ({
  server,
  openApp,
  learner,
  instructor,
  lessons,
}) => {
  const { id } = await lessons.createAccepted();
  server.clock.setTime(toInstant(DEFAULT_START) - 20 * HOUR_MS);
  const instructorPage = await openApp(instructor, DASHBOARD_PATH);
  const learnerPage = await openApp(learner, `/bookings/${id}`);

  await getButton(learnerPage, 'Cancel lesson').click();
  await expect(learnerPage.getByText('This is a late cancellation')).toBeVisible();
  await expectAccessible(learnerPage);
  await learnerPage.getByRole('textbox').fill('I have flu');
  await getButton(learnerPage, 'Cancel late').click();

  await expect(getLessonCard(instructorPage)).toContainText('Cancelled late');
  await expect(getLessonCard(instructorPage)).toContainText('Reason: I have flu');
});

test('an instructor cancels only with a reason, which stays in Upcoming', async ({
  openApp,
  learner,
  instructor,
  lessons,
}) => {
  const { id } = await lessons.createAccepted();
  const learnerPage = await openApp(learner, UPCOMING_PATH);
  const instructorPage = await openApp(instructor, `/bookings/${id}`);
  const sheet = instructorPage.getByRole('dialog');

  await getButton(instructorPage, 'Cancel lesson').click();
  await getButton(sheet, 'Cancel lesson').click();
  await expect(sheet.getByText('Give a reason')).toBeVisible();
  await sheet.getByRole('textbox').fill('Flat tyre');
  await getButton(sheet, 'Cancel lesson').click();

  await expect(getLessonCard(learnerPage)).toContainText('Sam cancelled.');
  await expect(getLessonCard(learnerPage)).toContainText('Reason: Flat tyre');
});

test('completing a lesson leads straight to rating skills', async ({
  openApp,
  learner,
  instructor,
  lessons,
}) => {
  const { id } = await lessons.createEnded();
  const learnerPage = await openApp(learner, PAST_PATH);
  const instructorPage = await openApp(instructor, DASHBOARD_PATH);

  await getButton(instructorPage, 'Mark completed').click();

  await expect(instructorPage).toHaveURL(`/instructor/rate/${id}`);
  await expect(getLessonCard(learnerPage)).toContainText('Completed');
});

test('a no-show is confirmed before it reaches the learner', async ({
  openApp,
  learner,
  instructor,
  lessons,
}) => {
  await lessons.createEnded();
  const learnerPage = await openApp(learner, PAST_PATH);
  const instructorPage = await openApp(instructor, DASHBOARD_PATH);

  await getButton(instructorPage, 'No-show').click();
  await expect(instructorPage.getByRole('dialog', { name: 'Mark as a no-show?' })).toBeVisible();
  await expect(getLessonCard(learnerPage)).toContainText('Ended');
  await getButton(instructorPage, 'Mark no-show').click();

  await expect(getLessonCard(learnerPage)).toContainText('Sam marked this lesson as missed');
  await expect(getLessonCard(instructorPage)).toBeHidden();
});

test('a no-show can be changed to completed', async ({ openApp, learner, instructor, lessons }) => {
  const { id } = await lessons.createEnded();
  await instructor.api.callRoute('markNoShow', { params: { id } });
  const page = await openApp(instructor, `/bookings/${id}`);

  await getButton(page, 'Change to completed').click();

  await expect(page).toHaveURL(`/instructor/rate/${id}`);
  expect(await learner.api.callRoute('getBooking', { params: { id } })).toMatchObject({
    status: 'completed',
  });
});

test('a returning learner requests the same time next week in three taps', async ({
  openApp,
  learner,
  lessons,
}) => {
  await lessons.createCompleted({ durationMin: 90, expectedPricePence: 6000 });
  const page = await openApp(learner);

  await page.getByRole('tab', { name: 'Lessons' }).click();
  await getButton(page, 'Book again with Sam').click();
  await getButton(page, 'Request lesson').click();

  await expect(getLessonCard(page, getIsoTime(10, '10:00'))).toContainText('10:00–11:30');
});

test('a lesson that was never opened is readable offline, with its actions disabled', async ({
  openApp,
  learner,
  lessons,
}) => {
  await lessons.createAccepted();
  const page = await openApp(learner, UPCOMING_PATH);
  await expect(getLessonCard(page)).toBeVisible();

  await page.context().setOffline(true);
  await getLessonCard(page).getByText('Confirmed').click();

  await expect(getButton(page, 'Call Sam Okafor')).toBeEnabled();
  await expect(getButton(page, 'Cancel lesson')).toBeDisabled();
  await expect(getButton(page, 'Move lesson')).toBeDisabled();
});

test('a lesson of another account is not found', async ({ server, openApp, lessons }) => {
  const { id } = await lessons.createAccepted();

  const page = await openApp(await server.createLearner(), `/bookings/${id}`);

  await expect(page.getByText('Lesson not found')).toBeVisible();
});

test('Past totals the whole history and pages to the oldest lesson', async ({
  openApp,
  learner,
  lessons,
}) => {
  const lessonCount = 45;
  for (let index = 0; index < lessonCount; index++) {
    await lessons.createCompleted({ startAt: getIsoTime(3 + 2 * index, '10:00') });
  }
  expect((await learner.api.callRoute('listBookings', { query: {} })).nextCursor).not.toBeNull();
  const page = await openApp(learner, PAST_PATH);

  await expect(page.getByRole('group', { name: 'Your history' })).toContainText('45lessons');
  await expectAccessible(page);
  await page.getByRole('main').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 5000);
    await expect(getLessonCard(page)).toBeInViewport({ timeout: 500 });
  }).toPass();

  expect(await page.getByRole('group', { name: 'Lesson with' }).count()).toBeLessThan(lessonCount);
});

test('a learner who waits for an answer can confirm their email', async ({
  server,
  openApp,
  lessons,
}) => {
  const learner = await server.createLearner({ emailConfirmed: false });
  await lessons.createRequested({ learner });
  const page = await openApp(learner, REQUESTS_PATH);

  await getButton(page, 'Confirm your email').click();
  await getButton(page, 'Send code').click();
  await enterEmailedCode(page, server, learner.email);

  await expect(page.getByText('Your email isn’t confirmed')).toBeHidden();
});

test('a link with a malformed booking id shows "Lesson not found"', async ({
  openApp,
  learner,
}) => {
  const page = await openApp(learner, '/bookings/98b65609-f096');

  await expect(page.getByText('Lesson not found')).toBeVisible();
});
