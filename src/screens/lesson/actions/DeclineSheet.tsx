import {
  DECLINE_REASON_LABELS,
  DECLINE_REASONS,
  declineBodySchema,
  formatDateTime,
  getFirstName,
  getHeldStart,
  LIMITS,
} from '@kerbside/core';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { useIsOffline } from '@/api/reachability';
import { useFormSubmit } from '@/api/use-form-submit';
import { FormChoice } from '@/ui/form/FormChoice';
import { FormTextField } from '@/ui/form/FormTextField';
import { useZodForm } from '@/ui/form/use-zod-form';
import { Sheet } from '@/ui/Sheet';

import type { ActionSheetProps } from './lesson-actions-context';
import { useBookingAction } from './use-booking-action';

const REASON_OPTIONS = DECLINE_REASONS.map((value) => ({
  value,
  label: DECLINE_REASON_LABELS[value],
}));

export function DeclineSheet({ booking, viewer, onClose }: ActionSheetProps): ReactNode {
  const isOffline = useIsOffline();
  const form = useZodForm(declineBodySchema, { text: '' });
  const { reason, text } = useWatch({ control: form.control });
  const decline = useBookingAction('decline', viewer, { onSuccess: onClose });
  const { submitForm, isSubmitting, errorMessage } = useFormSubmit(form, (body) =>
    decline.mutateAsync({ params: { id: booking.id }, body }),
  );
  const time = formatDateTime(getHeldStart(booking));

  return (
    <Sheet
      title="Decline request"
      subtitle={`${time}. ${getFirstName(booking.learner.name)} will see your reason.`}
      isDirty={Boolean(text)}
      error={errorMessage}
      action={{
        label: 'Decline request',
        variant: 'danger',
        loading: isSubmitting,
        disabled: isOffline,
        onPress: submitForm,
      }}
      onClose={onClose}
    >
      <FormChoice form={form} name="reason" label="Reason" hideLabel options={REASON_OPTIONS} />

      <FormTextField
        form={form}
        name="text"
        label={reason === 'other' ? 'Your reason' : 'Message (optional)'}
        characterLimit={LIMITS.reasonLength}
        multiline
      />
    </Sheet>
  );
}
