import type { ComponentPropsWithRef, ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { space, type Space } from '@/theme/tokens';

export interface StackProps extends ComponentPropsWithRef<typeof View> {
  gap?: Space;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Fills the remaining space of its parent. */
  flex?: boolean;
}

export function Stack({
  gap = 'none',
  align,
  justify,
  flex,
  style,
  ...props
}: StackProps): ReactNode {
  return (
    <View
      {...props}
      style={[
        { alignItems: align, justifyContent: justify },
        gap !== 'none' && { gap: space[gap] },
        flex && styles.flex,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({ flex: { flex: 1 } });
