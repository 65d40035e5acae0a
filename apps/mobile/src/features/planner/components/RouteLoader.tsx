import { type ReactNode, useEffect, useEffectEvent } from 'react';

import { getErrorMessage } from '../../../shared/api';
import { useShowToast } from '../../../shared/hooks';
import { useRouteData } from '../../routes';
import { createPlanFromRoute } from '../services/createPlanFromRoute';
import { usePlannerService } from '../services/plannerService';

interface RouteLoaderProps {
  routeId: string;
  onSettled: () => void;
}

/** Proposes an own route's line as the plan. Unsaved edits of that same route are kept. */
export function RouteLoader({ routeId, onSettled }: RouteLoaderProps): ReactNode {
  const { historyStore, proposalStore } = usePlannerService();
  const showToast = useShowToast();
  const { query } = useRouteData({ routeId });
  // Never the downloaded copy, which may be out of date.
  const route = query.data;

  const finishLoading = useEffectEvent(() => {
    if (!route) showToast(getErrorMessage(query.error));
    else if (historyStore.getState().plan.editedRouteId !== routeId) {
      proposalStore.setState({ proposedPlan: createPlanFromRoute(route) });
    }
    onSettled();
  });
  const isSettled = route !== undefined || (query.isError && !query.isFetching);
  useEffect(() => {
    if (isSettled) finishLoading();
  }, [isSettled]);

  return null;
}
