import type { ReactNode } from 'react';

import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';

interface SubmitButtonProps {
  label: string;
  submission: { submitForm: () => void; isSubmitting: boolean; errorMessage: string | null };
}

/** A form's main action, under any failure that belongs to no field. */
export function SubmitButton({ label, submission }: SubmitButtonProps): ReactNode {
  return (
    <>
      {submission.errorMessage ? <Notice tone="danger" message={submission.errorMessage} /> : null}
      <Button label={label} loading={submission.isSubmitting} onPress={submission.submitForm} />
    </>
  );
}
