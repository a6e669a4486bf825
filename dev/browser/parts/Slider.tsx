import type { ReactNode } from 'react';

import type { SliderProps } from '@/device/device-parts';
import { useTheme } from '@/theme/ThemeProvider';

export function Slider({ label, valueText, onChange, ...range }: SliderProps): ReactNode {
  const { scheme, colors, layout } = useTheme();
  return (
    <input
      {...range}
      type="range"
      aria-label={label}
      aria-valuetext={valueText}
      onChange={(event) => onChange(event.target.valueAsNumber)}
      style={{
        height: layout.touchTarget,
        margin: 0,
        accentColor: colors.primary,
        colorScheme: scheme,
        cursor: 'pointer',
      }}
    />
  );
}
