import { availabilityBodySchema, type InstructorProfile } from '@kerbside/core';
import type { ReactNode } from 'react';

import { useApiMutation } from '@/api/use-api-mutation';
import { useFormSubmit } from '@/api/use-form-submit';
import { DiscardGuard } from '@/navigation/DiscardGuard';
import { useGoBack } from '@/navigation/use-go-back';
import { ProfileLoader } from '@/screens/setup/ProfileLoader';
import { useProfileForm } from '@/screens/setup/use-profile-form';
import { SubmitButton } from '@/ui/form/SubmitButton';
import { useFormField } from '@/ui/form/use-form-field';
import { IconLine } from '@/ui/IconLine';
import { Screen } from '@/ui/Screen';
import { useToast } from '@/ui/ToastProvider';

import { WeeklyHoursEditor } from './WeeklyHoursEditor';

const TITLE = 'Weekly hours';

export function WeeklyHoursScreen(): ReactNode {
  return (
    <ProfileLoader title={TITLE}>
      {(profile) => <WeeklyHoursForm profile={profile} />}
    </ProfileLoader>
  );
}

function WeeklyHoursForm({ profile }: { profile: InstructorProfile }): ReactNode {
  const toast = useToast();
  const goBack = useGoBack('/instructor/diary');
  const setAvailability = useApiMutation('setAvailability');
  const form = useProfileForm(availabilityBodySchema, { rules: profile.rules });
  const rules = useFormField({ form, name: 'rules' });
  const submission = useFormSubmit(form, async (body) => {
    await setAvailability.mutateAsync({ body });
    form.reset(body);
    toast.showSuccess('Weekly hours saved');
    goBack();
  });

  return (
    <Screen
      narrow
      title={TITLE}
      onBack={goBack}
      footer={<SubmitButton label="Save hours" submission={submission} />}
    >
      <WeeklyHoursEditor {...rules} isVerified={profile.verifyStatus === 'verified'} />
      <IconLine icon="information-circle-outline" variant="meta" tone="muted">
        Lessons you’ve already accepted stay booked. For a holiday or a one-off, block the time in
        your diary.
      </IconLine>
      <DiscardGuard isDirty={form.formState.isDirty && !submission.isSubmitting} />
    </Screen>
  );
}
