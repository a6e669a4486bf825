import type { Booking } from '@kerbside/core';
import type { Page } from '@playwright/test';
import { expect, getIsoTime } from './support/fixtures.ts';
import { LessonFactory, test } from './support/lessons.ts';

const NOTE = 'Bay parking is nearly there';

function getRatePath(lesson: Booking) {
  return `/instructor/rate/${lesson.id}`;
}

function tapLevel(page: Page, skillName: string, levelName: string) {
  return page
    .getByRole('radiogroup', { name: skillName })
    .getByRole('radio', { name: levelName })
    .click();
}

test('ratings and a note reach the learner’s open Progress screen', async ({
  learner,
  instructor,
  lessons,
  openApp,
}) => {
  const lesson = await lessons.createCompleted();
  const learnerPage = await openApp(learner, '/learner/progress');
  await expect(learnerPage.getByText('0/27')).toBeVisible();
  const page = await openApp(instructor, getRatePath(lesson));

  await tapLevel(page, 'Cockpit checks', 'Independent');
  await page.getByRole('button', { name: 'Other skills' }).click();
  await page.getByRole('checkbox', { name: 'Parking' }).click();
  await page.getByRole('button', { name: 'Done' }).click();
  await tapLevel(page, 'Parking', 'Prompted');
  await page.getByLabel('Note').fill(NOTE);
  await page.getByRole('button', { name: 'Save progress' }).click();

  await expect(page).toHaveURL('/instructor/dashboard');
  await expect(learnerPage.getByText('1/27')).toBeVisible();
  await learnerPage.getByRole('tab', { name: 'Lesson notes' }).click();
  await expect(learnerPage.getByText(NOTE)).toBeVisible();
  await expect(learnerPage.getByText(/^Parking\s*Prompted$/)).toBeVisible();
});

test('a second tap clears a level', async ({ instructor, lessons, openApp }) => {
  const lesson = await lessons.createCompleted();
  const page = await openApp(instructor, getRatePath(lesson));

  await tapLevel(page, 'Security', 'Helped');
  await tapLevel(page, 'Security', 'Helped');

  await expect(page.getByRole('radio', { checked: true })).toHaveCount(0);
  await expect(page.getByRole('button', { name: 'Save progress' })).toBeDisabled();
});

test('rating is skipped in one tap', async ({ instructor, lessons, openApp }) => {
  const lesson = await lessons.createCompleted();
  const page = await openApp(instructor, getRatePath(lesson));

  await page.getByRole('button', { name: 'Skip' }).click();

  await expect(page).toHaveURL('/instructor/dashboard');
});

test('an unsaved note is discarded only after confirmation', async ({
  instructor,
  lessons,
  openApp,
}) => {
  const lesson = await lessons.createCompleted();
  const page = await openApp(instructor, getRatePath(lesson));
  await page.getByLabel('Note').fill(NOTE);

  await page.getByRole('button', { name: 'Skip' }).click();
  await page.getByRole('button', { name: 'Keep editing' }).click();
  await expect(page.getByLabel('Note')).toHaveValue(NOTE);

  await page.getByRole('button', { name: 'Skip' }).click();
  await page.getByRole('button', { name: 'Discard' }).click();
  await expect(page).toHaveURL('/instructor/dashboard');
});

test('a failed save keeps the note', async ({ instructor, lessons, openApp }) => {
  const lesson = await lessons.createCompleted();
  const page = await openApp(instructor, getRatePath(lesson));
  await page.route('**/students/*/progress', (route) => route.abort('internetdisconnected'));

  await page.getByLabel('Note').fill(NOTE);
  await page.getByRole('button', { name: 'Save progress' }).click();

  await expect(page.getByText('Can’t reach Kerbside')).toBeVisible();
  await expect(page.getByLabel('Note')).toHaveValue(NOTE);
});

test('the latest rating stands and earlier ones stay in the skill’s history', async ({
  learner,
  instructor,
  lessons,
  openApp,
}) => {
  await lessons.createCompleted();
  for (const level of [4, 2] as const) {
    await instructor.api.callRoute('recordProgress', {
      params: { id: learner.id },
      body: { ratings: [{ skill: 'parking', level }] },
    });
  }
  const page = await openApp(learner, '/learner/progress');

  await page.getByRole('button', { name: 'Parking, Helped' }).click();

  await expect(page.getByRole('group', { name: 'Ratings so far' })).toHaveText(
    /Helped.*Independent/,
  );
});

test('the history covers every instructor', async ({ server, learner, lessons, openApp }) => {
  await lessons.createCompleted();
  const instructor = await server.createInstructor({ name: 'Tom Walsh' });
  await new LessonFactory(server, learner, instructor).createCompleted({
    startAt: getIsoTime(8, '10:00'),
    durationMin: 90,
    expectedPricePence: 6000,
  });
  const page = await openApp(learner, '/learner/progress');

  await page.getByRole('tab', { name: 'History' }).click();

  await expect(page.getByText('2 lessons · 2½ hours driven')).toBeVisible();
  await expect(page.getByRole('group', { name: 'Sam Okafor' })).toContainText('1 hour driven');
  await expect(page.getByRole('group', { name: 'Tom Walsh' })).toContainText('1½ hours driven');
});
