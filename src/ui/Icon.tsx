import Ionicons from '@expo/vector-icons/Ionicons';
import { memo, type ComponentProps, type ReactNode } from 'react';

import { useForegroundStyle, type ForegroundTone } from './foreground';

export type IconName = ComponentProps<typeof Ionicons>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  tone?: ForegroundTone;
  /** Overrides `tone`. */
  color?: string;
}

/** Decorative: the enclosing control carries the accessible name. */
export const Icon = memo(function Icon({
  name,
  size = 20,
  tone = 'neutral',
  color,
}: IconProps): ReactNode {
  const toneColor = useForegroundStyle(tone).color;
  return <Ionicons aria-hidden name={name} size={size} color={color ?? toneColor} />;
});
