import { toLondonDate, type InstructorProfile } from '@kerbside/core';
import type { ReactNode } from 'react';

import { getServerNow } from '@/api/server-clock';
import { DateField } from '@/components/DateField';
import { FormTextField } from '@/ui/form/FormTextField';
import { useFormField } from '@/ui/form/use-form-field';

import { BadgePhotoField } from '../photos/BadgePhotoField';
import { usePhotoInput } from '../photos/use-photo-input';
import { ProfileLoader } from '../ProfileLoader';
import { STEP_TITLES } from '../setup-navigation';
import { documentsStepSchema } from './step-schemas';
import { StepScreen } from './StepScreen';
import { useProfileForm } from '../use-profile-form';

export function DocumentsStep(): ReactNode {
  return (
    <ProfileLoader title={STEP_TITLES.documents}>
      {(profile) => <DocumentsForm profile={profile} />}
    </ProfileLoader>
  );
}

function DocumentsForm({ profile }: { profile: InstructorProfile }): ReactNode {
  const form = useProfileForm(documentsStepSchema, {
    badgeNumber: profile.badgeNumber ?? '',
    badgeExpiry: profile.badgeExpiry,
    badgeImageUrl: profile.badgeImageUrl,
  });
  const expiry = useFormField({ form, name: 'badgeExpiry' });
  const imageUrl = useFormField({ form, name: 'badgeImageUrl' });
  const photoInput = usePhotoInput('badge', imageUrl.onChange);

  return (
    <StepScreen step="documents" form={form} profile={profile} isUploading={photoInput.isUploading}>
      <FormTextField
        form={form}
        name="badgeNumber"
        label="Badge number"
        hint={`On your ${profile.type === 'PDI' ? 'pink' : 'green'} DVSA badge.`}
        inputMode="numeric"
        autoComplete="off"
      />
      <DateField
        label="Badge expiry"
        value={expiry.value}
        error={expiry.error}
        minDate={toLondonDate(getServerNow())}
        onChange={expiry.onChange}
      />
      <BadgePhotoField
        type={profile.type}
        imageUrl={imageUrl.value}
        error={imageUrl.error}
        input={photoInput}
      />
    </StepScreen>
  );
}
