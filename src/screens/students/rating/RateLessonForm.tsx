import {
  formatDateTime,
  getFirstName,
  listLessonReports,
  type Booking,
  type StudentDetail,
} from '@kerbside/core';
import type { ReactNode } from 'react';

import { DiscardGuard } from '@/navigation/DiscardGuard';
import { LessonReportCard } from '@/screens/progress/LessonReportCard';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';
import { Row } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';

import { RatingFields } from './RatingFields';
import { useRatingForm } from './use-rating-form';

interface RateLessonFormProps {
  booking: Booking;
  student: StudentDetail;
  onDone: () => void;
}

export function RateLessonForm({ booking, student, onDone }: RateLessonFormProps): ReactNode {
  const { form, hasUnsavedChanges, errorMessage, saveAction } = useRatingForm({
    student,
    bookingId: booking.id,
    onSaved: onDone,
  });
  const savedReport = listLessonReports(student).find(({ lesson }) => lesson?.id === booking.id);

  return (
    <Screen
      narrow
      title="Rate skills"
      subtitle={`${getFirstName(student.name)} · ${formatDateTime(booking.startAt)}`}
      onBack={onDone}
      footer={
        <>
          {errorMessage && <Notice tone="danger" message={errorMessage} />}
          <Row wrap>
            <Button variant="secondary" label="Skip" onPress={onDone} />
            <Button flex {...saveAction} />
          </Row>
        </>
      }
    >
      {savedReport && <LessonReportCard report={savedReport} viewer="instructor" />}
      <Text variant="detail" tone="muted">
        {savedReport
          ? 'That’s saved already. Add to it, or rate a skill again to correct it.'
          : 'Tap a level for each skill you covered, from 1 (just introduced) to 4 or 5 (no help needed).'}
      </Text>
      <RatingFields form={form} student={student} />
      <DiscardGuard isDirty={hasUnsavedChanges} />
    </Screen>
  );
}
