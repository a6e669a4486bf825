// JSON, because app.config.js reads the same values.
import baseBrandColors from './brand-colors.json';

export type ColorScheme = 'light' | 'dark';

/** A status colour. `trainee` is the pink of a PDI's badge. */
export type Tone = 'neutral' | 'success' | 'warning' | 'danger' | 'info' | 'trainee';

export interface ToneColors {
  /** Translucent, so that it works on both the page and a card. */
  tint: string;
  text: string;
}

/** Colours that are identical in both schemes. */
export const brandColors = {
  ...baseBrandColors,
  white: '#FFFFFF',
  avatars: ['#BFE8CF', '#F7D9AE', '#F8CFE2', '#C9DAF8', '#DDD3F7', '#C2E7EA'],
} as const;

const lightColors = {
  page: '#F5F0E8',
  recessed: '#EFE8DB',
  card: '#FFFDF8',
  field: '#FFFFFF',
  /** The navy surface of the progress summary and of toasts. */
  navyCard: '#0E1729',
  text: '#0E1729',
  muted: '#526279',
  border: 'rgba(14, 23, 41, 0.12)',
  borderStrong: 'rgba(14, 23, 41, 0.28)',
  primary: '#0E1729',
  onPrimary: '#FFFFFF',
  onPrimaryMuted: '#C5CBD6',
  /** Green for graphics. Green text uses the success tone. */
  accent: '#27B567',
  /** Amber for stars and other graphics. Amber text uses the warning tone. */
  amber: '#E8910C',
  danger: '#C62A30',
  onDanger: '#FFFFFF',
  /** The unfilled part of a meter, and skeletons. */
  track: '#E2E1DE',
  focus: '#1D4ED8',
  scrim: 'rgba(10, 19, 34, 0.55)',
  shadow: 'rgba(14, 23, 41, 0.16)',
  transparent: 'transparent',
};

export type Colors = typeof lightColors;

const darkColors: Colors = {
  page: '#0E1729',
  recessed: '#0A1322',
  card: '#162033',
  field: '#1B263A',
  navyCard: '#1B263A',
  text: '#F1F4F9',
  muted: '#97A6BD',
  border: 'rgba(241, 244, 249, 0.12)',
  borderStrong: 'rgba(241, 244, 249, 0.26)',
  primary: '#3DDC84',
  onPrimary: '#0A1322',
  onPrimaryMuted: '#123B2E',
  accent: '#3DDC84',
  amber: '#F2A03D',
  danger: '#F87171',
  onDanger: '#0A1322',
  track: '#27344D',
  focus: '#93C5FD',
  scrim: 'rgba(0, 0, 0, 0.6)',
  shadow: 'rgba(0, 0, 0, 0.4)',
  transparent: 'transparent',
};

export const colorsByScheme: Record<ColorScheme, Colors> = { light: lightColors, dark: darkColors };

export const tonesByScheme: Record<ColorScheme, Record<Tone, ToneColors>> = {
  light: {
    neutral: { tint: 'rgba(14, 23, 41, 0.1)', text: '#0E1729' },
    success: { tint: 'rgba(61, 220, 132, 0.2)', text: '#145C39' },
    warning: { tint: 'rgba(242, 160, 61, 0.2)', text: '#7A4309' },
    danger: { tint: 'rgba(229, 72, 77, 0.12)', text: '#9F1D24' },
    info: { tint: 'rgba(59, 130, 246, 0.12)', text: '#1D4ED8' },
    trainee: { tint: 'rgba(236, 72, 153, 0.14)', text: '#9D174D' },
  },
  dark: {
    neutral: { tint: 'rgba(241, 244, 249, 0.12)', text: '#F1F4F9' },
    success: { tint: 'rgba(61, 220, 132, 0.2)', text: '#BFF7D7' },
    warning: { tint: 'rgba(242, 160, 61, 0.2)', text: '#F8D394' },
    danger: { tint: 'rgba(248, 113, 113, 0.16)', text: '#FCA5A5' },
    info: { tint: 'rgba(147, 197, 253, 0.16)', text: '#BFDBFE' },
    trainee: { tint: 'rgba(236, 72, 153, 0.14)', text: '#FBCFE8' },
  },
};
