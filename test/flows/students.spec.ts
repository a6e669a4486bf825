import { formatDateTime, STUDENT_PAGE_SIZE } from '@kerbside/core';
import { expect, getIsoTime } from './support/fixtures.ts';
import { test, type LessonFactory } from './support/lessons.ts';

const nextLessonAt = getIsoTime(12, '10:00');

/** Maya has driven one hour, and her next lesson starts a 5 hour package. Returns her path. */
async function createStudent(lessons: LessonFactory) {
  const { learnerId } = await lessons.createCompleted();
  await lessons.createAccepted({
    startAt: nextLessonAt,
    packageHours: 5,
    expectedPricePence: 19_000,
  });
  return `/instructor/students/${learnerId}`;
}

test('a student’s card shows hours driven, package balance and next lesson', async ({
  instructor,
  lessons,
  openApp,
}) => {
  await createStudent(lessons);

  const page = await openApp(instructor, '/instructor/students');

  const card = page.getByRole('button', { name: 'Maya Patel' });
  await expect(card).toContainText('1 hour driven');
  await expect(card).toContainText('4 hours left in package');
  await expect(card).toContainText(`Next lesson ${formatDateTime(nextLessonAt)}`);
});

test('search ignores case, accents and punctuation', async ({
  server,
  instructor,
  lessons,
  openApp,
}) => {
  await createStudent(lessons);
  const learner = await server.createLearner({ name: 'Zoë O’Neill' });
  await lessons.createAccepted({ learner, startAt: getIsoTime(6, '10:00') });
  const page = await openApp(instructor, '/instructor/students');

  await page.getByLabel('Search students').fill(" zoe o'n");

  await expect(page.getByRole('button', { name: 'Next lesson' })).toHaveText([/Zoë O’Neill/]);
});

test('search finds a student beyond the first page', async ({
  server,
  instructor,
  lessons,
  openApp,
}) => {
  for (let index = 0; index <= STUDENT_PAGE_SIZE; index++) {
    const learner = await server.createLearner({ name: `Student ${index}` });
    await lessons.createAccepted({ learner, startAt: getIsoTime(2 + index, '10:00') });
  }
  const page = await openApp(instructor, '/instructor/students');
  await expect(page.getByRole('button', { name: 'Student 0' })).toBeVisible();

  await page.getByLabel('Search students').fill(`Student ${STUDENT_PAGE_SIZE}`);

  await expect(page.getByRole('button', { name: `Student ${STUDENT_PAGE_SIZE}` })).toBeVisible();
});

test('a student’s screen shows their package and lesson history', async ({
  instructor,
  lessons,
  openApp,
}) => {
  await createStudent(lessons);
  const page = await openApp(instructor, '/instructor/students');

  await page.getByRole('button', { name: 'Maya Patel' }).click();
  await page.getByRole('tab', { name: 'History' }).click();

  await expect(page.getByRole('button', { name: '5 hour package' })).toContainText('4 hours left');
  await expect(page.getByRole('button', { name: 'Confirmed' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Completed' })).toBeVisible();
});

test('a skill is rated from the checklist', async ({ instructor, lessons, openApp }) => {
  const studentPath = await createStudent(lessons);
  const page = await openApp(instructor, studentPath);

  await page.getByRole('button', { name: 'Manoeuvres' }).click();
  await page.getByRole('button', { name: 'Parking, Not started' }).click();
  await page.getByRole('radio', { name: 'Independent' }).click();
  await page.getByRole('button', { name: 'Save progress' }).click();

  await expect(page.getByRole('button', { name: 'Parking, Independent' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Manoeuvres, 1 of 4 unaided' })).toBeVisible();
});

test('a note is added between lessons', async ({ instructor, lessons, openApp }) => {
  const studentPath = await createStudent(lessons);
  const page = await openApp(instructor, studentPath);

  await page.getByRole('button', { name: 'Rate skills' }).click();
  await page.getByRole('textbox', { name: 'Note' }).fill('Book your theory test');
  await page.getByRole('button', { name: 'Save progress' }).click();
  await page.getByRole('tab', { name: 'Lesson notes' }).click();

  await expect(page.getByText('Book your theory test')).toBeVisible();
});

test('offline, a student stays readable and cannot be rated', async ({
  instructor,
  lessons,
  openApp,
}) => {
  const studentPath = await createStudent(lessons);
  const page = await openApp(instructor, studentPath);
  await expect(page.getByRole('button', { name: 'Rate skills' })).toBeEnabled();

  await page.context().setOffline(true);

  await expect(page.getByRole('button', { name: 'Rate skills' })).toBeDisabled();
  await expect(page.getByText('1 lesson · 1 hour driven')).toBeVisible();
});

test('another instructor’s student is not found', async ({ server, lessons, openApp }) => {
  const studentPath = await createStudent(lessons);

  const page = await openApp(await server.createInstructor(), studentPath);

  await expect(page.getByText('Student not found')).toBeVisible();
});
