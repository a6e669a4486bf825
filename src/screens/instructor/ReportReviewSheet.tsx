import { LIMITS, reportReviewBodySchema, type Review } from '@kerbside/core';
import type { ReactNode } from 'react';

import { useIsOffline } from '@/api/reachability';
import { useReportReview } from '@/api/reviews';
import { useFormSubmit } from '@/api/use-form-submit';
import { FormTextField } from '@/ui/form/FormTextField';
import { useZodForm } from '@/ui/form/use-zod-form';
import { Sheet } from '@/ui/Sheet';
import { useToast } from '@/ui/ToastProvider';

import { ReviewCard } from './ReviewCard';

interface ReportReviewSheetProps {
  review: Review;
  onClose: () => void;
}

export function ReportReviewSheet({ review, onClose }: ReportReviewSheetProps): ReactNode {
  const toast = useToast();
  const isOffline = useIsOffline();
  const report = useReportReview();
  const form = useZodForm(reportReviewBodySchema, { reason: '' });
  const { submitForm, isSubmitting, errorMessage } = useFormSubmit(form, async (body) => {
    await report.mutateAsync({ params: { id: review.id }, body });
    toast.showSuccess('Review reported. Thank you.');
    onClose();
  });

  return (
    <Sheet
      title="Report this review"
      subtitle="Its author won’t know who reported it."
      isDirty={form.formState.isDirty}
      error={isOffline ? 'Reconnect to send your report.' : errorMessage}
      action={{
        label: 'Send report',
        loading: isSubmitting,
        disabled: isOffline,
        onPress: submitForm,
      }}
      onClose={onClose}
    >
      <ReviewCard review={review} />
      <FormTextField
        form={form}
        name="reason"
        label="What is wrong with it?"
        placeholder="It’s abusive, untrue or shares private details"
        characterLimit={LIMITS.reasonLength}
        multiline
      />
    </Sheet>
  );
}
