import type { PropsWithChildren, ReactNode, Ref } from 'react';

import { space, type Space } from '@/theme/tokens';

import { FormScrollView, type ScrollHandle } from './FormScrollView';
import { ScreenFrame, type ScreenFrameProps } from './ScreenFrame';
import { Stack } from './Stack';

interface ScreenProps extends PropsWithChildren<ScreenFrameProps> {
  gap?: Space;
  /** False gives a fixed body, for a map or a grid that scrolls by itself. */
  scroll?: boolean;
  scrollRef?: Ref<ScrollHandle>;
}

export function Screen({
  gap = 'md',
  scroll = true,
  scrollRef,
  children,
  ...frameProps
}: ScreenProps): ReactNode {
  return (
    <ScreenFrame
      {...frameProps}
      renderBody={({ columnStyle, contentPadding, scrollProps }) =>
        scroll ? (
          <FormScrollView
            {...scrollProps}
            ref={scrollRef}
            contentContainerStyle={[columnStyle, contentPadding, { gap: space[gap] }]}
          >
            {children}
          </FormScrollView>
        ) : (
          <Stack flex gap={gap} style={[columnStyle, contentPadding]}>
            {children}
          </Stack>
        )
      }
    />
  );
}
