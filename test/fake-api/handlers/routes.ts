import {
  copyRouteRequestSchema,
  createRouteRequestSchema,
  pageQuerySchema,
  routeAccessQuerySchema,
  routeParamsSchema,
  updateRouteRequestSchema,
} from '@fernmile/contracts';

import {
  getChangedLineSource,
  getNewLineSource,
} from '../../../apps/server/src/features/route-editing/lineSource';
import {
  getOwnRoute,
  getVisibleRoute,
  serializeRoute,
  serializeRouteSummary,
} from '../routeAccess';
import { buildLineDraft, getLineFields, planDraft } from '../routeDrafts';
import { ApiError, createJsonReply, getPage } from '../router';
import { addRoute, deleteRoute, getTimestamp, selectRows } from '../state';

function deriveLine(state, { source, waypoints, geometry }) {
  const { suggestedTags, ...draft } =
    source === 'planned' ? planDraft(state, waypoints) : buildLineDraft(geometry);
  return { ...draft, ...getLineFields(draft.geometry), source, pois: [] };
}

/** Adds the route that `buildFields` describes, unless an earlier request with this id did. */
function addRouteOnce(request, buildFields) {
  const { state, user, body } = request;
  const storedRoute = state.routes.get(body.id);
  if (storedRoute?.ownerId === user.id) return serializeRoute(request, storedRoute);
  if (storedRoute || selectRows(state.bookmarks, { routeId: body.id }).length > 0) {
    throw new ApiError('conflict', `Route id ${body.id} is in use`);
  }
  const route = addRoute(state, {
    ...buildFields(),
    id: body.id,
    ownerId: user.id,
    verified: false,
    isUnpublished: false,
    scoreAvg: null,
    scoreCount: 0,
    createdAt: getTimestamp(),
    updatedAt: getTimestamp(),
  });
  return createJsonReply(201, serializeRoute(request, route));
}

function updateRoute(state, route, body) {
  const { id, waypoints, geometry, visibility = route.visibility, ...fields } = body;
  if (id && id !== route.id) throw new ApiError('invalid_request', `Expected id ${route.id}`);
  const lineSource = getChangedLineSource(route, body);
  const changes = { ...fields, ...(lineSource && deriveLine(state, lineSource)) };
  const changedNames = Object.keys(changes).filter(
    (name) => JSON.stringify(changes[name]) !== JSON.stringify(route[name]),
  );
  Object.assign(route, changes, { visibility });
  if (changedNames.includes('geometry') || changedNames.includes('activity'))
    route.verified = false;
  // The version must change under fake timers too, where the clock stands still.
  const updatedAtMs = Math.max(Date.now(), Date.parse(route.updatedAt) + 1);
  if (changedNames.length > 0) route.updatedAt = new Date(updatedAtMs).toISOString();
  if (visibility === 'private') state.shareTokens.delete(route.id);
}

export const routeEndpoints = [
  {
    method: 'GET',
    path: '/routes/:id',
    params: routeParamsSchema,
    query: routeAccessQuerySchema,
    handleRequest: (request) => serializeRoute(request, getVisibleRoute(request)),
  },
  {
    method: 'POST',
    path: '/routes',
    requiresUser: true,
    body: createRouteRequestSchema,
    handleRequest: (request) =>
      addRouteOnce(request, () => ({
        visibility: 'private',
        ...request.body,
        ...deriveLine(request.state, getNewLineSource(request.body)),
      })),
  },
  {
    method: 'POST',
    path: '/routes/:id/copy',
    requiresUser: true,
    body: copyRouteRequestSchema,
    handleRequest: (request) =>
      addRouteOnce(request, () => {
        const original = getVisibleRoute(request);
        if (original.visibility !== 'public') getOwnRoute(request);
        const source = original.source === 'planned' ? 'planned' : 'imported';
        return { ...original, source, visibility: 'private' };
      }),
  },
  {
    method: 'PUT',
    path: '/routes/:id',
    requiresUser: true,
    body: updateRouteRequestSchema,
    handleRequest(request) {
      const route = getOwnRoute(request);
      updateRoute(request.state, route, request.body);
      return serializeRoute(request, route);
    },
  },
  {
    method: 'DELETE',
    path: '/routes/:id',
    requiresUser: true,
    handleRequest: (request) => deleteRoute(request.state, getOwnRoute(request)),
  },
  {
    method: 'GET',
    path: '/me/routes',
    requiresUser: true,
    query: pageQuerySchema,
    handleRequest(request) {
      const routes = selectRows([...request.state.routes.values()], { ownerId: request.user.id });
      const summaries = routes.reverse().map((route) => serializeRouteSummary(request, route));
      return getPage(summaries, request.query);
    },
  },
];
