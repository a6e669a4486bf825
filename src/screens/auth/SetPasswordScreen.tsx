import { setPasswordBodySchema } from '@kerbside/core';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { useApiMutation } from '@/api/use-api-mutation';
import { useFormSubmit } from '@/api/use-form-submit';
import { Button } from '@/ui/Button';
import { FormTextField } from '@/ui/form/FormTextField';
import { SubmitButton } from '@/ui/form/SubmitButton';
import { useZodForm } from '@/ui/form/use-zod-form';
import { Notice } from '@/ui/Notice';
import { useToast } from '@/ui/ToastProvider';

import { AuthScreen } from './AuthScreen';
import { newPasswordInputProps } from './input-props';

/** The offer of a new password, straight after signing in with a code. */
export function SetPasswordScreen(): ReactNode {
  const { reason } = useLocalSearchParams<{ reason?: 'cleared' }>();
  const toast = useToast();
  const setPassword = useApiMutation('setPassword');
  const form = useZodForm(setPasswordBodySchema, { password: '' });
  const submission = useFormSubmit(form, async (body) => {
    await setPassword.mutateAsync({ body });
    toast.showSuccess('Password saved');
    router.replace('/');
  });

  return (
    <AuthScreen
      title="Set a new password"
      description="You’re signed in. Choose a password for next time, or carry on using emailed codes."
      footer={<SubmitButton label="Save password" submission={submission} />}
    >
      {reason === 'cleared' && (
        <Notice
          icon="shield-checkmark-outline"
          message="This is the first time your email has been confirmed. To keep the account yours, we’ve removed its old password and signed out other devices."
        />
      )}
      <FormTextField
        {...newPasswordInputProps}
        form={form}
        name="password"
        label="New password"
        enterKeyHint="done"
        onSubmitEditing={submission.submitForm}
      />
      <Button variant="text" size="small" label="Not now" onPress={() => router.replace('/')} />
    </AuthScreen>
  );
}
