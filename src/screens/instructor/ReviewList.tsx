import type { Review } from '@kerbside/core';
import { useState, type ReactNode } from 'react';

import { useInstructor } from '@/api/instructors';
import { useReviews } from '@/api/reviews';
import { loadNextPage } from '@/api/use-api-query';
import { NextPageFooter } from '@/components/NextPageFooter';
import { QueryFallback } from '@/components/QueryFallback';
import { EmptyState } from '@/ui/EmptyState';
import { ListScreen } from '@/ui/ListScreen';

import { RatingSummary } from './RatingSummary';
import { ReportReviewSheet } from './ReportReviewSheet';
import { ReviewCard } from './ReviewCard';

interface ReviewListProps {
  instructorId: string;
  title: string;
  emptyMessage: string;
  onBack: () => void;
}

/** A whole screen of one instructor's reviews, for either role. */
export function ReviewList({
  instructorId,
  title,
  emptyMessage,
  onBack,
}: ReviewListProps): ReactNode {
  const { data: instructor, refetch: refetchInstructor } = useInstructor(instructorId);
  const reviews = useReviews(instructorId);
  const [reviewToReport, setReviewToReport] = useState<Review | null>(null);

  return (
    <>
      <ListScreen
        title={title}
        subtitle={instructor?.name}
        onBack={onBack}
        onRefresh={() => Promise.all([refetchInstructor(), reviews.refetch()])}
        data={reviews.data ?? []}
        keyExtractor={(review) => review.id}
        renderItem={({ item }) => <ReviewCard review={item} onReport={setReviewToReport} />}
        onEndReached={() => loadNextPage(reviews)}
        listHeader={
          instructor && instructor.reviewCount > 0 && <RatingSummary instructor={instructor} />
        }
        listFooter={<NextPageFooter list={reviews} />}
        empty={
          reviews.data ? (
            <EmptyState icon="star" title="No reviews yet" message={emptyMessage} />
          ) : (
            <QueryFallback query={reviews} />
          )
        }
      />
      {reviewToReport && (
        <ReportReviewSheet review={reviewToReport} onClose={() => setReviewToReport(null)} />
      )}
    </>
  );
}
