import {
  cancelBodySchema,
  formatLessonTime,
  getHeldStart,
  LIMITS,
  requiredReasonSchema,
  SECOND_MS,
  type Role,
} from '@kerbside/core';
import type { ReactNode } from 'react';
import type { z } from 'zod';

import { useIsOffline } from '@/api/reachability';
import { useServerNow } from '@/api/server-clock';
import { useFormSubmit } from '@/api/use-form-submit';
import { FormTextField } from '@/ui/form/FormTextField';
import { useZodForm } from '@/ui/form/use-zod-form';
import { Notice } from '@/ui/Notice';
import { Sheet } from '@/ui/Sheet';

import { getCancellationTerms } from './cancellation-terms';
import type { ActionSheetProps } from './lesson-actions-context';
import { useBookingAction } from './use-booking-action';

type CancelBody = z.infer<typeof cancelBodySchema>;

const SCHEMAS_BY_ROLE: Record<Role, z.ZodType<CancelBody, CancelBody>> = {
  learner: cancelBodySchema,
  instructor: cancelBodySchema.extend({ reason: requiredReasonSchema }),
};

export function CancelSheet({ booking, viewer, onClose }: ActionSheetProps): ReactNode {
  // The free period can end while the sheet is open.
  const now = useServerNow(SECOND_MS);
  const isOffline = useIsOffline();
  const form = useZodForm(SCHEMAS_BY_ROLE[viewer], { reason: '' });
  const cancel = useBookingAction('cancel', viewer, { onSuccess: onClose });
  const { submitForm, isSubmitting, errorMessage } = useFormSubmit(form, (body) =>
    cancel.mutateAsync({ params: { id: booking.id }, body }),
  );
  const { title, confirmLabel, keepLabel, notice } = getCancellationTerms({ booking, viewer, now });

  return (
    <Sheet
      title={title}
      subtitle={formatLessonTime(getHeldStart(booking), booking.durationMin)}
      isDirty={form.formState.isDirty}
      error={errorMessage}
      action={{
        label: confirmLabel,
        variant: 'danger',
        loading: isSubmitting,
        disabled: isOffline,
        onPress: submitForm,
      }}
      cancelLabel={keepLabel}
      onClose={onClose}
    >
      <Notice {...notice} />
      <FormTextField
        form={form}
        name="reason"
        label={viewer === 'instructor' ? 'Reason' : 'Reason (optional)'}
        characterLimit={LIMITS.reasonLength}
        multiline
      />
    </Sheet>
  );
}
