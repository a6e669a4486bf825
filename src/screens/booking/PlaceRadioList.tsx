import type { Place } from '@kerbside/core';
import type { ReactNode } from 'react';

import { getPlaceIcon } from '@/screens/places/place-shortcuts';
import { ChoiceRow } from '@/ui/ChoiceRow';
import { Stack } from '@/ui/Stack';

interface PlaceRadioListProps {
  places: readonly Place[];
  selectedId: string | undefined;
  onSelect: (place: Place) => void;
}

export function PlaceRadioList({ places, selectedId, onSelect }: PlaceRadioListProps): ReactNode {
  if (places.length === 0) return null;
  return (
    <Stack role="radiogroup" aria-label="Your places" gap="sm">
      {places.map((place) => (
        <ChoiceRow
          key={place.id}
          role="radio"
          icon={getPlaceIcon(place.label)}
          label={place.label}
          description={`${place.address}, ${place.postcode}`}
          checked={place.id === selectedId}
          onPress={() => onSelect(place)}
        />
      ))}
    </Stack>
  );
}
