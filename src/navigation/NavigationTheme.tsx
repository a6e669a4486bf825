import { DefaultTheme, ThemeProvider, type Theme } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useMemo, type PropsWithChildren, type ReactNode } from 'react';

import { useTheme } from '@/theme/ThemeProvider';

/** Applies the theme to what lies behind the screens: navigators, root view and status bar. */
export function NavigationTheme({ children }: PropsWithChildren): ReactNode {
  const { scheme, colors } = useTheme();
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

  return (
    <ThemeProvider value={theme}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {children}
    </ThemeProvider>
  );
}
