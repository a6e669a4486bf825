import { addDays, formatDate, listDates, toLondonDate } from '@kerbside/core';
import type { Page } from '@playwright/test';
import type { TestUser } from '../../server/test/factories.ts';
import { toIsoTime } from '../../server/test/iso-time.ts';
import { DIARY_PATH, getDiaryDay, MONDAY, TUESDAY } from './support/diary.ts';
import { expect } from './support/fixtures.ts';
import { test } from './support/lessons.ts';
import { pickDate, pickTime } from './support/pickers.ts';

function createTuesdayBlock(instructor: TestUser, repeatsWeekly = false) {
  const body = {
    startAt: toIsoTime(TUESDAY, '14:00'),
    endAt: toIsoTime(TUESDAY, '15:00'),
    repeatsWeekly,
  };
  return instructor.api.callRoute('createBlock', { body });
}

async function expectBlockCount(page: Page, date: string, expectedCount: number) {
  await expect(getDiaryDay(page, date)).toBeVisible();
  await expect(getDiaryDay(page, date).getByRole('button', { name: 'Blocked time' })).toHaveCount(
    expectedCount,
  );
}

test('tapping a gap blocks half an hour there', async ({ instructor, openApp }) => {
  const page = await openApp(instructor, DIARY_PATH);

  await getDiaryDay(page, TUESDAY).getByTestId('hour-14').click();
  await pickTime(page.getByRole('button', { name: 'End time' }), '14:30');
  await page.getByLabel('Note').fill('Dentist');
  await page.getByRole('button', { name: 'Save block' }).click();

  await expect(getDiaryDay(page, TUESDAY).getByRole('button')).toHaveAccessibleName(
    `Blocked time, Dentist, ${formatDate(TUESDAY)}, 14:00–14:30`,
  );
});

test('a fortnight’s holiday removes the slots of exactly those days', async ({
  learner,
  instructor,
  openApp,
}) => {
  const page = await openApp(instructor, DIARY_PATH);

  await page.getByRole('button', { name: 'Block time' }).click();
  await page.getByRole('radio', { name: 'All day' }).click();
  await pickDate(page.getByRole('button', { name: 'Last day' }), addDays(MONDAY, 13));
  await page.getByRole('button', { name: 'Save block' }).click();
  await expectBlockCount(page, TUESDAY, 1);

  const { starts } = await learner.api.callRoute('listSlots', {
    params: { id: instructor.id },
    query: { durationMin: 60, days: 56 },
  });
  const freeDates = new Set(starts.map(toLondonDate));
  const surroundingDates = listDates(addDays(MONDAY, -1), 16);
  expect(surroundingDates.filter((date) => !freeDates.has(date))).toEqual(listDates(MONDAY, 14));
});

test('an end before the start is refused and the note is kept', async ({ instructor, openApp }) => {
  const page = await openApp(instructor, DIARY_PATH);
  await getDiaryDay(page, TUESDAY).getByTestId('hour-14').click();
  await page.getByLabel('Note').fill('Dentist');

  await pickTime(page.getByRole('button', { name: 'End time' }), '13:00');
  await page.getByRole('button', { name: 'Save block' }).click();

  await expect(page.getByText('End after the start time')).toBeVisible();
  await expect(page.getByLabel('Note')).toHaveValue('Dentist');
});

test('editing the start of a block keeps its length', async ({ instructor, openApp }) => {
  await createTuesdayBlock(instructor);
  const page = await openApp(instructor, DIARY_PATH);

  await getDiaryDay(page, TUESDAY).getByRole('button').click();
  await page.getByRole('button', { name: 'Edit block' }).click();
  await pickTime(page.getByRole('button', { name: 'Start time' }), '16:30');
  await page.getByRole('button', { name: 'Save block' }).click();

  await expect(getDiaryDay(page, TUESDAY).getByRole('button')).toHaveAccessibleName(/16:30–17:30/);
});

test('a block saved in another week brings that week into view', async ({
  instructor,
  openApp,
}) => {
  const page = await openApp(instructor, DIARY_PATH);
  const date = addDays(MONDAY, 23);

  await page.getByRole('button', { name: 'Block time' }).click();
  await pickDate(page.getByRole('button', { name: 'Start date' }), date);
  await page.getByRole('button', { name: 'Save block' }).click();

  await expectBlockCount(page, date, 1);
});

test('a block is removed after confirmation', async ({ instructor, openApp }) => {
  await createTuesdayBlock(instructor);
  const page = await openApp(instructor, DIARY_PATH);

  await getDiaryDay(page, TUESDAY).getByRole('button').click();
  await page.getByRole('button', { name: 'Remove' }).click();
  await page.getByRole('button', { name: 'Remove block' }).click();

  await expectBlockCount(page, TUESDAY, 0);
});

test('a weekly block repeats until its end date', async ({ instructor, openApp }) => {
  const page = await openApp(instructor, DIARY_PATH);

  await getDiaryDay(page, TUESDAY).getByTestId('hour-14').click();
  await page.getByRole('checkbox', { name: 'Repeat every week' }).click();
  await pickDate(page.getByRole('button', { name: 'Repeat until' }), addDays(TUESDAY, 7));
  await page.getByRole('button', { name: 'Save block' }).click();

  await page.getByRole('button', { name: 'Next week' }).click();
  await expectBlockCount(page, addDays(TUESDAY, 7), 1);
  await page.getByRole('button', { name: 'Next week' }).click();
  await expectBlockCount(page, addDays(TUESDAY, 14), 0);
});

test('Skip this week frees one week only', async ({ instructor, openApp }) => {
  await createTuesdayBlock(instructor, true);
  const page = await openApp(instructor, DIARY_PATH);

  await getDiaryDay(page, TUESDAY).getByRole('button').click();
  await page.getByRole('button', { name: 'Skip this week' }).click();

  await expectBlockCount(page, TUESDAY, 0);
  await page.getByRole('button', { name: 'Next week' }).click();
  await expectBlockCount(page, addDays(TUESDAY, 7), 1);
});

test('Block again restores a skipped week', async ({ instructor, openApp }) => {
  const { id } = await createTuesdayBlock(instructor, true);
  const date = addDays(TUESDAY, 7);
  await instructor.api.callRoute('skipBlockOccurrence', { params: { id }, body: { date } });
  const page = await openApp(instructor, DIARY_PATH);

  await getDiaryDay(page, TUESDAY).getByRole('button').click();
  await page.getByRole('button', { name: /^Block again/ }).click();

  await expect(page.getByText('Block saved')).toBeVisible();
  await page.getByRole('button', { name: 'Next week' }).click();
  await expectBlockCount(page, date, 1);
});
