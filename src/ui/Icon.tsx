import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps, ReactNode } from 'react';

import { useForegroundColor, type ForegroundTone } from './foreground';

export type IconName = ComponentProps<typeof Ionicons>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  tone?: ForegroundTone;
  /** Overrides `tone`. */
  color?: string;
}

/** Decorative: the enclosing control carries the accessible name. */
export function Icon({ name, size = 20, tone = 'neutral', color }: IconProps): ReactNode {
  const toneColor = useForegroundColor(tone);
  return <Ionicons aria-hidden name={name} size={size} color={color ?? toneColor} />;
}
