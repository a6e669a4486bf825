import type { PressableProps } from 'react-native';

import type { Tab } from './tabs';

/** A tab with its current state, as the floating bar and the side rail draw it. */
export interface TabItem extends Tab {
  isSelected: boolean;
  waitingCount: number;
  onPress: () => void;
}

export function getTabControlProps({
  label,
  isSelected,
  waitingCount,
  onPress,
}: TabItem): Pick<PressableProps, 'role' | 'aria-label' | 'aria-selected' | 'onPress'> {
  return {
    role: 'tab',
    'aria-label': waitingCount > 0 ? `${label}, ${waitingCount} waiting` : label,
    'aria-selected': isSelected,
    onPress,
  };
}
