import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { isRecordMissing } from '@/api/api-error';
import { useInstructor } from '@/api/instructors';
import { useGoBack } from '@/navigation/use-go-back';
import { Screen } from '@/ui/Screen';

import { getInstructorHref } from './instructor-href';
import { InstructorUnavailable } from './InstructorUnavailable';
import { ReviewList } from './ReviewList';

export function ReviewsScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const goBack = useGoBack(getInstructorHref(id));
  const profile = useInstructor(id);

  if (isRecordMissing(profile.error)) {
    return (
      <Screen title="Reviews" onBack={goBack}>
        <InstructorUnavailable />
      </Screen>
    );
  }
  return (
    <ReviewList
      instructorId={id}
      title="Reviews"
      emptyMessage="Only learners who have had a lesson can leave one."
      onBack={goBack}
    />
  );
}
