import type { ReactNode } from 'react';

import type { Tone } from '@/theme/colors';
import { useTheme } from '@/theme/ThemeProvider';

import { Icon, type IconName } from './Icon';
import { Stack } from './Stack';

interface IconBadgeProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

/** An icon in a tinted circle. */
export function IconBadge({ icon, tone = 'neutral', size = 36 }: IconBadgeProps): ReactNode {
  const { tones } = useTheme();
  return (
    <Stack
      align="center"
      justify="center"
      style={{
        width: size,
        height: size,
        borderRadius: size / 2,
        backgroundColor: tones[tone].tint,
      }}
    >
      <Icon name={icon} size={size / 2} tone={tone} />
    </Stack>
  );
}
