import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { createStyles } from '@/theme/create-styles';
import { useTheme } from '@/theme/ThemeProvider';

import { Field } from './Field';
import { useKeyboardReveal } from './FormScrollView';
import { Row } from './Row';
import { Text } from './Text';
import { useInputFrameStyle } from './use-input-frame-style';

interface CodeInputProps {
  label: string;
  length: number;
  value: string;
  onChange: (value: string) => void;
  error?: string;
  ref?: Ref<TextInput>;
}

/** One box per digit over a single input, so that paste and autofill deliver the whole code. */
export function CodeInput({
  label,
  length,
  value,
  onChange,
  error,
  ref,
}: CodeInputProps): ReactNode {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const frameRef = useKeyboardReveal(isFocused);
  const activeIndex = Math.min(value.length, length - 1);

  function handleChangeText(text: string): void {
    const digits = text.replace(/\D/g, '');
    // Typing or pasting after a complete, rejected code starts a new one.
    const isRestart = Boolean(error) && value.length === length && digits.length > length;
    onChange((isRestart ? digits.replace(value, '') : digits).slice(0, length));
  }

  return (
    <Field label={label} error={error}>
      <View ref={frameRef}>
        <Row aria-hidden>
          {Array.from({ length }, (_, index) => (
            <DigitBox
              key={index}
              digit={value[index]}
              isFocused={isFocused && index === activeIndex}
              isInvalid={Boolean(error)}
            />
          ))}
        </Row>
        <TextInput
          ref={ref}
          aria-label={label}
          aria-invalid={Boolean(error)}
          autoFocus
          autoComplete="one-time-code"
          inputMode="numeric"
          keyboardAppearance={scheme}
          caretHidden
          selectionColor={colors.transparent}
          value={value}
          onChangeText={handleChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
    </Field>
  );
}

interface DigitBoxProps {
  digit: string | undefined;
  isFocused: boolean;
  isInvalid: boolean;
}

function DigitBox({ digit, ...state }: DigitBoxProps): ReactNode {
  const styles = useStyles();
  const frameStyle = useInputFrameStyle(state);
  return (
    <View style={[frameStyle, styles.box]}>
      <Text variant="price" tabular>
        {digit}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  box: { flex: 1, justifyContent: 'center', minHeight: 56 },
  // Android treats a transparent text colour as unset. iOS sends no touches below 0.01 opacity.
  input: {
    opacity: 0.02,
    color: colors.transparent,
    fontSize: 16,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
