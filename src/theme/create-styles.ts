import { StyleSheet, type ImageStyle, type TextStyle, type ViewStyle } from 'react-native';

import type { ColorScheme } from './colors';
import type { Theme } from './theme';
import { useTheme } from './ThemeProvider';

/** Returns a hook that gives the style sheet of `factory`, built once per colour scheme. */
export function createStyles<Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>>(
  factory: (theme: Theme) => Styles,
): () => Styles {
  const cache: Partial<Record<ColorScheme, Styles>> = {};

  function getStyles(theme: Theme): Styles {
    return (cache[theme.scheme] ??= StyleSheet.create(factory(theme)));
  }

  return function useStyles(): Styles {
    return getStyles(useTheme());
  };
}
