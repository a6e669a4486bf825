import { expect, expectAccessible, test } from './support/fixtures.ts';
import { getButton, getField } from './support/locators.ts';
import {
  choosePhoto,
  continueTo,
  createNewInstructor,
  expectScreen,
  uploadPhoto,
} from './support/setup.ts';

test('Continue names each missing field', async ({ server, openApp }) => {
  const page = await openApp(await createNewInstructor(server), '/instructor/setup/profile');

  await getButton(page, 'Continue').click();

  await expect(page.getByRole('alert')).toContainText([
    'Enter your name',
    'Choose ADI or PDI',
    'Choose a gearbox',
  ]);
  await expect(getField(page, 'Full name')).toBeFocused();
  await expectAccessible(page);
});

test('a half-filled step is saved and resumed', async ({ server, openApp }) => {
  const instructor = await createNewInstructor(server);
  const page = await openApp(instructor);
  await getButton(page, 'Continue setup').click();
  await getField(page, 'About you (optional)').fill('Calm lessons.');

  await getButton(page, 'Save and leave').click();
  await expectScreen(page, 'Dashboard');
  await expectAccessible(page);

  const otherDevice = await openApp(instructor);
  await getButton(otherDevice, 'Continue setup').click();
  await expect(getField(otherDevice, 'About you (optional)')).toHaveValue('Calm lessons.');
});

test('a failed save keeps the typed text and can be repeated', async ({ server, openApp }) => {
  const instructor = await createNewInstructor(server);
  const page = await openApp(instructor, '/instructor/setup/profile');
  await getField(page, 'Full name').fill('Siân 李');
  await page.context().setOffline(true);

  await getButton(page, 'Save and leave').click();
  await expect(page.getByRole('alert').last()).toContainText(/connection/i);
  await page.context().setOffline(false);
  await getButton(page, 'Save and leave').click();

  await expectScreen(page, 'Dashboard');
  expect(await instructor.api.callRoute('getInstructorProfile')).toMatchObject({ name: 'Siân 李' });
});

test('going back with unsaved changes asks first', async ({ server, openApp }) => {
  const page = await openApp(await createNewInstructor(server));
  await getButton(page, 'Continue setup').click();
  await getField(page, 'Full name').fill('Nia');

  await getButton(page, 'Back').click();
  await getButton(page, 'Keep editing').click();

  await expect(getField(page, 'Full name')).toHaveValue('Nia');
});

test('a step cannot be saved while its photo is uploading', async ({ server, openApp }) => {
  const page = await openApp(await createNewInstructor(server), '/instructor/setup/documents');
  await page.route(/\/uploads\?/, () => undefined);

  await choosePhoto(page);

  await expect(page.getByRole('progressbar', { name: 'Uploading photo' })).toBeVisible();
  await expect(getButton(page, 'Continue')).toBeDisabled();
});

test('a failed upload is retried without choosing the photo again', async ({ server, openApp }) => {
  const page = await openApp(await createNewInstructor(server), '/instructor/setup/documents');
  await page.route(/\/uploads\?/, (route) => route.abort('internetdisconnected'), { times: 1 });
  await choosePhoto(page);

  await getButton(page, 'Retry upload').click();

  await expect(getButton(page, 'Photo library')).toBeVisible();
  // The local preview stays mounted until the stored image has loaded.
  await expect(page.getByRole('img', { name: 'Your badge' }).last()).toBeVisible();
  await expect(page.getByText('Photo not added')).toBeHidden();
});

test('a profile photo is saved with the step', async ({ server, openApp }) => {
  const instructor = await server.createInstructor();
  const page = await openApp(instructor, '/instructor/setup/profile?from=settings');

  await uploadPhoto(page);
  await getButton(page, 'Save changes').click();

  await expectScreen(page, 'Settings');
  expect((await instructor.api.callRoute('getInstructorProfile')).photoUrl).toMatch(
    /^\/uploads\/photos\//,
  );
});

test('clearing the phone number removes it', async ({ server, openApp }) => {
  const instructor = await server.createInstructor();
  const page = await openApp(instructor, '/instructor/setup/profile?from=settings');

  await getField(page, 'Phone number (optional)').clear();
  await getButton(page, 'Save changes').click();

  await expectScreen(page, 'Settings');
  expect(await instructor.api.callRoute('getMe')).toMatchObject({ phone: null });
});

test('a base with an unknown outcode takes the nearest town', async ({ server, openApp }) => {
  const instructor = await createNewInstructor(server);
  const page = await openApp(instructor, '/instructor/setup/area');

  await getField(page, 'Base postcode').fill('BT7 1NN');
  await page.getByRole('button', { name: /^Nearest town/ }).click();
  await page.getByRole('dialog').getByRole('textbox').fill('Belfast');
  await page.getByRole('dialog').getByText('Belfast', { exact: true }).first().click();
  await continueTo(page, 'Hours and prices');

  expect(await instructor.api.callRoute('getInstructorProfile')).toMatchObject({
    basePostcode: 'BT7 1NN',
    town: 'Belfast',
  });
});

test('the preview of an unfinished setup names what is missing', async ({ server, openApp }) => {
  const page = await openApp(await createNewInstructor(server), '/instructor/setup/preview');

  await expect(page.getByRole('button', { name: 'Your badge' })).toContainText(
    'Enter your badge number',
  );
  await expect(getButton(page, 'Submit for review')).toBeDisabled();
});
