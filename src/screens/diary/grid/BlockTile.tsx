import type { Block } from '@kerbside/core';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { typography } from '@/theme/typography';
import { Icon } from '@/ui/Icon';
import { Stack } from '@/ui/Stack';

import type { Frame } from './grid-metrics';
import { Hatching } from './Hatching';
import { selectFittingText, TileText } from './TileText';

const PADDING = 3;

export function BlockTile({ block, frame }: { block: Block; frame: Frame }): ReactNode {
  const lineCount = Math.floor((frame.height - PADDING) / typography.captionStrong.lineHeight);
  // One word a line, because text wrapping would break words in a column this narrow.
  const lines = (selectFittingText([block.note], frame) ? [block.note] : block.note.split(/\s+/))
    .filter(Boolean)
    .slice(0, lineCount);
  return (
    <Stack flex style={styles.tile}>
      <Hatching width={frame.width} height={frame.height} />
      {lines.map((line, index) => (
        <TileText key={index} variant="captionStrong" tone="muted">
          {line}
        </TileText>
      ))}
      {block.repeatsWeekly && lines.length < lineCount && (
        <Icon name="repeat" size={14} tone="muted" />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ tile: { paddingTop: PADDING, paddingLeft: PADDING } });
