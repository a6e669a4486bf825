import {
  formatBlockRepeat,
  formatShortPrice,
  formatTimeOfDay,
  getBlockTitle,
  isWholeDay,
  type Block,
  type DiaryItem,
  type Instant,
  type LessonOccurrence,
} from '@kerbside/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '@/theme/create-styles';
import { Icon } from '@/ui/Icon';
import { Pill } from '@/ui/Pill';
import { Row } from '@/ui/Row';
import { Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';

import {
  CLASH_LABEL,
  ENTRY_APPEARANCES,
  getEntryAppearance,
  getItemAccessibleName,
  hasClash,
  useEdgeColor,
} from './item-appearance';

interface WeekListRowProps {
  item: DiaryItem;
  now: Instant;
  onPress: () => void;
}

function LessonDetails({ lesson, now }: { lesson: LessonOccurrence; now: Instant }): ReactNode {
  const { learnerName, outcode, valuePence } = lesson.entry;
  const appearance = getEntryAppearance(lesson, now);
  return (
    <>
      <Text variant="bodyStrong">{learnerName}</Text>
      <Row wrap gap="xs">
        <Text variant="meta" tone="muted">
          {[outcode, formatShortPrice(valuePence)].filter(Boolean).join(' · ')}{' '}
        </Text>
        {appearance !== ENTRY_APPEARANCES.confirmed && <Pill {...appearance} />}
        {hasClash(lesson, now) && <Pill tone="danger" icon="warning" label={CLASH_LABEL} />}
      </Row>
    </>
  );
}

function BlockDetails({ block }: { block: Block }): ReactNode {
  return (
    <>
      <Text variant="bodyStrong">{getBlockTitle(block)}</Text>
      <Text variant="meta" tone="muted">
        {block.repeatsWeekly ? formatBlockRepeat(block) : 'One-off block'}
      </Text>
    </>
  );
}

export function WeekListRow({ item, now, onPress }: WeekListRowProps): ReactNode {
  const styles = useStyles();
  const edgeColor = useEdgeColor(
    item.type === 'lesson' ? getEntryAppearance(item, now).tone : 'neutral',
  );
  return (
    <Touchable aria-label={getItemAccessibleName(item, now)} onPress={onPress} style={styles.row}>
      <Stack style={styles.times}>
        {isWholeDay(item) ? (
          <Text variant="metaStrong">All day</Text>
        ) : (
          <>
            <Text variant="detailStrong" tabular>
              {formatTimeOfDay(item.startMinute)}
            </Text>
            <Text variant="meta" tone="muted" tabular>
              {formatTimeOfDay(item.endMinute)}
            </Text>
          </>
        )}
      </Stack>
      <View style={[styles.edge, { backgroundColor: edgeColor }]} />
      <Stack flex>
        {item.type === 'lesson' ? (
          <LessonDetails lesson={item} now={now} />
        ) : (
          <BlockDetails block={item.block} />
        )}
      </Stack>
      <Icon name="chevron-forward" size={16} tone="muted" />
    </Touchable>
  );
}

const useStyles = createStyles(({ layout, radius, space }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: layout.cardPadding,
    paddingVertical: space.md,
    borderRadius: radius.card,
  },
  times: { minWidth: layout.touchTarget },
  edge: { alignSelf: 'stretch', width: 3, borderRadius: radius.pill },
}));
