import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { opacity } from '@/theme/tokens';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control. It dims while pressed and keeps the platform's focus indicator. */
export function Touchable({ role = 'button', style, ...props }: TouchableProps): ReactNode {
  return (
    <Pressable {...props} role={role} style={({ pressed }) => [style, pressed && styles.pressed]} />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: opacity.pressed } });
