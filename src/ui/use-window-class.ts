import { useWindowDimensions } from 'react-native';

import { layout } from '@/theme/tokens';

interface WindowClass {
  /** A small phone or large text: side-by-side content should stack. */
  isCompact: boolean;
  isWide: boolean;
  /** The factor by which body text is actually scaled. */
  fontScale: number;
}

export function useWindowClass(): WindowClass {
  const { width, fontScale } = useWindowDimensions();
  return {
    isCompact: width / fontScale < layout.compactBreakpoint,
    isWide: width >= layout.wideBreakpoint,
    fontScale: Math.min(fontScale, layout.maxFontScale),
  };
}
