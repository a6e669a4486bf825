import { LIMITS } from '@kerbside/core';

import type { TextFieldProps } from '@/ui/TextField';

const verbatimProps = { autoCapitalize: 'none', autoCorrect: false } as const;

export const emailInputProps = {
  ...verbatimProps,
  label: 'Email',
  inputMode: 'email',
  autoComplete: 'email',
} satisfies Partial<TextFieldProps>;

export const currentPasswordInputProps = {
  ...verbatimProps,
  secureTextEntry: true,
  autoComplete: 'current-password',
} satisfies Partial<TextFieldProps>;

export const newPasswordInputProps = {
  ...verbatimProps,
  secureTextEntry: true,
  autoComplete: 'new-password',
  hint: `At least ${LIMITS.passwordMinLength} characters.`,
} satisfies Partial<TextFieldProps>;
