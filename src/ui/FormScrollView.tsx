import {
  createContext,
  use,
  useCallback,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type ReactNode,
  type Ref,
  type RefObject,
} from 'react';
import { Keyboard, ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native';

/** Room for the label and error above a revealed input, and for the hint below it. */
const REVEAL_MARGINS = { top: 80, bottom: 32 };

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
  const offsetRef = useRef(0);
  // State, so that a resize reveals the input again: on Android it comes after `keyboardDidShow`.
  const [viewportHeight, setViewportHeight] = useState(0);

  useImperativeHandle(ref, () => ({
    scrollTo: (options) => scrollRef.current?.scrollTo(options),
    scrollToEnd: (options) => scrollRef.current?.scrollToEnd(options),
  }));

  const revealInput = useCallback(
    (input: View) => {
      if (!contentRef.current) return;
      input.measureLayout(contentRef.current, (_left, top, _width, height) => {
        const minOffset = top + height + REVEAL_MARGINS.bottom - viewportHeight;
        const maxOffset = top - REVEAL_MARGINS.top;
        scrollRef.current?.scrollTo({
          y: Math.max(0, minOffset, Math.min(offsetRef.current, maxOffset)),
        });
      });
    },
    [viewportHeight],
  );

  return (
    <ScrollView
      {...props}
      ref={scrollRef}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={32}
      contentContainerStyle={styles.content}
      onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
      onScroll={(event) => {
        offsetRef.current = event.nativeEvent.contentOffset.y;
        onScroll?.(event);
      }}
    >
      <View ref={contentRef} collapsable={false} style={[styles.content, contentContainerStyle]}>
        <RevealContext value={revealInput}>{children}</RevealContext>
      </View>
    </ScrollView>
  );
}

/** Returns the function that scrolls `viewRef` into the enclosing `FormScrollView`'s viewport. */
export function useReveal(viewRef: RefObject<View | null>): () => void {
  const revealInput = use(RevealContext);
  return useCallback(() => {
    if (viewRef.current) revealInput?.(viewRef.current);
  }, [revealInput, viewRef]);
}

/** Returns the ref of a view to scroll above the keyboard while `isFocused` is true. */
export function useKeyboardReveal(isFocused: boolean): RefObject<View | null> {
  const viewRef = useRef<View>(null);
  const revealView = useReveal(viewRef);

  useEffect(() => {
    if (!isFocused) return;
    if (Keyboard.isVisible()) revealView();
    const subscription = Keyboard.addListener('keyboardDidShow', revealView);
    return () => subscription.remove();
  }, [isFocused, revealView]);

  return viewRef;
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
