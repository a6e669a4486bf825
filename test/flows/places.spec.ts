import type { Locator, Page } from '@playwright/test';
import { expect, expectAccessible } from './support/fixtures.ts';
import { fillFields } from './support/joining.ts';
import { test } from './support/lessons.ts';
import { getButton, getField } from './support/locators.ts';

const PLACES_PATH = '/learner/places';
const WORK = { label: 'Work', address: '1 Park Row', postcode: 'LS2 9JT' };

function getPlaceCard(page: Page, label: string): Locator {
  return page.getByRole('group', { name: label, exact: true });
}

function getDefaultPill(page: Page, label: string): Locator {
  return getPlaceCard(page, label).getByText('Default', { exact: true });
}

async function fillUniForm(page: Page, postcode: string): Promise<void> {
  await getButton(page, 'Add a place').click();
  await fillFields(page, { Postcode: postcode, Address: 'Students’ Union' });
  await getButton(page, 'Uni').click();
}

async function deletePlace(page: Page, label: string): Promise<void> {
  await getButton(page, `Delete ${label}`).click();
  await getButton(page, 'Delete place').click();
}

test('acceptance check 10: pickup place deletion', async ({ learner, instructor, openApp }) => {
  await learner.api.callRoute('deletePlace', { params: { id: learner.placeId } });
  const page = await openApp(learner, PLACES_PATH);
  await fillUniForm(page, 'LS2 9JT');
  await page.getByRole('checkbox', { name: 'Set as default' }).click();
  await getButton(page, 'Save place').click();
  await expect(getDefaultPill(page, 'Uni')).toBeVisible();

  await deletePlace(page, 'Uni');

  await expect(page.getByText('No pickup places yet')).toBeVisible();
  await expectAccessible(page);
  await page.goto(`/learner/book/${instructor.id}`);
  await expect(getButton(page, 'Add a pickup place')).toBeVisible();
});

test('an edit shows in the list', async ({ learner, openApp }) => {
  const page = await openApp(learner, PLACES_PATH);
  await getButton(page, 'Edit Home').click();
  await fillFields(page, { Address: '3 Elm Close', Label: 'Mum’s' });
  await expectAccessible(page);
  await getButton(page, 'Save place').click();

  await expect(getPlaceCard(page, 'Mum’s')).toContainText('3 Elm Close');
});

test('setting a default clears the previous one', async ({ learner, openApp }) => {
  await learner.api.callRoute('createPlace', { body: WORK });
  const page = await openApp(learner, PLACES_PATH);
  await getButton(getPlaceCard(page, 'Work'), 'Set as default').click();

  await expect(getDefaultPill(page, 'Work')).toBeVisible();
  await expect(getDefaultPill(page, 'Home')).toBeHidden();
  await expectAccessible(page);
});

test('deleting the default promotes another place', async ({ learner, openApp }) => {
  await learner.api.callRoute('createPlace', { body: WORK });
  const page = await openApp(learner, PLACES_PATH);
  await deletePlace(page, 'Home');

  await expect(getDefaultPill(page, 'Work')).toBeVisible();
});

test('an unlisted postcode falls back to its outcode, labelled approximate', async ({
  learner,
  openApp,
}) => {
  const page = await openApp(learner, PLACES_PATH);
  await fillUniForm(page, 'LS6 0ZZ');
  await expect(page.getByText(/^Approximate: near/)).toBeVisible();
  await getButton(page, 'Save place').click();

  await expect(getPlaceCard(page, 'Uni')).toContainText('Approximate');
});

test('a Northern Ireland postcode needs the nearest town', async ({ learner, openApp }) => {
  const page = await openApp(learner, PLACES_PATH);
  await fillUniForm(page, 'BT7 1NN');
  await getButton(page, 'Save place').click();
  await expect(page.getByRole('alert')).toContainText('town');

  await page.getByRole('button', { name: /^Nearest town/ }).click();
  await fillFields(page, { Town: 'belfast' });
  await page
    .getByRole('button', { name: /^Belfast/ })
    .first()
    .click();
  await getButton(page, 'Save place').click();

  await expect(getPlaceCard(page, 'Uni')).toContainText(/Approximate.*BT7 1NN · near Belfast/);
});

test('closing an edited form asks before discarding it', async ({ learner, openApp }) => {
  const page = await openApp(learner, PLACES_PATH);
  await fillUniForm(page, 'LS2 9JT');
  await getButton(page, 'Close').click();
  await getButton(page, 'Keep editing').click();
  await expect(getField(page, 'Address')).toHaveValue('Students’ Union');

  await page.keyboard.press('Escape');
  await getButton(page, 'Discard').click();
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('an unedited form closes without a question', async ({ learner, openApp }) => {
  const page = await openApp(learner, PLACES_PATH);
  await getButton(page, 'Edit Home').click();
  await getButton(page, 'Close').click();

  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a failed save keeps the typed address', async ({ learner, openApp }) => {
  const page = await openApp(learner, PLACES_PATH);
  await fillUniForm(page, 'LS2 9JT');
  await page.context().setOffline(true);
  await getButton(page, 'Save place').click();

  await expect(page.getByRole('dialog').getByRole('alert')).toContainText('Check your connection');
  await expect(getField(page, 'Address')).toHaveValue('Students’ Union');
});
