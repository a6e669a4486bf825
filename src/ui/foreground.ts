import type { Tone } from '@/theme/colors';
import { createStyles } from '@/theme/create-styles';

/** The colour of text or an icon. `accent` and `amber` lack the contrast for text. */
export type ForegroundTone =
  Tone | 'muted' | 'primary' | 'onPrimary' | 'onPrimaryMuted' | 'onDanger' | 'accent' | 'amber';

export function useForegroundStyle(tone: ForegroundTone): { color: string } {
  return useStyles()[tone];
}

const useStyles = createStyles(({ colors, tones }) => ({
  neutral: { color: tones.neutral.text },
  success: { color: tones.success.text },
  warning: { color: tones.warning.text },
  danger: { color: tones.danger.text },
  info: { color: tones.info.text },
  trainee: { color: tones.trainee.text },
  muted: { color: colors.muted },
  primary: { color: colors.primary },
  onPrimary: { color: colors.onPrimary },
  onPrimaryMuted: { color: colors.onPrimaryMuted },
  onDanger: { color: colors.onDanger },
  accent: { color: colors.accent },
  amber: { color: colors.amber },
}));
