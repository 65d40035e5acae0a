import type { Route } from '@fernmile/contracts';
import { useIsFocused } from '@react-navigation/native';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { type ReactNode, useEffect } from 'react';

import { QueryStatus, ScreenHeader } from '../../../shared/components';
import { useApiClient } from '../../../shared/hooks';
import type { RootScreenProps } from '../../../shared/navigator';
import { useDownloadedRoutes } from '../../downloads';
import { getRouteQueryKey } from '../../routes';

/** Finds the route of a share link, then replaces itself with that route's detail screen. */
export function SharedRouteScreen({
  navigation,
  route: { params },
}: RootScreenProps<'SharedRoute'>): ReactNode {
  const { shareToken } = params;
  const apiClient = useApiClient();
  const queryClient = useQueryClient();
  const query = useQuery({
    queryKey: ['sharedRouteId', shareToken],
    queryFn: async ({ signal }) => {
      const route = await apiClient.sendRequest<Route>('GET', `/shared/${shareToken}`, { signal });
      queryClient.setQueryData(getRouteQueryKey({ routeId: route.id, shareToken }), route);
      return route.id;
    },
    gcTime: 0,
  });
  const download = useDownloadedRoutes().find((candidate) => candidate.shareToken === shareToken);
  const routeId = query.data ?? download?.route.id;
  const isFocused = useIsFocused();

  // `replace` acts on the top screen, which is Sign-in after a 401.
  useEffect(() => {
    if (isFocused && routeId !== undefined) {
      navigation.replace('RouteDetail', { routeId, shareToken });
    }
  }, [isFocused, navigation, routeId, shareToken]);

  return (
    <>
      <ScreenHeader title="Shared route" variant="back" />
      <QueryStatus query={query} />
    </>
  );
}
