import {
  brandColors,
  colorsByScheme,
  tonesByScheme,
  type Colors,
  type ColorScheme,
  type Tone,
  type ToneColors,
} from './colors';
import { fonts } from './fonts';
import { layout, motion, opacity, radius, space } from './tokens';
import { typography } from './typography';

const sharedTokens = {
  brand: brandColors,
  fonts,
  layout,
  motion,
  opacity,
  radius,
  space,
  typography,
};

export type Theme = typeof sharedTokens & {
  scheme: ColorScheme;
  colors: Colors;
  tones: Record<Tone, ToneColors>;
  /** A `boxShadow` value, only for what floats above the page. */
  floatingShadow: string;
};

function createTheme(scheme: ColorScheme): Theme {
  const colors = colorsByScheme[scheme];
  return {
    ...sharedTokens,
    scheme,
    colors,
    tones: tonesByScheme[scheme],
    floatingShadow: `0 8px 24px ${colors.shadow}`,
  };
}

export const themes: Record<ColorScheme, Theme> = {
  light: createTheme('light'),
  dark: createTheme('dark'),
};
