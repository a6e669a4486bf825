import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { animateTo } from '@/ui/animation';

const ACTIVATION_DISTANCE = 16;
const PAGING_DISTANCE = 56;
/** The grid follows the finger by this fraction, as a hint and not as a scroll. */
const DRAG_RATIO = 0.3;

/** Pages by one week after a horizontal swipe, and leaves vertical drags to the scroll view. */
export function WeekSwipeArea({
  onPage,
  children,
}: PropsWithChildren<{ onPage: (weekOffset: number) => void }>): ReactNode {
  const offset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => offset.set(translationX * DRAG_RATIO))
    .onEnd(({ translationX }, isCompleted) => {
      if (isCompleted && Math.abs(translationX) >= PAGING_DISTANCE) {
        onPage(translationX < 0 ? 1 : -1);
        // The new week enters from the opposite side.
        offset.set(-translationX * DRAG_RATIO);
      }
      offset.set(animateTo(0));
    });

  return (
    <GestureHandlerRootView>
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <Animated.View style={[styles.area, dragStyle]}>{children}</Animated.View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ area: { flex: 1 } });
