import { getFirstName, recordProgressBodySchema, type StudentDetail } from '@kerbside/core';
import type { UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

import { useRecordProgress } from '@/api/progress';
import { useIsOffline } from '@/api/reachability';
import { useFormSubmit } from '@/api/use-form-submit';
import type { ButtonProps } from '@/ui/Button';
import { useZodForm } from '@/ui/form/use-zod-form';
import { useHaptics } from '@/ui/haptics';
import { useToast } from '@/ui/ToastProvider';

type RatingSchema = typeof recordProgressBodySchema;

export type RatingForm = UseFormReturn<z.input<RatingSchema>, unknown, z.output<RatingSchema>>;

interface RatingFormOptions {
  student: StudentDetail;
  bookingId?: string;
  onSaved: () => void;
}

interface RatingFormState {
  form: RatingForm;
  hasUnsavedChanges: boolean;
  errorMessage: string | null;
  saveAction: ButtonProps;
}

export function useRatingForm({ student, bookingId, onSaved }: RatingFormOptions): RatingFormState {
  const playHaptic = useHaptics();
  const isOffline = useIsOffline();
  const { showSuccess } = useToast();
  const recordProgress = useRecordProgress();
  const form = useZodForm(recordProgressBodySchema, { ratings: [], note: '' });
  const { isDirty } = form.formState;

  const { submitForm, isSubmitting, errorMessage } = useFormSubmit(form, async (values) => {
    await recordProgress.mutateAsync({
      params: { id: student.id },
      body: { ...values, bookingId },
    });
    playHaptic('success');
    showSuccess(`Saved to ${getFirstName(student.name)}’s progress`);
    onSaved();
  });

  return {
    form,
    hasUnsavedChanges: isDirty && !isSubmitting && !recordProgress.isSuccess,
    errorMessage,
    saveAction: {
      label: 'Save progress',
      loading: isSubmitting,
      disabled: isOffline || !isDirty,
      onPress: submitForm,
    },
  };
}
