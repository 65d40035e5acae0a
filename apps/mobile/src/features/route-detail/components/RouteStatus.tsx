import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { QueryStatus, ScreenHeader } from '../../../shared/components';

/** The whole screen while its route is loading or has failed to load. */
export function RouteStatus({ query }: { query: UseQueryResult }): ReactNode {
  return (
    <>
      <ScreenHeader title="Route" variant="back" />
      <QueryStatus query={query} />
    </>
  );
}
