import type { ReactNode } from 'react';

import { ErrorState } from './ErrorState';
import { LoadingState } from './LoadingState';

interface QueryStatusProps {
  query: { error: unknown; isFetching: boolean; refetch: () => Promise<unknown> };
}

/** What to show while a query has no data: its progress, or its error with a retry. */
export function QueryStatus({ query }: QueryStatusProps): ReactNode {
  if (query.isFetching || !query.error) return <LoadingState />;
  return <ErrorState error={query.error} onRetry={() => void query.refetch()} />;
}
