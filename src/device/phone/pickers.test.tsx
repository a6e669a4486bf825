import NativePicker from '@react-native-community/datetimepicker';
import { fireEvent, renderAsync, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { DatePicker } from './DatePicker';
import { TimePicker } from './TimePicker';

jest.mock('expo-router', () => ({ useIsFocused: () => true }));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

const { mockAndroidDialogDateChange } = jest.requireActual(
  '@react-native-community/datetimepicker/jest',
);

async function chooseOnAndroid(picker: ReactElement, date: Date) {
  mockAndroidDialogDateChange(date);
  await renderAsync(picker);
}

async function chooseOnIos(picker: ReactElement, date: Date) {
  await renderAsync(picker);
  const doneButton = await screen.findByRole('button', { name: 'Done' });
  fireEvent(screen.UNSAFE_getByType(NativePicker), 'valueChange', {}, date);
  fireEvent.press(doneButton);
}

const chooseValue = Platform.OS === 'android' ? chooseOnAndroid : chooseOnIos;

jest.useFakeTimers();

test.each([0, 23])(
  'the date picker reports the local date of a choice at hour %i',
  async (hour) => {
    const onConfirm = jest.fn();
    await chooseValue(
      <DatePicker
        title="Badge expiry"
        value="2027-01-08"
        onConfirm={onConfirm}
        onDismiss={jest.fn()}
      />,
      new Date(2028, 6, 1, hour, 30),
    );
    expect(onConfirm.mock.calls).toEqual([['2028-07-01']]);
  },
);

test('the time picker reports the local time as HH:mm', async () => {
  const onConfirm = jest.fn();
  await chooseValue(
    <TimePicker
      title="From"
      value="17:00"
      minuteInterval={30}
      onConfirm={onConfirm}
      onDismiss={jest.fn()}
    />,
    new Date(2025, 0, 15, 9, 30),
  );
  expect(onConfirm.mock.calls).toEqual([['09:30']]);
});
