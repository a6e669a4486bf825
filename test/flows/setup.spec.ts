import { expect, expectAccessible, test } from './support/fixtures.ts';
import { enterEmailedCode } from './support/joining.ts';
import { DEFAULT_START, getLessonCard, getRequestCard } from './support/lessons.ts';
import { getButton, getField, getToasts } from './support/locators.ts';
import {
  chooseTime,
  getInstructorCard,
  listInstructorNames,
  SEARCH_PATH,
  sendRequest,
} from './support/search.ts';
import {
  approveSubmission,
  BADGE_EXPIRY,
  continueTo,
  createNewInstructor,
  expectScreen,
  fillDocumentsStep,
  fillHoursStep,
  fillProfileStep,
} from './support/setup.ts';

test('acceptance check 2: an instructor who is pending review is not listed', async ({
  server,
  openApp,
}) => {
  await server.createInstructor({ name: 'Owen Pryce', verifyStatus: 'pending_review' });
  await server.createInstructor({ name: 'Sam Okafor' });

  const page = await openApp(await server.createLearner(), SEARCH_PATH);

  await expect(getInstructorCard(page, 'Sam Okafor')).toBeVisible();
  expect(await listInstructorNames(page)).toEqual(['Sam Okafor']);
});

test('on an empty database, an instructor joins, is approved and booked, and then leaves', async ({
  server,
  openApp,
}) => {
  test.slow();
  const email = 'nia@example.com';

  const firstDevice = await openApp(null);
  await test.step('signs up by code', async () => {
    await firstDevice.getByRole('button', { name: /^Instructor/ }).click();
    await getField(firstDevice, 'Email').fill(email);
    await getButton(firstDevice, 'Send me a code instead').click();
    await enterEmailedCode(firstDevice, server, email);
    await expectScreen(firstDevice, 'Your profile');
  });

  await test.step('leaves setup half way', async () => {
    await fillProfileStep(firstDevice);
    await continueTo(firstDevice, 'Your badge');
    await fillDocumentsStep(firstDevice);
    await getButton(firstDevice, 'Save and leave').click();
    await expect(firstDevice.getByText('2 of 4 done · Next: your area')).toBeVisible();
  });

  const token = await firstDevice.evaluate<string>("sessionStorage.getItem('kerbside.token')");
  await firstDevice.close();
  const page = await openApp({ token });
  await test.step('resumes on another device and submits', async () => {
    await getButton(page, 'Continue setup').click();
    await getField(page, 'Base postcode').fill('ls29jt');
    await continueTo(page, 'Hours and prices');
    await fillHoursStep(page);
    await continueTo(page, 'Preview');
    await getButton(page, 'Submit for review').click();
    await expectScreen(page, 'Dashboard');
    await expect(page.getByText('We’re checking your badge')).toBeVisible();
  });

  await test.step('is approved by SQL', async () => {
    await approveSubmission(server);
    await expect(getToasts(page)).toContainText('Your badge is verified');
    await expect(page.getByText('We’re checking your badge')).toBeHidden();
  });

  const learner = await server.createLearner();
  const learnerPage = await openApp(learner, SEARCH_PATH);
  await test.step('is found and booked', async () => {
    await getInstructorCard(learnerPage, 'Nia O’Neill').click();
    await getButton(learnerPage, 'Book a lesson').click();
    await chooseTime(learnerPage, DEFAULT_START);
    await sendRequest(learnerPage);
    await getRequestCard(page)
      .getByRole('button', { name: /^Accept/ })
      .click();
    await learnerPage.getByRole('tab', { name: /^Upcoming/ }).click();
    await expect(getLessonCard(learnerPage)).toContainText('Nia O’Neill');
  });

  await test.step('deletes the account', async () => {
    await page.getByRole('tab', { name: 'Settings' }).click();
    await page.getByRole('button', { name: 'Delete account' }).click();
    await getButton(page, 'Delete my account').click();
    await getButton(page, 'Delete for good').click();
    await expect(page).toHaveURL('/welcome');
  });

  await expect(getToasts(learnerPage)).toContainText(/cancelled/i);
  await expect(getLessonCard(learnerPage)).toContainText('Former instructor');
  await expect
    .poll(() => server.mail.listMessagesTo(learner.email).at(-1)?.subject)
    .toMatch(/cancelled/i);
});

test('the four steps save what was entered, and end by confirming the email', async ({
  server,
  openApp,
}) => {
  test.slow();
  const instructor = await createNewInstructor(server);
  const page = await openApp(instructor, '/instructor/setup/profile');

  await fillProfileStep(page);
  await page.getByRole('radio', { name: /^PDI/ }).click();
  await getField(page, 'Sponsoring school').fill('Aire Valley');
  await getField(page, 'Car (optional)').fill('Ford Fiesta');
  await getField(page, 'About you (optional)').fill('Calm lessons.');
  await expectAccessible(page);
  await continueTo(page, 'Your badge');
  await fillDocumentsStep(page);
  await expectAccessible(page);
  await continueTo(page, 'Your area');
  await getField(page, 'Base postcode').fill('ls29jt');
  await page.getByRole('slider').fill('12');
  await expect(page.getByText('12 km · 7.5 mi')).toBeVisible();
  await expectAccessible(page);
  await continueTo(page, 'Hours and prices');
  await fillHoursStep(page);
  await expectAccessible(page);
  await continueTo(page, 'Preview');
  await expect(page.getByText('Trainee with Aire Valley')).toBeVisible();
  await expectAccessible(page);
  await getButton(page, 'Submit for review').click();
  await expectScreen(page, 'Submitted for review');
  await expectAccessible(page);
  await getButton(page, 'Confirm your email').click();
  await getButton(page, 'Send code').click();
  await enterEmailedCode(page, server, instructor.email);

  await expectScreen(page, 'Dashboard');
  expect(await instructor.api.callRoute('getMe')).toMatchObject({
    emailConfirmed: true,
    phone: null,
  });
  expect(await instructor.api.callRoute('getInstructorProfile')).toMatchObject({
    verifyStatus: 'pending_review',
    name: 'Nia O’Neill',
    type: 'PDI',
    sponsorSchool: 'Aire Valley',
    gearbox: 'manual',
    car: 'Ford Fiesta',
    bio: 'Calm lessons.',
    badgeNumber: '482913',
    badgeExpiry: BADGE_EXPIRY,
    basePostcode: 'LS2 9JT',
    radiusKm: 12,
    pricePerHourPence: 4000,
    packagePrices: { 5: 19_500, 10: 38_000, 20: 74_000 },
  });
});
