import { render, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { Text } from './Text';

function getLineHeight(text: string) {
  return StyleSheet.flatten(screen.getByText(text).props.style).lineHeight;
}

test('only the outer text of a line sets its line height', () => {
  render(
    <Text variant="price">
      £40 <Text variant="meta">an hour</Text>
    </Text>,
  );

  expect(getLineHeight('£40 an hour')).toBe(27);
  expect(getLineHeight('an hour')).toBeUndefined();
});
