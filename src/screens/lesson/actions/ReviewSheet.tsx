import { formatDateTime, getFirstName, LIMITS, reviewBodySchema } from '@kerbside/core';
import type { ReactNode } from 'react';

import { useIsOffline } from '@/api/reachability';
import { useApiMutation } from '@/api/use-api-mutation';
import { useFormSubmit } from '@/api/use-form-submit';
import { Field } from '@/ui/Field';
import { FormTextField } from '@/ui/form/FormTextField';
import { useFormField } from '@/ui/form/use-form-field';
import { useZodForm } from '@/ui/form/use-zod-form';
import { useHaptics } from '@/ui/haptics';
import { IconLine } from '@/ui/IconLine';
import { Sheet } from '@/ui/Sheet';
import { StarInput } from '@/ui/StarInput';
import { Text } from '@/ui/Text';
import { useToast } from '@/ui/ToastProvider';

import type { ActionSheetProps } from './lesson-actions-context';

/** Indexed by the number of stars. */
const RATING_CAPTIONS = ['Tap a star', 'Poor', 'Not great', 'OK', 'Good', 'Excellent'];

export function ReviewSheet({ booking, onClose }: ActionSheetProps): ReactNode {
  const playHaptic = useHaptics();
  const toast = useToast();
  const isOffline = useIsOffline();
  const form = useZodForm(reviewBodySchema, { stars: 0, text: '' });
  const starsField = useFormField({ form, name: 'stars' });
  const stars = Number(starsField.value);
  const createReview = useApiMutation('createReview', {
    onSuccess: () => {
      playHaptic('success');
      toast.showSuccess(`Thanks. Your review of ${booking.instructor.name} is posted`);
      onClose();
    },
  });
  const { submitForm, isSubmitting, errorMessage } = useFormSubmit(form, (body) =>
    createReview.mutateAsync({ params: { id: booking.id }, body }),
  );

  return (
    <Sheet
      title="How was your lesson?"
      subtitle={`${formatDateTime(booking.startAt)} with ${booking.instructor.name}`}
      isDirty={Boolean(form.formState.dirtyFields.text)}
      error={errorMessage}
      action={{
        label: 'Post review',
        loading: isSubmitting,
        disabled: isOffline,
        onPress: submitForm,
      }}
      onClose={onClose}
    >
      <Field error={starsField.error} submitCount={starsField.submitCount}>
        <StarInput value={stars} onChange={starsField.onChange} />
        <Text variant="label" tone={stars ? 'neutral' : 'muted'} align="center">
          {RATING_CAPTIONS[stars]}
        </Text>
      </Field>
      <FormTextField
        form={form}
        name="text"
        label="Your review (optional)"
        placeholder="What should other learners know?"
        characterLimit={LIMITS.reviewLength}
        multiline
      />
      <IconLine icon="shield-checkmark-outline" variant="meta" tone="muted">
        It appears on {getFirstName(booking.instructor.name)}’s profile with your first name only,
        and can’t be changed.
      </IconLine>
    </Sheet>
  );
}
