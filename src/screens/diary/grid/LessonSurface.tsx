import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useEdgeColor, type EntryAppearance } from '@/screens/diary/item-appearance';
import { useTheme } from '@/theme/ThemeProvider';
import { radius } from '@/theme/tokens';

/** Fills its parent with the tint and edge of a lesson. */
export function LessonSurface({
  appearance,
  children,
}: PropsWithChildren<{ appearance: EntryAppearance }>): ReactNode {
  const { tones } = useTheme();
  const borderColor = useEdgeColor(appearance.tone);
  return (
    <View
      style={[
        styles.surface,
        appearance.isTentative ? styles.tentative : styles.agreed,
        { borderColor, backgroundColor: tones[appearance.tone].tint },
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  surface: { flex: 1, borderRadius: radius.small },
  agreed: { paddingTop: 3, paddingLeft: 3, borderLeftWidth: 3 },
  tentative: { paddingTop: 2, paddingLeft: 3, borderWidth: 1, borderStyle: 'dashed' },
});
