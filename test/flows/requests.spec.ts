import { formatDateTime, HOUR_MS } from '@kerbside/core';
import { expect, expectAccessible } from './support/fixtures.ts';
import {
  DASHBOARD_PATH,
  DEFAULT_START,
  getLessonCard,
  getRequestCard,
  REQUESTS_PATH,
  test,
  UPCOMING_PATH,
} from './support/lessons.ts';
import { getButton, getToasts } from './support/locators.ts';

test('acceptance check 4: instant request notification', async ({
  server,
  openApp,
  learner,
  instructor,
}) => {
  const instructorPage = await openApp(instructor, DASHBOARD_PATH);
  await expect(instructorPage.getByText('No requests waiting')).toBeVisible();
  const learnerPage = await openApp(
    learner,
    `/learner/book/${instructor.id}?startAt=${DEFAULT_START}&durationMin=90`,
  );

  await getButton(learnerPage, 'Request lesson').click();

  await expect(getToasts(instructorPage)).toContainText('New request from Maya Patel', {
    timeout: 10_000,
  });
  await expect(getRequestCard(instructorPage)).toContainText('£60.00');
  await expect(getRequestCard(instructorPage)).toContainText(/(23h 59m|24h 0m) left/);
  await expect.poll(() => server.push.listMessagesTo(instructor.id)).toHaveLength(1);
  await expect(getLessonCard(learnerPage)).toContainText('Waiting for Sam');
  await expectAccessible(instructorPage);
});

test('acceptance check 5: decline with reason', async ({
  openApp,
  learner,
  instructor,
  lessons,
}) => {
  await lessons.createRequested();
  const learnerPage = await openApp(learner, REQUESTS_PATH);
  const instructorPage = await openApp(instructor, DASHBOARD_PATH);
  const sheet = instructorPage.getByRole('dialog', { name: 'Decline request' });

  await getButton(instructorPage, 'Decline').click();
  await sheet.getByRole('radio', { name: 'Other' }).click();
  await sheet.getByRole('textbox').fill('Sorry');
  await getButton(sheet, 'Decline request').click();
  await expect(sheet.getByText('Write at least 10 characters')).toBeVisible();
  await expect(getLessonCard(learnerPage)).toContainText('Waiting for Sam');
  await expectAccessible(instructorPage);

  await sheet.getByRole('textbox').fill('My car is in for repair');
  await getButton(sheet, 'Decline request').click();
  await expect(instructorPage.getByText('No requests waiting')).toBeVisible();
  await expect(getLessonCard(learnerPage)).toContainText('Declined');
  await expect(getLessonCard(learnerPage)).toContainText('Reason: My car is in for repair');
});

test('acceptance check 7: request expiry', async ({
  server,
  openApp,
  learner,
  instructor,
  lessons,
}) => {
  const { id } = await lessons.createRequested();
  const learnerPage = await openApp(learner, REQUESTS_PATH);
  await expect(getLessonCard(learnerPage)).toContainText('Waiting for Sam');
  const instructorPage = await openApp(instructor, DASHBOARD_PATH);
  await expect(getRequestCard(instructorPage)).toBeVisible();

  server.clock.advanceTime(25 * HOUR_MS);
  await server.runJob('expire_bookings');

  await expect(getToasts(learnerPage)).toContainText('Request expired');
  await expect(getLessonCard(learnerPage)).toContainText('Sam didn’t answer in time');
  await expect(getRequestCard(instructorPage)).toBeHidden();
  expect(await learner.api.callRoute('getBooking', { params: { id } })).toMatchObject({
    status: 'expired',
  });
});

test('one tap accepts a request, and the confirmation names the learner and time', async ({
  openApp,
  learner,
  instructor,
  lessons,
}) => {
  await lessons.createRequested();
  const learnerPage = await openApp(learner, UPCOMING_PATH);
  await expect(learnerPage.getByText('No lessons coming up')).toBeVisible();
  const instructorPage = await openApp(instructor);

  await getButton(instructorPage, 'Accept').click();

  await expect(getToasts(instructorPage)).toContainText(
    `Accepted Maya Patel for ${formatDateTime(DEFAULT_START)}`,
  );
  await expect(getRequestCard(instructorPage)).toBeHidden();
  await expect(getLessonCard(learnerPage)).toContainText('Confirmed');
});

test('a cancelled request leaves the dashboard', async ({
  openApp,
  learner,
  instructor,
  lessons,
}) => {
  await lessons.createRequested();
  const instructorPage = await openApp(instructor, DASHBOARD_PATH);
  await expect(getRequestCard(instructorPage)).toBeVisible();
  const learnerPage = await openApp(learner, REQUESTS_PATH);

  await getLessonCard(learnerPage).getByText('Waiting for Sam').click();
  await getButton(learnerPage, 'Cancel request').click();
  await getButton(learnerPage.getByRole('dialog'), 'Cancel request').click();

  await expect(getRequestCard(instructorPage)).toBeHidden();
  await expect(getButton(learnerPage, 'Other times')).toBeVisible();
});

test('the decline sheet keeps its text when the request is withdrawn meanwhile', async ({
  openApp,
  learner,
  instructor,
  lessons,
}) => {
  const { id } = await lessons.createRequested();
  const page = await openApp(instructor, DASHBOARD_PATH);
  await getButton(page, 'Decline').click();
  await page.getByRole('radio', { name: 'Other' }).click();
  await page.getByRole('textbox').fill('Away on a course');

  await learner.api.callRoute('cancelBooking', { params: { id }, body: {} });
  await expect(page.getByText('No requests waiting')).toBeAttached();
  await getButton(page, 'Decline request').click();

  await expect(page.getByRole('dialog').getByRole('alert')).toContainText('has been cancelled');
  await expect(page.getByRole('textbox')).toHaveValue('Away on a course');
});

for (const [label, heading] of [
  ['Other times', 'Book a lesson'],
  ['Other instructors', 'Find an instructor'],
] as const) {
  test(`a declined request offers ${label.toLowerCase()}`, async ({
    openApp,
    learner,
    instructor,
    lessons,
  }) => {
    const { id } = await lessons.createRequested();
    await instructor.api.callRoute('declineBooking', {
      params: { id },
      body: { reason: 'fully_booked' },
    });
    const page = await openApp(learner, REQUESTS_PATH);

    await getButton(getLessonCard(page), label).click();

    await expect(page.getByRole('heading', { name: heading })).toBeVisible();
  });
}
