import { useImperativeHandle, useRef, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { View } from 'react-native';

import type { ChoiceOption, ChoiceValue } from '@/ui/choice';
import { Field } from '@/ui/Field';
import { useReveal } from '@/ui/FormScrollView';
import { RadioList } from '@/ui/RadioList';
import { Segments } from '@/ui/Segments';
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
  const { value, error, submitCount, onChange, registerInput } = useFormField({ form, name });
  const groupRef = useRef<View>(null);
  const revealGroup = useReveal(groupRef);
  // The form focuses its first invalid field; a group of radios scrolls into view instead.
  useImperativeHandle(registerInput, () => ({ focus: revealGroup }), [revealGroup]);
  const choiceProps = { label, options, value, onChange };
  return (
    <Field
      label={hideLabel ? undefined : label}
      hint={hint}
      error={error}
      submitCount={submitCount}
    >
      <View ref={groupRef} collapsable={false}>
        {variant === 'list' ? (
          <RadioList {...choiceProps} />
        ) : (
          <Segments {...choiceProps} role="radiogroup" />
        )}
      </View>
    </Field>
  );
}
