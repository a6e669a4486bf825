import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { layout, opacity, space } from '@/theme/tokens';

import { Field, type FieldProps } from './Field';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useInputFrameStyle } from './use-input-frame-style';

interface PickerFieldProps extends Pick<FieldProps, 'hint' | 'error'> {
  label: string;
  hideLabel?: boolean;
  value: string | null | undefined;
  placeholder?: string;
  icon?: IconName;
  disabled?: boolean;
  onPress: () => void;
}

/** A button styled as a field, for a value that is chosen in a picker. */
export function PickerField({
  label,
  hideLabel,
  hint,
  error,
  value,
  placeholder = 'Choose',
  icon = 'chevron-down',
  disabled,
  onPress,
}: PickerFieldProps): ReactNode {
  const frameStyle = useInputFrameStyle({ isInvalid: Boolean(error) });
  const text = value || placeholder;
  return (
    <Field label={hideLabel ? undefined : label} hint={hint} error={error}>
      <Touchable
        aria-label={`${label}: ${text}`}
        disabled={disabled}
        onPress={() => onPress()}
        style={[frameStyle, styles.frame, disabled && styles.disabled]}
      >
        <Text tone={value ? 'neutral' : 'muted'} flex>
          {text}
        </Text>
        <Icon name={icon} size={18} tone="muted" />
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  frame: { gap: space.sm, paddingHorizontal: layout.cardPadding, paddingVertical: space.sm },
  disabled: { opacity: opacity.disabled },
});
