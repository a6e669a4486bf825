import type { LessonDuration } from '@kerbside/core';
import { expect, expectAccessible, getIsoTime } from './support/fixtures.ts';
import { test, type LessonFactory } from './support/lessons.ts';
import { getButton } from './support/locators.ts';
import { getBookingPath, getBookingSummary, listRequests, sendRequest } from './support/search.ts';

const startAt = getIsoTime(12, '14:00');

/** Creates an active 5 hour package with a 2 hour lesson and one more for each of `durations`. */
async function createActivePackage(lessons: LessonFactory, durations: LessonDuration[] = []) {
  const firstLesson = await lessons.createAccepted({
    packageHours: 5,
    durationMin: 120,
    expectedPricePence: 19_000,
  });
  const packageId = firstLesson.packageId!;
  for (const [index, durationMin] of durations.entries()) {
    await lessons.createAccepted({
      packageId,
      durationMin,
      expectedPricePence: 0,
      startAt: getIsoTime(4 + index, '10:00'),
    });
  }
  return packageId;
}

test('a package is requested at its full price with its first lesson', async ({
  openApp,
  learner,
  instructor,
}) => {
  const page = await openApp(learner, getBookingPath(instructor, { startAt }));

  await page.getByRole('tab', { name: 'Package' }).click();
  await page.getByRole('radio', { name: '10 hours £370 Save £30' }).click();
  await expect(getBookingSummary(page)).toContainText('£370.00');
  await expectAccessible(page);
  await sendRequest(page);

  expect(await listRequests(learner)).toMatchObject([
    { package: { hours: 10, pricePence: 37_000, isFirstLesson: true } },
  ]);
});

test('an active package is preselected with its hours left', async ({
  openApp,
  lessons,
  learner,
  instructor,
}) => {
  const packageId = await createActivePackage(lessons);
  const page = await openApp(learner, getBookingPath(instructor, { startAt }));

  await expect(page.getByRole('radio', { name: '3 hours left' })).toBeChecked();
  await expect(getBookingSummary(page)).toContainText('£0.00');
  await sendRequest(page);

  expect(await listRequests(learner)).toMatchObject([{ packageId, pricePence: 0 }]);
});

test('a length that would leave half an hour shows a warning', async ({
  openApp,
  lessons,
  learner,
  instructor,
}) => {
  await createActivePackage(lessons, [90]);
  const page = await openApp(learner, getBookingPath(instructor, { startAt }));
  const warning = page.getByText('This leaves half an hour in your package');

  await expect(warning).toBeVisible();
  await page.getByRole('radio', { name: /^1½ hours .* h left/ }).click();

  await expect(warning).toBeHidden();
});

test('acceptance check 8: an hour is refused when 4½ of 5 package hours are used', async ({
  openApp,
  lessons,
  learner,
  instructor,
}) => {
  await createActivePackage(lessons, [90, 60]);
  const page = await openApp(learner, getBookingPath(instructor, { startAt }));
  const response = page.waitForResponse((candidate) => candidate.request().method() === 'POST');

  await getButton(page, 'Request lesson').click();

  expect((await response).status()).toBe(409);
  await expect(page.getByRole('alert')).toContainText('Not enough package hours');
  expect(await listRequests(learner)).toEqual([]);
  await expectAccessible(page);
});

test('a package that runs out becomes a paid lesson only by choice', async ({
  openApp,
  lessons,
  learner,
  instructor,
}) => {
  const packageId = await createActivePackage(lessons, [120]);
  const page = await openApp(learner, getBookingPath(instructor, { startAt }));
  await expect(page.getByRole('radio', { name: '1 hour left' })).toBeChecked();

  await lessons.createAccepted({
    packageId,
    expectedPricePence: 0,
    startAt: getIsoTime(8, '10:00'),
  });

  await expect(page.getByText('Not enough package hours')).toBeVisible();
  await expect(getBookingSummary(page)).toContainText('£0.00');
  await getButton(page, 'Pay for a single lesson').click();
  await expect(getBookingSummary(page)).toContainText('£40.00');
});

test('Booking explains why a requested package cannot be used yet', async ({
  openApp,
  lessons,
  learner,
  instructor,
}) => {
  await lessons.createRequested({ packageHours: 5, expectedPricePence: 19_000 });

  const page = await openApp(learner, getBookingPath(instructor));

  await expect(
    page.getByText('You can book from your 5 hour package once Sam accepts it.'),
  ).toBeVisible();
});
