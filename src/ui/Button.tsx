import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { createStyles } from '@/theme/create-styles';

import { useForegroundStyle, type ForegroundTone } from './foreground';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import { Text } from './Text';
import { Touchable } from './Touchable';

const LABEL_TONES = {
  primary: 'onPrimary',
  secondary: 'neutral',
  danger: 'onDanger',
  text: 'primary',
} satisfies Record<string, ForegroundTone>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof LABEL_TONES;
  /** `large` is a screen's main action; `small` belongs inside a card. */
  size?: 'large' | 'small';
  icon?: IconName;
  loading?: boolean;
  disabled?: boolean;
  /** Takes the spare width of a row, and never less than its label needs. */
  flex?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  loading = false,
  disabled = false,
  flex,
  'aria-label': accessibleName = label,
  style,
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const tone = LABEL_TONES[variant];
  const spinnerColor = useForegroundStyle(tone).color;

  return (
    <Touchable
      aria-label={accessibleName}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={() => onPress()}
      style={[
        styles.base,
        styles[size],
        styles[variant],
        flex && styles.flex,
        disabled && styles.disabled,
        style,
      ]}
    >
      <Row justify="center" style={loading && styles.hidden}>
        {icon && <Icon name={icon} size={18} tone={tone} />}
        <Text variant={size === 'large' ? 'cardTitle' : 'detailStrong'} tone={tone} align="center">
          {label}
        </Text>
      </Row>
      {loading && (
        <ActivityIndicator aria-hidden color={spinnerColor} style={StyleSheet.absoluteFill} />
      )}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, layout, opacity, radius, space }) => ({
  base: {
    justifyContent: 'center',
    minWidth: layout.touchTarget,
    maxWidth: '100%',
    paddingVertical: space.sm,
    borderRadius: radius.button,
  },
  large: { minHeight: layout.buttonHeight, paddingHorizontal: space.xl },
  small: { minHeight: layout.touchTarget, paddingHorizontal: layout.cardPadding },
  primary: { backgroundColor: colors.primary },
  secondary: { borderWidth: 1, borderColor: colors.borderStrong },
  danger: { backgroundColor: colors.danger },
  text: { paddingHorizontal: space.none },
  // With flexShrink too, Yoga gives a row's only flexible child a zero basis, so it never wraps.
  flex: { flexGrow: 1 },
  disabled: { opacity: opacity.disabled },
  hidden: { opacity: 0 },
}));
