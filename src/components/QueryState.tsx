import type { ReactNode } from 'react';

import { isRecordMissing } from '@/api/api-error';

import { QueryFallback, type QueryFallbackProps } from './QueryFallback';

interface QueryStateProps<Data> extends QueryFallbackProps {
  query: { data: Data | undefined; error: Error | null };
  /** Shown after a 404, even over cached data. */
  notFound?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Renders `children` whenever `query` has data, so a failed refetch leaves it readable. */
export function QueryState<Data>({
  query,
  skeleton,
  notFound,
  children,
}: QueryStateProps<Data>): ReactNode {
  if (notFound && isRecordMissing(query.error)) return notFound;
  if (query.data === undefined) return <QueryFallback query={query} skeleton={skeleton} />;
  return children(query.data);
}
