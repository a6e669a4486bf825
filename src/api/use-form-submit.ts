import { useRef, useState } from 'react';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';

import { getErrorMessage, isRefusal } from './api-error';

interface FormSubmission {
  submitForm: () => Promise<void>;
  isSubmitting: boolean;
  /** A failure that belongs to no field of the form. Show it by the button. */
  errorMessage: string | null;
}

/** Validates `form`, calls `onValid`, and shows a refusal on the field that it names. */
export function useFormSubmit<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  onValid: (values: Output) => Promise<unknown>,
): FormSubmission {
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const [isSubmitting, setIsSubmitting] = useState(false);
  // A ref, because the return key can fire again before the state has rendered.
  const isInFlightRef = useRef(false);

  function showError(error: unknown): void {
    if (isRefusal(error) && error.field && error.field in form.getValues()) {
      const field = error.field as FieldPath<Values>;
      form.setError(field, { message: error.message }, { shouldFocus: true });
    } else {
      setErrorMessage(getErrorMessage(error));
    }
  }

  async function submitForm(): Promise<void> {
    if (isInFlightRef.current) return;
    isInFlightRef.current = true;
    setIsSubmitting(true);
    setErrorMessage(null);
    await form
      .handleSubmit((values) => onValid(values))()
      .catch(showError);
    isInFlightRef.current = false;
    setIsSubmitting(false);
  }

  return { submitForm, isSubmitting, errorMessage };
}
