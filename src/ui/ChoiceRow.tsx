import type { ReactNode } from 'react';

import { createStyles } from '@/theme/create-styles';

import { Icon, type IconName } from './Icon';
import { Stack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

const INDICATORS = {
  radio: { checked: 'radio-button-on', unchecked: 'radio-button-off' },
  checkbox: { checked: 'checkbox', unchecked: 'square-outline' },
} as const;

interface ChoiceRowProps {
  role: keyof typeof INDICATORS;
  label: string;
  description?: string;
  icon?: IconName;
  checked: boolean;
  disabled?: boolean;
  onPress: () => void;
}

export function ChoiceRow({
  role,
  label,
  description,
  icon,
  checked,
  disabled,
  onPress,
}: ChoiceRowProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      aria-checked={checked}
      disabled={disabled}
      onPress={onPress}
      style={[styles.row, checked && styles.checked, disabled && styles.disabled]}
    >
      {icon && <Icon name={icon} />}
      <Stack flex>
        <Text variant="bodyStrong">{label}</Text>
        {description ? (
          <Text variant="meta" tone="muted">
            {description}
          </Text>
        ) : null}
      </Stack>
      <Icon
        name={INDICATORS[role][checked ? 'checked' : 'unchecked']}
        size={22}
        tone={checked ? 'primary' : 'muted'}
      />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, layout, opacity, radius, space }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: layout.fieldHeight,
    paddingHorizontal: layout.cardPadding,
    paddingVertical: 10,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  checked: { borderColor: colors.primary, boxShadow: `inset 0 0 0 1px ${colors.primary}` },
  disabled: { opacity: opacity.disabled },
}));
