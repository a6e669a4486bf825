import {
  formatDate,
  formatMiles,
  formatShortPrice,
  type InstructorProfile,
  type SetupStep,
} from '@kerbside/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useInstructorProfile } from '@/api/instructor-profile';
import { RowGroup } from '@/ui/RowGroup';
import { SettingsRow } from '@/ui/SettingsRow';

import { AccountCard } from './AccountCard';

function openSetupStep(step: SetupStep | 'preview'): void {
  router.push(`/instructor/setup/${step}?from=settings`);
}

export function InstructorSettings(): ReactNode {
  const profile: Partial<InstructorProfile> = useInstructorProfile().data ?? {};
  const { photoUrl, badgeExpiry, basePostcode, radiusKm, pricePerHourPence } = profile;

  return (
    <>
      <AccountCard photoUrl={photoUrl} />
      <RowGroup title="Your listing">
        <SettingsRow
          icon="person-outline"
          tone="success"
          label="Profile"
          description="Name, phone, photo and car"
          onPress={() => openSetupStep('profile')}
        />
        <SettingsRow
          icon="id-card-outline"
          tone="success"
          label="Badge"
          description={
            badgeExpiry ? `Expiry date ${formatDate(badgeExpiry, 'withYear')}` : undefined
          }
          onPress={() => openSetupStep('documents')}
        />
        <SettingsRow
          icon="map-outline"
          tone="success"
          label="Area"
          description={
            basePostcode && radiusKm ? `${formatMiles(radiusKm)} around ${basePostcode}` : undefined
          }
          onPress={() => openSetupStep('area')}
        />
        <SettingsRow
          icon="time-outline"
          tone="success"
          label="Hours and prices"
          description={
            pricePerHourPence ? `${formatShortPrice(pricePerHourPence)} an hour` : undefined
          }
          onPress={() => openSetupStep('hours')}
        />
        <SettingsRow
          icon="star-outline"
          tone="warning"
          label="Your reviews"
          onPress={() => router.push('/instructor/reviews')}
        />
        <SettingsRow
          icon="eye-outline"
          tone="warning"
          label="See what learners see"
          onPress={() => openSetupStep('preview')}
        />
      </RowGroup>
    </>
  );
}
