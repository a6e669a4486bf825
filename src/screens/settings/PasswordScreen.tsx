import { setPasswordBodySchema } from '@kerbside/core';
import { useState, type ReactNode } from 'react';

import { useApiMutation } from '@/api/use-api-mutation';
import { useFormSubmit } from '@/api/use-form-submit';
import { useUser } from '@/auth/session-context';
import { ConfirmEmailSheet } from '@/screens/auth/ConfirmEmailSheet';
import { currentPasswordInputProps, newPasswordInputProps } from '@/screens/auth/input-props';
import { Button } from '@/ui/Button';
import { FormTextField } from '@/ui/form/FormTextField';
import { SubmitButton } from '@/ui/form/SubmitButton';
import { useZodForm } from '@/ui/form/use-zod-form';
import { IconLine } from '@/ui/IconLine';
import { Row } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { Stack } from '@/ui/Stack';
import { useToast } from '@/ui/ToastProvider';

import { useGoBackToSettings } from './use-go-back-to-settings';

export function PasswordScreen(): ReactNode {
  const { hasPassword } = useUser();
  const toast = useToast();
  const goBack = useGoBackToSettings();
  const setPassword = useApiMutation('setPassword');
  const [needsCurrentPassword, setNeedsCurrentPassword] = useState(hasPassword);
  const [isVerifyingCode, setIsVerifyingCode] = useState(false);
  const form = useZodForm(setPasswordBodySchema, {
    currentPassword: hasPassword ? '' : undefined,
    password: '',
  });

  const submission = useFormSubmit(form, async (body) => {
    await setPassword.mutateAsync({ body });
    toast.showSuccess('Password saved');
    goBack();
  });

  function handleCodeVerified(): void {
    setNeedsCurrentPassword(false);
    form.reset({ password: form.getValues('password') });
  }

  return (
    <Screen
      narrow
      title={hasPassword ? 'Change password' : 'Set a password'}
      gap="lg"
      onBack={goBack}
      footer={<SubmitButton label="Save password" submission={submission} />}
    >
      <Stack>
        {needsCurrentPassword && (
          <>
            <FormTextField
              {...currentPasswordInputProps}
              form={form}
              name="currentPassword"
              label="Current password"
              enterKeyHint="next"
              submitBehavior="submit"
              onSubmitEditing={() => form.setFocus('password')}
            />
            <Row justify="flex-end">
              <Button
                variant="text"
                size="small"
                label="Forgotten it? Use a code"
                onPress={() => setIsVerifyingCode(true)}
              />
            </Row>
          </>
        )}
        <FormTextField
          {...newPasswordInputProps}
          form={form}
          name="password"
          label="New password"
          enterKeyHint="done"
          onSubmitEditing={submission.submitForm}
        />
      </Stack>
      <IconLine icon="information-circle-outline" variant="meta" tone="muted">
        Saving signs you out on every other device.
      </IconLine>
      {isVerifyingCode && (
        <ConfirmEmailSheet
          onConfirmed={handleCodeVerified}
          onClose={() => setIsVerifyingCode(false)}
        />
      )}
    </Screen>
  );
}
