import type { Block } from '@kerbside/core';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { layout } from '@/theme/tokens';
import { Icon } from '@/ui/Icon';
import { Stack } from '@/ui/Stack';

import type { Frame } from './grid-metrics';
import { Hatching } from './Hatching';
import { selectFittingText, TileText } from './TileText';

const MIN_HEIGHT_FOR_ICON = layout.touchTarget - 8;

export function BlockTile({ block, frame }: { block: Block; frame: Frame }): ReactNode {
  const [firstWord] = block.note.split(/[\s,:]/, 1);
  const label = selectFittingText([block.note], frame) ?? firstWord;
  return (
    <Stack flex style={styles.tile}>
      <Hatching width={frame.width} height={frame.height} />
      {label ? (
        <TileText variant="captionStrong" tone="muted">
          {label}
        </TileText>
      ) : null}
      {block.repeatsWeekly && frame.height >= MIN_HEIGHT_FOR_ICON && (
        <Icon name="repeat" size={14} tone="muted" />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ tile: { paddingTop: 3, paddingLeft: 3 } });
