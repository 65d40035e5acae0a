import type { Maker, RouteSummary } from '@fernmile/contracts';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ROUTE_LISTS_QUERY_KEY } from '../../../shared/api';
import { EmptyState, PagedList } from '../../../shared/components';
import { usePagedQuery } from '../../../shared/hooks';
import { BookmarkableRouteCard } from '../../bookmarks';
import { useRelationChange } from '../hooks/useMakers';

export function MakerRouteList({ maker }: { maker: Maker }): ReactNode {
  const insets = useSafeAreaInsets();
  const change = useRelationChange(maker.id);
  const query = usePagedQuery<RouteSummary>({
    queryKey: [...ROUTE_LISTS_QUERY_KEY, 'byMaker', maker.id],
    path: '/routes',
    query: { maker: maker.id },
  });

  if (maker.isBlocked) {
    return (
      <EmptyState
        icon="account-cancel-outline"
        tone="neutral"
        title="You blocked this maker"
        hint="Their routes are hidden from you."
        action={{
          label: 'Unblock',
          isPending: change.isPending,
          onPress: () => change.mutate({ relation: 'blocks', isRelated: false }),
        }}
      />
    );
  }
  return (
    <PagedList
      query={query}
      getKey={(route) => route.id}
      renderItem={(route) => <BookmarkableRouteCard route={route} />}
      emptyState={<EmptyState icon="map-marker-path" tone="neutral" title="No public routes yet" />}
      bottomInset={insets.bottom}
    />
  );
}
