import type { TestLearner } from '../../server/test/factories.ts';
import { expect, expectAccessible, getIsoTime } from './support/fixtures.ts';
import { test, type LessonFactory } from './support/lessons.ts';
import { getButton, getToasts } from './support/locators.ts';
import { getProfilePath, scrollListTo } from './support/search.ts';

/** Creates "Review 1", "Review 2" and so on, oldest first. */
async function createReviews(lessons: LessonFactory, learner: TestLearner, ratings: number[]) {
  for (const [index, stars] of ratings.entries()) {
    const { id } = await lessons.createCompleted({ startAt: getIsoTime(2 * index + 2, '10:00') });
    await learner.api.callRoute('createReview', {
      params: { id },
      body: { stars, text: `Review ${index + 1}` },
    });
  }
}

test('a profile shows the average, the spread and the latest reviews', async ({
  openApp,
  lessons,
  learner,
  instructor,
}) => {
  await createReviews(lessons, learner, [5, 5, 3, 5]);

  const page = await openApp(learner, getProfilePath(instructor));

  const summary = page.getByTestId('rating-summary');
  await expect(summary).toContainText('4.5');
  await expect(
    summary.getByRole('img', { name: '5 stars: 3, 4 stars: 0, 3 stars: 1' }),
  ).toBeVisible();
  await expect(page.getByTestId('review-card')).toHaveText([/Review 4/, /Review 3/, /Review 2/]);
  await expectAccessible(page);
});

test('the full list pages to the oldest review', async ({
  openApp,
  lessons,
  learner,
  instructor,
}) => {
  await createReviews(lessons, learner, Array(12).fill(5));
  const page = await openApp(learner, getProfilePath(instructor));
  const oldestReview = page.getByText('Review 1', { exact: true });

  await getButton(page, 'See all 12 reviews').click();
  await scrollListTo(page, oldestReview);

  await expect(oldestReview).toBeInViewport();
});

for (const role of ['learner', 'instructor'] as const) {
  test(`the ${role} reports a review with a reason`, async ({
    server,
    openApp,
    lessons,
    learner,
    instructor,
  }) => {
    await createReviews(lessons, learner, [1]);
    const page =
      role === 'learner'
        ? await openApp(learner, getProfilePath(instructor))
        : await openApp(instructor, '/instructor/reviews');

    await getButton(page, 'Report the review by Maya').click();
    await getButton(page, 'Send report').click();
    await expect(page.getByText('Say what is wrong with this review')).toBeVisible();
    await expectAccessible(page);
    await page.getByRole('textbox', { name: 'What is wrong with it?' }).fill('It is untrue');
    await getButton(page, 'Send report').click();

    await expect(getToasts(page)).toContainText('Review reported');
    expect(await server.query('SELECT reason FROM review_reports')).toEqual([
      { reason: 'It is untrue' },
    ]);
  });
}
