import { confirmEmailBodySchema, emailBodySchema } from '@kerbside/core';
import { useState, type ReactNode } from 'react';

import { isRefusal } from '@/api/api-error';
import { useApiMutation } from '@/api/use-api-mutation';
import { useFormSubmit } from '@/api/use-form-submit';
import { useUser } from '@/auth/session-context';
import { Button } from '@/ui/Button';
import { FormTextField } from '@/ui/form/FormTextField';
import { useZodForm } from '@/ui/form/use-zod-form';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { useToast } from '@/ui/ToastProvider';

import { CodeFields } from './CodeFields';
import { emailInputProps } from './input-props';

interface ConfirmEmailSheetProps {
  onConfirmed?: () => void;
  onClose: () => void;
}

/** Sends a code to the user's email and verifies it. An unconfirmed address can be corrected first. */
export function ConfirmEmailSheet({ onConfirmed, onClose }: ConfirmEmailSheetProps): ReactNode {
  const user = useUser();
  const toast = useToast();
  const correctEmail = useApiMutation('correctEmail');
  const requestCode = useApiMutation('requestCode');
  const confirmEmail = useApiMutation('confirmEmail');
  const [isCodeSent, setIsCodeSent] = useState(false);
  const emailForm = useZodForm(emailBodySchema, { email: user.email });
  const codeForm = useZodForm(confirmEmailBodySchema, { code: '' });

  const emailSubmission = useFormSubmit(emailForm, async (body) => {
    if (body.email !== user.email) await correctEmail.mutateAsync({ body });
    await requestCode.mutateAsync({ body });
    codeForm.reset();
    setIsCodeSent(true);
  });

  const codeSubmission = useFormSubmit(codeForm, async (body) => {
    await confirmEmail.mutateAsync({ body });
    toast.showSuccess('Email confirmed');
    onClose();
    onConfirmed?.();
  });

  const { submitForm, isSubmitting, errorMessage } = isCodeSent ? codeSubmission : emailSubmission;

  return (
    <Sheet
      title="Confirm your email"
      subtitle={
        isCodeSent ? `We’ve sent a code to ${user.email}.` : 'We’ll send a code to this address.'
      }
      error={errorMessage}
      action={{
        label: isCodeSent ? 'Confirm email' : 'Send code',
        loading: isSubmitting,
        onPress: submitForm,
      }}
      onClose={onClose}
    >
      {isCodeSent ? (
        <>
          <CodeFields form={codeForm} email={user.email} onComplete={submitForm} />
          {!user.emailConfirmed && (
            <Button
              variant="text"
              size="small"
              label="Use a different address"
              onPress={() => setIsCodeSent(false)}
            />
          )}
        </>
      ) : (
        <>
          {user.emailConfirmed ? (
            <Text variant="bodyStrong">{user.email}</Text>
          ) : (
            <FormTextField
              {...emailInputProps}
              form={emailForm}
              name="email"
              hint="Spotted a mistake? Correct it here."
              enterKeyHint="send"
              onSubmitEditing={submitForm}
            />
          )}
          {isRefusal(requestCode.error, 'rate_limited') && (
            <Button
              variant="secondary"
              size="small"
              label="I already have a code"
              onPress={() => setIsCodeSent(true)}
            />
          )}
        </>
      )}
    </Sheet>
  );
}
