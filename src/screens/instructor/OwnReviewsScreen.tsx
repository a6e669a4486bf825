import type { ReactNode } from 'react';

import { useUser } from '@/auth/session-context';
import { useGoBack } from '@/navigation/use-go-back';

import { ReviewList } from './ReviewList';

export function OwnReviewsScreen(): ReactNode {
  const user = useUser();
  const goBack = useGoBack('/instructor/settings');
  return (
    <ReviewList
      instructorId={user.id}
      title="Your reviews"
      emptyMessage="Mark a lesson completed, and your learner can review it."
      onBack={goBack}
    />
  );
}
