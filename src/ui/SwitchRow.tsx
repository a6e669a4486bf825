import type { ReactNode } from 'react';
import { Switch } from 'react-native';

import { useTheme } from '@/theme/ThemeProvider';

import { SettingsRow, type SettingsRowProps } from './SettingsRow';

interface SwitchRowProps extends Pick<SettingsRowProps, 'label' | 'description' | 'icon' | 'tone'> {
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export function SwitchRow({ value, onChange, disabled, ...rowProps }: SwitchRowProps): ReactNode {
  const { brand, colors, space } = useTheme();
  return (
    <SettingsRow
      {...rowProps}
      trailing={
        <Switch
          aria-label={rowProps.label}
          value={value}
          onValueChange={onChange}
          disabled={disabled}
          hitSlop={space.md}
          thumbColor={brand.white}
          trackColor={{ false: colors.borderStrong, true: colors.accent }}
        />
      }
    />
  );
}
