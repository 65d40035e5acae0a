import { shareLinkRequestSchema } from '@fernmile/contracts';

import { getOwnRoute, getVisibleRoute, serializeRoute } from '../routeAccess';
import { ApiError, FAKE_API_URL } from '../router';

function findLink(state, route) {
  const token = state.shareTokens.get(route.id);
  return token ? { token, url: `${FAKE_API_URL}/s/${token}` } : null;
}

function addLink(state, route, token) {
  if (state.usedShareTokens.has(token)) throw new ApiError('conflict', 'The token was used before');
  state.usedShareTokens.add(token);
  state.shareTokens.set(route.id, token);
  if (route.visibility === 'private') route.visibility = 'shared';
}

export const sharingEndpoints = [
  {
    method: 'GET',
    path: '/routes/:id/share',
    requiresUser: true,
    handleRequest: (request) => ({ link: findLink(request.state, getOwnRoute(request)) }),
  },
  {
    method: 'POST',
    path: '/routes/:id/share',
    requiresUser: true,
    body: shareLinkRequestSchema,
    handleRequest(request) {
      const { state, body } = request;
      const route = getOwnRoute(request);
      if (!findLink(state, route)) addLink(state, route, body.token);
      return findLink(state, route);
    },
  },
  {
    method: 'DELETE',
    path: '/routes/:id/share',
    requiresUser: true,
    handleRequest(request) {
      const route = getOwnRoute(request);
      request.state.shareTokens.delete(route.id);
      if (route.visibility === 'shared') route.visibility = 'private';
    },
  },
  {
    method: 'GET',
    path: '/shared/:token',
    handleRequest(request) {
      const shareToken = request.params.token;
      const [id] = [...request.state.shareTokens].find(([, token]) => token === shareToken) ?? [];
      const route = getVisibleRoute({ ...request, params: { id }, query: { shareToken } });
      return serializeRoute(request, route);
    },
  },
];
