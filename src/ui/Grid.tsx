import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { space } from '@/theme/tokens';

import { useWindowClass } from './use-window-class';

interface GridProps extends Omit<ViewProps, 'style'> {
  /** The column count at 100% text; larger text gets fewer columns. */
  columns: number;
}

export function Grid({ columns, children, ...props }: GridProps): ReactNode {
  const { fontScale } = useWindowClass();
  const columnCount = Math.ceil(columns / Math.max(1, fontScale));
  // Rounded down, because a sum slightly over 100% would wrap the last column.
  const widthPercent = Math.floor(10_000 / columnCount) / 100;
  return (
    <View {...props} style={styles.grid}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child) => (
          <View key={child.key} style={[styles.cell, { width: `${widthPercent}%` }]}>
            {child}
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.xs },
  cell: { padding: space.xs },
});
