import { fireEvent, renderAsync, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { DarkThemeScope } from '@/theme/ThemeProvider';

import { googleMapStyles } from './google-map-style';
import { MapView } from './MapView';
import { createPhoneParts } from './phone-parts';

jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { expoConfig: {} },
}));

const pins = ['Ana', 'Ben'].map((name) => ({
  id: name,
  label: '£40',
  accessibleName: name,
  lat: 53.9,
  lng: -1.5,
}));

async function renderMap(onSelect = jest.fn()) {
  await renderAsync(
    <DarkThemeScope>
      <MapView
        pickup={{ lat: 53.8, lng: -1.6 }}
        pins={pins}
        selectedId="Ana"
        onSelect={onSelect}
        bottomInset={120}
      />
    </DarkThemeScope>,
  );
  fireEvent(screen.getByTestId('map'), 'layout', {
    nativeEvent: { layout: { width: 358, height: 520 } },
  });
  await screen.findByLabelText('Ana');
  return screen.UNSAFE_getByProps({ provider: 'google' });
}

test.each([
  [false, null],
  [true, MapView],
])('with hasGoogleMapsKey %s, the map part is %p', (hasKey, expected) => {
  Constants.expoConfig!.extra = { hasGoogleMapsKey: { [Platform.OS]: hasKey } };
  expect(createPhoneParts().MapView).toBe(expected);
});

test('centres between the pickup and the pins', async () => {
  const map = await renderMap();
  expect(map.props.initialCamera.center).toEqual({
    latitude: expect.closeTo(53.85),
    longitude: expect.closeTo(-1.55),
  });
});

test('uses the dark style in the dark theme', async () => {
  const map = await renderMap();
  expect(map.props.customMapStyle).toBe(googleMapStyles.dark);
});

test('gives pins on one position different coordinates', async () => {
  await renderMap();
  expect(screen.getByLabelText('Ben').props.coordinate).not.toEqual(
    screen.getByLabelText('Ana').props.coordinate,
  );
});

test('reports the id of a pressed pin', async () => {
  const onSelect = jest.fn();
  await renderMap(onSelect);
  fireEvent.press(screen.getByLabelText('Ben'));
  expect(onSelect).toHaveBeenCalledWith('Ben');
});
