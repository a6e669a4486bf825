import { fireEvent, render, screen } from '@testing-library/react-native';
import { Keyboard, ScrollView, View } from 'react-native';

import { FormScrollView } from './FormScrollView';
import { TextField } from './TextField';

function resizeViewport(height: number) {
  fireEvent(screen.UNSAFE_getByType(ScrollView), 'layout', { nativeEvent: { layout: { height } } });
}

test('reveals the focused input when the viewport shrinks after the keyboard event', () => {
  jest.spyOn(Keyboard, 'isVisible').mockReturnValue(true);
  jest
    .spyOn(View.prototype, 'measureLayout')
    .mockImplementation((_ancestor, onSuccess) => onSuccess(0, 500, 300, 50));
  render(
    <FormScrollView>
      <TextField label="Note" />
    </FormScrollView>,
  );
  resizeViewport(700);
  fireEvent(screen.getByLabelText('Note'), 'focus');

  resizeViewport(400);

  // The input ends at 550, and its hint needs 32 more.
  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 182 });
});
