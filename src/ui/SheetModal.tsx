import { useIsFocused } from 'expo-router';
import {
  createContext,
  use,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { Keyboard, KeyboardAvoidingView, Modal, Pressable, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles } from '@/theme/create-styles';
import { motion, space } from '@/theme/tokens';

import { animateTo } from './animation';
import { createLayerStack, useHasActiveLayer, useIsActiveLayer } from './layer-stack';
import { ToastViewport } from './ToastViewport';
import { useWindowClass } from './use-window-class';

const SLIDE_DISTANCE = 96;

/** iOS presents one modal per parent, so sibling sheets share a stack and only the newest shows. */
const SiblingSheetsContext = createContext(createLayerStack());

interface SheetModalProps extends PropsWithChildren {
  label: string;
  /** Plays the exit animation, which lasts `motion.fast`. */
  isClosing: boolean;
  onRequestClose: () => void;
}

/** The modal, scrim and animated panel of a `Sheet`. */
export function SheetModal({
  label,
  isClosing,
  onRequestClose,
  children,
}: SheetModalProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isWide } = useWindowClass();
  const isScreenFocused = useIsFocused();
  const [nestedSheets] = useState(createLayerStack);
  const hasNestedSheet = useHasActiveLayer(nestedSheets);
  // A modal would stay above a screen that a notification or link opens, so it hides until its own
  // screen has focus again. iOS must dismiss a nested modal before its parent.
  const isActive = useIsActiveLayer(use(SiblingSheetsContext), isScreenFocused || hasNestedSheet);

  // KeyboardAvoidingView ignores a keyboard that was already open when it mounted.
  useEffect(() => Keyboard.dismiss(), []);

  const progress = useSharedValue(0);
  const scrimStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const panelStyle = useAnimatedStyle(() => ({
    opacity: Math.min(1, progress.get() * 2),
    transform: [{ translateY: (1 - progress.get()) * SLIDE_DISTANCE }],
  }));

  useEffect(() => {
    progress.set(isActive && !isClosing ? animateTo(1) : animateTo(0, motion.fast));
  }, [isActive, isClosing, progress]);

  if (!isActive) return null;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      aria-hidden={hasNestedSheet}
      onRequestClose={onRequestClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.window, isWide && styles.wideWindow, { paddingTop: insets.top + space.xxl }]}
      >
        <Animated.View
          onAccessibilityEscape={onRequestClose}
          style={[
            styles.panel,
            isWide ? styles.widePanel : { paddingBottom: insets.bottom },
            panelStyle,
          ]}
        >
          <SiblingSheetsContext value={nestedSheets}>{children}</SiblingSheetsContext>
        </Animated.View>
        <Animated.View aria-hidden style={[StyleSheet.absoluteFill, scrimStyle]}>
          <Pressable
            accessible={false}
            tabIndex={-1}
            onPress={onRequestClose}
            style={styles.scrim}
          />
        </Animated.View>
      </KeyboardAvoidingView>
      <ToastViewport />
    </Modal>
  );
}

const useStyles = createStyles(({ colors, layout, radius }) => ({
  window: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  wideWindow: { justifyContent: 'center' },
  scrim: { flex: 1, backgroundColor: colors.scrim },
  panel: {
    zIndex: 1,
    flexShrink: 1,
    width: '100%',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
    boxShadow: `0 0 0 1px ${colors.border}`,
  },
  widePanel: {
    maxWidth: layout.formMaxWidth,
    marginBottom: space.xxl,
    borderBottomLeftRadius: radius.sheet,
    borderBottomRightRadius: radius.sheet,
  },
}));
