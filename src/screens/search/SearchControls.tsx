import { useState, type ReactNode } from 'react';

import { Chip } from '@/ui/Chip';
import { ChipScroller } from '@/ui/ChipScroller';
import { Stack } from '@/ui/Stack';

import { FilterChips } from './FilterChips';
import { FilterSheet } from './FilterSheet';
import { OriginCard } from './OriginCard';
import { OriginSheet } from './OriginSheet';
import type { Search } from './use-search';

interface SearchControlsProps {
  search: Search;
  /** Shows the origin as a chip instead of a card, which leaves more room for the map. */
  isCollapsed?: boolean;
}

export function SearchControls({ search, isCollapsed }: SearchControlsProps): ReactNode {
  const [openSheet, setOpenSheet] = useState<'origin' | 'filters' | null>(null);
  const { origin, filters, setFilters } = search;
  const caption = origin?.approximate ? 'Pick up from (approximate)' : 'Pick up from';
  const label = origin?.label ?? 'Choose a place';
  const openOriginSheet = (): void => setOpenSheet('origin');
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <Stack gap="sm">
      {!isCollapsed && <OriginCard caption={caption} label={label} onPress={openOriginSheet} />}
      <ChipScroller>
        {isCollapsed && (
          <Chip
            icon="location"
            label={label}
            aria-label={`${caption} ${label}`}
            onPress={openOriginSheet}
          />
        )}
        <FilterChips
          filters={filters}
          onChange={setFilters}
          onOpenSheet={() => setOpenSheet('filters')}
        />
      </ChipScroller>
      {openSheet === 'origin' && <OriginSheet search={search} onClose={closeSheet} />}
      {openSheet === 'filters' && <FilterSheet search={search} onClose={closeSheet} />}
    </Stack>
  );
}
