import { signInBodySchema } from '@kerbside/core';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { useApiMutation } from '@/api/use-api-mutation';
import { useFormSubmit } from '@/api/use-form-submit';
import { useSession } from '@/auth/session-context';
import { useGoBack } from '@/navigation/use-go-back';
import { FormTextField } from '@/ui/form/FormTextField';
import { SubmitButton } from '@/ui/form/SubmitButton';
import { useZodForm } from '@/ui/form/use-zod-form';
import { Notice } from '@/ui/Notice';
import { Stack } from '@/ui/Stack';

import { AuthScreen } from './AuthScreen';
import { CodeRequestButton } from './CodeRequestButton';
import { currentPasswordInputProps, emailInputProps } from './input-props';
import { PromptLink } from './PromptLink';

export function SignInScreen(): ReactNode {
  const { email = '' } = useLocalSearchParams<{ email?: string }>();
  const goBack = useGoBack('/welcome');
  const { signIn, redirects } = useSession();
  const createSession = useApiMutation('signIn');
  const form = useZodForm(signInBodySchema, { email, password: '' });
  const submission = useFormSubmit(form, async (body) =>
    signIn(await createSession.mutateAsync({ body })),
  );

  return (
    <AuthScreen
      title="Welcome back"
      description="Sign in with your password, or with a code that we email you."
      onBack={goBack}
      footer={<SubmitButton label="Sign in" submission={submission} />}
    >
      {redirects.hasSessionExpired && (
        <Notice message="You’ve been signed out. Please sign in again." />
      )}
      <FormProvider {...form}>
        <FormTextField
          {...emailInputProps}
          form={form}
          name="email"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('password')}
        />
        <Stack>
          <FormTextField
            {...currentPasswordInputProps}
            form={form}
            name="password"
            label="Password"
            enterKeyHint="go"
            onSubmitEditing={submission.submitForm}
          />
          <CodeRequestButton
            variant="text"
            size="small"
            label="Forgotten password?"
            params={{ purpose: 'reset' }}
            style={styles.forgottenPassword}
          />
        </Stack>
        <CodeRequestButton
          variant="secondary"
          size="small"
          icon="mail-outline"
          label="Send me a code instead"
        />
      </FormProvider>
      <PromptLink
        prompt="New to Kerbside?"
        label="Create an account"
        onPress={() => router.dismissTo('/welcome')}
      />
    </AuthScreen>
  );
}

const styles = StyleSheet.create({ forgottenPassword: { alignSelf: 'flex-end' } });
