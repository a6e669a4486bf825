import { expect, expectAccessible, getIsoTime } from './support/fixtures.ts';
import { test } from './support/lessons.ts';
import { getButton } from './support/locators.ts';
import {
  getInstructorCard,
  listInstructorNames,
  scrollListTo,
  SEARCH_PATH,
  YORK,
} from './support/search.ts';

test('a row shows the type, price, rating, distance and next free time', async ({
  openApp,
  learner,
  instructor,
}) => {
  const page = await openApp(learner, SEARCH_PATH);

  const card = getInstructorCard(page, instructor.name);
  await expect(card).toContainText('ADI');
  await expect(card).toContainText('£40');
  await expect(card).toContainText('New · Manual · 1.1 mi');
  await expect(card).toContainText(/Next free tomorrow \d\d:00/);
  await expectAccessible(page);
});

test('acceptance check 1: an empty search area offers to widen the radius', async ({
  server,
  openApp,
  instructor,
}) => {
  const page = await openApp(await server.createLearner(YORK), SEARCH_PATH);

  await expect(page.getByText('No instructors cover this area yet')).toBeVisible();
  await expectAccessible(page);
  for (const radius of ['6.2 mi', '12 mi', '25 mi']) {
    await getButton(page, `Widen search to ${radius}`).click();
  }

  await expect(getInstructorCard(page, instructor.name)).toContainText('Outside usual area');
});

test('an empty list that filters caused offers to clear them', async ({
  openApp,
  learner,
  instructor,
}) => {
  const page = await openApp(learner, SEARCH_PATH);

  await page.getByRole('checkbox', { name: 'Auto' }).click();
  await expect(page.getByText('No instructors match your filters')).toBeVisible();
  await getButton(page, 'Clear filters').click();

  await expect(getInstructorCard(page, instructor.name)).toBeVisible();
});

test('an empty area is not attributed to the filters', async ({ openApp, learner }) => {
  const page = await openApp(learner, SEARCH_PATH);
  const filteredResponse = page.waitForResponse(/gearbox=auto/);

  await page.getByRole('checkbox', { name: 'Auto' }).click();
  await filteredResponse;

  await expect(page.getByText('No instructors cover this area yet')).toBeVisible();
});

test('each filter in the sheet narrows the list', async ({ server, openApp, learner }) => {
  await server.createInstructor({ name: 'Manual Only' });
  await server.createInstructor({ name: 'Auto Trainee', gearbox: 'auto', type: 'PDI' });
  await server.createInstructor({ name: 'Not Rated', gearbox: 'auto' });
  const away = await server.createInstructor({ name: 'On Holiday', gearbox: 'auto' });
  const match = await server.createInstructor({ name: 'Full Match', gearbox: 'both' });
  await away.api.callRoute('createBlock', {
    body: { startAt: getIsoTime(1, '00:00'), endAt: getIsoTime(10, '00:00') },
  });
  await server.query(
    'UPDATE instructor_profiles SET rating_avg = 4.9, review_count = 10 WHERE user_id = ANY($1)',
    [[away.id, match.id]],
  );
  const page = await openApp(learner, SEARCH_PATH);
  const sheet = page.getByRole('dialog', { name: 'Filters' });

  await getButton(page, 'Filters').click();
  await sheet.getByRole('radio', { name: 'Auto' }).click();
  await expect(getButton(sheet, 'Show 4 instructors')).toBeVisible();
  await sheet.getByRole('radio', { name: 'ADI Fully qualified' }).click();
  await expect(getButton(sheet, 'Show 3 instructors')).toBeVisible();
  await sheet.getByRole('radio', { name: '4.5+' }).click();
  await expect(getButton(sheet, 'Show 2 instructors')).toBeVisible();
  await sheet.getByRole('checkbox', { name: 'Available this week' }).click();
  await expectAccessible(page);
  await getButton(sheet, 'Show 1 instructor').click();

  await expect.poll(() => listInstructorNames(page)).toEqual(['Full Match']);
});

test('sorting by price reorders the list', async ({ server, openApp, learner }) => {
  await server.createInstructor({ name: 'Nearest' });
  await server.createInstructor({ name: 'Cheapest', lat: 53.78, pricePerHourPence: 3000 });
  const page = await openApp(learner, SEARCH_PATH);
  await expect.poll(() => listInstructorNames(page)).toEqual(['Nearest', 'Cheapest']);

  await getButton(page, 'Sort: Nearest first').click();
  await page.getByRole('radio', { name: 'Lowest price first' }).click();

  await expect.poll(() => listInstructorNames(page)).toEqual(['Cheapest', 'Nearest']);
});

test('a later page, the scroll position and the filters survive a profile visit', async ({
  server,
  openApp,
  learner,
}) => {
  for (let index = 0; index < 24; index += 1) await server.createInstructor();
  await server.createInstructor({ name: 'Furthest', lat: 53.77 });
  const page = await openApp(learner, SEARCH_PATH);
  const lastCard = getInstructorCard(page, 'Furthest');
  await page.getByRole('checkbox', { name: 'Manual' }).click();
  await expect(page.getByText('20+ instructors')).toBeVisible();

  await scrollListTo(page, lastCard);
  await lastCard.click();
  await getButton(page, 'Back').click();

  await expect(lastCard).toBeInViewport();
  await expect(page.getByRole('checkbox', { name: 'Manual' })).toBeChecked();
});

test('offline, a search that is not cached shows the last results', async ({
  openApp,
  learner,
  instructor,
}) => {
  const page = await openApp(learner, SEARCH_PATH);
  await expect(getInstructorCard(page, instructor.name)).toBeVisible();
  await page.context().setOffline(true);

  await page.getByRole('checkbox', { name: 'Auto' }).click();

  await expect(page.getByText('Showing your last results')).toBeVisible();
  await expect(getInstructorCard(page, instructor.name)).toBeVisible();
});

test('a failed search offers a retry', async ({ openApp, browserErrors, learner, instructor }) => {
  browserErrors.allowPattern(/status of 500/);
  const page = await openApp(learner, SEARCH_PATH);
  await page.route(/gearbox=manual/, (route) => route.fulfill({ status: 500 }));

  await page.getByRole('checkbox', { name: 'Manual' }).click();
  await expect(page.getByText('That didn’t load')).toBeVisible();
  await page.unrouteAll();
  await getButton(page, 'Try again').click();

  await expect(getInstructorCard(page, instructor.name)).toBeVisible();
});
