import { createRules } from '@kerbside/core';
import { expect, expectAccessible, test } from './support/fixtures.ts';
import { getButton, getField } from './support/locators.ts';
import { pickTime } from './support/pickers.ts';
import { createNewInstructor, expectScreen } from './support/setup.ts';

const MORNING = { start: '09:00', end: '12:00' };

test('a day takes several windows, which can be copied to other days', async ({
  server,
  openApp,
}) => {
  const instructor = await server.createInstructor({ rules: createRules([1], MORNING) });
  const page = await openApp(instructor, '/instructor/hours');

  await getButton(page, 'Monday: 09:00–12:00').click();
  await getButton(page, 'Add more hours').click();
  await pickTime(getButton(page, 'Until: 15:00'), '18:30');
  await page.getByRole('checkbox', { name: 'Thursday' }).click();
  await expectAccessible(page);
  await getButton(page, 'Apply to 2 days').click();
  await expect(page.getByText('17 hours a week')).toBeVisible();
  await getButton(page, 'Save hours').click();

  await expectScreen(page, 'Diary');
  expect((await instructor.api.callRoute('getInstructorProfile')).rules).toEqual([
    { weekday: 1, ...MORNING },
    { weekday: 1, start: '13:00', end: '18:30' },
    { weekday: 4, ...MORNING },
    { weekday: 4, start: '13:00', end: '18:30' },
  ]);
});

test('a window that ends before it starts is refused', async ({ server, openApp }) => {
  const page = await openApp(
    await server.createInstructor({ rules: createRules([1], MORNING) }),
    '/instructor/hours',
  );
  await getButton(page, 'Monday: 09:00–12:00').click();

  await pickTime(getButton(page, 'Until: 12:00'), '08:00');

  await expect(page.getByRole('alert')).toContainText('End after the start time');
  await expect(getButton(page, 'Done')).toBeDisabled();
});

test('clearing a preset leaves the hours of the other presets', async ({ server, openApp }) => {
  const page = await openApp(await createNewInstructor(server), '/instructor/setup/hours');
  await page.getByRole('checkbox', { name: 'Weekdays' }).click();
  await page.getByRole('checkbox', { name: 'Evenings' }).click();
  await expect(getButton(page, 'Friday: 09:00–20:00')).toBeVisible();

  await page.getByRole('checkbox', { name: 'Weekdays' }).click();

  await expect(getButton(page, 'Friday: 17:00–20:00')).toBeVisible();
});

test('package prices follow the hourly price and show the saving', async ({ server, openApp }) => {
  const page = await openApp(await createNewInstructor(server), '/instructor/setup/hours');

  await getField(page, 'Price for an hour').pressSequentially('37.50');

  await expect(getField(page, '10 hour package')).toHaveValue('356');
  await expect(page.getByText('Saves £19', { exact: true })).toBeVisible();
});

test('an edited package price survives a new hourly price', async ({ server, openApp }) => {
  const page = await openApp(await createNewInstructor(server), '/instructor/setup/hours');
  await getField(page, 'Price for an hour').fill('40');
  await getField(page, '10 hour package').fill('350');

  await getField(page, 'Price for an hour').fill('30');

  await expect(getField(page, '10 hour package')).toHaveValue('350');
  await expect(
    page.getByText('£35 an hour, which is more than your single lessons.'),
  ).toBeVisible();
});

test('an hourly price outside the limits is refused with the limits', async ({
  server,
  openApp,
}) => {
  const page = await openApp(await createNewInstructor(server), '/instructor/setup/hours');

  await getField(page, 'Price for an hour').fill('9.99');
  await getButton(page, 'Save and leave').click();

  await expect(page.getByRole('alert')).toContainText('Enter a price from £10 to £150');
});
