import { formatMiles } from '@kerbside/core';
import type { ReactNode } from 'react';

import { useIsOffline } from '@/api/reachability';
import { NextPageFooter } from '@/components/NextPageFooter';
import { Button } from '@/ui/Button';
import { Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';

import type { Search } from './use-search';
import { getWidenAction } from './widen-action';

export function ResultsFooter({ search }: { search: Search }): ReactNode {
  const { results, radiusKm } = search;
  const widenAction = getWidenAction(search, useIsOffline());
  if (results.hasNextPage) return <NextPageFooter list={results} />;

  return (
    <Stack gap="sm" align="center">
      <Text variant="meta" tone="muted" align="center">
        No more matches within {formatMiles(radiusKm)}.
      </Text>
      {widenAction && (
        <Button
          {...widenAction}
          variant="secondary"
          size="small"
          loading={results.isPlaceholderData}
        />
      )}
    </Stack>
  );
}
