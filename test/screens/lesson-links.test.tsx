import { Linking, Platform } from 'react-native';

import { requestLesson } from '../contract/support/scenario';
import { expectText, pressButton } from './support/gestures';
import { renderApp, startBackendWithPair } from './support/test-app';

async function renderDashboardWithLesson() {
  const { learner, instructor } = await startBackendWithPair();
  const { id } = await requestLesson(learner, instructor);
  await instructor.api.callRoute('acceptBooking', { params: { id } });
  renderApp(instructor);
}

test('the call button opens the dialler', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
  await renderDashboardWithLesson();

  await pressButton('Call Maya Patel');

  expect(openUrl).toHaveBeenLastCalledWith('tel:+447700900123');
});

test('a device without a dialler shows the number', async () => {
  jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('No handler for the tel scheme'));
  await renderDashboardWithLesson();

  await pressButton('Call Maya Patel');

  await expectText(/Dial 07700 900123/);
});

test('directions open in the maps app of the platform', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
  await renderDashboardWithLesson();

  await pressButton(/^Directions to/);

  const expectedHost = Platform.OS === 'ios' ? 'maps.apple.com' : 'www.google.com';
  expect(openUrl).toHaveBeenLastCalledWith(expect.stringContaining(`https://${expectedHost}/`));
});
