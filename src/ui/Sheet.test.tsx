import { fireEvent, render, screen, waitFor, within } from '@testing-library/react-native';
import type { PropsWithChildren } from 'react';
import { Keyboard, Modal } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { Button } from './Button';
import { Sheet } from './Sheet';
import { ToastProvider, useToast } from './ToastProvider';

jest.mock('expo-router', () => ({ useIsFocused: () => true }));

const METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

function Providers({ children }: PropsWithChildren) {
  return (
    <SafeAreaProvider initialMetrics={METRICS}>
      <ToastProvider>{children}</ToastProvider>
    </SafeAreaProvider>
  );
}

function SiblingSheets({ titles }: { titles: string[] }) {
  return titles.map((title) => <Sheet key={title} title={title} onClose={jest.fn()} />);
}

function SaveButton() {
  const toast = useToast();
  return <Button label="Save" onPress={() => toast.showSuccess('Saved')} />;
}

async function pressAndroidBack() {
  await screen.findByRole('button', { name: 'Close' });
  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('only the newest of two sibling sheets has a modal', async () => {
  render(<SiblingSheets titles={['First']} />, { wrapper: Providers });
  await screen.findByText('First');
  screen.rerender(<SiblingSheets titles={['First', 'Second']} />);
  await screen.findByText('Second');

  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
});

test('a sheet returns when its newer sibling closes', async () => {
  render(<SiblingSheets titles={['First', 'Second']} />, { wrapper: Providers });
  await screen.findByText('Second');
  screen.rerender(<SiblingSheets titles={['First']} />);

  expect(await screen.findByText('First')).toBeOnTheScreen();
});

test('Android back closes an unedited sheet', async () => {
  const onClose = jest.fn();
  render(<Sheet title="Form" onClose={onClose} />, { wrapper: Providers });
  await pressAndroidBack();

  await waitFor(() => expect(onClose).toHaveBeenCalledTimes(1));
});

test('Android back asks before closing an edited sheet', async () => {
  render(<Sheet title="Form" isDirty onClose={jest.fn()} />, { wrapper: Providers });
  await pressAndroidBack();

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('a toast renders once, inside the open modal', async () => {
  render(
    <Sheet title="Form" onClose={jest.fn()}>
      <SaveButton />
    </Sheet>,
    { wrapper: Providers },
  );
  fireEvent.press(await screen.findByRole('button', { name: 'Save' }));
  await within(screen.UNSAFE_getByType(Modal)).findByText('Saved');

  expect(screen.getAllByText('Saved')).toHaveLength(1);
});

test('opening a sheet dismisses the keyboard', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  render(<Sheet title="Form" onClose={jest.fn()} />, { wrapper: Providers });
  await screen.findByText('Form');

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});
