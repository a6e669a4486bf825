import { toLondonDate, type InstructorProfile } from '@kerbside/core';
import type { ReactNode } from 'react';

import { getServerNow } from '@/api/server-clock';
import { DateField } from '@/components/DateField';
import { BadgePhotoField } from '@/screens/setup/photos/BadgePhotoField';
import { usePhotoInput } from '@/screens/setup/photos/use-photo-input';
import { ProfileLoader } from '@/screens/setup/ProfileLoader';
import { STEP_TITLES } from '@/screens/setup/setup-navigation';
import { useProfileForm } from '@/screens/setup/use-profile-form';
import { FormTextField } from '@/ui/form/FormTextField';
import { useFormField } from '@/ui/form/use-form-field';

import { documentsStepSchema } from './step-schemas';
import { StepScreen } from './StepScreen';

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
