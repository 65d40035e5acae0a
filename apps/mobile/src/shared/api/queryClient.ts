import { QueryClient } from '@tanstack/react-query';

const STALE_TIME_MS = 30_000;

/** Prefix of every query that lists or counts routes. A change to any route invalidates it. */
export const ROUTE_LISTS_QUERY_KEY = ['routeLists'] as const;

/** The system's network state is only a hint, so every request is attempted. */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: STALE_TIME_MS },
      mutations: { networkMode: 'always' },
    },
  });
}
