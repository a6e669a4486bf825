import { addDays, formatDate, toLondonDate } from '@kerbside/core';
import { expect, expectAccessible, START_INSTANT } from './support/fixtures.ts';
import { DASHBOARD_PATH, test } from './support/lessons.ts';
import { getButton, getField } from './support/locators.ts';
import {
  approveSubmission,
  BADGE_EXPIRY,
  expectScreen,
  fillDocumentsStep,
  rejectSubmission,
  uploadPhoto,
} from './support/setup.ts';

const TODAY = toLondonDate(START_INSTANT);

test('the empty request list of an unverified instructor names the cause', async ({
  server,
  openApp,
}) => {
  const instructor = await server.createInstructor({ verifyStatus: 'pending_review' });

  const page = await openApp(instructor, DASHBOARD_PATH);

  await expect(page.getByText('Learners can ask once your badge is verified.')).toBeVisible();
});

test('a rejected instructor reads the reason, corrects the photo and submits again', async ({
  server,
  openApp,
}) => {
  const page = await openApp(
    await server.createInstructor({ verifyStatus: 'pending_review' }),
    DASHBOARD_PATH,
  );
  await expect(page.getByText('We’re checking your badge')).toBeVisible();

  await rejectSubmission(server, 'The photo is blurred');
  await expect(page.getByRole('main').getByRole('alert')).toContainText(
    'Reason: The photo is blurred',
  );
  await expectAccessible(page);
  await getButton(page, 'Correct and resubmit').click();
  await page.getByRole('main').getByRole('button', { name: 'Your badge' }).click();
  await uploadPhoto(page);
  await getButton(page, 'Save changes').click();
  await getButton(page, 'Submit for review').click();

  await expectScreen(page, 'Dashboard');
  await expect(page.getByText('We’re checking your badge')).toBeVisible();
});

test('an expiring badge is renewed while the instructor stays listed', async ({
  server,
  learner,
  openApp,
}) => {
  const badgeExpiry = addDays(TODAY, 20);
  const instructor = await server.createInstructor({ badgeExpiry });
  const page = await openApp(instructor, DASHBOARD_PATH);
  await expect(
    page.getByText(`Your badge expires on ${formatDate(badgeExpiry, 'dayFullMonth')}`),
  ).toBeVisible();

  await getButton(page, 'Add your new badge').click();
  await fillDocumentsStep(page);
  await getButton(page, 'Save changes').click();
  await getButton(page, 'Submit for review').click();
  await expect(page.getByText('We’re checking your new details')).toBeVisible();
  expect(
    await learner.api.sendRequest('getInstructor', { params: { id: instructor.id } }),
  ).toMatchObject({
    status: 200,
  });
  await approveSubmission(server);

  await expect(page.getByText('We’re checking your new details')).toBeHidden();
  expect(await instructor.api.callRoute('getInstructorProfile')).toMatchObject({
    approvedBadgeExpiry: BADGE_EXPIRY,
  });
});

test('a changed name that was not submitted is flagged on the dashboard', async ({
  instructor,
  openApp,
}) => {
  const page = await openApp(instructor, '/instructor/setup/profile?from=settings');
  await getField(page, 'Full name').fill('Samuel Okafor');
  await getButton(page, 'Save changes').click();

  await getButton(page.getByRole('dialog', { name: 'Submit your changes?' }), 'Not now').click();
  await page.getByRole('tab', { name: /^Dashboard/ }).click();

  await expect(page.getByText('You have changes to submit')).toBeVisible();
});

test('a rejected renewal shows its reason', async ({ server, instructor, openApp }) => {
  await instructor.api.callRoute('updateInstructorProfile', {
    body: { badgeExpiry: BADGE_EXPIRY },
  });
  await instructor.api.callRoute('submitInstructorProfile');
  await rejectSubmission(server, 'The date does not match');

  const page = await openApp(instructor, DASHBOARD_PATH);

  await expect(page.getByText('stay in place. Reason: The date does not match')).toBeVisible();
});

test('an expired badge leads to the badge form', async ({ server, openApp }) => {
  const page = await openApp(
    await server.createInstructor({ badgeExpiry: addDays(TODAY, -1) }),
    DASHBOARD_PATH,
  );
  await expect(page.getByRole('main').getByRole('alert')).toContainText('Your badge has expired');

  await getButton(page, 'Add your new badge').click();

  await expectScreen(page, 'Your badge');
});

test('a verified instructor with no hours is warned until they add some', async ({
  server,
  openApp,
}) => {
  const page = await openApp(await server.createInstructor({ rules: [] }), DASHBOARD_PATH);
  await expect(page.getByText('Learners can’t find you')).toBeVisible();

  await getButton(page, 'Add weekly hours').click();
  await page.getByRole('checkbox', { name: 'Weekends' }).click();
  await getButton(page, 'Save hours').click();

  await expectScreen(page, 'Dashboard');
  await expect(page.getByText('Learners can’t find you')).toBeHidden();
});

test('the dashboard asks to confirm an unconfirmed email', async ({ server, openApp }) => {
  const page = await openApp(
    await server.createInstructor({ emailConfirmed: false }),
    DASHBOARD_PATH,
  );

  await getButton(page, 'Confirm your email').click();

  await expect(page.getByRole('dialog', { name: 'Confirm your email' })).toBeVisible();
});
