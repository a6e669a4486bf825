import type { DiaryItem, DiaryLayout, Instant } from '@kerbside/core';
import { useEffect, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { useDevice } from '@/device/device-context';

/** Seven columns leave no room for text to scale, so larger text gets the list. */
const MAX_GRID_FONT_SCALE = 1.3;

export type DiaryView = 'grid' | 'list';

/** The props that the grid and the list share. */
export interface DiaryViewProps {
  layout: DiaryLayout;
  now: Instant;
  onItemPress: (item: DiaryItem) => void;
}

/** The default view suits the phone's accessibility settings until the instructor chooses one. */
export function useDiaryView(): [DiaryView, (view: DiaryView) => void] {
  const { subscribeToScreenReader } = useDevice();
  const { fontScale } = useWindowDimensions();
  const [hasScreenReader, setHasScreenReader] = useState(false);
  const [chosenView, setChosenView] = useState<DiaryView | null>(null);

  useEffect(() => subscribeToScreenReader(setHasScreenReader), [subscribeToScreenReader]);

  const defaultView = hasScreenReader || fontScale > MAX_GRID_FONT_SCALE ? 'list' : 'grid';
  return [chosenView ?? defaultView, setChosenView];
}
