import type { StudentDetail } from '@kerbside/core';
import type { ReactNode } from 'react';

import { Sheet } from '@/ui/Sheet';

import { RatingFields } from './RatingFields';
import { useRatingForm } from './use-rating-form';

/** Records ratings and a note that belong to no particular lesson. */
export function RateSkillsSheet({
  student,
  onClose,
}: {
  student: StudentDetail;
  onClose: () => void;
}): ReactNode {
  const { form, hasUnsavedChanges, errorMessage, saveAction } = useRatingForm({
    student,
    onSaved: onClose,
  });
  return (
    <Sheet
      title="Rate skills"
      subtitle={student.name}
      isDirty={hasUnsavedChanges}
      error={errorMessage}
      action={saveAction}
      onClose={onClose}
    >
      <RatingFields form={form} student={student} />
    </Sheet>
  );
}
