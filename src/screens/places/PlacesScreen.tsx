import type { Place } from '@kerbside/core';
import { useState, type ReactNode } from 'react';

import { usePlaces } from '@/api/places';
import { useIsOffline } from '@/api/reachability';
import { QueryState } from '@/components/QueryState';
import { useGoBack } from '@/navigation/use-go-back';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Screen } from '@/ui/Screen';

import { DeletePlaceSheet } from './DeletePlaceSheet';
import { PlaceCard } from './PlaceCard';
import { PlaceFormSheet } from './PlaceFormSheet';

type OpenSheet = { kind: 'form'; place?: Place } | { kind: 'delete'; place: Place };

export function PlacesScreen(): ReactNode {
  const goBack = useGoBack('/learner/settings');
  const isOffline = useIsOffline();
  const placesQuery = usePlaces();
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const closeSheet = (): void => setSheet(null);

  return (
    <Screen
      title="Pickup places"
      subtitle="Choose one for each lesson"
      onBack={goBack}
      onRefresh={placesQuery.refetch}
      footer={
        <Button
          icon="add"
          label="Add a place"
          disabled={isOffline}
          onPress={() => setSheet({ kind: 'form' })}
        />
      }
    >
      <QueryState query={placesQuery}>
        {(places) =>
          places.length === 0 ? (
            <EmptyState
              icon="location"
              title="No pickup places yet"
              message="Add home, work or uni, so that your instructor knows where to meet you."
            />
          ) : (
            places.map((place) => (
              <PlaceCard
                key={place.id}
                place={place}
                onEdit={() => setSheet({ kind: 'form', place })}
                onDelete={() => setSheet({ kind: 'delete', place })}
              />
            ))
          )
        }
      </QueryState>
      {sheet?.kind === 'form' && <PlaceFormSheet place={sheet.place} onClose={closeSheet} />}
      {sheet?.kind === 'delete' && <DeletePlaceSheet place={sheet.place} onClose={closeSheet} />}
    </Screen>
  );
}
