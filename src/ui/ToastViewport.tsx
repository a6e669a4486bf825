import { use, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DarkThemeScope } from '@/theme/ThemeProvider';
import { layout, space } from '@/theme/tokens';

import { createLayerStack, useIsActiveLayer } from './layer-stack';
import { VisibleToastsContext } from './toast-context';
import { ToastCard } from './ToastCard';

/** A modal covers the root view, so each sheet has a viewport and only the topmost renders. */
const viewports = createLayerStack();

export function ToastViewport(): ReactNode {
  const toasts = use(VisibleToastsContext);
  const insets = useSafeAreaInsets();
  const isActive = useIsActiveLayer(viewports);
  if (!isActive || toasts.length === 0) return null;

  return (
    <View
      role="region"
      aria-label="Messages"
      style={[styles.viewport, { top: insets.top + space.sm }]}
    >
      <DarkThemeScope>
        {toasts.map((toast) => (
          <ToastCard key={`${toast.kind}-${toast.id}`} toast={toast} />
        ))}
      </DarkThemeScope>
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: {
    position: 'absolute',
    left: layout.gutter,
    right: layout.gutter,
    zIndex: 10,
    alignItems: 'center',
    gap: space.sm,
    pointerEvents: 'box-none',
  },
});
