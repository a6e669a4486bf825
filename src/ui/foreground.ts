import type { Tone } from '@/theme/colors';
import { useTheme } from '@/theme/ThemeProvider';

/** The colour of text or an icon. `accent` and `amber` lack the contrast for text. */
export type ForegroundTone =
  Tone | 'muted' | 'primary' | 'onPrimary' | 'onPrimaryMuted' | 'onDanger' | 'accent' | 'amber';

export function useForegroundColor(tone: ForegroundTone): string {
  const { colors, tones } = useTheme();
  const isStatusTone = (name: string): name is Tone => name in tones;
  return isStatusTone(tone) ? tones[tone].text : colors[tone];
}
