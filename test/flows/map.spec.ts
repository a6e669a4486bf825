import { expect, expectAccessible } from './support/fixtures.ts';
import { test } from './support/lessons.ts';
import { getButton } from './support/locators.ts';
import { getInstructorCard, SEARCH_PATH } from './support/search.ts';

test('the map fits the pickup and every pin, in their true directions', async ({
  server,
  openApp,
  learner,
}) => {
  await server.createInstructor({ name: 'North', lat: 53.99, lng: -1.58, radiusKm: 30 });
  await server.createInstructor({ name: 'West', lat: 53.82, lng: -1.83, radiusKm: 30 });
  const page = await openApp(learner, SEARCH_PATH);

  await getButton(page, 'Map').click();

  const markers = [
    page.getByRole('img', { name: 'Your pickup' }),
    getButton(page, '£40 an hour, North'),
    getButton(page, '£40 an hour, West'),
  ];
  for (const marker of markers) await expect(marker).toBeInViewport({ ratio: 0.99 });
  const [pickup, north, west] = await Promise.all(markers.map((marker) => marker.boundingBox()));
  expect(north!.y).toBeLessThan(pickup!.y - 100);
  expect(west!.x).toBeLessThan(pickup!.x - 100);
  await expectAccessible(page);
});

test('each of several pins on one position shows its own card', async ({
  server,
  openApp,
  learner,
}) => {
  const names = ['Ana', 'Ben', 'Cal', 'Dee', 'Eli', 'Fay'];
  for (const name of names) await server.createInstructor({ name });
  const page = await openApp(learner, SEARCH_PATH);

  await getButton(page, 'Map').click();

  for (const name of names) {
    await getButton(page, `£40 an hour, ${name}`).click();
    await expect(getInstructorCard(page, name)).toBeVisible();
  }
});

test('the chosen pin survives a profile visit', async ({ server, openApp, learner }) => {
  await server.createInstructor({ name: 'Nearest' });
  await server.createInstructor({ name: 'Furthest', lat: 53.78 });
  const page = await openApp(learner, SEARCH_PATH);
  await getButton(page, 'Map').click();
  await getButton(page, '£40 an hour, Furthest').click();

  await getInstructorCard(page, 'Furthest').click();
  await getButton(page, 'Back').click();

  await expect(page.getByTestId('map')).toBeVisible();
  await expect(getInstructorCard(page, 'Furthest')).toBeVisible();
});

test('a filter chosen on the map removes pins and applies to the list', async ({
  server,
  openApp,
  learner,
}) => {
  await server.createInstructor({ name: 'Manual Only' });
  await server.createInstructor({ name: 'Auto Only', gearbox: 'auto' });
  const page = await openApp(learner, SEARCH_PATH);
  const pins = page.getByRole('button', { name: /^£40 an hour/ });
  await getButton(page, 'Map').click();
  await expect(pins).toHaveCount(2);

  await page.getByRole('checkbox', { name: 'Auto' }).click();
  await expect(pins).toHaveCount(1);
  await getButton(page, 'List').click();

  await expect(page.getByTestId('instructor-card')).toHaveText([/Auto Only/]);
});
