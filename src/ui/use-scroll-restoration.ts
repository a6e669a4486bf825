import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { LayoutChangeEvent, NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

interface ScrollRestoration {
  onLayout: (event: LayoutChangeEvent) => void;
  onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
}

/**
 * A navigator can collapse a covered screen to no size. FlashList then measures every item as empty
 * and loses its offset, so this calls `scrollTo` with the last offset when the screen reappears.
 */
export function useScrollRestoration(scrollTo: (offset: number) => void): ScrollRestoration {
  const offsetRef = useRef(0);
  const [isCollapsed, setIsCollapsed] = useState(false);
  const restoreOffset = useEffectEvent(scrollTo);

  useEffect(() => {
    if (!isCollapsed && offsetRef.current > 0) restoreOffset(offsetRef.current);
  }, [isCollapsed]);

  return {
    onLayout: (event) => setIsCollapsed(event.nativeEvent.layout.height === 0),
    onScroll: ({ nativeEvent }) => {
      const isVisible = !isCollapsed && nativeEvent.layoutMeasurement.height > 0;
      if (isVisible) offsetRef.current = nativeEvent.contentOffset.y;
    },
  };
}
