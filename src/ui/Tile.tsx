import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { createStyles } from '@/theme/create-styles';

import { Pill } from './Pill';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface TileProps {
  label: string;
  /** A large figure under the label, such as a package price. */
  figure?: string;
  detail?: string;
  /** A green pill, such as a saving. */
  badge?: string;
  /** Makes the tile a radio; without it the tile is a button. */
  selected?: boolean;
  disabled?: boolean;
  onPress: () => void;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function Tile({
  label,
  figure,
  detail,
  badge,
  selected,
  disabled,
  onPress,
  'aria-label': accessibleName,
  style,
}: TileProps): ReactNode {
  const styles = useStyles();
  const tone = selected ? 'onPrimary' : 'neutral';
  const mutedTone = selected ? 'onPrimaryMuted' : 'muted';
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'radio'}
      aria-checked={selected}
      aria-label={accessibleName}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.tile, selected && styles.selected, disabled && styles.disabled, style]}
    >
      <Text variant={figure ? 'meta' : 'label'} tone={figure ? mutedTone : tone} align="center">
        {label}
      </Text>
      {figure ? (
        <Text variant="heading" tone={tone} align="center">
          {figure}
        </Text>
      ) : null}
      {detail ? (
        <Text variant="meta" tone={mutedTone} align="center">
          {detail}
        </Text>
      ) : null}
      {badge && !selected ? <Pill label={badge} tone="success" /> : null}
      {badge && selected ? (
        <Text variant="pill" tone={tone} align="center" style={styles.selectedBadge}>
          {badge}
        </Text>
      ) : null}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, layout, opacity, radius, space }) => ({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: layout.touchTarget,
    paddingHorizontal: space.xs,
    paddingVertical: space.sm,
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  selectedBadge: { paddingVertical: 3 },
  disabled: { opacity: opacity.disabled },
}));
