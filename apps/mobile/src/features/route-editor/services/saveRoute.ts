import type { Route, RouteFields, UpdateRouteRequest } from '@fernmile/contracts';

import type { ApiClient } from '../../../shared/api';
import type { EditorDraft } from '../../../shared/navigator';

function getLineFields({ source, activity, preference, details }: EditorDraft): UpdateRouteRequest {
  return source === 'planned'
    ? { activity, preference, waypoints: details.waypoints.map(({ lat, lon }) => ({ lat, lon })) }
    : { activity, preference, geometry: details.geometry };
}

export function updateRoute(
  apiClient: ApiClient,
  routeId: string,
  fields: RouteFields,
  draft?: EditorDraft,
): Promise<Route> {
  return apiClient.sendRequest('PUT', `/routes/${routeId}`, {
    body: { ...fields, ...(draft && getLineFields(draft)) },
  });
}

/** Returns a function that creates the route, and that is safe to call again after a failure. */
export function prepareRouteCreation(
  apiClient: ApiClient,
  routeId: string,
): (fields: RouteFields, draft: EditorDraft) => Promise<Route> {
  let attemptCount = 0;
  return async (fields, draft) => {
    attemptCount++;
    const route = await apiClient.sendRequest<Route>('POST', '/routes', {
      body: { id: routeId, ...fields, ...getLineFields(draft) },
    });
    // An attempt that timed out may have created the route, with what the form held at that time.
    return attemptCount === 1 ? route : updateRoute(apiClient, routeId, fields);
  };
}
