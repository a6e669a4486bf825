import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Stack, type StackProps } from './Stack';

interface RowProps extends StackProps {
  wrap?: boolean;
}

export function Row({ gap = 'sm', align = 'center', wrap, style, ...props }: RowProps): ReactNode {
  return (
    <Stack {...props} gap={gap} align={align} style={[styles.row, wrap && styles.wrap, style]} />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
});
