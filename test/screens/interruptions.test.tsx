// A notification can open a booking above any sheet.

import { act, screen } from '@testing-library/react-native';
import type { NotificationResponse } from 'expo-notifications';

import { requestLesson } from '../contract/support/scenario';
import { expectHeading, fillField, pressButton } from './support/gestures';
import { notifications, renderApp, startBackendWithPair } from './support/test-app';

async function tapNotification(bookingId: string) {
  const [listener] = notifications.addNotificationResponseReceivedListener.mock.lastCall!;
  const data: Record<string, unknown> = { bookingId };
  const response = { notification: { request: { content: { data } } } } as NotificationResponse;
  await act(async () => listener(response));
  await expectHeading('Lesson');
}

async function interruptDeclineSheet() {
  const { learner, instructor } = await startBackendWithPair();
  const { id } = await requestLesson(learner, instructor);
  renderApp(instructor);
  await pressButton(/^Decline/);
  await fillField('Message (optional)', 'Sorry, Maya');
  await tapNotification(id);
}

test('an open sheet does not cover the booking that a notification opens', async () => {
  await interruptDeclineSheet();

  expect(screen.queryByLabelText('Message (optional)', { includeHiddenElements: true })).toBeNull();
});

test('going back restores the sheet with its text', async () => {
  await interruptDeclineSheet();

  await pressButton('Back');

  expect(await screen.findByLabelText('Message (optional)')).toHaveDisplayValue('Sorry, Maya');
});
