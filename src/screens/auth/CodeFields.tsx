import { LIMITS, SECOND_MS } from '@kerbside/core';
import { useState, type ReactNode } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import { getErrorMessage } from '@/api/api-error';
import { getServerNow, useServerNow } from '@/api/server-clock';
import { useApiMutation } from '@/api/use-api-mutation';
import { Button } from '@/ui/Button';
import { CodeInput } from '@/ui/CodeInput';
import { useFormField } from '@/ui/form/use-form-field';
import { Text } from '@/ui/Text';
import { useToast } from '@/ui/ToastProvider';

interface CodeFieldsProps {
  form: UseFormReturn<{ code: string }, unknown, { code: string }>;
  email: string;
  /** Called when the last digit is entered. */
  onComplete: () => void;
}

export function CodeFields({ form, email, onComplete }: CodeFieldsProps): ReactNode {
  const { value, error, onChange, registerInput } = useFormField({ form, name: 'code' });

  function handleChange(code: string): void {
    // An ignored keystroke leaves the code unchanged, and must not use up an attempt.
    if (code === value) return;
    onChange(code);
    if (code.length === LIMITS.codeLength) onComplete();
  }

  return (
    <>
      <CodeInput
        ref={registerInput}
        label={`${LIMITS.codeLength}-digit code`}
        length={LIMITS.codeLength}
        value={value}
        error={error}
        onChange={handleChange}
      />
      <Text variant="meta" tone="muted">
        It works for {LIMITS.codeLifetimeMin} minutes. If it hasn’t arrived, look in your junk mail.
      </Text>
      <ResendButton email={email} onSent={() => onChange('')} />
    </>
  );
}

function ResendButton({ email, onSent }: { email: string; onSent: () => void }): ReactNode {
  const toast = useToast();
  const [sentAt, setSentAt] = useState(getServerNow);
  const elapsedSeconds = Math.max(0, Math.floor((useServerNow(SECOND_MS) - sentAt) / SECOND_MS));
  const remainingSeconds = LIMITS.codeResendSeconds - elapsedSeconds;
  const requestCode = useApiMutation('requestCode', {
    onSuccess: () => {
      setSentAt(getServerNow());
      toast.showSuccess('New code sent');
      onSent();
    },
    onError: (error) => toast.showFailure(getErrorMessage(error)),
  });

  return (
    <Button
      variant="secondary"
      size="small"
      label={remainingSeconds > 0 ? `Send a new code in ${remainingSeconds}s` : 'Send a new code'}
      disabled={remainingSeconds > 0}
      loading={requestCode.isPending}
      onPress={() => requestCode.mutate({ body: { email } })}
    />
  );
}
