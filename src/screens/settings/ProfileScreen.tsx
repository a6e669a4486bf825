import { formatPhone, learnerDetailsSchema } from '@kerbside/core';
import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';

import { useApiMutation } from '@/api/use-api-mutation';
import { useFormSubmit } from '@/api/use-form-submit';
import { useUser } from '@/auth/session-context';
import { DiscardGuard } from '@/navigation/DiscardGuard';
import { PersonalFields } from '@/screens/onboarding/PersonalFields';
import { SubmitButton } from '@/ui/form/SubmitButton';
import { useZodForm } from '@/ui/form/use-zod-form';
import { Screen } from '@/ui/Screen';
import { useToast } from '@/ui/ToastProvider';

import { useGoBackToSettings } from './use-go-back-to-settings';

export function ProfileScreen(): ReactNode {
  const user = useUser();
  const toast = useToast();
  const goBack = useGoBackToSettings();
  const updateMe = useApiMutation('updateMe');
  const form = useZodForm(learnerDetailsSchema, {
    name: user.name ?? '',
    phone: user.phone ? formatPhone(user.phone) : '',
    hasProvisionalLicence: user.hasProvisionalLicence ?? undefined,
  });

  const submission = useFormSubmit(form, async (body) => {
    await updateMe.mutateAsync({ body });
    toast.showSuccess('Profile saved');
    goBack();
  });

  if (user.role === 'instructor')
    return <Redirect href="/instructor/setup/profile?from=settings" />;

  return (
    <Screen
      narrow
      title="Profile"
      gap="lg"
      onBack={goBack}
      footer={<SubmitButton label="Save" submission={submission} />}
    >
      <FormProvider {...form}>
        <PersonalFields />
      </FormProvider>
      <DiscardGuard isDirty={form.formState.isDirty && !submission.isSubmitting} />
    </Screen>
  );
}
