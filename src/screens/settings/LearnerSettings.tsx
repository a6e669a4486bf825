import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { usePlaces } from '@/api/places';
import { ListRow } from '@/ui/ListRow';
import { RowGroup } from '@/ui/RowGroup';

import { AccountCard } from './AccountCard';

export function LearnerSettings(): ReactNode {
  const { data: places = [] } = usePlaces();
  return (
    <>
      <AccountCard />
      <RowGroup title="Your details">
        <ListRow
          icon="person-outline"
          tone="success"
          label="Profile"
          description="Name, phone and licence"
          onPress={() => router.push('/settings/profile')}
        />
        <ListRow
          icon="location-outline"
          tone="success"
          label="Pickup places"
          description={places.map((place) => place.label).join(', ') || 'Where lessons start'}
          onPress={() => router.push('/learner/places')}
        />
      </RowGroup>
    </>
  );
}
