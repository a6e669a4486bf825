import { confirmEmailBodySchema, emailSchema, type Role } from '@kerbside/core';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { isRefusal } from '@/api/api-error';
import { useApiMutation } from '@/api/use-api-mutation';
import { useFormSubmit } from '@/api/use-form-submit';
import { useSession } from '@/auth/session-context';
import { useGoBack } from '@/navigation/use-go-back';
import { Field } from '@/ui/Field';
import { SubmitButton } from '@/ui/form/SubmitButton';
import { useZodForm } from '@/ui/form/use-zod-form';
import { RadioList } from '@/ui/RadioList';

import { AuthScreen } from './AuthScreen';
import { CodeFields } from './CodeFields';
import { parseRole, ROLE_OPTIONS } from './role-options';

export function CodeScreen(): ReactNode {
  const params = useLocalSearchParams<{ email?: string; role?: string; purpose?: 'reset' }>();
  const { email = '' } = params;
  const goBack = useGoBack('/sign-in');
  const { signIn } = useSession();
  const verifyCode = useApiMutation('verifyCode');
  const form = useZodForm(confirmEmailBodySchema, { code: '' });
  // Set once the server reports that the email has no account, so that one can be created here.
  const [newAccountRole, setNewAccountRole] = useState<Role>();

  const submission = useFormSubmit(form, async ({ code }) => {
    const role = newAccountRole ?? parseRole(params.role);
    try {
      const session = await verifyCode.mutateAsync({ body: { email, code, role } });
      if (session.passwordCleared) await signIn(session, '/set-password?reason=cleared');
      else await signIn(session, params.purpose === 'reset' ? '/set-password' : undefined);
    } catch (error) {
      if (!isRefusal(error, 'role_required')) throw error;
      Keyboard.dismiss();
      setNewAccountRole('learner');
    }
  });

  if (!emailSchema.safeParse(email).success) return <Redirect href="/sign-in" />;

  return (
    <AuthScreen
      title="Check your email"
      description={`We’ve sent a code to ${email}.`}
      onBack={goBack}
      footer={
        <SubmitButton
          label={newAccountRole ? 'Create account' : 'Continue'}
          submission={submission}
        />
      }
    >
      {newAccountRole && (
        <Field label="That email has no account yet. How would you like to join?">
          <RadioList
            label="Join as"
            options={ROLE_OPTIONS}
            value={newAccountRole}
            onChange={setNewAccountRole}
          />
        </Field>
      )}
      <CodeFields form={form} email={email} onComplete={submission.submitForm} />
    </AuthScreen>
  );
}
