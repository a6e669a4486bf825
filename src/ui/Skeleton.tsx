import type { ReactNode } from 'react';
import { View, type DimensionValue } from 'react-native';

import { useTheme } from '@/theme/ThemeProvider';

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
}

/** One placeholder block. Wrap a screen's blocks in a `SkeletonGroup`. */
export function Skeleton({ width = '100%', height = 14 }: SkeletonProps): ReactNode {
  const { colors, radius } = useTheme();
  return (
    <View style={{ width, height, borderRadius: radius.button, backgroundColor: colors.track }} />
  );
}
