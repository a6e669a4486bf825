import { fireEvent, screen, within } from '@testing-library/react-native';
import { AccessibilityInfo, Dimensions } from 'react-native';

import { bookLesson } from '../contract/support/scenario';
import { renderApp, startBackendWithPair } from './support/test-app';

async function renderDiary({ fontScale }: { fontScale: number }) {
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale } });
  const { learner, instructor } = await startBackendWithPair();
  await bookLesson(learner, instructor);
  renderApp(instructor, '/instructor/diary');
}

test('the grid draws a one-hour lesson at the height of a touch target', async () => {
  await renderDiary({ fontScale: 1 });
  const grid = await screen.findByTestId('week-grid');

  fireEvent(grid, 'layout', { nativeEvent: { layout: { x: 0, y: 0, width: 352, height: 300 } } });

  expect(within(grid).getByRole('button', { name: /^Maya Patel/ })).toHaveStyle({ height: 44 });
});

test('a screen reader gets the week as a list', async () => {
  jest.spyOn(AccessibilityInfo, 'isScreenReaderEnabled').mockResolvedValueOnce(true);

  await renderDiary({ fontScale: 1 });

  expect(await screen.findByRole('heading', { name: /^Today,/ })).toBeOnTheScreen();
});

test('large text gets the week as a list', async () => {
  await renderDiary({ fontScale: 2 });

  expect(await screen.findByRole('heading', { name: /^Today,/ })).toBeOnTheScreen();
});
