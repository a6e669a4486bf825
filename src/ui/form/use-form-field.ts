import {
  useController,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
  type RefCallBack,
  type UseFormReturn,
} from 'react-hook-form';

export interface FormBinding<Values extends FieldValues, Output> {
  form: UseFormReturn<Values, unknown, Output>;
  name: FieldPath<Values>;
}

interface FormField<Values extends FieldValues> {
  value: FieldPathValue<Values, FieldPath<Values>>;
  error: string | undefined;
  submitCount: number;
  onChange: (value: unknown) => void;
  registerInput: RefCallBack;
}

export function useFormField<Values extends FieldValues, Output>({
  form,
  name,
}: FormBinding<Values, Output>): FormField<Values> {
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
