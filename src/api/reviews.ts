import type { Review } from '@kerbside/core';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';

import { useApiMutation, type ApiMutation } from './use-api-mutation';
import { useApiList } from './use-api-query';

export function useReviews(instructorId: string): UseInfiniteQueryResult<Review[]> {
  return useApiList('listReviews', { params: { id: instructorId }, query: {} });
}

export function useReportReview(): ApiMutation<'reportReview'> {
  return useApiMutation('reportReview');
}
