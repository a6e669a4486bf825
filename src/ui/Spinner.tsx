import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { useTheme } from '@/theme/ThemeProvider';

export function Spinner({ label }: { label: string }): ReactNode {
  const { colors } = useTheme();
  return <ActivityIndicator aria-label={label} color={colors.muted} />;
}
