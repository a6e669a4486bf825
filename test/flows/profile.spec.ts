import { formatLessonTime } from '@kerbside/core';
import { expect, expectAccessible, getIsoTime } from './support/fixtures.ts';
import { test } from './support/lessons.ts';
import { getButton } from './support/locators.ts';
import {
  findDay,
  getBookingSummary,
  getInstructorCard,
  getProfilePath,
  SEARCH_PATH,
} from './support/search.ts';

test('a profile shows the badge, school, bio, car and prices', async ({
  server,
  openApp,
  learner,
}) => {
  const trainee = await server.createInstructor({ type: 'PDI' });

  const page = await openApp(learner, getProfilePath(trainee));

  await expect(page.getByRole('heading', { level: 1, name: trainee.name })).toBeVisible();
  await expect(page.getByText('PDI · badge verified')).toBeVisible();
  await expect(page.getByText('Trainee with Northern Driving School')).toBeVisible();
  await expect(page.getByText('Calm, patient lessons')).toBeVisible();
  await expect(page.getByText('Ford Fiesta')).toBeVisible();
  await expect(page.getByText('£40 an hour')).toBeVisible();
  await expect(page.getByText('No reviews yet')).toBeVisible();
  await expectAccessible(page);
});

test('a slot on the fourteenth day carries into Booking', async ({
  openApp,
  learner,
  instructor,
}) => {
  const startAt = getIsoTime(14, '19:00');
  const page = await openApp(learner, getProfilePath(instructor));

  await (await findDay(page, startAt)).click();
  await expect(getButton(page, 'Next week')).toBeDisabled();
  await getButton(page, '19:00').click();

  await expect(page.getByRole('radio', { name: '19:00' })).toBeChecked();
  await expect(getBookingSummary(page)).toContainText(formatLessonTime(startAt, 60));
});

test('a package carries into Booking', async ({ openApp, learner, instructor }) => {
  const page = await openApp(learner, getProfilePath(instructor));

  await getButton(page, '10 hours £370 Save £30').click();

  await expect(getBookingSummary(page)).toContainText('10 hour package');
  await expect(getBookingSummary(page)).toContainText('£370.00');
});

test('acceptance check 11: offline, a profile renders from its row and Book is disabled', async ({
  openApp,
  learner,
  instructor,
}) => {
  const page = await openApp(learner, SEARCH_PATH);
  await expect(getInstructorCard(page, instructor.name)).toBeVisible();

  await page.context().setOffline(true);
  await getInstructorCard(page, instructor.name).click();

  await expect(page.getByRole('heading', { level: 1, name: instructor.name })).toBeVisible();
  await expect(page.getByRole('main').getByText(/^You’re offline/)).toBeVisible();
  await expect(getButton(page, 'Book a lesson')).toBeDisabled();
  await expectAccessible(page);

  await page.context().setOffline(false);
  await expect(getButton(page, 'Book a lesson')).toBeEnabled();
  await expect(page.getByText('Ford Fiesta')).toBeVisible();
});

test('the profile of an unlisted instructor leads back to Search', async ({
  server,
  openApp,
  learner,
}) => {
  const unlisted = await server.createInstructor({ verifyStatus: 'pending_review' });
  const page = await openApp(learner, getProfilePath(unlisted));

  await expect(page.getByText('This instructor is not taking bookings')).toBeVisible();
  await getButton(page, 'Find another instructor').click();

  await expect(page.getByRole('heading', { name: 'Find an instructor' })).toBeVisible();
});

test('a link to the reviews of an unlisted instructor says so', async ({
  server,
  openApp,
  learner,
}) => {
  const unlisted = await server.createInstructor({ verifyStatus: 'pending_review' });

  const page = await openApp(learner, `${getProfilePath(unlisted)}/reviews`);

  await expect(page.getByText('This instructor is not taking bookings')).toBeVisible();
});
