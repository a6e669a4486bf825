import type { ReactNode } from 'react';

import { GEARBOX_OPTIONS, TYPE_OPTIONS } from '@/screens/instructor/instructor-options';
import { Button } from '@/ui/Button';
import { CheckboxRow } from '@/ui/CheckboxRow';
import { Field } from '@/ui/Field';
import { RadioList } from '@/ui/RadioList';
import { Row } from '@/ui/Row';
import { Segments } from '@/ui/Segments';
import { Sheet } from '@/ui/Sheet';

import { formatResultCount } from './result-count';
import { countActiveFilters, RATING_OPTIONS, type SearchFilters } from './search-options';
import type { Search } from './use-search';

const ANY = 'any';
const ANY_OPTION = { value: ANY, label: 'Any' } as const;

type FilterChoice<Key extends keyof SearchFilters> = NonNullable<SearchFilters[Key]> | typeof ANY;

interface FilterSheetProps {
  search: Search;
  onClose: () => void;
}

/** Each change applies at once, so the button can count the results. */
export function FilterSheet({ search, onClose }: FilterSheetProps): ReactNode {
  const { filters, setFilters, results } = search;

  function setFilter<Key extends keyof SearchFilters>(key: Key, choice: FilterChoice<Key>): void {
    setFilters({ ...filters, [key]: choice === ANY ? undefined : choice });
  }

  return (
    <Sheet
      title="Filters"
      onClose={onClose}
      footer={
        <Row wrap>
          <Button
            variant="secondary"
            label="Clear"
            disabled={countActiveFilters(filters) === 0}
            onPress={() => setFilters({})}
          />
          <Button
            flex
            label={`Show ${formatResultCount(results) ?? 'results'}`}
            onPress={onClose}
          />
        </Row>
      }
    >
      <Field label="Gearbox">
        <Segments<FilterChoice<'gearbox'>>
          role="radiogroup"
          label="Gearbox"
          options={[ANY_OPTION, ...GEARBOX_OPTIONS]}
          value={filters.gearbox ?? ANY}
          onChange={(choice) => setFilter('gearbox', choice)}
        />
      </Field>
      <Field label="Instructor type">
        <RadioList<FilterChoice<'type'>>
          label="Instructor type"
          options={[ANY_OPTION, ...TYPE_OPTIONS]}
          value={filters.type ?? ANY}
          onChange={(choice) => setFilter('type', choice)}
        />
      </Field>
      <Field
        label="Minimum rating"
        hint={filters.minRating ? 'Hides new instructors who have no reviews yet.' : undefined}
      >
        <Segments<FilterChoice<'minRating'>>
          role="radiogroup"
          label="Minimum rating"
          options={[ANY_OPTION, ...RATING_OPTIONS]}
          value={filters.minRating ?? ANY}
          onChange={(choice) => setFilter('minRating', choice)}
        />
      </Field>
      <CheckboxRow
        label="Available this week"
        description="Has a free hour in the next 7 days"
        value={filters.availableThisWeek ?? false}
        onChange={(isChecked) => setFilter('availableThisWeek', isChecked || ANY)}
      />
    </Sheet>
  );
}
