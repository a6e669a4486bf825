import type { ReactNode } from 'react';

import { createStyles } from '@/theme/create-styles';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  variant?: 'outline' | 'primary' | 'plain';
  /** Displays `label` beside the icon, which turns the circle into a pill. */
  showLabel?: boolean;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'outline',
  showLabel,
  disabled,
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  const tone = variant === 'primary' ? 'onPrimary' : 'neutral';
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[
        styles.base,
        styles[variant],
        showLabel && styles.labelled,
        disabled && styles.disabled,
      ]}
    >
      <Icon name={icon} size={showLabel ? 18 : 20} tone={tone} />
      {showLabel && (
        <Text variant="metaStrong" tone={tone} maxFontSizeMultiplier={1.4}>
          {label}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, layout, opacity, radius }) => ({
  base: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minWidth: layout.touchTarget,
    minHeight: layout.touchTarget,
    borderRadius: radius.pill,
  },
  outline: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.border },
  primary: { backgroundColor: colors.primary },
  plain: {},
  labelled: { paddingHorizontal: layout.cardPadding },
  disabled: { opacity: opacity.disabled },
}));
