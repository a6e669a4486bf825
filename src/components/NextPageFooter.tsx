import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { getErrorMessage } from '@/api/api-error';
import { useIsOffline } from '@/api/reachability';
import { loadNextPage } from '@/api/use-api-query';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';

/** The end of a paged list: progress while the next page loads, and retry if it failed. */
export function NextPageFooter({ list }: { list: UseInfiniteQueryResult }): ReactNode {
  const isOffline = useIsOffline();
  const onPress = (): void => loadNextPage(list);

  if (!list.hasNextPage) return null;
  if (list.isFetchNextPageError && !list.isFetching && !isOffline) {
    return (
      <Notice
        tone="danger"
        message={getErrorMessage(list.error)}
        action={{ label: 'Try again', onPress }}
      />
    );
  }
  return (
    <Button
      variant="text"
      size="small"
      label="Show more"
      loading={list.isFetchingNextPage}
      disabled={isOffline}
      onPress={onPress}
    />
  );
}
