import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@kerbside/core';
import { act, render, screen } from '@testing-library/react-native';

import { syncServerClock } from '@/api/server-clock';
import { themes } from '@/theme/theme';

import { Countdown } from './Countdown';

jest.mock('@/ui/Icon');

beforeEach(() => {
  jest.useFakeTimers();
  syncServerClock(Date.now());
});

test.each([
  [6 * HOUR_MS, '6h 0m left', 'neutral'],
  [6 * HOUR_MS - SECOND_MS, '5h 59m left', 'warning'],
  [HOUR_MS, '1h 0m left', 'warning'],
  [HOUR_MS - SECOND_MS, '59m 59s left', 'danger'],
] as const)('shows %i ms as "%s" in the %s tone', (remainingMs, label, tone) => {
  render(<Countdown deadline={Date.now() + remainingMs} />);
  expect(screen.getByText(label)).toHaveStyle({ color: themes.light.tones[tone].text });
});

test('follows a correction of the server clock at once', () => {
  render(<Countdown deadline={Date.now() + 10 * HOUR_MS} />);
  act(() => syncServerClock(Date.now() + 3 * HOUR_MS));
  expect(screen.getByText('7h 0m left')).toBeOnTheScreen();
});

test('calls onExpire once when the deadline passes', () => {
  const onExpire = jest.fn();
  render(<Countdown deadline={Date.now() + 2 * SECOND_MS} onExpire={onExpire} />);
  act(() => jest.advanceTimersByTime(2 * SECOND_MS));
  act(() => jest.advanceTimersByTime(MINUTE_MS));
  expect(onExpire).toHaveBeenCalledTimes(1);
});
