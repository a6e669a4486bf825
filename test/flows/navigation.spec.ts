import { expect, getIsoTime } from './support/fixtures.ts';
import { getLessonCard, test, UPCOMING_PATH } from './support/lessons.ts';
import { getButton } from './support/locators.ts';

test('booking again from a lesson returns to the existing tabs', async ({
  openApp,
  learner,
  lessons,
}) => {
  await lessons.createAccepted();
  const page = await openApp(learner, UPCOMING_PATH);
  await getLessonCard(page).getByText('Confirmed').click();
  await expect(getButton(page, 'Cancel lesson')).toBeVisible();

  await page.getByRole('button', { name: /^Book again/ }).click();
  await getButton(page, 'Request lesson').click();

  await expect(getLessonCard(page, getIsoTime(10, '10:00'))).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Search', includeHidden: true })).toHaveCount(1);
});
