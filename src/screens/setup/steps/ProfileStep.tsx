import { formatPhone, LIMITS, type InstructorProfile } from '@kerbside/core';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { useUser } from '@/auth/session-context';
import { OFFERED_GEARBOX_OPTIONS, TYPE_OPTIONS } from '@/screens/instructor/instructor-options';
import { ProfilePhotoField } from '@/screens/setup/photos/ProfilePhotoField';
import { usePhotoInput } from '@/screens/setup/photos/use-photo-input';
import { ProfileLoader } from '@/screens/setup/ProfileLoader';
import { STEP_TITLES } from '@/screens/setup/setup-navigation';
import { useProfileForm } from '@/screens/setup/use-profile-form';
import { FormChoice } from '@/ui/form/FormChoice';
import { FormTextField } from '@/ui/form/FormTextField';
import { useFormField } from '@/ui/form/use-form-field';

import { profileStepSchema } from './step-schemas';
import { StepScreen } from './StepScreen';

export function ProfileStep(): ReactNode {
  return (
    <ProfileLoader title={STEP_TITLES.profile}>
      {(profile) => <ProfileForm profile={profile} />}
    </ProfileLoader>
  );
}

function ProfileForm({ profile }: { profile: InstructorProfile }): ReactNode {
  const { phone } = useUser();
  const form = useProfileForm(profileStepSchema, {
    name: profile.name ?? '',
    phone: phone ? formatPhone(phone) : '',
    type: profile.type,
    sponsorSchool: profile.sponsorSchool ?? '',
    gearbox: profile.gearbox,
    car: profile.car,
    bio: profile.bio,
    photoUrl: profile.photoUrl,
  });
  const [name, type] = useWatch({ control: form.control, name: ['name', 'type'] });
  const photoUrl = useFormField({ form, name: 'photoUrl' });
  const photoInput = usePhotoInput('photo', photoUrl.onChange);
  const reviewHint =
    profile.verifyStatus === 'incomplete' ? undefined : 'Changing this needs a new review.';

  return (
    <StepScreen step="profile" form={form} profile={profile} isUploading={photoInput.isUploading}>
      <ProfilePhotoField
        name={name}
        photoUrl={photoUrl.value}
        input={photoInput}
        onRemove={() => photoUrl.onChange(null)}
      />
      <FormTextField
        form={form}
        name="name"
        label="Full name"
        hint={reviewHint ?? 'As it appears on your badge.'}
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
      />
      <FormChoice
        form={form}
        name="type"
        label="Type of instructor"
        hint={reviewHint}
        options={TYPE_OPTIONS}
      />
      {type === 'PDI' && (
        <FormTextField
          form={form}
          name="sponsorSchool"
          label="Sponsoring school"
          hint={reviewHint ?? 'Learners see this on your profile.'}
          autoCapitalize="words"
        />
      )}
      <FormChoice
        form={form}
        name="gearbox"
        label="Gearbox"
        variant="segments"
        options={OFFERED_GEARBOX_OPTIONS}
      />
      <FormTextField
        form={form}
        name="car"
        label="Car (optional)"
        placeholder="Make and model"
        autoCapitalize="words"
      />
      <FormTextField
        form={form}
        name="bio"
        label="About you (optional)"
        placeholder="How you teach, who you suit and the test centres you know"
        multiline
        characterLimit={LIMITS.bioLength}
      />
      <FormTextField
        form={form}
        name="phone"
        label="Phone number (optional)"
        hint="Only learners with a lesson booked see it."
        inputMode="tel"
        autoComplete="tel"
      />
    </StepScreen>
  );
}
