import { HOUR_MS, toInstant } from '@kerbside/core';
import type { Page } from '@playwright/test';
import { expect, expectAccessible, getIsoTime } from './support/fixtures.ts';
import {
  DASHBOARD_PATH,
  DEFAULT_START,
  getLessonCard,
  getRequestCard,
  PAST_PATH,
  test,
  UPCOMING_PATH,
} from './support/lessons.ts';
import { getButton } from './support/locators.ts';

const NEW_PACKAGE = { packageHours: 10, expectedPricePence: 37_000, durationMin: 90 } as const;

function getPackageCard(page: Page) {
  return page.getByRole('button', { name: /^10 hour package/ });
}

test('a package and its first lesson are accepted on one card', async ({
  openApp,
  learner,
  instructor,
  lessons,
}) => {
  await lessons.createRequested(NEW_PACKAGE);
  const learnerPage = await openApp(learner, UPCOMING_PATH);
  const instructorPage = await openApp(instructor, DASHBOARD_PATH);
  await expect(getRequestCard(instructorPage)).toContainText(/£370\.00.*10 hour package/);

  await getButton(instructorPage, 'Accept').click();

  await expect(getPackageCard(learnerPage)).toContainText('8½ hours left');
  await expect(getLessonCard(learnerPage)).toContainText('Confirmed');
  await expectAccessible(learnerPage);
});

test('the balance separates hours taken from hours booked', async ({
  openApp,
  learner,
  lessons,
}) => {
  const { packageId } = await lessons.createCompleted(NEW_PACKAGE);
  const startAt = getIsoTime(6, '10:00');
  await lessons.createAccepted({ packageId: packageId!, expectedPricePence: 0, startAt });

  const page = await openApp(learner, UPCOMING_PATH);

  await expect(getPackageCard(page)).toContainText('7½ hours left');
  await expect(getPackageCard(page)).toContainText('1½ taken, 1 booked');
  await expect(getLessonCard(page, startAt)).toContainText('Package lesson, worth £37.00');
});

for (const { title, noticeHours, warning, confirmLabel, expectedBalance } of [
  {
    title: 'a free cancellation restores the hours',
    noticeHours: 25,
    warning: 'The package gets 1½ hours back',
    confirmLabel: 'Cancel lesson',
    expectedBalance: /10 hours left.*0 taken, 0 booked/,
  },
  {
    title: 'a late cancellation forfeits the hours',
    noticeHours: 23,
    warning: 'You will lose 1½ hours from your package',
    confirmLabel: 'Cancel late',
    expectedBalance: /8½ hours left.*1½ taken, 0 booked/,
  },
]) {
  test(title, async ({ server, openApp, learner, lessons }) => {
    await lessons.createAccepted(NEW_PACKAGE);
    server.clock.setTime(toInstant(DEFAULT_START) - noticeHours * HOUR_MS);
    const page = await openApp(learner, UPCOMING_PATH);

    await getLessonCard(page).getByText('Confirmed').click();
    await getButton(page, 'Cancel lesson').click();
    await expect(page.getByRole('dialog')).toContainText(warning);
    await getButton(page.getByRole('dialog'), confirmLabel).click();
    await getButton(page, 'Back').click();

    await expect(getPackageCard(page)).toContainText(expectedBalance);
  });
}

test('a package leads to booking a lesson with its instructor', async ({
  openApp,
  learner,
  instructor,
  lessons,
}) => {
  await lessons.createAccepted(NEW_PACKAGE);
  const page = await openApp(learner, UPCOMING_PATH);

  await getPackageCard(page).click();
  await getButton(page, 'Book a lesson').click();

  await expect(page).toHaveURL(`/learner/book/${instructor.id}`);
});

test('a package with a booked lesson explains why it cannot be closed', async ({
  openApp,
  learner,
  lessons,
}) => {
  await lessons.createAccepted(NEW_PACKAGE);
  const page = await openApp(learner, UPCOMING_PATH);

  await getPackageCard(page).click();

  await expect(page.getByRole('dialog')).toContainText('once its booked lessons are finished');
  await expect(getButton(page, 'Close package')).toBeHidden();
  await expectAccessible(page);
});

test('a closed package shows its unused hours and value to both parties', async ({
  openApp,
  learner,
  instructor,
  lessons,
}) => {
  await lessons.createCompleted(NEW_PACKAGE);
  const instructorPage = await openApp(instructor, `/instructor/students/${learner.id}`);
  const learnerPage = await openApp(learner, UPCOMING_PATH);

  await getPackageCard(learnerPage).click();
  await getButton(learnerPage, 'Close package').click();
  await getButton(
    learnerPage.getByRole('dialog', { name: 'Close this package?' }),
    'Close package',
  ).click();

  await expect(getPackageCard(learnerPage)).toContainText('8½ hours unused, worth £314.50');
  await expect(getPackageCard(instructorPage)).toContainText('8½ hours unused, worth £314.50');
});

test('a withdrawn package request leaves no balance', async ({ openApp, learner, lessons }) => {
  const { id } = await lessons.createRequested(NEW_PACKAGE);
  await learner.api.callRoute('cancelBooking', { params: { id }, body: {} });
  await lessons.createAccepted({ packageHours: 5, expectedPricePence: 19_000 });

  const page = await openApp(learner, PAST_PATH);

  await expect(page.getByRole('button', { name: /^\d+ hour package/ })).toHaveText([
    /^5 hour package/,
  ]);
});
