import { formatDateTime, formatLessonTime, getFreeCancellationEnd } from '@kerbside/core';
import { expect, expectAccessible, getIsoTime } from './support/fixtures.ts';
import { DEFAULT_START, getLessonCard, test } from './support/lessons.ts';
import { getButton } from './support/locators.ts';
import {
  chooseTime,
  getBookingPath,
  getBookingSummary,
  getInstructorCard,
  getProfilePath,
  listRequests,
  SEARCH_PATH,
  sendRequest,
  YORK,
} from './support/search.ts';

test('acceptance check 3: 90 minutes at £40 an hour is requested for £60.00', async ({
  openApp,
  learner,
  instructor,
}) => {
  const page = await openApp(learner, SEARCH_PATH);
  await getInstructorCard(page, instructor.name).click();
  await getButton(page, 'Book a lesson').click();

  await page.getByRole('radio', { name: '1½ hours' }).click();
  await chooseTime(page, DEFAULT_START);

  await expect(getBookingSummary(page)).toContainText('£60.00');
  await expect(getBookingSummary(page)).toContainText('Paid directly to your instructor');
  await expect(
    page.getByText(`Free to cancel until ${formatDateTime(getFreeCancellationEnd(DEFAULT_START))}`),
  ).toBeVisible();
  await expectAccessible(page);
  await sendRequest(page);

  await expect(getLessonCard(page)).toContainText('£60.00');
  expect(await listRequests(learner)).toMatchObject([
    { status: 'requested', startAt: DEFAULT_START, durationMin: 90, pricePence: 6000 },
  ]);
});

test('a returning learner requests a lesson in 2 taps', async ({ openApp, lessons, learner }) => {
  await lessons.createCompleted({ durationMin: 90, expectedPricePence: 6000 });
  const page = await openApp(learner);

  await page.getByRole('button', { name: 'Book again with Sam' }).click();
  await sendRequest(page);

  expect(await listRequests(learner)).toMatchObject([
    { startAt: getIsoTime(10, '10:00'), durationMin: 90, placeId: learner.placeId },
  ]);
});

test('a returning learner whose usual time is taken needs 3 taps', async ({
  server,
  openApp,
  lessons,
  learner,
}) => {
  await lessons.createCompleted();
  await lessons.createAccepted({
    learner: await server.createLearner(),
    startAt: getIsoTime(10, '10:00'),
  });
  const nearestStart = getIsoTime(10, '11:30');
  const page = await openApp(learner);

  await page.getByRole('button', { name: 'Book again with Sam' }).click();
  await page.getByRole('radio', { name: formatDateTime(nearestStart) }).click();
  await sendRequest(page);

  expect(await listRequests(learner)).toMatchObject([{ startAt: nearestStart }]);
});

test('changing the length or the week, up to the eighth, needs no network', async ({
  openApp,
  learner,
  instructor,
}) => {
  const startAt = getIsoTime(55, '18:00');
  const page = await openApp(learner, SEARCH_PATH);
  await getInstructorCard(page, instructor.name).click();
  const slotsResponse = page.waitForResponse(/slots\?durationMin=120/);
  await getButton(page, 'Book a lesson').click();
  await (await slotsResponse).finished();
  await expect(getBookingSummary(page)).toBeVisible();
  await page.context().setOffline(true);

  await page.getByRole('radio', { name: '2 hours' }).click();
  await chooseTime(page, startAt);

  await expect(getBookingSummary(page)).toContainText(formatLessonTime(startAt, 120));
  await expect(getButton(page, 'Request lesson')).toBeDisabled();
});

test('the learner must name a gearbox when the instructor offers both', async ({
  server,
  openApp,
  learner,
}) => {
  const instructor = await server.createInstructor({ gearbox: 'both' });
  const page = await openApp(learner, getBookingPath(instructor, { startAt: DEFAULT_START }));

  await getButton(page, 'Request lesson').click();
  await expect(page.getByText('Choose manual or auto')).toBeInViewport();
  await page.getByRole('radio', { name: 'Auto' }).click();
  await sendRequest(page);

  expect(await listRequests(learner)).toMatchObject([{ gearbox: 'auto' }]);
});

