import {
  formatDate,
  formatMiles,
  SETUP_STEPS,
  type InstructorProfile,
  type SetupRequirement,
  type SetupStep,
} from '@kerbside/core';
import type { ReactNode } from 'react';

import { formatWeeklyTotal } from '@/screens/setup/hours/hours-text';
import { openSetupPage, STEP_TITLES } from '@/screens/setup/setup-navigation';
import type { IconName } from '@/ui/Icon';
import { ListRow } from '@/ui/ListRow';
import { RowGroup } from '@/ui/RowGroup';

const STEP_ICONS: Record<SetupStep, IconName> = {
  profile: 'person-outline',
  documents: 'shield-checkmark-outline',
  area: 'location-outline',
  hours: 'time-outline',
};

function summariseStep(step: SetupStep, profile: InstructorProfile): string {
  const { badgeExpiry, radiusKm } = profile;
  const partsByStep = {
    profile: [profile.name, profile.type],
    documents: [profile.badgeNumber, badgeExpiry && `until ${formatDate(badgeExpiry, 'withYear')}`],
    area: [profile.basePostcode, radiusKm && `within ${formatMiles(radiusKm)}`],
    hours: [formatWeeklyTotal(profile.rules)],
  };
  return partsByStep[step].join(' · ');
}

interface StepSummaryRowsProps {
  profile: InstructorProfile;
  unmetRequirements: SetupRequirement[];
}

export function StepSummaryRows({ profile, unmetRequirements }: StepSummaryRowsProps): ReactNode {
  return (
    <RowGroup title="Make a change">
      {SETUP_STEPS.map((step) => {
        const unmet = unmetRequirements.find((requirement) => requirement.step === step);
        return (
          <ListRow
            key={step}
            icon={unmet ? 'alert-circle-outline' : STEP_ICONS[step]}
            tone={unmet ? 'warning' : 'success'}
            label={STEP_TITLES[step]}
            description={unmet?.message ?? summariseStep(step, profile)}
            onPress={() => openSetupPage(step, 'preview')}
          />
        );
      })}
    </RowGroup>
  );
}
