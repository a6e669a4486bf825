import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEventAsync, screen } from '@testing-library/react-native';
import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';

import {
  expectHeading,
  expectText,
  fillField,
  pressButton,
  pressControl,
} from './support/gestures';
import { renderApp, startBackend } from './support/test-app';

jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => ({
  ...jest.requireActual('expo-image-manipulator'),
  ImageManipulator: {
    manipulate: () => ({
      renderAsync: async () => ({ saveAsync: async () => ({ uri: 'file:///badge.jpg' }) }),
    }),
  },
}));

/** Answers the system date picker: a dialog on Android, a view inside a sheet on iOS. */
async function pickDate(fieldName: RegExp, date: Date) {
  const openDialog = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation();
  await pressButton(fieldName);
  if (Platform.OS === 'android') {
    await act(async () => openDialog.mock.lastCall![0].onValueChange!({} as never, date));
  } else {
    await screen.findByRole('button', { name: 'Done' });
    await fireEventAsync(screen.UNSAFE_getByType(NativePicker), 'valueChange', {}, date);
    await pressButton('Done');
  }
}

async function continueTo(title: string) {
  await pressButton('Continue');
  await expectHeading(title);
}

test('the four steps submit a profile for review', async () => {
  const instructor = await startBackend().signUp('instructor', 'Nia Shah');
  jest.mocked(ImagePicker.launchImageLibraryAsync).mockResolvedValue({
    canceled: false,
    assets: [{ uri: 'file:///badge.heic', width: 800, height: 600 }],
  });
  renderApp(instructor, '/instructor/setup/profile');

  await fillField('Full name', 'Nia Shah');
  await pressControl('radio', /^ADI/);
  await pressControl('radio', 'Manual');
  await continueTo('Your badge');

  await fillField('Badge number', '482 913');
  await pickDate(/^Badge expiry/, new Date(2032, 4, 31));
  await pressButton('Photo library');
  await continueTo('Your area');

  await fillField('Base postcode', 'ls29jt');
  await fireEventAsync(screen.getByLabelText('How far you travel'), 'change', {
    nativeEvent: { value: 12 },
  });
  await continueTo('Hours and prices');

  await pressControl('checkbox', 'Weekdays');
  await fillField('Price for an hour', '£40');
  await continueTo('Preview');
  await pressButton('Submit for review');

  await expectHeading('Submitted for review');
  expect(await instructor.api.callRoute('getInstructorProfile')).toMatchObject({
    verifyStatus: 'pending_review',
    name: 'Nia Shah',
    badgeNumber: '482913',
    badgeExpiry: '2032-05-31',
    basePostcode: 'LS2 9JT',
    radiusKm: 12,
    pricePerHourPence: 4000,
  });
});

test('an approval reaches the open dashboard', async () => {
  const { server, createApplicant } = startBackend();
  const applicant = await createApplicant();
  renderApp(applicant);
  await expectText('We’re checking your badge');

  server.approveBadge(applicant.id);

  await expectText('Your badge is verified');
});
