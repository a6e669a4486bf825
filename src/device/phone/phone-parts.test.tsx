import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { fireEvent, render, screen } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';
import { Appearance } from 'react-native';

import { createPhoneParts } from './phone-parts';

jest.mock('expo-secure-store');

const device = createPhoneParts();

test('saves, reads and deletes the token under one secure store key', async () => {
  await device.tokenStore.saveToken('token-1');
  await device.tokenStore.getToken();
  await device.tokenStore.deleteToken();
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith(
    'kerbside.token',
    'token-1',
    expect.anything(),
  );
  expect(SecureStore.getItemAsync).toHaveBeenCalledWith('kerbside.token');
  expect(SecureStore.deleteItemAsync).toHaveBeenCalledWith('kerbside.token');
});

test('ignores a token that the keychain kept from an earlier installation', async () => {
  await device.tokenStore.saveToken('token-1');
  jest.mocked(SecureStore.getItemAsync).mockResolvedValue('token-1');
  await AsyncStorage.clear();
  expect(await device.tokenStore.getToken()).toBeNull();
});

test.each([
  ['dark', 'dark'],
  ['system', 'unspecified'],
] as const)('the %s appearance sets the native scheme to %s', (appearance, expected) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  device.setNativeAppearance?.(appearance);
  expect(setColorScheme).toHaveBeenLastCalledWith(expected);
});

test('disables the third-party reachability request of NetInfo', () => {
  const configuration = jest.mocked(NetInfo.configure).mock.lastCall?.[0];
  expect(configuration?.reachabilityShouldRun?.()).toBe(false);
});

test.each([
  [true, true],
  [null, true],
  [false, false],
])('reports isConnected %s as %s', (isConnected, expected) => {
  const listener = jest.fn();
  device.subscribeToConnectivity(listener);
  jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0]({ isConnected } as NetInfoState);
  expect(listener).toHaveBeenCalledWith(expected);
});

test('the slider reports the value of a native change event', () => {
  const onChange = jest.fn();
  render(
    <device.Slider
      label="Radius"
      value={5}
      valueText="5 km"
      min={1}
      max={40}
      step={1}
      onChange={onChange}
    />,
  );
  fireEvent(screen.getByLabelText('Radius'), 'change', { nativeEvent: { value: 12 } });
  expect(onChange).toHaveBeenCalledWith(12);
});
