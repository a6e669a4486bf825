import { fireEventAsync, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import * as Location from 'expo-location';
import { Platform } from 'react-native';

import { expectText, pressButton, pressControl } from './support/gestures';
import { renderApp, startBackend, startBackendWithPair } from './support/test-app';

jest.mock('expo-location');
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { expoConfig: {} },
}));

const YORK_POSTCODE = 'YO1 7HH';

function setHasMapsKey(hasKey: boolean) {
  Object.assign(Constants.expoConfig!, { extra: { hasGoogleMapsKey: { [Platform.OS]: hasKey } } });
}

function findInstructorCard(name: string) {
  return screen.findByRole('button', { name: new RegExp(`^${name}, ADI`) });
}

beforeEach(() => setHasMapsKey(false));

test('a row shows the price and the next free time', async () => {
  const { learner } = await startBackendWithPair();

  renderApp(learner);

  const card = await findInstructorCard('Sam Okafor');
  expect(card).toHaveTextContent(/£40/);
  expect(card).toHaveTextContent(/Next free tomorrow 09:00/);
});

test('a filter that matches nobody says so', async () => {
  const { learner } = await startBackendWithPair();
  renderApp(learner);

  await pressControl('checkbox', 'Auto');

  await expectText('No instructors match your filters');
});

test('widening an empty search finds an instructor outside their usual area', async () => {
  const { createLearner, createInstructor } = startBackend();
  await createInstructor({ basePostcode: 'LS10 2AA', radiusKm: 1 });
  renderApp(await createLearner());
  await expectText('No instructors cover this area yet');

  await pressButton(/^Widen search/);

  expect(await findInstructorCard('Sam Okafor')).toHaveTextContent(/Outside usual area/);
});

test("near me searches from the phone's position", async () => {
  const { createLearner, createInstructor } = startBackend();
  await createInstructor({ basePostcode: YORK_POSTCODE });
  (Location.requestForegroundPermissionsAsync as jest.Mock).mockResolvedValue({ granted: true });
  (Location.getLastKnownPositionAsync as jest.Mock).mockResolvedValue({
    coords: { latitude: 53.96, longitude: -1.08 },
  });
  renderApp(await createLearner());

  await pressButton(/Home/);
  await fireEventAsync.press(await screen.findByText('Near me'));

  expect(await findInstructorCard('Sam Okafor')).toBeOnTheScreen();
});

test('without a Google Maps key the list works and no map is offered', async () => {
  const { learner } = await startBackendWithPair();

  renderApp(learner);

  await findInstructorCard('Sam Okafor');
  expect(screen.queryByRole('button', { name: 'Map' })).toBeNull();
});

test("with a Google Maps key, pressing a pin shows that instructor's card", async () => {
  const { learner, createInstructor } = await startBackendWithPair();
  await createInstructor({ name: 'Jo Hale', basePostcode: 'LS1 4DY', pricePerHourPence: 3500 });
  setHasMapsKey(true);
  renderApp(learner);
  await pressButton('Map');
  await fireEventAsync(await screen.findByTestId('map'), 'layout', {
    nativeEvent: { layout: { width: 358, height: 520 } },
  });

  await fireEventAsync.press(await screen.findByLabelText(/^£35 an hour, Jo Hale/));

  expect(await findInstructorCard('Jo Hale')).toBeOnTheScreen();
});
