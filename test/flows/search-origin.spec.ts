import type { Page } from '@playwright/test';
import { expect, expectAccessible } from './support/fixtures.ts';
import { test } from './support/lessons.ts';
import { getButton } from './support/locators.ts';
import { getInstructorCard, SEARCH_PATH, YORK } from './support/search.ts';

function getOriginButton(page: Page) {
  return page.getByRole('button', { name: /^Pick up from/ });
}

async function enterPostcode(page: Page, text: string) {
  await getOriginButton(page).click();
  await getButton(page, 'Enter a postcode').click();
  await page.getByRole('textbox', { name: 'Postcode' }).fill(text);
}

test('the place and gearbox of a search carry into Booking', async ({
  server,
  openApp,
  learner,
}) => {
  const instructor = await server.createInstructor({ ...YORK, gearbox: 'both' });
  await learner.api.callRoute('createPlace', {
    body: { label: 'Uni', address: '1 Minster Yard', postcode: YORK.postcode },
  });
  const page = await openApp(learner, SEARCH_PATH);

  await getOriginButton(page).click();
  await expectAccessible(page);
  await page.getByRole('radio', { name: /^Uni/ }).click();
  await page.getByRole('checkbox', { name: 'Auto' }).click();
  await getInstructorCard(page, instructor.name).click();
  await getButton(page, 'Book a lesson').click();

  await expect(page.getByText('Pickup at 1 Minster Yard, YO1 7HH')).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Auto' })).toBeChecked();
});

test('searches from a postcode typed in lower case without a space', async ({
  server,
  openApp,
  learner,
}) => {
  const instructor = await server.createInstructor(YORK);
  const page = await openApp(learner, SEARCH_PATH);

  await enterPostcode(page, 'yo17hh');
  await page.keyboard.press('Enter');

  await expect(getOriginButton(page)).toContainText('York · YO1 7HH');
  await expect(getInstructorCard(page, instructor.name)).toBeVisible();
});

test('an incomplete postcode is refused beside the field', async ({ openApp, learner }) => {
  const page = await openApp(learner, SEARCH_PATH);

  await enterPostcode(page, 'YO1');
  await getButton(page, 'Search here').click();

  await expect(page.getByText('Enter a full postcode, like LS6 3HN')).toBeVisible();
});

test('a Northern Ireland postcode searches from the chosen town', async ({
  server,
  openApp,
  learner,
}) => {
  const instructor = await server.createInstructor({ town: 'Belfast', lat: 54.6, lng: -5.93 });
  const page = await openApp(learner, SEARCH_PATH);

  await enterPostcode(page, 'BT7 1NN');
  await page.getByRole('button', { name: /^Nearest town/ }).click();
  await page.getByRole('textbox', { name: 'Town' }).fill('Belfast');
  await page.getByText('Belfast', { exact: true }).first().click();
  await getButton(page, 'Search here').click();

  await expect(getOriginButton(page)).toContainText('(approximate)');
  await expect(getInstructorCard(page, instructor.name)).toBeVisible();
});

test('"Near me" searches from the rounded position of the device', async ({
  server,
  openApp,
  learner,
}) => {
  const instructor = await server.createInstructor(YORK);
  const page = await openApp(learner, SEARCH_PATH, {
    permissions: ['geolocation'],
    geolocation: { latitude: 53.961234, longitude: -1.081234 },
  });
  const roundedRequest = page.waitForRequest(/lat=53\.961&lng=-1\.081&/);

  await getOriginButton(page).click();
  await page.getByRole('button', { name: /^Near me/ }).click();

  await roundedRequest;
  await expect(getInstructorCard(page, instructor.name)).toBeVisible();
});

test('a refused location permission suggests a postcode', async ({ openApp, learner }) => {
  const page = await openApp(learner, SEARCH_PATH, { permissions: [] });

  await getOriginButton(page).click();
  await page.getByRole('button', { name: /^Near me/ }).click();

  await expect(page.getByRole('alert')).toContainText('Kerbside can’t use your location');
});

test('a learner with no places is asked where to search', async ({ openApp, learner }) => {
  await learner.api.callRoute('deletePlace', { params: { id: learner.placeId } });
  const page = await openApp(learner, SEARCH_PATH);

  await getButton(page, 'Choose where').click();

  await expect(page.getByRole('dialog', { name: 'Pick up from' })).toBeVisible();
});
