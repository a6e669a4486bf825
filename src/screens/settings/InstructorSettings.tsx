import { formatDate, formatMiles, formatShortPrice, type InstructorProfile } from '@kerbside/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useInstructorProfile } from '@/api/instructor-profile';
import { openSetupPage } from '@/screens/setup/setup-navigation';
import { ListRow } from '@/ui/ListRow';
import { RowGroup } from '@/ui/RowGroup';

import { AccountCard } from './AccountCard';

export function InstructorSettings(): ReactNode {
  const profile: Partial<InstructorProfile> = useInstructorProfile().data ?? {};
  const { photoUrl, badgeExpiry, basePostcode, radiusKm, pricePerHourPence } = profile;

  return (
    <>
      <AccountCard photoUrl={photoUrl} />
      <RowGroup title="Your listing">
        <ListRow
          icon="person-outline"
          tone="success"
          label="Profile"
          description="Name, phone, photo and car"
          onPress={() => openSetupPage('profile', 'settings')}
        />
        <ListRow
          icon="id-card-outline"
          tone="success"
          label="Badge"
          description={
            badgeExpiry ? `Expiry date ${formatDate(badgeExpiry, 'withYear')}` : undefined
          }
          onPress={() => openSetupPage('documents', 'settings')}
        />
        <ListRow
          icon="map-outline"
          tone="success"
          label="Area"
          description={
            basePostcode && radiusKm ? `${formatMiles(radiusKm)} around ${basePostcode}` : undefined
          }
          onPress={() => openSetupPage('area', 'settings')}
        />
        <ListRow
          icon="time-outline"
          tone="success"
          label="Hours and prices"
          description={
            pricePerHourPence ? `${formatShortPrice(pricePerHourPence)} an hour` : undefined
          }
          onPress={() => openSetupPage('hours', 'settings')}
        />
        <ListRow
          icon="star-outline"
          tone="warning"
          label="Your reviews"
          onPress={() => router.push('/instructor/reviews')}
        />
        <ListRow
          icon="eye-outline"
          tone="warning"
          label="See what learners see"
          onPress={() => openSetupPage('preview', 'settings')}
        />
      </RowGroup>
    </>
  );
}
