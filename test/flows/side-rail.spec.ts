import { expect } from './support/fixtures.ts';
import { test } from './support/lessons.ts';
import { getPageTitle } from './support/locators.ts';
import { getInstructorCard, SEARCH_PATH } from './support/search.ts';
import { createNewInstructor } from './support/setup.ts';

const WIDE_WINDOW = { viewport: { width: 1280, height: 800 } };

test('the side rail opens a tab from a pushed screen', async ({ openApp, learner, instructor }) => {
  const page = await openApp(learner, SEARCH_PATH, WIDE_WINDOW);
  await getInstructorCard(page, instructor.name).click();
  await expect(getPageTitle(page)).toHaveText(instructor.name);

  await page.getByRole('tab', { name: 'Progress' }).click();

  await expect(getPageTitle(page)).toHaveText('Progress');
});

test('the side rail opens a tab from a deep link', async ({ openApp, instructor, lessons }) => {
  const booking = await lessons.createAccepted();
  const page = await openApp(instructor, `/bookings/${booking.id}`, WIDE_WINDOW);

  await page.getByRole('tab', { name: 'Diary' }).click();

  await expect(getPageTitle(page)).toHaveText('Diary');
});

test('setup has no side rail', async ({ openApp, server }) => {
  const instructor = await createNewInstructor(server);

  const page = await openApp(instructor, '/instructor/setup/profile', WIDE_WINDOW);

  await expect(getPageTitle(page)).toHaveText('Your profile');
  await expect(page.getByRole('navigation')).toBeHidden();
});
