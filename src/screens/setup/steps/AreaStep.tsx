import { formatMiles, LIMITS, type InstructorProfile } from '@kerbside/core';
import type { ReactNode } from 'react';

import { SliderField } from '@/components/SliderField';
import { PostcodeField } from '@/screens/places/PostcodeField';
import { ProfileLoader } from '@/screens/setup/ProfileLoader';
import { STEP_TITLES } from '@/screens/setup/setup-navigation';
import { useProfileForm } from '@/screens/setup/use-profile-form';
import { Card } from '@/ui/Card';
import { useFormField } from '@/ui/form/use-form-field';
import { IconLine } from '@/ui/IconLine';

import { RadiusIllustration } from './RadiusIllustration';
import { areaStepSchema } from './step-schemas';
import { StepScreen } from './StepScreen';

const DEFAULT_RADIUS_KM = 10;

export function AreaStep(): ReactNode {
  return (
    <ProfileLoader title={STEP_TITLES.area}>
      {(profile) => <AreaForm profile={profile} />}
    </ProfileLoader>
  );
}

function AreaForm({ profile }: { profile: InstructorProfile }): ReactNode {
  const form = useProfileForm(areaStepSchema, {
    basePostcode: profile.basePostcode ?? '',
    townId: profile.townId,
    radiusKm: profile.radiusKm ?? DEFAULT_RADIUS_KM,
  });
  const { registerInput, ...postcode } = useFormField({ form, name: 'basePostcode' });
  const townId = useFormField({ form, name: 'townId' });
  const radiusKm = useFormField({ form, name: 'radiusKm' });

  return (
    <StepScreen step="area" form={form} profile={profile}>
      <PostcodeField
        {...postcode}
        ref={registerInput}
        label="Base postcode"
        hint="Where your day starts. Learners see only the rough area."
        error={postcode.error ?? townId.error}
        townId={townId.value}
        townName={profile.town}
        onTownChange={townId.onChange}
      />
      <Card>
        <RadiusIllustration radiusKm={radiusKm.value} />
        <SliderField
          label="How far you travel"
          min={LIMITS.minRadiusKm}
          max={LIMITS.maxRadiusKm}
          value={radiusKm.value}
          formatValue={(value) => `${value} km · ${formatMiles(value)}`}
          onChange={radiusKm.onChange}
        />
      </Card>
      <IconLine icon="information-circle-outline" variant="meta" tone="muted">
        Learners further away can still ask. You’ll see the distance before you answer.
      </IconLine>
    </StepScreen>
  );
}
