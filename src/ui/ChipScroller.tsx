import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { layout, space } from '@/theme/tokens';

/** One line of chips that scrolls horizontally through the screen's gutters. */
export function ChipScroller({ children }: PropsWithChildren): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.viewport}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  viewport: { flexGrow: 0, flexShrink: 0, marginHorizontal: -layout.gutter },
  content: { gap: space.sm, paddingHorizontal: layout.gutter },
});
