import {
  formatDate,
  formatMiles,
  formatPhone,
  formatShortPrice,
  type InstructorProfile,
  type SetupStep,
} from '@kerbside/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useApiQuery } from '@/api/use-api-query';
import { useUser } from '@/auth/session-context';
import { RowGroup } from '@/ui/RowGroup';
import { SettingsRow } from '@/ui/SettingsRow';

import { AccountCard } from './AccountCard';

function openSetupStep(step: SetupStep | 'preview'): void {
  router.push(`/instructor/setup/${step}?from=settings`);
}

export function InstructorSettings(): ReactNode {
  const { phone } = useUser();
  const profile: Partial<InstructorProfile> = useApiQuery('getInstructorProfile', {}).data ?? {};
  const { photoUrl, badgeExpiry, basePostcode, radiusKm, pricePerHourPence } = profile;

  return (
    <>
      <AccountCard photoUrl={photoUrl} />
      <RowGroup title="Your listing">
        <SettingsRow
          icon="person-outline"
          tone="success"
          label="Profile"
          description="Name, photo, car and bio"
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
          icon="call-outline"
          tone="success"
          label="Phone number"
          description={phone ? formatPhone(phone) : undefined}
          onPress={() => router.push('/settings/profile')}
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
