import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createStyles } from '@/theme/create-styles';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  selected?: boolean;
  /** Defaults to `checkbox` when `selected` is given, otherwise to `button`. */
  role?: 'button' | 'checkbox' | 'radio' | 'tab';
  icon?: IconName;
  disabled?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function Chip({
  label,
  onPress,
  selected,
  role = selected === undefined ? 'button' : 'checkbox',
  icon,
  disabled,
  'aria-label': accessibleName = label,
  style,
}: ChipProps): ReactNode {
  const styles = useStyles();
  const tone = selected ? 'onPrimary' : 'neutral';
  return (
    <Touchable
      role={role}
      aria-label={accessibleName}
      aria-checked={role === 'checkbox' || role === 'radio' ? selected : undefined}
      aria-selected={role === 'tab' ? selected : undefined}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.target, disabled && styles.disabled, style]}
    >
      <View style={[styles.chip, selected && styles.selected]}>
        {icon && <Icon name={icon} size={16} tone={tone} />}
        <Text variant="metaStrong" tone={tone} align="center">
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, layout, opacity, radius, space }) => ({
  target: {
    justifyContent: 'center',
    minWidth: layout.touchTarget,
    maxWidth: '100%',
    minHeight: layout.touchTarget,
    borderRadius: radius.pill,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 38,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  disabled: { opacity: opacity.disabled },
}));
