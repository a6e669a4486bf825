import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { useGoBack } from '@/navigation/use-go-back';

import { getInstructorHref } from './instructor-href';
import { ReviewList } from './ReviewList';

export function ReviewsScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const goBack = useGoBack(getInstructorHref(id));
  return (
    <ReviewList
      instructorId={id}
      title="Reviews"
      emptyMessage="Only learners who have had a lesson can leave one."
      onBack={goBack}
    />
  );
}
