import type { InstructorProfile } from '@kerbside/core';
import type { ReactNode } from 'react';

import { WeeklyHoursEditor } from '@/screens/setup/hours/WeeklyHoursEditor';
import { ProfileLoader } from '@/screens/setup/ProfileLoader';
import { STEP_TITLES } from '@/screens/setup/setup-navigation';
import { useProfileForm } from '@/screens/setup/use-profile-form';
import { useFormField } from '@/ui/form/use-form-field';

import { formatPriceInput } from './price-text';
import { PriceFields } from './PriceFields';
import { hoursStepSchema } from './step-schemas';
import { StepScreen } from './StepScreen';

export function HoursStep(): ReactNode {
  return (
    <ProfileLoader title={STEP_TITLES.hours}>
      {(profile) => <HoursForm profile={profile} />}
    </ProfileLoader>
  );
}

function HoursForm({ profile }: { profile: InstructorProfile }): ReactNode {
  const form = useProfileForm(hoursStepSchema, {
    rules: profile.rules,
    pricePerHourPence: formatPriceInput(profile.pricePerHourPence),
    package5: formatPriceInput(profile.packagePrices?.[5]),
    package10: formatPriceInput(profile.packagePrices?.[10]),
    package20: formatPriceInput(profile.packagePrices?.[20]),
  });
  const rules = useFormField({ form, name: 'rules' });

  return (
    <StepScreen step="hours" form={form} profile={profile}>
      <WeeklyHoursEditor {...rules} isVerified={profile.verifyStatus === 'verified'} />
      <PriceFields form={form} profile={profile} />
    </StepScreen>
  );
}
