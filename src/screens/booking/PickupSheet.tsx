import type { Place } from '@kerbside/core';
import { useState, type ReactNode } from 'react';

import { PlaceFormSheet } from '@/screens/places/PlaceFormSheet';
import { Sheet } from '@/ui/Sheet';

import { PlaceRadioList } from './PlaceRadioList';

interface PickupSheetProps {
  places: readonly Place[];
  selectedId: string | undefined;
  onSelect: (place: Place) => void;
  onClose: () => void;
}

export function PickupSheet({
  places,
  selectedId,
  onSelect,
  onClose,
}: PickupSheetProps): ReactNode {
  const [isAdding, setIsAdding] = useState(places.length === 0);
  if (isAdding) return <PlaceFormSheet onSaved={onSelect} onClose={onClose} />;

  return (
    <Sheet
      title="Pickup place"
      subtitle="Your address is shared only once the lesson is accepted."
      action={{
        variant: 'secondary',
        icon: 'add',
        label: 'Add a place',
        onPress: () => setIsAdding(true),
      }}
      onClose={onClose}
    >
      <PlaceRadioList
        places={places}
        selectedId={selectedId}
        onSelect={(place) => {
          onSelect(place);
          onClose();
        }}
      />
    </Sheet>
  );
}
