import {
  useController,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
  type RefCallBack,
  type UseFormReturn,
} from 'react-hook-form';

export interface FormBinding<
  Values extends FieldValues,
  Output,
  Name extends FieldPath<Values> = FieldPath<Values>,
> {
  form: UseFormReturn<Values, unknown, Output>;
  name: Name;
}

interface FormField<Value> {
  value: Value;
  error: string | undefined;
  submitCount: number;
  onChange: (value: unknown) => void;
  registerInput: RefCallBack;
}

export function useFormField<Values extends FieldValues, Output, Name extends FieldPath<Values>>({
  form,
  name,
}: FormBinding<Values, Output, Name>): FormField<FieldPathValue<Values, Name>> {
  const { field, fieldState, formState } = useController({ control: form.control, name });
  return {
    value: field.value,
    error: fieldState.error?.message,
    submitCount: formState.submitCount,
    onChange: (value) => {
      if (fieldState.error) form.clearErrors(name);
      field.onChange(value);
    },
    registerInput: field.ref,
  };
}
