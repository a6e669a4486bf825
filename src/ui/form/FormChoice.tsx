import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import type { ChoiceOption, ChoiceValue } from '../choice';
import { Field } from '../Field';
import { RadioList } from '../RadioList';
import { Segments } from '../Segments';
import { useFormField, type FormBinding } from './use-form-field';

interface FormChoiceProps<Values extends FieldValues, Output> extends FormBinding<Values, Output> {
  label: string;
  hideLabel?: boolean;
  hint?: string;
  options: readonly ChoiceOption<ChoiceValue>[];
  variant?: 'list' | 'segments';
}

export function FormChoice<Values extends FieldValues, Output>({
  form,
  name,
  label,
  hideLabel,
  hint,
  options,
  variant = 'list',
}: FormChoiceProps<Values, Output>): ReactNode {
  const { value, error, submitCount, onChange } = useFormField({ form, name });
  const choiceProps = { label, options, value, onChange };
  return (
    <Field
      label={hideLabel ? undefined : label}
      hint={hint}
      error={error}
      submitCount={submitCount}
    >
      {variant === 'list' ? (
        <RadioList {...choiceProps} />
      ) : (
        <Segments {...choiceProps} role="radiogroup" />
      )}
    </Field>
  );
}
