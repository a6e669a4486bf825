import { DefaultTheme, ThemeProvider, type Theme } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useMemo, type PropsWithChildren, type ReactNode } from 'react';

import { useDevice } from '@/device/device-context';
import { useAppearance, useTheme } from '@/theme/ThemeProvider';

/** Applies the theme to the navigators, root view, status bar and system dialogs. */
export function NavigationTheme({ children }: PropsWithChildren): ReactNode {
  const { scheme, colors } = useTheme();
  const { appearance } = useAppearance();
  const { setNativeAppearance } = useDevice();
  const isDark = scheme === 'dark';

  const theme = useMemo<Theme>(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { ...DefaultTheme.colors, background: colors.page, card: colors.card },
    }),
    [isDark, colors],
  );

  useEffect(() => void setBackgroundColorAsync(colors.page), [colors.page]);
  useEffect(() => setNativeAppearance?.(appearance), [setNativeAppearance, appearance]);

  return (
    <ThemeProvider value={theme}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {children}
    </ThemeProvider>
  );
}
