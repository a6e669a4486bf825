import type { ComponentPropsWithRef, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space, type Space } from '@/theme/tokens';

export interface StackProps extends ComponentPropsWithRef<typeof View> {
  gap?: Space;
  align?: keyof typeof alignStyles;
  justify?: keyof typeof justifyStyles;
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
        align && alignStyles[align],
        justify && justifyStyles[justify],
        gap !== 'none' && gapStyles[gap],
        flex && styles.flex,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({ flex: { flex: 1 } });

const alignStyles = StyleSheet.create({
  'flex-start': { alignItems: 'flex-start' },
  'flex-end': { alignItems: 'flex-end' },
  center: { alignItems: 'center' },
});

const justifyStyles = StyleSheet.create({
  'flex-end': { justifyContent: 'flex-end' },
  center: { justifyContent: 'center' },
  'space-between': { justifyContent: 'space-between' },
});

const gapStyles = StyleSheet.create(
  Object.fromEntries(Object.entries(space).map(([name, gap]) => [name, { gap }])),
);
