import type { ReactNode } from 'react';

import { getErrorMessage } from '@/api/api-error';
import { useApiMutation } from '@/api/use-api-mutation';
import { ConfirmSheet } from '@/ui/ConfirmSheet';
import { useToast } from '@/ui/ToastProvider';

interface SubmitChangesSheetProps {
  isVerified: boolean;
  onClose: () => void;
}

export function SubmitChangesSheet({ isVerified, onClose }: SubmitChangesSheetProps): ReactNode {
  const toast = useToast();
  const submission = useApiMutation('submitInstructorProfile', {
    onSuccess: () => {
      toast.showSuccess('Submitted for review');
      onClose();
    },
  });
  const verifiedNote = isVerified ? ' Your verified details stay in place meanwhile.' : '';
  return (
    <ConfirmSheet
      title="Submit your changes?"
      message={`They’re saved, but a change to your name or badge counts only once we’ve checked it.${verifiedNote}`}
      confirmLabel="Submit for review"
      loading={submission.isPending}
      error={submission.error && getErrorMessage(submission.error)}
      onConfirm={() => submission.mutate({})}
      onClose={onClose}
    />
  );
}
