import { SEARCH_SORTS } from '@kerbside/core';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { layout, radius, space } from '@/theme/tokens';
import { Icon } from '@/ui/Icon';
import { RadioList } from '@/ui/RadioList';
import { Row } from '@/ui/Row';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';

import { formatResultCount } from './result-count';
import { SORT_LABELS } from './search-options';
import type { Search } from './use-search';

const SORT_OPTIONS = SEARCH_SORTS.map((value) => ({ value, label: SORT_LABELS[value] }));

export function SortBar({ search }: { search: Search }): ReactNode {
  const [isChoosing, setIsChoosing] = useState(false);
  const { sort, setSort, results } = search;

  return (
    <Row style={styles.bar}>
      <Touchable
        aria-label={`Sort: ${SORT_LABELS[sort]}`}
        onPress={() => setIsChoosing(true)}
        style={styles.button}
      >
        <Icon name="swap-vertical" size={16} />
        <Text variant="metaStrong">{SORT_LABELS[sort]}</Text>
      </Touchable>
      <Text flex variant="meta" tone="muted" align="right" aria-live="polite">
        {formatResultCount(results) ?? 'Searching…'}
      </Text>
      {isChoosing && (
        <Sheet title="Sort by" onClose={() => setIsChoosing(false)}>
          <RadioList
            label="Sort by"
            options={SORT_OPTIONS}
            value={sort}
            onChange={(nextSort) => {
              setSort(nextSort);
              setIsChoosing(false);
            }}
          />
        </Sheet>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  // The touch target is taller than its text, and reaches into the gaps around the bar.
  bar: { marginVertical: -space.md },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: '60%',
    minHeight: layout.touchTarget,
    borderRadius: radius.small,
  },
});
