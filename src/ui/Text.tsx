import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import { typography, type TextVariant } from '@/theme/typography';

import { useForegroundColor, type ForegroundTone } from './foreground';

/** Large text scales less than body text, as it does in both platforms' own type ramps. */
const MAX_SCALED_FONT_SIZE = 40;

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: ForegroundTone;
  align?: 'left' | 'center' | 'right';
  headingLevel?: 1 | 2 | 3;
  /** Fills the remaining width of a row. */
  flex?: boolean;
  tabular?: boolean;
  strikethrough?: boolean;
}

export function Text({
  variant = 'body',
  tone = 'neutral',
  align,
  headingLevel,
  flex,
  tabular,
  strikethrough,
  style,
  ...props
}: TextProps): ReactNode {
  const color = useForegroundColor(tone);
  return (
    <NativeText
      role={headingLevel && 'heading'}
      aria-level={headingLevel}
      maxFontSizeMultiplier={Math.min(2, MAX_SCALED_FONT_SIZE / typography[variant].fontSize)}
      {...props}
      style={[
        typography[variant],
        { color, textAlign: align },
        flex ? styles.flex : styles.shrink,
        tabular && styles.tabular,
        strikethrough && styles.strikethrough,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  flex: { flex: 1, minWidth: 0 },
  shrink: { flexShrink: 1, minWidth: 0 },
  tabular: { fontVariant: ['tabular-nums'] },
  strikethrough: { textDecorationLine: 'line-through' },
});
