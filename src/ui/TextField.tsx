import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { createStyles } from '@/theme/create-styles';
import { useTheme } from '@/theme/ThemeProvider';

import { Field, type FieldProps } from './Field';
import { useKeyboardReveal } from './FormScrollView';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { useInputFrameStyle } from './use-input-frame-style';

export interface TextFieldProps extends Omit<TextInputProps, 'style'>, Omit<FieldProps, 'counter'> {
  label: string;
  /** Keeps `label` as the accessible name only. */
  hideLabel?: boolean;
  /** Shows a character counter. Unlike `maxLength`, it never truncates pasted text. */
  characterLimit?: number;
  icon?: IconName;
  prefix?: string;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hideLabel,
  hint,
  error,
  submitCount,
  characterLimit,
  icon,
  prefix,
  trailing,
  secureTextEntry,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const styles = useStyles();
  const { colors, layout, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const frameStyle = useInputFrameStyle({ isFocused, isInvalid: Boolean(error) });
  const frameRef = useKeyboardReveal(isFocused);
  const counter = characterLimit ? `${inputProps.value?.length ?? 0}/${characterLimit}` : undefined;

  return (
    <Field
      label={hideLabel ? undefined : label}
      hint={hint}
      error={error}
      counter={counter}
      submitCount={submitCount}
    >
      <View
        ref={frameRef}
        style={[frameStyle, styles.frame, secureTextEntry && styles.secureFrame]}
      >
        {icon && <Icon name={icon} size={18} tone="muted" />}
        {prefix ? (
          <Text variant="bodyStrong" tone="muted">
            {prefix}
          </Text>
        ) : null}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          accessibilityHint={error ?? hint}
          keyboardAppearance={scheme}
          placeholderTextColor={colors.muted}
          maxFontSizeMultiplier={layout.maxFontScale}
          {...inputProps}
          secureTextEntry={secureTextEntry && !isRevealed}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline]}
        />
        {trailing}
        {secureTextEntry && (
          <IconButton
            variant="plain"
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={isRevealed ? 'Hide characters' : 'Show characters'}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </View>
    </Field>
  );
}

const useStyles = createStyles(({ colors, fonts, layout, space }) => ({
  frame: { gap: space.sm, paddingLeft: layout.cardPadding, paddingRight: layout.cardPadding },
  secureFrame: { paddingRight: space.xs },
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    paddingHorizontal: space.none,
    paddingVertical: space.md,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: 16,
    // The frame draws the focus indicator.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 92, maxHeight: 180, textAlignVertical: 'top' },
}));
