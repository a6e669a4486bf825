import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import { CheckboxRow, type CheckboxRowProps } from '@/ui/CheckboxRow';
import { Field } from '@/ui/Field';
import { useFormField, type FormBinding } from './use-form-field';

type FormCheckboxProps<Values extends FieldValues, Output> = FormBinding<Values, Output> &
  Omit<CheckboxRowProps, 'value' | 'onChange'>;

export function FormCheckbox<Values extends FieldValues, Output>({
  form,
  name,
  ...props
}: FormCheckboxProps<Values, Output>): ReactNode {
  const { value, error, submitCount, onChange } = useFormField({ form, name });
  return (
    <Field error={error} submitCount={submitCount}>
      <CheckboxRow {...props} value={Boolean(value)} onChange={onChange} />
    </Field>
  );
}
