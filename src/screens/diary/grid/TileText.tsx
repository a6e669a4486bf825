import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '@/ui/Text';

import type { Frame } from './grid-metrics';

/** The mean advance of a character in 12-point Inter Bold. */
const CHARACTER_WIDTH = 7.4;
const HORIZONTAL_PADDING = 6;

/** Returns the first of `candidates` that is expected to fit on one line of `frame`. */
export function selectFittingText(candidates: readonly string[], frame: Frame): string | undefined {
  return candidates.find(
    ({ length }) => length * CHARACTER_WIDTH + HORIZONTAL_PADDING <= frame.width,
  );
}

export function TileText(props: ComponentProps<typeof Text>): ReactNode {
  return <Text numberOfLines={1} allowFontScaling={false} style={styles.text} {...props} />;
}

const styles = StyleSheet.create({ text: { flexShrink: 0 } });
