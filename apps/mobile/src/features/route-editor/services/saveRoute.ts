import type { Route, RouteFields, UpdateRouteRequest } from '@fernmile/contracts';

import { type ApiClient, type RequestOptions, UPLOAD_TIMEOUT_MS } from '../../../shared/api';
import type { EditorDraft } from '../../../shared/navigator';

/** Adds the line of `draft` to `fields`. */
function buildSaveOptions(fields: UpdateRouteRequest, draft?: EditorDraft): RequestOptions {
  if (!draft) return { body: fields };
  const { source, activity, preference, details } = draft;
  const body = { ...fields, activity, preference };
  return source === 'planned'
    ? { body: { ...body, waypoints: details.waypoints.map(({ lat, lon }) => ({ lat, lon })) } }
    : { body: { ...body, geometry: details.geometry }, timeoutMs: UPLOAD_TIMEOUT_MS };
}

export function updateRoute(
  apiClient: ApiClient,
  routeId: string,
  fields: RouteFields,
  draft?: EditorDraft,
): Promise<Route> {
  return apiClient.sendRequest('PUT', `/routes/${routeId}`, buildSaveOptions(fields, draft));
}

/** Returns a function that creates the route, and that is safe to call again after a failure. */
export function prepareRouteCreation(
  apiClient: ApiClient,
  routeId: string,
): (fields: RouteFields, draft: EditorDraft) => Promise<Route> {
  let attemptCount = 0;
  return async (fields, draft) => {
    attemptCount++;
    const route = await apiClient.sendRequest<Route>(
      'POST',
      '/routes',
      buildSaveOptions({ id: routeId, ...fields }, draft),
    );
    // An attempt that timed out may have created the route, with what the form held at that time.
    return attemptCount === 1 ? route : updateRoute(apiClient, routeId, fields);
  };
}
