import NativeSlider from '@react-native-community/slider';
import type { ReactNode } from 'react';

import type { SliderProps } from '@/device/device-parts';
import { createStyles } from '@/theme/create-styles';
import { useTheme } from '@/theme/ThemeProvider';

export function Slider({
  label,
  value,
  valueText,
  min,
  max,
  step,
  onChange,
}: SliderProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <NativeSlider
      accessibilityLabel={label}
      accessibilityValue={{ text: valueText }}
      style={styles.slider}
      value={value}
      minimumValue={min}
      maximumValue={max}
      step={step}
      tapToSeek
      minimumTrackTintColor={colors.primary}
      maximumTrackTintColor={colors.borderStrong}
      thumbTintColor={colors.primary}
      onValueChange={onChange}
    />
  );
}

const useStyles = createStyles(({ layout }) => ({ slider: { height: layout.touchTarget } }));
