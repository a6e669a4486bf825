import { fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions, KeyboardAvoidingView } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { Screen } from './Screen';
import { Text } from './Text';

const INSETS = { top: 47, right: 0, bottom: 34, left: 0 };
const WINDOW_HEIGHT = Dimensions.get('window').height;

/** Returns how much of a footer of `height` the keyboard may cover. */
function measureKeyboardOverlap(height: number) {
  render(
    <SafeAreaInsetsContext value={INSETS}>
      <Screen footer={<Text>Footer</Text>} />
    </SafeAreaInsetsContext>,
  );
  fireEvent(screen.getByText('Footer'), 'layout', { nativeEvent: { layout: { height } } });
  return -screen.UNSAFE_getByType(KeyboardAvoidingView).props.keyboardVerticalOffset;
}

test('the keyboard covers only the bottom inset of a short footer', () => {
  expect(measureKeyboardOverlap(WINDOW_HEIGHT / 8)).toBe(INSETS.bottom);
});

test('the keyboard covers all of a tall footer', () => {
  expect(measureKeyboardOverlap(WINDOW_HEIGHT / 2)).toBe(WINDOW_HEIGHT / 2);
});
