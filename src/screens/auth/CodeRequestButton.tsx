import { emailSchema, type Role } from '@kerbside/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';

import { getErrorMessage, isRefusal } from '@/api/api-error';
import { useApiMutation } from '@/api/use-api-mutation';
import { Button, type ButtonProps } from '@/ui/Button';
import { Notice } from '@/ui/Notice';

interface CodeRequestButtonProps extends Omit<ButtonProps, 'onPress' | 'loading'> {
  /** Route parameters for the code screen. */
  params?: { role?: Role; purpose?: 'reset' };
}

/** Sends a code to the `email` field of the enclosing `FormProvider`, then opens the code screen. */
export function CodeRequestButton({ params, ...buttonProps }: CodeRequestButtonProps): ReactNode {
  const form = useFormContext<{ email: string }>();
  const openCodeScreen = (email: string): void =>
    router.push({ pathname: '/code', params: { ...params, email } });
  const requestCode = useApiMutation('requestCode', {
    onSuccess: (_response, { body }) => openCodeScreen(body.email),
  });

  async function handlePress(): Promise<void> {
    form.clearErrors();
    const isEmailValid = await form.trigger('email', { shouldFocus: true });
    if (isEmailValid)
      requestCode.mutate({ body: { email: emailSchema.parse(form.getValues('email')) } });
  }

  return (
    <>
      <Button {...buttonProps} loading={requestCode.isPending} onPress={handlePress} />
      {requestCode.isError && (
        <Notice
          tone="danger"
          message={getErrorMessage(requestCode.error)}
          action={
            isRefusal(requestCode.error, 'rate_limited')
              ? {
                  label: 'I already have a code',
                  onPress: () => openCodeScreen(requestCode.variables.body.email),
                }
              : undefined
          }
        />
      )}
    </>
  );
}
