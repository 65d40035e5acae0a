import type { RouteSummary } from '@fernmile/contracts';
import type { ReactNode } from 'react';

import { ROUTE_LISTS_QUERY_KEY } from '../../../shared/api';
import { EmptyState, PagedList } from '../../../shared/components';
import { usePagedQuery } from '../../../shared/hooks';
import { useRootNavigation } from '../../../shared/navigator';
import { OwnRouteCard } from '../components/OwnRouteCard';

export function MyRoutesScreen(): ReactNode {
  const navigation = useRootNavigation();
  const query = usePagedQuery<RouteSummary>({
    queryKey: [...ROUTE_LISTS_QUERY_KEY, 'own'],
    path: '/me/routes',
  });
  return (
    <PagedList
      testID="own-route-list"
      query={query}
      getKey={(route) => route.id}
      renderItem={(route) => <OwnRouteCard key={route.id} route={route} />}
      emptyState={
        <EmptyState
          icon="map-marker-path"
          title="Plan your first route"
          hint="Tap a few points on the map, or import a GPX file with the button above."
          action={{
            label: 'Plan a route',
            onPress: () => navigation.navigate('Tabs', { screen: 'Plan' }),
          }}
        />
      }
    />
  );
}