test('a returning learner keeps the gearbox of earlier lessons', async ({
  server,
  openApp,
  learner,
  lessons,
}) => {
  const instructor = await server.createInstructor({ gearbox: 'both' });
  await lessons.createRequested({ instructorId: instructor.id, gearbox: 'auto' });

  const page = await openApp(learner, getBookingPath(instructor));

  await expect(page.getByRole('radio', { name: 'Auto' })).toBeChecked();
});

test('a note is sent once it is within the limit', async ({ openApp, learner, instructor }) => {
  const page = await openApp(learner, getBookingPath(instructor, { startAt: DEFAULT_START }));
  const note = page.getByRole('textbox', { name: 'Note for Sam' });

  await note.fill('x'.repeat(301));
  await getButton(page, 'Request lesson').click();
  await expect(page.getByText('Use at most 300 characters')).toBeInViewport();
  await note.fill('  My first lesson ');
  await sendRequest(page);

  expect(await listRequests(learner)).toMatchObject([{ note: 'My first lesson' }]);
});

test('leaving with a typed note asks first', async ({ openApp, learner, instructor }) => {
  const page = await openApp(learner, getProfilePath(instructor));
  await getButton(page, 'Book a lesson').click();
  await page.getByRole('textbox', { name: 'Note for Sam' }).fill('My first lesson');

  await getButton(page, 'Back').click();

  await expect(page.getByRole('dialog', { name: 'Discard your changes?' })).toBeVisible();
});

test('the learner changes the pickup to a place outside the usual area', async ({
  openApp,
  learner,
  instructor,
}) => {
  const place = await learner.api.callRoute('createPlace', {
    body: { label: 'Uni', address: '1 Minster Yard', postcode: YORK.postcode },
  });
  const page = await openApp(learner, getBookingPath(instructor, { startAt: DEFAULT_START }));

  await page.getByRole('button', { name: /Change$/ }).click();
  await page.getByRole('radio', { name: /^Uni/ }).click();
  await expect(page.getByText('Outside usual area')).toBeVisible();
  await sendRequest(page);

  expect(await listRequests(learner)).toMatchObject([{ placeId: place.id }]);
});

test('Booking asks for a place when there is none, and keeps the time', async ({
  openApp,
  learner,
  instructor,
}) => {
  await learner.api.callRoute('deletePlace', { params: { id: learner.placeId } });
  const page = await openApp(learner, getBookingPath(instructor, { startAt: DEFAULT_START }));

  await getButton(page, 'Add a pickup place').click();
  await page.getByRole('textbox', { name: 'Postcode' }).fill('ls63hn');
  await page.getByRole('textbox', { name: 'Address' }).fill('3 Elm Street');
  await page.getByRole('textbox', { name: 'Label' }).fill('Work');
  await getButton(page, 'Save place').click();
  await sendRequest(page);

  expect(await listRequests(learner)).toMatchObject([
    { startAt: DEFAULT_START, pickup: { address: '3 Elm Street' } },
  ]);
});

test('a learner with no provisional licence is warned but not blocked', async ({
  server,
  openApp,
  instructor,
}) => {
  const learner = await server.createLearner({ hasProvisionalLicence: false });
  const page = await openApp(learner, getBookingPath(instructor, { startAt: DEFAULT_START }));

  await expect(page.getByText('You’ll need a provisional licence')).toBeInViewport();
  await sendRequest(page);

  expect(await listRequests(learner)).toHaveLength(1);
});

test('invalid link params are ignored', async ({ openApp, learner, instructor }) => {
  const params = {
    startAt: 'soon',
    durationMin: '45',
    packageHours: '7',
    placeId: '1',
    gearbox: 'x',
  };

  const page = await openApp(learner, getBookingPath(instructor, params));

  await expect(getBookingSummary(page)).toContainText('Choose a time');
  await expect(getBookingSummary(page)).toContainText('£40.00');
});
