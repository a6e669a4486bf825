import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import { TextField, type TextFieldProps } from '@/ui/TextField';
import { useFormField, type FormBinding } from './use-form-field';

type FormTextFieldProps<Values extends FieldValues, Output> = FormBinding<Values, Output> &
  Omit<TextFieldProps, 'value' | 'error' | 'submitCount' | 'ref'>;

export function FormTextField<Values extends FieldValues, Output>({
  form,
  name,
  onChangeText,
  ...props
}: FormTextFieldProps<Values, Output>): ReactNode {
  const { value, error, submitCount, onChange, registerInput } = useFormField({ form, name });
  return (
    <TextField
      {...props}
      ref={registerInput}
      value={value ?? ''}
      error={error}
      submitCount={submitCount}
      onChangeText={(text) => {
        onChange(text);
        onChangeText?.(text);
      }}
    />
  );
}
