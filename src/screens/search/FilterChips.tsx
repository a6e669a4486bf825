import type { ReactNode } from 'react';

import { GEARBOX_OPTIONS, TYPE_OPTIONS } from '@/screens/instructor/instructor-options';
import { Chip } from '@/ui/Chip';

import { countActiveFilters, type SearchFilters } from './search-options';

const DEFAULT_CHIP_RATING = 4.5;

interface FilterChipsProps {
  filters: SearchFilters;
  onChange: (filters: SearchFilters) => void;
  onOpenSheet: () => void;
}

export function FilterChips({ filters, onChange, onOpenSheet }: FilterChipsProps): ReactNode {
  const activeCount = countActiveFilters(filters);
  const minRating = filters.minRating ?? DEFAULT_CHIP_RATING;

  function renderToggle<Key extends keyof SearchFilters>(
    label: string,
    key: Key,
    value: SearchFilters[Key],
  ): ReactNode {
    const isActive = filters[key] === value;
    return (
      <Chip
        key={label}
        label={label}
        selected={isActive}
        onPress={() => onChange({ ...filters, [key]: isActive ? undefined : value })}
      />
    );
  }

  return (
    <>
      <Chip
        icon="options-outline"
        label={activeCount > 0 ? `Filters · ${activeCount}` : 'Filters'}
        onPress={onOpenSheet}
      />
      {renderToggle('Available this week', 'availableThisWeek', true)}
      {GEARBOX_OPTIONS.map(({ label, value }) => renderToggle(label, 'gearbox', value))}
      {TYPE_OPTIONS.map(({ label, value }) => renderToggle(label, 'type', value))}
      {renderToggle(`Rated ${minRating}+`, 'minRating', minRating)}
    </>
  );
}
