import { formatDateTime, IDEMPOTENCY_KEY_HEADER } from '@kerbside/core';
import type { Page } from '@playwright/test';
import { expect, expectAccessible, getIsoTime } from './support/fixtures.ts';
import { DEFAULT_START, test } from './support/lessons.ts';
import { getButton } from './support/locators.ts';
import {
  expectRequestsTab,
  getBookingPath,
  getBookingSummary,
  listRequests,
  sendRequest,
} from './support/search.ts';

const prefill = { startAt: DEFAULT_START, durationMin: '90' };

/** Runs `change` after the learner's first tap and before that request reaches the server. */
async function changeBeforeRequest(page: Page, change: () => Promise<unknown>) {
  let hasChanged = false;
  await page.route('**/bookings', async (route) => {
    if (route.request().method() === 'POST' && !hasChanged) {
      hasChanged = true;
      await change();
    }
    await route.continue();
  });
}

/** Lets every request reach the server, drops `lostCount` responses, and fails the booking list. */
async function dropResponses(page: Page, lostCount: number) {
  const idempotencyKeys: (string | undefined)[] = [];
  await page.route('**/bookings', async (route) => {
    if (idempotencyKeys.length > lostCount) return route.continue();
    if (route.request().method() === 'GET') return route.abort();
    idempotencyKeys.push(route.request().headers()[IDEMPOTENCY_KEY_HEADER]);
    const response = await route.fetch();
    return idempotencyKeys.length <= lostCount ? route.abort() : route.fulfill({ response });
  });
  return idempotencyKeys;
}

test('a slot that has gone keeps the other choices and offers the nearest times', async ({
  server,
  openApp,
  lessons,
  learner,
  instructor,
}) => {
  const otherLearner = await server.createLearner();
  const nearestStart = getIsoTime(3, '11:30');
  const page = await openApp(learner, getBookingPath(instructor, prefill));
  await page.getByRole('textbox', { name: 'Note for Sam' }).fill('Roundabouts, please');
  await changeBeforeRequest(page, () => lessons.createRequested({ learner: otherLearner }));

  await getButton(page, 'Request lesson').click();
  await expect(page.getByRole('alert')).toContainText('Slot no longer free');
  await expectAccessible(page);
  await page.getByRole('radio', { name: formatDateTime(nearestStart) }).click();
  await sendRequest(page);

  expect(await listRequests(learner)).toMatchObject([
    { startAt: nearestStart, durationMin: 90, note: 'Roundabouts, please' },
  ]);
});

test('a changed price is shown and needs a second tap', async ({
  openApp,
  learner,
  instructor,
}) => {
  const page = await openApp(learner, getBookingPath(instructor, prefill));
  await changeBeforeRequest(page, () =>
    instructor.api.callRoute('updateInstructorProfile', { body: { pricePerHourPence: 4400 } }),
  );

  await getButton(page, 'Request lesson').click();

  await expect(page.getByRole('alert')).toContainText('The price has changed to £66.00');
  await expect(getBookingSummary(page)).toContainText('£66.00');
  expect(await listRequests(learner)).toEqual([]);
  await sendRequest(page);
  expect(await listRequests(learner)).toMatchObject([{ startAt: DEFAULT_START, pricePence: 6600 }]);
});

test('a longer lesson that does not fit the chosen time says so', async ({
  openApp,
  learner,
  instructor,
}) => {
  const page = await openApp(
    learner,
    getBookingPath(instructor, { startAt: getIsoTime(3, '19:00') }),
  );

  await page.getByRole('radio', { name: '2 hours' }).click();

  await expect(page.getByRole('alert')).toContainText('19:00 isn’t free for 2 hours');
  await expect(
    page.getByRole('radio', { name: formatDateTime(getIsoTime(3, '18:00')) }),
  ).toBeVisible();
});

test('a time that the learner already holds is named as their own', async ({
  openApp,
  lessons,
  learner,
  instructor,
}) => {
  await lessons.createRequested();

  const page = await openApp(learner, getBookingPath(instructor, prefill));

  await expect(page.getByRole('alert')).toContainText('You already have a lesson at that time');
});

test('an unconfirmed email is confirmed inline, and the request follows', async ({
  server,
  openApp,
  lessons,
  instructor,
}) => {
  for (const dayOffset of [4, 5, 6, 7, 8]) {
    await lessons.createRequested({
      learner: await server.createLearner({ emailConfirmed: false }),
      startAt: getIsoTime(dayOffset, '10:00'),
    });
  }
  const learner = await server.createLearner({ emailConfirmed: false });
  const page = await openApp(learner, getBookingPath(instructor, prefill));

  await getButton(page, 'Request lesson').click();
  await getButton(page, 'Confirm email').click();
  await getButton(page, 'Send code').click();
  await expect.poll(() => server.mail.listMessagesTo(learner.email)).toHaveLength(1);
  await page
    .getByRole('textbox', { name: '6-digit code' })
    .fill(server.mail.getLatestCode(learner.email));

  await expectRequestsTab(page);
  expect(await listRequests(learner)).toMatchObject([{ startAt: DEFAULT_START }]);
});

test.describe('a lost response', () => {
  test.beforeEach(({ browserErrors }) => browserErrors.allowPattern(/ERR_FAILED/));

  test('is retried with the same idempotency key and ends as one booking', async ({
    openApp,
    learner,
    instructor,
  }) => {
    const page = await openApp(learner, getBookingPath(instructor, prefill));
    const idempotencyKeys = await dropResponses(page, 1);

    await sendRequest(page);

    expect(idempotencyKeys).toEqual([expect.any(String), idempotencyKeys[0]]);
    expect(await listRequests(learner)).toHaveLength(1);
  });

  test('never reads as a taken slot, and can be retried by hand', async ({
    openApp,
    learner,
    instructor,
  }) => {
    const page = await openApp(learner, getBookingPath(instructor, prefill));
    const idempotencyKeys = await dropResponses(page, 3);

    await getButton(page, 'Request lesson').click();
    await expect(page.getByRole('alert')).toContainText('We couldn’t confirm your request');
    await getButton(page, 'Try again').click();

    await expectRequestsTab(page);
    expect(new Set(idempotencyKeys).size).toBe(1);
    expect(await listRequests(learner)).toHaveLength(1);
  });

  test('counts as a success once the booking appears in the list', async ({
    openApp,
    learner,
    instructor,
  }) => {
    const page = await openApp(learner, getBookingPath(instructor, prefill));
    await page.route('**/bookings', async (route) => {
      if (route.request().method() !== 'POST') return route.continue();
      await route.fetch();
      return route.abort();
    });

    await sendRequest(page);

    expect(await listRequests(learner)).toHaveLength(1);
  });
});
