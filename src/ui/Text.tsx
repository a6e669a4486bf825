import { createContext, memo, use, type ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import { layout } from '@/theme/tokens';
import { typography, type TextVariant } from '@/theme/typography';

import { useForegroundStyle, type ForegroundTone } from './foreground';

/** Large text scales less than body text, as it does in both platforms' own type ramps. */
const MAX_SCALED_FONT_SIZE = 40;

const IsNestedContext = createContext(false);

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

export const Text = memo(function Text({
  variant = 'body',
  tone = 'neutral',
  align,
  headingLevel,
  flex,
  tabular,
  strikethrough,
  style,
  children,
  ...props
}: TextProps): ReactNode {
  const foregroundStyle = useForegroundStyle(tone);
  // Android applies a nested line height to the whole line, which clips larger text beside it.
  // A fixed line height does not shrink with `adjustsFontSizeToFit`, so the text might never fit.
  const omitsLineHeight = use(IsNestedContext) || props.adjustsFontSizeToFit;
  return (
    <NativeText
      role={headingLevel && 'heading'}
      aria-level={headingLevel}
      maxFontSizeMultiplier={Math.min(
        layout.maxFontScale,
        MAX_SCALED_FONT_SIZE / typography[variant].fontSize,
      )}
      {...props}
      style={[
        variantStyles[variant],
        foregroundStyle,
        align && styles[align],
        flex ? styles.flex : styles.shrink,
        omitsLineHeight && { lineHeight: undefined },
        tabular && styles.tabular,
        strikethrough && styles.strikethrough,
        style,
      ]}
    >
      {typeof children === 'string' ? (
        children
      ) : (
        <IsNestedContext value>{children}</IsNestedContext>
      )}
    </NativeText>
  );
});

const variantStyles = StyleSheet.create(typography);

const styles = StyleSheet.create({
  left: { textAlign: 'left' },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
  flex: { flex: 1, minWidth: 0 },
  shrink: { flexShrink: 1, minWidth: 0 },
  tabular: { fontVariant: ['tabular-nums'] },
  strikethrough: { textDecorationLine: 'line-through' },
});
