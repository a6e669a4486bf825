import { DAY_MS, MINUTE_MS } from '@kerbside/core';
import { act, screen } from '@testing-library/react-native';

import { requestLesson } from '../contract/support/scenario';
import { expectText, fillField, pressButton, pressControl } from './support/gestures';
import {
  notifications,
  renderApp,
  setNotificationPermission,
  startBackendWithPair,
} from './support/test-app';

/** Opens the dashboard on one request, and returns the function that reads that booking. */
async function renderWithRequest() {
  const { learner, instructor } = await startBackendWithPair();
  const { id } = await requestLesson(learner, instructor);
  renderApp(instructor);
  return () => learner.api.callRoute('getBooking', { params: { id } });
}

async function declineWithOtherReason(text: string) {
  await pressButton(/^Decline/);
  await pressControl('radio', 'Other');
  await fillField('Your reason', text);
  await pressButton('Decline request');
}

test('a new request raises a card, a banner and a local notification', async () => {
  const { learner, instructor } = await startBackendWithPair();
  renderApp(instructor);
  await expectText('No requests waiting');

  const { id } = await requestLesson(learner, instructor, {
    durationMin: 90,
    expectedPricePence: 6000,
  });

  await expectText('New request from Maya Patel');
  expect(await screen.findByLabelText(/^Request from Maya/)).toHaveTextContent(/£60\.00/);
  await expectText(/(23h 59m|24h 0m) left/);
  expect(notifications.scheduleNotificationAsync.mock.calls).toMatchObject([
    [{ content: { data: { bookingId: id } } }],
  ]);
});

test('with notifications denied, a warning shows and the request stays visible', async () => {
  setNotificationPermission('denied');

  await renderWithRequest();

  await expectText('Notifications are off');
  expect(await screen.findByLabelText(/^Request from Maya/)).toBeOnTheScreen();
});

test('a request that expires while offline leaves the tab count', async () => {
  await renderWithRequest();
  await screen.findByRole('tab', { name: 'Dashboard, 1 waiting' });
  globalThis.fetch = () => Promise.reject(new TypeError('Network request failed'));

  jest.setSystemTime(Date.now() + DAY_MS);
  await act(() => jest.advanceTimersByTimeAsync(MINUTE_MS));

  await expectText('No requests waiting');
  expect(screen.queryByRole('tab', { name: /waiting/ })).toBeNull();
});

test('accepting confirms the lesson and clears the card', async () => {
  const getBooking = await renderWithRequest();

  await pressButton(/^Accept/);

  await expectText('No requests waiting');
  expect(await getBooking()).toMatchObject({ status: 'accepted' });
});

test('declining with Other and five characters is blocked', async () => {
  const getBooking = await renderWithRequest();

  await declineWithOtherReason('Sorry');

  await expectText('Write at least 10 characters');
  expect(await getBooking()).toMatchObject({ status: 'requested' });
});

test('declining sends the reason to the learner', async () => {
  const getBooking = await renderWithRequest();

  await declineWithOtherReason('My car is in for repair');

  await expectText('No requests waiting');
  expect(await getBooking()).toMatchObject({
    status: 'declined',
    declineReason: 'My car is in for repair',
  });
});

test('suggesting a time offers it to the learner', async () => {
  const getBooking = await renderWithRequest();

  await pressButton(/^Suggest time/);
  await pressControl('radio', /10 Jan.*09:30/);
  await pressButton(/^Suggest .*09:30/);

  await expectText(/Waiting for Maya/);
  expect(await getBooking()).toMatchObject({ suggestedStartAt: '2030-01-10T09:30:00.000Z' });
});
