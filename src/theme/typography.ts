import type { TextStyle } from 'react-native';

import { fonts } from './fonts';

export const typography = {
  hero: { fontFamily: fonts.display, fontSize: 32, lineHeight: 37 },
  title: { fontFamily: fonts.display, fontSize: 26, lineHeight: 32 },
  price: { fontFamily: fonts.display, fontSize: 22, lineHeight: 27 },
  heading: { fontFamily: fonts.display, fontSize: 20, lineHeight: 25 },
  section: { fontFamily: fonts.bold, fontSize: 17, lineHeight: 22 },
  cardTitle: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 21 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: fonts.semibold, fontSize: 15, lineHeight: 21 },
  detail: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  detailStrong: { fontFamily: fonts.bold, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: fonts.semibold, fontSize: 14, lineHeight: 20 },
  meta: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  metaStrong: { fontFamily: fonts.semibold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
  captionStrong: { fontFamily: fonts.semibold, fontSize: 12, lineHeight: 16 },
  pill: { fontFamily: fonts.bold, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: fonts.bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.3,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
