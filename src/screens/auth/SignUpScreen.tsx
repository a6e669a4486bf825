import { signUpBodySchema, type Role } from '@kerbside/core';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';

import { useApiMutation } from '@/api/use-api-mutation';
import { useFormSubmit } from '@/api/use-form-submit';
import { useSession } from '@/auth/session-context';
import { useGoBack } from '@/navigation/use-go-back';
import { FormTextField } from '@/ui/form/FormTextField';
import { SubmitButton } from '@/ui/form/SubmitButton';
import { useZodForm } from '@/ui/form/use-zod-form';
import { Stack } from '@/ui/Stack';

import { AuthScreen } from './AuthScreen';
import { CodeRequestButton } from './CodeRequestButton';
import { emailInputProps, newPasswordInputProps } from './input-props';
import { PromptLink } from './PromptLink';
import { parseRole } from './role-options';

const INTRODUCTIONS: Record<Role, { title: string; description: string }> = {
  learner: {
    title: 'Join as a learner',
    description: 'Searching and booking are free. You pay your instructor directly.',
  },
  instructor: {
    title: 'Join as an instructor',
    description: 'Your profile is free. Have your ADI or PDI badge to hand for the next steps.',
  },
};

export function SignUpScreen(): ReactNode {
  const role = parseRole(useLocalSearchParams<{ role?: string }>().role);
  return role ? <SignUpForm key={role} role={role} /> : <Redirect href="/welcome" />;
}

function SignUpForm({ role }: { role: Role }): ReactNode {
  const goBack = useGoBack('/welcome');
  const { signIn } = useSession();
  const signUp = useApiMutation('signUp');
  const form = useZodForm(signUpBodySchema, { email: '', password: '', role });
  const submission = useFormSubmit(form, async (body) =>
    signIn(await signUp.mutateAsync({ body })),
  );

  return (
    <AuthScreen
      {...INTRODUCTIONS[role]}
      onBack={goBack}
      footer={<SubmitButton label="Create account" submission={submission} />}
    >
      <FormTextField
        {...emailInputProps}
        form={form}
        name="email"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormTextField
        {...newPasswordInputProps}
        form={form}
        name="password"
        label="Password"
        enterKeyHint="go"
        onSubmitEditing={submission.submitForm}
      />
      <FormProvider {...form}>
        <CodeRequestButton
          variant="secondary"
          size="small"
          icon="mail-outline"
          label="Send me a code instead"
          params={{ role }}
        />
      </FormProvider>
      <Stack>
        <PromptLink
          prompt="Have an account?"
          label="Sign in"
          onPress={() =>
            router.replace({ pathname: '/sign-in', params: { email: form.getValues('email') } })
          }
        />
        <PromptLink
          prompt="How we use your details:"
          label="Privacy notice"
          onPress={() => router.push('/about')}
        />
      </Stack>
    </AuthScreen>
  );
}
