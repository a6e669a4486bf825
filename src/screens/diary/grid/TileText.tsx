import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '@/ui/Text';

/** The mean advance of a character in 12-point Inter Bold. */
const CHARACTER_WIDTH = 7.4;
const HORIZONTAL_PADDING = 6;

/** Returns the tile width that `text` is expected to need on one line. */
export function estimateTextWidth(text: string): number {
  return text.length * CHARACTER_WIDTH + HORIZONTAL_PADDING;
}

export function TileText(props: ComponentProps<typeof Text>): ReactNode {
  return <Text numberOfLines={1} allowFontScaling={false} style={styles.text} {...props} />;
}

const styles = StyleSheet.create({ text: { flexShrink: 0 } });
