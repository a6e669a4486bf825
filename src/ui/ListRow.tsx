import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import type { Tone } from '@/theme/colors';
import { layout, opacity, radius, space } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { Stack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ListRowProps extends Pick<ViewProps, 'role' | 'aria-checked'> {
  label: string;
  description?: string;
  icon?: IconName;
  tone?: Tone;
  value?: string;
  trailing?: ReactNode;
  /** For a row that acts at once instead of opening something. */
  hideChevron?: boolean;
  disabled?: boolean;
  onPress?: () => void;
}

export function ListRow({
  label,
  description,
  icon,
  tone,
  value,
  trailing,
  hideChevron,
  disabled,
  onPress,
  ...accessibilityProps
}: ListRowProps): ReactNode {
  const content = (
    <>
      {icon && <IconBadge icon={icon} tone={tone} />}
      <Stack flex>
        <Text variant="bodyStrong" tone={tone === 'danger' ? 'danger' : 'neutral'}>
          {label}
        </Text>
        {description ? (
          <Text variant="meta" tone="muted">
            {description}
          </Text>
        ) : null}
      </Stack>
      {value ? (
        <Text variant="meta" tone="muted" align="right" style={styles.value}>
          {value}
        </Text>
      ) : null}
      {trailing}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      {...accessibilityProps}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.row, disabled && styles.disabled]}
    >
      {content}
      {!hideChevron && <Icon name="chevron-forward" size={16} tone="muted" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 56,
    paddingHorizontal: layout.cardPadding,
    paddingVertical: 10,
    borderRadius: radius.card,
  },
  value: { maxWidth: '40%' },
  disabled: { opacity: opacity.disabled },
});
