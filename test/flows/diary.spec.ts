import { addDays, formatDateRange, toLondonDate, WEEKDAYS } from '@kerbside/core';
import { toIsoTime } from '../../server/test/iso-time.ts';
import { DIARY_PATH, getDiaryDay, MONDAY, TUESDAY } from './support/diary.ts';
import { expect, START_INSTANT } from './support/fixtures.ts';
import { test } from './support/lessons.ts';
import { pickDate } from './support/pickers.ts';

const TODAY = toLondonDate(START_INSTANT);
const startAt = toIsoTime(TUESDAY, '10:00');

test('the week shows lessons, requests and move targets, and totals only the lessons', async ({
  learner,
  instructor,
  lessons,
  openApp,
}) => {
  const { id } = await lessons.createAccepted({
    startAt,
    durationMin: 90,
    expectedPricePence: 6000,
  });
  await learner.api.callRoute('requestMove', {
    params: { id },
    body: { startAt: toIsoTime(TUESDAY, '10:30') },
  });
  await lessons.createRequested({ startAt: toIsoTime(TUESDAY, '16:00') });

  const page = await openApp(instructor, DIARY_PATH);

  await expect(getDiaryDay(page, TUESDAY)).toMatchAriaSnapshot(`
    - button /Maya Patel.*10:00–11:30, Confirmed/
    - button /Maya Patel.*10:30–12:00, May move here/
    - button /Maya Patel.*16:00–17:00, Needs your answer/
  `);
  await expect(page.getByText('1 lesson · 1½ hours · £60')).toBeVisible();
});

test('a lesson across midnight is drawn at its hours on both days of a small phone', async ({
  instructor,
  lessons,
  openApp,
}) => {
  const rules = WEEKDAYS.map(({ weekday }) => ({ weekday, start: '00:00', end: '24:00' }));
  await instructor.api.callRoute('setAvailability', { body: { rules } });
  await lessons.createAccepted({
    startAt: toIsoTime(MONDAY, '23:00'),
    durationMin: 120,
    expectedPricePence: 8000,
  });

  const page = await openApp(instructor, DIARY_PATH, { viewport: { width: 320, height: 568 } });

  for (const [date, hour] of [
    [MONDAY, 23],
    [TUESDAY, 0],
  ] as const) {
    const lessonBox = await getDiaryDay(page, date).getByRole('button').boundingBox();
    const hourBox = await getDiaryDay(page, date).getByTestId(`hour-${hour}`).boundingBox();
    expect(Math.abs(lessonBox!.y - hourBox!.y)).toBeLessThan(2);
    expect(Math.abs(lessonBox!.height - hourBox!.height)).toBeLessThan(2);
  }
});

test('a lesson below the visible hours is flagged, and a tap reveals it', async ({
  instructor,
  lessons,
  openApp,
}) => {
  await lessons.createAccepted({ startAt: toIsoTime(TUESDAY, '19:00') });
  const page = await openApp(instructor, DIARY_PATH, { viewport: { width: 320, height: 568 } });

  await page.getByRole('button', { name: '1 later on Tuesday' }).click();

  await expect(getDiaryDay(page, TUESDAY).getByRole('button')).toBeInViewport();
});

test('tapping a lesson opens it', async ({ instructor, lessons, openApp }) => {
  const lesson = await lessons.createAccepted({ startAt });
  const page = await openApp(instructor, DIARY_PATH);

  await getDiaryDay(page, TUESDAY).getByRole('button').click();

  await expect(page).toHaveURL(`/bookings/${lesson.id}`);
});

test('a new request appears without a reload', async ({ instructor, lessons, openApp }) => {
  const page = await openApp(instructor, DIARY_PATH);
  await expect(page.getByText('No lessons booked')).toBeVisible();

  await lessons.createRequested({ startAt });

  await expect(
    getDiaryDay(page, TUESDAY).getByRole('button', { name: 'Needs your answer' }),
  ).toBeVisible();
});

test('Today returns to the current week and its line for now', async ({ instructor, openApp }) => {
  const page = await openApp(instructor, DIARY_PATH);

  await page.getByRole('button', { name: 'Today' }).click();

  await expect(getDiaryDay(page, TODAY).getByTestId('now-line')).toBeVisible();
});

test('the week title jumps to a chosen date', async ({ instructor, openApp }) => {
  const page = await openApp(instructor, DIARY_PATH);
  const date = addDays(MONDAY, 45);

  await pickDate(
    page.getByRole('button', { name: formatDateRange(MONDAY, addDays(MONDAY, 6)) }),
    date,
  );

  await expect(getDiaryDay(page, date)).toBeVisible();
});

test('a swipe to the left shows the next week', async ({ instructor, openApp }) => {
  const page = await openApp(instructor, DIARY_PATH);

  await getDiaryDay(page, addDays(MONDAY, 5)).dragTo(getDiaryDay(page, MONDAY), { steps: 10 });

  await expect(getDiaryDay(page, addDays(MONDAY, 7))).toBeVisible();
});

test('an invalid date in the link shows the current week', async ({ instructor, openApp }) => {
  const page = await openApp(instructor, '/instructor/diary?date=2030-02-31');

  await expect(getDiaryDay(page, TODAY)).toBeVisible();
});

test('the list view gives each lesson in full', async ({ instructor, lessons, openApp }) => {
  await lessons.createAccepted({ startAt });
  const page = await openApp(instructor, DIARY_PATH);

  await page.getByRole('button', { name: 'Show as list' }).click();

  await expect(getDiaryDay(page, TUESDAY).getByRole('button')).toHaveText(
    /10:00.*11:00.*Maya Patel.*LS6 · £40/,
  );
  await expect(getDiaryDay(page, MONDAY)).toContainText('Nothing booked');
});

test('offline, the adjacent week is readable and time cannot be blocked', async ({
  instructor,
  lessons,
  openApp,
}) => {
  await lessons.createAccepted({ startAt });
  const page = await openApp(instructor, '/instructor/diary');
  await expect(getDiaryDay(page, TODAY)).toBeVisible();
  const prefetch = page.waitForResponse(
    (response) => response.url().endsWith(MONDAY) && response.request().method() === 'GET',
  );
  await page.getByRole('button', { name: 'Next week' }).click();
  await (await prefetch).finished();

  await page.context().setOffline(true);
  await page.getByRole('button', { name: 'Next week' }).click();

  await expect(
    getDiaryDay(page, TUESDAY).getByRole('button', { name: 'Maya Patel' }),
  ).toBeVisible();
  await expect(page.getByRole('button', { name: 'Block time' })).toBeDisabled();
});
