import type { PropsWithChildren, ReactNode } from 'react';

import { typography, type TextVariant } from '@/theme/typography';

import type { ForegroundTone } from './foreground';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import { Stack } from './Stack';
import { Text } from './Text';
import { useWindowClass } from './use-window-class';

interface IconLineProps extends PropsWithChildren {
  icon: IconName;
  variant?: TextVariant;
  tone?: ForegroundTone;
}

/** Text with an icon centred on its first line. */
export function IconLine({ icon, variant = 'detail', tone, children }: IconLineProps): ReactNode {
  const { fontScale } = useWindowClass();
  return (
    <Row align="flex-start">
      <Stack justify="center" style={{ height: typography[variant].lineHeight * fontScale }}>
        <Icon name={icon} size={16} tone={tone ?? 'muted'} />
      </Stack>
      <Text variant={variant} tone={tone}>
        {children}
      </Text>
    </Row>
  );
}
