import type { Route, RouteFields } from '@fernmile/contracts';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';

import { useAppContext } from '../../../shared/appContext';
import type { RootStackParams } from '../../../shared/navigator';
import { useDownloadService } from '../../downloads';
import { usePlannerService } from '../../planner';
import { cacheSavedRoute } from '../../routes';
import { prepareRouteCreation, updateRoute } from '../services/saveRoute';

export function useSaveRoute({
  routeId,
  draft,
}: RootStackParams['RouteEditor']): UseMutationResult<Route, Error, RouteFields> {
  const { apiClient, queryClient, dependencies } = useAppContext();
  const plannerService = usePlannerService();
  const downloadService = useDownloadService();
  const [createRoute] = useState(() =>
    prepareRouteCreation(apiClient, dependencies.randomSource.createUuid()),
  );

  return useMutation({
    mutationFn: (fields) =>
      routeId === undefined
        ? createRoute(fields, draft)
        : updateRoute(apiClient, routeId, fields, draft),
    onSuccess: (route) => {
      cacheSavedRoute(queryClient, route);
      if (draft?.source === 'planned') plannerService.resetPlan();
      // An edit makes the route's download stale.
      if (routeId !== undefined) void Promise.allSettled([downloadService.syncState?.()]);
    },
  });
}
