import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { layout } from '@/theme/tokens';
import { Card } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { Row } from '@/ui/Row';
import { Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';

import { FilterChips } from './FilterChips';
import { FilterSheet } from './FilterSheet';
import { OriginSheet } from './OriginSheet';
import type { Search } from './use-search';

export function SearchControls({ search }: { search: Search }): ReactNode {
  const [openSheet, setOpenSheet] = useState<'origin' | 'filters' | null>(null);
  const { origin, filters, setFilters } = search;
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <Stack gap="sm">
      <Card padded={false} style={styles.origin} onPress={() => setOpenSheet('origin')}>
        <Row gap="md">
          <Icon name="location" />
          <Stack flex>
            <Text variant="meta" tone="muted">
              {origin?.approximate ? 'Pick up from (approximate)' : 'Pick up from'}
            </Text>
            <Text variant="cardTitle" numberOfLines={2}>
              {origin?.label ?? 'Choose a place'}
            </Text>
          </Stack>
          <Icon name="chevron-down" size={18} />
        </Row>
      </Card>
      <FilterChips
        filters={filters}
        onChange={setFilters}
        onOpenSheet={() => setOpenSheet('filters')}
      />
      {openSheet === 'origin' && <OriginSheet search={search} onClose={closeSheet} />}
      {openSheet === 'filters' && <FilterSheet search={search} onClose={closeSheet} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  origin: { paddingHorizontal: layout.cardPadding, paddingVertical: 10 },
});
