import { screen } from '@testing-library/react-native';

import { bookLesson, getStartAt } from '../contract/support/scenario';
import { expectText, fillField, pressButton } from './support/gestures';
import { renderApp, startBackendWithPair } from './support/test-app';

const DIARY_PATH = '/instructor/diary';

test('paging to the next week shows its lessons and totals', async () => {
  const { learner, instructor } = await startBackendWithPair();
  await bookLesson(learner, instructor, { startAt: getStartAt(8) });
  renderApp(instructor, DIARY_PATH);

  await pressButton('Next week');

  await expectText('1 lesson · 1 hour · £40');
  expect(screen.getByRole('button', { name: /Maya Patel.*09:00–10:00/ })).toBeOnTheScreen();
});

test('pressing a lesson opens it with the pickup address', async () => {
  const { learner, instructor } = await startBackendWithPair();
  await bookLesson(learner, instructor);
  renderApp(instructor, DIARY_PATH);

  await pressButton(/Maya Patel.*09:00–10:00/);

  await expectText(/12 Ash Road/);
});

test('a saved block appears in the week', async () => {
  const { instructor } = await startBackendWithPair();
  renderApp(instructor, DIARY_PATH);

  await pressButton('Block time');
  await fillField(/^Note/, 'Dentist');
  await pressButton('Save block');

  expect(await screen.findByRole('button', { name: /^Blocked time, Dentist/ })).toBeOnTheScreen();
});
