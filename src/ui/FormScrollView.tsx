import {
  createContext,
  use,
  useCallback,
  useEffect,
  useImperativeHandle,
  useRef,
  type ReactNode,
  type Ref,
  type RefObject,
} from 'react';
import { Keyboard, ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native';

import { space } from '@/theme/tokens';

/** Leaves room for the hint under a revealed input. */
const REVEAL_MARGIN = space.xxxl;

export type ScrollHandle = Pick<ScrollView, 'scrollTo' | 'scrollToEnd'>;

interface FormScrollViewProps extends Omit<ScrollViewProps, 'onLayout'> {
  ref?: Ref<ScrollHandle>;
}

const RevealContext = createContext<((input: View) => void) | null>(null);

/** A scroll view that keeps the focused input visible after the keyboard shrinks it. */
export function FormScrollView({
  ref,
  contentContainerStyle,
  onScroll,
  children,
  ...props
}: FormScrollViewProps): ReactNode {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const viewportRef = useRef({ offset: 0, height: 0 });

  useImperativeHandle(ref, () => ({
    scrollTo: (options) => scrollRef.current?.scrollTo(options),
    scrollToEnd: (options) => scrollRef.current?.scrollToEnd(options),
  }));

  const revealInput = useCallback((input: View) => {
    if (!contentRef.current) return;
    input.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const minOffset = top + height + REVEAL_MARGIN - viewportRef.current.height;
      if (minOffset > viewportRef.current.offset) scrollRef.current?.scrollTo({ y: minOffset });
    });
  }, []);

  return (
    <ScrollView
      {...props}
      ref={scrollRef}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={32}
      contentContainerStyle={styles.content}
      onLayout={(event) => {
        viewportRef.current.height = event.nativeEvent.layout.height;
      }}
      onScroll={(event) => {
        viewportRef.current.offset = event.nativeEvent.contentOffset.y;
        onScroll?.(event);
      }}
    >
      <View ref={contentRef} collapsable={false} style={[styles.content, contentContainerStyle]}>
        <RevealContext value={revealInput}>{children}</RevealContext>
      </View>
    </ScrollView>
  );
}

/** Returns the ref of a view to scroll above the keyboard while `isFocused` is true. */
export function useKeyboardReveal(isFocused: boolean): RefObject<View | null> {
  const revealInput = use(RevealContext);
  const inputRef = useRef<View>(null);

  useEffect(() => {
    if (!isFocused || !revealInput) return;
    const handleKeyboardShow = (): void => {
      if (inputRef.current) revealInput(inputRef.current);
    };
    if (Keyboard.isVisible()) handleKeyboardShow();
    const subscription = Keyboard.addListener('keyboardDidShow', handleKeyboardShow);
    return () => subscription.remove();
  }, [isFocused, revealInput]);

  return inputRef;
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
