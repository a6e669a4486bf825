import type { Block } from '@kerbside/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { createStyles } from '@/theme/create-styles';
import { typography } from '@/theme/typography';
import { Icon } from '@/ui/Icon';
import { Stack } from '@/ui/Stack';

import type { Frame } from './grid-metrics';
import { Hatching } from './Hatching';
import { estimateTextWidth, TileText } from './TileText';

const PADDING = 3;
const LINE_HEIGHT = typography.captionStrong.lineHeight;

interface BlockTileProps {
  block: Block;
  frame: Frame;
}

function StackedLabel({ block, frame }: BlockTileProps): ReactNode {
  const lineCount = Math.floor((frame.height - PADDING) / LINE_HEIGHT);
  // One word a line, because text wrapping would break words in a column this narrow.
  const allLines =
    estimateTextWidth(block.note) <= frame.width ? [block.note] : block.note.split(/\s+/);
  const lines = allLines.filter(Boolean).slice(0, lineCount);
  return (
    <>
      {lines.map((line, index) => (
        <TileText key={index} variant="captionStrong" tone="muted">
          {line}
        </TileText>
      ))}
      {block.repeatsWeekly && lines.length < lineCount && (
        <Icon name="repeat" size={14} tone="muted" />
      )}
    </>
  );
}

function VerticalLabel({ block, frame }: BlockTileProps): ReactNode {
  const styles = useStyles();
  const width = frame.height - 4 * PADDING;
  // Centred on the tile, because the rotation is about the label's centre.
  const position = {
    width,
    top: (frame.height - LINE_HEIGHT) / 2,
    left: (frame.width - width) / 2,
  };
  return (
    <View style={[styles.verticalLabel, position]}>
      <TileText variant="captionStrong" tone="muted">
        {block.note}
      </TileText>
    </View>
  );
}

export function BlockTile({ block, frame }: BlockTileProps): ReactNode {
  const styles = useStyles();
  const hasLongWord = block.note.split(/\s+/).some((word) => estimateTextWidth(word) > frame.width);
  const Label =
    hasLongWord && estimateTextWidth(block.note) <= frame.height ? VerticalLabel : StackedLabel;
  return (
    <Stack flex style={styles.tile}>
      <Hatching width={frame.width} height={frame.height} />
      <View style={[StyleSheet.absoluteFill, styles.outline]} />
      <Label block={block} frame={frame} />
    </Stack>
  );
}

const useStyles = createStyles(({ colors, radius }) => ({
  tile: { paddingTop: PADDING, paddingLeft: PADDING },
  outline: { borderWidth: 1, borderColor: colors.border, borderRadius: radius.small },
  verticalLabel: { position: 'absolute', transform: [{ rotate: '90deg' }] },
}));
