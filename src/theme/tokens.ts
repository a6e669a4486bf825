export const space = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export type Space = keyof typeof space;

export const radius = { small: 6, field: 12, button: 14, card: 16, sheet: 22, pill: 999 } as const;

export const layout = {
  gutter: space.lg,
  cardPadding: 14,
  touchTarget: 44,
  fieldHeight: 50,
  buttonHeight: 52,
  /** Text grows to 200%, although iOS reports scales of over 300%. */
  maxFontScale: 2,
  /** Limits text in pinned headers, so that a form keeps some room above the keyboard. */
  headerMaxFontScale: 1.5,
  compactBreakpoint: 360,
  /** The window width from which the side rail replaces the tabs. */
  wideBreakpoint: 768,
  contentMaxWidth: 720,
  formMaxWidth: 440,
} as const;

/** Durations are in milliseconds; `curve` holds cubic Bézier control points. */
export const motion = { fast: 160, base: 240, slow: 360, curve: [0.22, 1, 0.36, 1] } as const;

export const opacity = { pressed: 0.7, disabled: 0.45 } as const;
