import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';

import { useDevice } from '@/device/device-context';
import { PlaceRadioList } from '@/screens/booking/PlaceRadioList';
import { PlaceFormSheet } from '@/screens/places/PlaceFormSheet';
import { ListRow } from '@/ui/ListRow';
import { RowGroup } from '@/ui/RowGroup';
import { Sheet } from '@/ui/Sheet';
import { Spinner } from '@/ui/Spinner';

import { PostcodeSheet } from './PostcodeSheet';
import { createDeviceOrigin, createPlaceOrigin, type SearchOrigin } from './search-origin';
import type { Search } from './use-search';

const LOCATION_ERRORS = {
  found: null,
  denied:
    'Kerbside can’t use your location. Allow it in your phone’s settings, or enter a postcode.',
  unavailable: 'We couldn’t find where you are. Try again, or enter a postcode.',
};

interface OriginSheetProps {
  search: Search;
  onClose: () => void;
}

export function OriginSheet({ search, onClose }: OriginSheetProps): ReactNode {
  const { getCurrentLocation } = useDevice();
  const location = useMutation({ mutationFn: () => getCurrentLocation() });
  const [step, setStep] = useState<'list' | 'postcode' | 'newPlace'>('list');

  function selectOrigin(origin: SearchOrigin): void {
    search.setOrigin(origin);
    onClose();
  }

  function locateDevice(): void {
    // A callback given to `mutate` is dropped on unmount, so a late fix replaces no later choice.
    location.mutate(undefined, {
      onSuccess: (result) => {
        if (result.status === 'found') selectOrigin(createDeviceOrigin(result));
      },
    });
  }

  function openStep(nextStep: typeof step): void {
    location.reset();
    setStep(nextStep);
  }

  if (step === 'postcode') return <PostcodeSheet onSelect={selectOrigin} onClose={onClose} />;
  if (step === 'newPlace') {
    return (
      <PlaceFormSheet
        onSaved={(place) => search.setOrigin(createPlaceOrigin(place))}
        onClose={onClose}
      />
    );
  }

  return (
    <Sheet
      title="Pick up from"
      error={location.data && LOCATION_ERRORS[location.data.status]}
      onClose={onClose}
    >
      <PlaceRadioList
        places={search.places.data ?? []}
        selectedId={search.origin?.placeId}
        onSelect={(place) => selectOrigin(createPlaceOrigin(place))}
      />
      <RowGroup>
        <ListRow
          icon="navigate-outline"
          tone="info"
          label="Near me"
          description="Uses your location once"
          trailing={location.isPending && <Spinner label="Finding your location" />}
          onPress={locateDevice}
        />
        <ListRow
          icon="search-outline"
          tone="neutral"
          label="Enter a postcode"
          onPress={() => openStep('postcode')}
        />
        <ListRow
          icon="add"
          tone="success"
          label="Add a pickup place"
          onPress={() => openStep('newPlace')}
        />
      </RowGroup>
    </Sheet>
  );
}
