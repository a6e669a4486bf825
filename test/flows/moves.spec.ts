import {
  formatDateTime,
  formatLessonTime,
  getFreeCancellationEnd,
  MINUTE_MS,
} from '@kerbside/core';
import type { Page } from '@playwright/test';
import { expect, expectAccessible, getIsoTime } from './support/fixtures.ts';
import {
  DASHBOARD_PATH,
  DEFAULT_START,
  getLessonCard,
  getRequestCard,
  test,
  UPCOMING_PATH,
} from './support/lessons.ts';
import { getButton, getToasts } from './support/locators.ts';

const NEW_START = getIsoTime(3, '10:30');

async function requestMove(page: Page) {
  await getButton(page, 'Move lesson').click();
  await page.getByRole('radio', { name: formatDateTime(NEW_START) }).click();
  await getButton(page, `Ask for ${formatDateTime(NEW_START)}`).click();
  await expect(getButton(page, 'Withdraw move')).toBeVisible();
}

test('the instructor accepts a move by half an hour from the dashboard', async ({
  openApp,
  learner,
  instructor,
  lessons,
}) => {
  const { id } = await lessons.createAccepted();
  const instructorPage = await openApp(instructor, DASHBOARD_PATH);
  const learnerPage = await openApp(learner, `/bookings/${id}`);

  await requestMove(learnerPage);
  await expect(learnerPage.getByText('10:00–11:00', { exact: true })).toBeVisible();
  await expectAccessible(learnerPage);
  await expect(getRequestCard(instructorPage)).toContainText(formatLessonTime(NEW_START, 60));
  await getButton(instructorPage, 'Accept new time').click();

  await expect(getToasts(instructorPage)).toContainText(
    `Lesson with Maya Patel moved to ${formatDateTime(NEW_START)}`,
  );
  await expect(learnerPage.getByText('10:30–11:30', { exact: true })).toBeVisible();
});

test('a move that the learner rejects leaves the original time', async ({
  openApp,
  learner,
  instructor,
  lessons,
}) => {
  const { id } = await lessons.createAccepted();
  const learnerPage = await openApp(learner, UPCOMING_PATH);
  const instructorPage = await openApp(instructor, `/bookings/${id}`);

  await requestMove(instructorPage);
  await getButton(getLessonCard(learnerPage), 'Reject').click();

  await expect(getLessonCard(learnerPage)).toContainText('Confirmed');
  await expect(getButton(instructorPage, 'Move lesson')).toBeVisible();
  await expect(instructorPage.getByText('10:00–11:00', { exact: true })).toBeVisible();
});

test('a withdrawn move leaves the dashboard', async ({ openApp, learner, instructor, lessons }) => {
  const { id } = await lessons.createAccepted();
  await learner.api.callRoute('requestMove', { params: { id }, body: { startAt: NEW_START } });
  const instructorPage = await openApp(instructor, DASHBOARD_PATH);
  await expect(getRequestCard(instructorPage)).toContainText('Asks to move');
  const learnerPage = await openApp(learner, `/bookings/${id}`);

  await getButton(learnerPage, 'Withdraw move').click();

  await expect(getRequestCard(instructorPage)).toBeHidden();
  await expect(getButton(learnerPage, 'Move lesson')).toBeVisible();
});

test('a move is not offered within 24 hours of the start', async ({
  server,
  openApp,
  learner,
  lessons,
}) => {
  const { id } = await lessons.createAccepted();
  server.clock.setTime(getFreeCancellationEnd(DEFAULT_START) + MINUTE_MS);

  const page = await openApp(learner, `/bookings/${id}`);

  await expect(page.getByText('Free cancellation has ended')).toBeVisible();
  await expect(getButton(page, 'Move lesson')).toBeHidden();
});
