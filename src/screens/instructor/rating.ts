import { formatCount, type InstructorSummary } from '@kerbside/core';

export function formatRating(ratingAvg: number): string {
  return ratingAvg.toFixed(1);
}

/** The rating as a screen reader announces it. */
export function describeRating({
  ratingAvg,
  reviewCount,
}: Pick<InstructorSummary, 'ratingAvg' | 'reviewCount'>): string {
  if (reviewCount === 0) return 'New, no reviews yet';
  return `Rated ${formatRating(ratingAvg)} from ${formatCount(reviewCount, 'review')}`;
}
