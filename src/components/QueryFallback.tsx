import { SECOND_MS } from '@kerbside/core';
import { useQueryClient, type Query, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';

import { getErrorMessage } from '@/api/api-error';
import { useIsOffline } from '@/api/reachability';
import { ErrorState } from '@/ui/ErrorState';
import { Notice } from '@/ui/Notice';
import { SkeletonList } from '@/ui/SkeletonList';
import { Stack } from '@/ui/Stack';

const SLOW_CALL_MS = 5 * SECOND_MS;

export interface QueryFallbackProps {
  query: Pick<UseQueryResult, 'error'>;
  skeleton?: ReactNode;
}

/** Returns the function that restarts every mounted query without data, even one in flight. */
function useRetry(): () => Promise<void> {
  const queryClient = useQueryClient();
  const isMissingData = (query: Query): boolean =>
    query.isActive() && query.state.data === undefined;
  return async () => {
    await queryClient.cancelQueries({ predicate: isMissingData });
    await queryClient.refetchQueries({ predicate: isMissingData });
  };
}

function SlowCallNotice({ onRetry }: { onRetry: () => void }): ReactNode {
  const [isSlow, setIsSlow] = useState(false);

  useEffect(() => {
    if (isSlow) return;
    const timer = setTimeout(() => setIsSlow(true), SLOW_CALL_MS);
    return () => clearTimeout(timer);
  }, [isSlow]);

  function handleRetry(): void {
    setIsSlow(false);
    onRetry();
  }

  if (!isSlow) return null;
  return (
    <Notice
      tone="warning"
      icon="time-outline"
      title="This is taking longer than usual"
      action={{ label: 'Try again', onPress: handleRetry }}
    />
  );
}

/** What a screen shows while `query` has no data: loading, slow, failed or offline. */
export function QueryFallback({
  query,
  skeleton = <SkeletonList />,
}: QueryFallbackProps): ReactNode {
  const isOffline = useIsOffline();
  const retryQueries = useRetry();

  if (isOffline) {
    return (
      <ErrorState
        icon="cloud-offline-outline"
        title="Not saved on this phone"
        message="This will load by itself when you’re back online."
      />
    );
  }
  if (query.error)
    return <ErrorState message={getErrorMessage(query.error)} onRetry={retryQueries} />;
  return (
    <Stack gap="md">
      <SlowCallNotice onRetry={retryQueries} />
      {skeleton}
    </Stack>
  );
}
