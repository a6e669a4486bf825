import { expect, expectAccessible } from './support/fixtures.ts';
import { getLessonCard, PAST_PATH, test, UPCOMING_PATH } from './support/lessons.ts';
import { getButton } from './support/locators.ts';

test('acceptance check 9: one review per lesson', async ({
  openApp,
  learner,
  instructor,
  lessons,
}) => {
  const { id } = await lessons.createCompleted();
  const page = await openApp(learner, PAST_PATH);

  await getButton(page, 'Leave a review').click();
  await page.getByRole('radio', { name: '4 stars' }).click();
  await page.getByRole('textbox').fill('Calm and clear.');
  await expectAccessible(page);
  await getButton(page, 'Post review').click();

  await expect(getLessonCard(page).getByLabel('4 out of 5 stars')).toBeVisible();
  await expect(getButton(page, 'Leave a review')).toBeHidden();
  await page.goto(`/bookings/${id}`);
  await expect(page.getByLabel('4 out of 5 stars')).toBeVisible();
  await expect(getButton(page, 'Leave a review')).toBeHidden();
  const reviews = await learner.api.callRoute('listReviews', {
    params: { id: instructor.id },
    query: {},
  });
  expect(reviews.items).toMatchObject([{ stars: 4, text: 'Calm and clear.' }]);
});

test('a review is prompted as soon as the lesson is completed', async ({
  openApp,
  learner,
  instructor,
  lessons,
}) => {
  const { id } = await lessons.createEnded();
  const page = await openApp(learner, UPCOMING_PATH);
  await expect(page.getByText('No lessons coming up')).toBeVisible();
  await expect(getButton(page, 'Leave a review')).toBeHidden();

  await instructor.api.callRoute('completeBooking', { params: { id } });

  await expect(getButton(page, 'Leave a review')).toBeVisible();
});

test('a review needs stars but no text', async ({ openApp, learner, lessons }) => {
  const { id } = await lessons.createCompleted();
  const page = await openApp(learner, `/bookings/${id}`);

  await getButton(page, 'Leave a review').click();
  await getButton(page, 'Post review').click();
  await expect(page.getByText('Choose 1 to 5 stars')).toBeVisible();

  await page.getByRole('radio', { name: '5 stars' }).click();
  await getButton(page, 'Post review').click();
  await expect(page.getByLabel('5 out of 5 stars')).toBeVisible();
});
