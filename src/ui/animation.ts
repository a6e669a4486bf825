import { Easing, withTiming } from 'react-native-reanimated';

import { motion } from '@/theme/tokens';

const easing = Easing.bezier(...motion.curve);

/** A timing animation on the theme's curve. Under reduced motion Reanimated jumps to `target`. */
export function animateTo(target: number, duration: number = motion.base): number {
  return withTiming(target, { duration, easing });
}
