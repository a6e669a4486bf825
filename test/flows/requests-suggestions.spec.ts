import {
  formatDateTime,
  formatLessonTime,
  formatTime,
  getWeekStart,
  HOUR_MS,
  toIso,
  toLondonDate,
} from '@kerbside/core';
import { expect, expectAccessible, getIsoTime, START_INSTANT } from './support/fixtures.ts';
import { DASHBOARD_PATH, getLessonCard, REQUESTS_PATH, test } from './support/lessons.ts';
import { getButton } from './support/locators.ts';

test('acceptance check 6: suggested time', async ({
  server,
  openApp,
  learner,
  instructor,
  lessons,
}) => {
  const { id } = await lessons.createRequested();
  const suggestedStart = getIsoTime(3, '10:30');
  const learnerPage = await openApp(learner, REQUESTS_PATH);
  const instructorPage = await openApp(instructor, DASHBOARD_PATH);

  await getButton(instructorPage, 'Suggest time').click();
  await instructorPage.getByRole('radio', { name: formatDateTime(suggestedStart) }).click();
  await expectAccessible(instructorPage);
  await getButton(instructorPage, `Suggest ${formatDateTime(suggestedStart)}`).click();
  await expect(getLessonCard(instructorPage)).toContainText('Waiting for Maya');

  await expect(getLessonCard(learnerPage)).toContainText(formatLessonTime(suggestedStart, 60));
  await expectAccessible(learnerPage);
  await getButton(learnerPage, 'Accept new time').click();
  await learnerPage.getByRole('tab', { name: 'Upcoming' }).click();
  await expect(getLessonCard(learnerPage, suggestedStart)).toContainText('Confirmed');
  expect(await learner.api.callRoute('getBooking', { params: { id } })).toMatchObject({
    status: 'accepted',
    startAt: suggestedStart,
  });

  await instructorPage.getByRole('tab', { name: 'Diary' }).click();
  if (getWeekStart(toLondonDate(suggestedStart)) > toLondonDate(server.clock.now())) {
    await getButton(instructorPage, 'Next week').click();
  }
  await expect(instructorPage.getByRole('button', { name: /Maya Patel.*10:30/ })).toBeVisible();
});

test('a rejected suggestion leaves the dashboard', async ({
  openApp,
  learner,
  instructor,
  lessons,
}) => {
  const { id } = await lessons.createRequested();
  await instructor.api.callRoute('suggestTime', {
    params: { id },
    body: { startAt: getIsoTime(4, '12:00') },
  });
  const instructorPage = await openApp(instructor, DASHBOARD_PATH);
  await expect(getLessonCard(instructorPage)).toBeVisible();
  const learnerPage = await openApp(learner, REQUESTS_PATH);

  await getButton(learnerPage, 'Reject').click();

  await expect(getLessonCard(learnerPage)).toContainText('You rejected the suggested time');
  await expect(getLessonCard(instructorPage)).toBeHidden();
});

test('the nearest suggested times are at least 26 hours ahead', async ({
  openApp,
  instructor,
  lessons,
}) => {
  const getStartAfter = (hours: number) => toIso(START_INSTANT + hours * HOUR_MS);
  await lessons.createRequested({ startAt: getStartAfter(24.5) });
  const page = await openApp(instructor, DASHBOARD_PATH);

  await getButton(page, 'Suggest time').click();

  await expect(
    page.getByRole('radiogroup', { name: 'Nearest free times' }).getByRole('radio'),
  ).toContainText([26, 26.5, 27].map((hours) => formatTime(getStartAfter(hours))));
});

test('a selected suggestion that becomes taken cannot be sent', async ({
  openApp,
  instructor,
  lessons,
}) => {
  await lessons.createRequested();
  const page = await openApp(instructor, DASHBOARD_PATH);
  await getButton(page, 'Suggest time').click();
  await page.getByRole('radio', { name: '15:00', exact: true }).click();

  await instructor.api.callRoute('createBlock', {
    body: { startAt: getIsoTime(3, '15:00'), endAt: getIsoTime(3, '16:00') },
  });

  await expect(page.getByRole('dialog').getByText('Slot no longer free')).toBeVisible();
  await expect(getButton(page, 'Choose a time')).toBeDisabled();
});
