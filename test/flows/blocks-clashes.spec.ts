import type { Locator } from '@playwright/test';
import type { TestUser } from '../../server/test/factories.ts';
import { toIsoTime } from '../../server/test/iso-time.ts';
import { DIARY_PATH, getDiaryDay, TUESDAY } from './support/diary.ts';
import { expect } from './support/fixtures.ts';
import { test as base } from './support/lessons.ts';

const REASON = 'I have the flu, sorry';

/** `sheet` is open after blocking a day that holds Maya's package lesson and Leo's request. */
const test = base.extend<{ sheet: Locator }>({
  sheet: async ({ server, instructor, lessons, openApp }, provide) => {
    const leo = await server.createLearner({ name: 'Leo Marsh' });
    await lessons.createAccepted({
      startAt: toIsoTime(TUESDAY, '10:00'),
      packageHours: 5,
      expectedPricePence: 19_000,
    });
    await lessons.createRequested({ learner: leo, startAt: toIsoTime(TUESDAY, '16:00') });
    const page = await openApp(instructor, DIARY_PATH);
    await getDiaryDay(page, TUESDAY).getByTestId('hour-13').click();
    await page.getByRole('radio', { name: 'All day' }).click();
    await page.getByRole('button', { name: 'Save block' }).click();
    await provide(page.getByRole('dialog', { name: 'Clashes with 2 bookings' }));
  },
});

async function listBookingsByStart(instructor: TestUser) {
  const { items } = await instructor.api.callRoute('listBookings', { query: {} });
  return items.reverse();
}

test('kept bookings are unchanged and flagged in the diary', async ({ sheet, instructor }) => {
  await sheet.getByRole('button', { name: 'Keep bookings' }).click();

  await expect(sheet.page().getByRole('button', { name: 'Clashes with a block' })).toHaveCount(2);
  expect(await listBookingsByStart(instructor)).toMatchObject([
    { status: 'accepted' },
    { status: 'requested' },
  ]);
});

test('kept clashes can be reviewed again from the block', async ({ sheet }) => {
  await sheet.getByRole('button', { name: 'Keep bookings' }).click();

  await sheet.page().getByRole('button', { name: 'Blocked time' }).click();
  await sheet.page().getByRole('button', { name: 'Review clashes' }).click();

  await expect(sheet.getByRole('checkbox')).toHaveText([/Maya Patel/, /Leo Marsh/]);
});

test('Cancel these too requires a reason', async ({ sheet }) => {
  await sheet.getByRole('button', { name: 'Cancel these too' }).click();

  await expect(sheet.getByText('Give a reason')).toBeVisible();
});

test('Cancel these too closes every clash with one reason and restores package hours', async ({
  sheet,
  learner,
  instructor,
}) => {
  await sheet.getByLabel('Reason').fill(REASON);
  await sheet.getByRole('button', { name: 'Cancel these too' }).click();

  await expect(sheet).toBeHidden();
  await expect(getDiaryDay(sheet.page(), TUESDAY).getByRole('button')).toHaveCount(1);
  expect(await listBookingsByStart(instructor)).toMatchObject([
    { status: 'cancelled', cancelReason: REASON },
    { status: 'declined', declineReason: REASON },
  ]);
  expect(await learner.api.callRoute('listPackages', { query: {} })).toMatchObject({
    items: [{ hoursUsed: 0 }],
  });
});

test('an unticked clash is kept', async ({ sheet, instructor }) => {
  await sheet.getByRole('checkbox', { name: 'Maya Patel' }).click();
  await sheet.getByLabel('Reason').fill(REASON);
  await sheet.getByRole('button', { name: 'Cancel these too' }).click();

  await expect(sheet).toBeHidden();
  expect(await listBookingsByStart(instructor)).toMatchObject([
    { status: 'accepted' },
    { status: 'declined' },
  ]);
});
