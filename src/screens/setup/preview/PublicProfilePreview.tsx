import { getEffectiveVerifyStatus, type Instant, type InstructorProfile } from '@kerbside/core';
import type { ReactNode } from 'react';

import { PricesCard } from '@/screens/instructor/PricesCard';
import { ProfileHeader } from '@/screens/instructor/ProfileHeader';
import { InstructorCard } from '@/screens/search/InstructorCard';
import { openSetupPage } from '@/screens/setup/setup-navigation';
import { Card } from '@/ui/Card';
import { Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';

interface PublicProfilePreviewProps {
  profile: InstructorProfile;
  now: Instant;
}

/** The instructor's search row and profile, drawn by the components that learners see. */
export function PublicProfilePreview({ profile, now }: PublicProfilePreviewProps): ReactNode {
  const { name, type, gearbox, town, radiusKm, pricePerHourPence, packagePrices } = profile;
  if (!name || !type || !gearbox || !town || !radiusKm || !pricePerHourPence || !packagePrices) {
    return <Text tone="muted">Finish these steps to see your profile as learners will.</Text>;
  }
  const instructor = {
    ...profile,
    name,
    type,
    gearbox,
    town,
    radiusKm,
    pricePerHourPence,
    packagePrices,
  };
  return (
    <>
      <Stack gap="sm">
        <Text variant="overline" tone="muted" headingLevel={2}>
          In search
        </Text>
        <InstructorCard instructor={instructor} now={now} />
      </Stack>
      <Stack gap="sm">
        <Text variant="overline" tone="muted" headingLevel={2}>
          When they open it
        </Text>
        <Card>
          <ProfileHeader
            instructor={instructor}
            headingLevel={3}
            isVerified={getEffectiveVerifyStatus(profile, now) === 'verified'}
          />
        </Card>
        <PricesCard
          pricePerHourPence={pricePerHourPence}
          packagePrices={packagePrices}
          onSelectPackage={() => openSetupPage('hours', 'preview')}
        />
      </Stack>
    </>
  );
}
