import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { act, screen } from '@testing-library/react-native';

import { getStartAt, requestLesson, type Account } from '../contract/support/scenario';
import { expectText, pressButton, pressControl } from './support/gestures';
import { renderApp, startBackendWithPair } from './support/test-app';

function getBookingPath(instructor: Account) {
  return `/learner/book/${instructor.id}?startAt=${getStartAt(3)}`;
}

async function reportConnectivity(isConnected: boolean) {
  const [listener] = jest.mocked(NetInfo.addEventListener).mock.lastCall!;
  await act(async () => listener({ isConnected } as NetInfoState));
}

test('a learner goes from search to a request for 90 minutes at £60.00', async () => {
  const { learner } = await startBackendWithPair();
  renderApp(learner);

  await pressButton(/^Sam Okafor, ADI/);
  await pressButton('Book a lesson');
  await pressControl('radio', '1½ hours');
  await pressControl('radio', /Thursday 10 January/);
  await pressControl('radio', '09:00');
  expect(screen.getByTestId('booking-summary')).toHaveTextContent(/£60\.00/);
  await pressButton('Request lesson');

  await expectText(/Waiting for Sam/);
  expect((await learner.api.callRoute('listBookings')).items).toMatchObject([
    { status: 'requested', startAt: getStartAt(3), durationMin: 90, pricePence: 6000 },
  ]);
});

test('a slot that someone else has just taken is refused inline', async () => {
  const { learner, instructor, createLearner } = await startBackendWithPair();
  const otherLearner = await createLearner('Tom Reed');
  renderApp(learner, getBookingPath(instructor));
  await screen.findByRole('radio', { name: '09:00', checked: true });
  await requestLesson(otherLearner, instructor);

  await pressButton('Request lesson');

  await expectText(/no longer free/);
});

test('requesting is disabled while the phone is offline', async () => {
  const { learner, instructor } = await startBackendWithPair();
  renderApp(learner, getBookingPath(instructor));
  await screen.findByRole('button', { name: 'Request lesson', disabled: false });

  await reportConnectivity(false);
  await expectText(/You’re offline/);
  expect(screen.getByRole('button', { name: 'Request lesson' })).toBeDisabled();

  await reportConnectivity(true);
  expect(
    await screen.findByRole('button', { name: 'Request lesson', disabled: false }),
  ).toBeOnTheScreen();
});
