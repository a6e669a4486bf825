import { formatCount, getFirstName, type PublicInstructor, type Review } from '@kerbside/core';
import { router } from 'expo-router';
import { useDeferredValue, useState, type ReactNode } from 'react';

import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { SectionHeader } from '@/ui/SectionHeader';
import { Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';

import { RatingSummary } from './RatingSummary';
import { ReportReviewSheet } from './ReportReviewSheet';
import { ReviewCard } from './ReviewCard';

const LATEST_REVIEW_COUNT = 3;

interface LatestReviewsProps {
  instructor: PublicInstructor;
  reviews: readonly Review[];
}

export function LatestReviews({ instructor, reviews }: LatestReviewsProps): ReactNode {
  const [reviewToReport, setReviewToReport] = useState<Review | null>(null);
  const { id, name, reviewCount } = instructor;
  // The reviews start below the viewport, so the profile's first frame does not wait for them.
  const isFirstFrame = useDeferredValue(false, true);
  if (isFirstFrame) return null;

  return (
    <Stack gap="md">
      <SectionHeader title="Reviews" />
      {reviewCount > 0 ? (
        <RatingSummary instructor={instructor} />
      ) : (
        <Card gap="xs">
          <Text variant="bodyStrong">No reviews yet</Text>
          <Text variant="detail" tone="muted">
            Only learners who have had a lesson with {getFirstName(name)} can leave one.
          </Text>
        </Card>
      )}
      {reviews.slice(0, LATEST_REVIEW_COUNT).map((review) => (
        <ReviewCard key={review.id} review={review} onReport={setReviewToReport} />
      ))}
      {reviewCount > LATEST_REVIEW_COUNT && (
        <Button
          variant="secondary"
          size="small"
          label={`See all ${formatCount(reviewCount, 'review')}`}
          onPress={() => router.navigate(`/learner/instructors/${id}/reviews`)}
        />
      )}
      {reviewToReport && (
        <ReportReviewSheet review={reviewToReport} onClose={() => setReviewToReport(null)} />
      )}
    </Stack>
  );
}
