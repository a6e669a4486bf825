import { act, fireEventAsync, screen } from '@testing-library/react-native';

type Name = string | RegExp;

/** Lesson actions ignore a press just after the layout moves, which would be a double tap. */
const REACTION_TIME_MS = 1000;

/** Waits until the control exists and is enabled, then presses it. */
export async function pressControl(role: string, name: Name): Promise<void> {
  await screen.findByRole(role, { name });
  await act(() => jest.advanceTimersByTimeAsync(REACTION_TIME_MS));
  await fireEventAsync.press(await screen.findByRole(role, { name, disabled: false }));
}

export function pressButton(name: Name): Promise<void> {
  return pressControl('button', name);
}

export async function fillField(label: Name, text: string): Promise<void> {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}

export async function expectText(text: Name): Promise<void> {
  expect(await screen.findByText(text)).toBeOnTheScreen();
}

export async function expectHeading(name: Name): Promise<void> {
  expect(await screen.findByRole('heading', { name })).toBeOnTheScreen();
}
