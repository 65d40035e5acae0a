import {
  moderationRequestSchema,
  pageQuerySchema,
  ratingRequestSchema,
  reportRequestSchema,
} from '@fernmile/contracts';

import {
  findVisibleRoute,
  getVisibleRoute,
  serializeRoute,
  serializeRouteSummary,
} from '../routeAccess';
import { ApiError, getPage } from '../router';
import { getTimestamp, omitRows, selectRows, updateScore } from '../state';

function addBookmark({ state, user, query }, routeId) {
  const key = { userId: user.id, routeId };
  if (selectRows(state.bookmarks, key).length === 0) {
    state.bookmarks.unshift({ ...key, shareToken: null, createdAt: getTimestamp() });
  }
  if (query.shareToken && query.shareToken === state.shareTokens.get(routeId)) {
    selectRows(state.bookmarks, key)[0].shareToken = query.shareToken;
  }
}

function serializeBookmark(request, { routeId, shareToken, createdAt }) {
  const route = findVisibleRoute(request, routeId, shareToken);
  const isLinkActive = route && request.state.shareTokens.get(routeId) === shareToken;
  return {
    routeId,
    isAvailable: route !== null,
    route: route && serializeRouteSummary(request, route),
    shareToken: isLinkActive ? shareToken : null,
    createdAt,
  };
}

export const communityEndpoints = [
  {
    method: 'PUT',
    path: '/routes/:id/rating',
    requiresUser: true,
    body: ratingRequestSchema,
    handleRequest(request) {
      const { state, user, body } = request;
      const route = getVisibleRoute(request);
      const key = { userId: user.id, routeId: route.id };
      state.ratings = [...omitRows(state.ratings, key), { ...key, ...body }];
      updateScore(state, route);
      return { scoreAvg: route.scoreAvg, scoreCount: route.scoreCount };
    },
  },
  {
    method: 'PUT',
    path: '/bookmarks/:routeId',
    requiresUser: true,
    handleRequest: (request) => addBookmark(request, getVisibleRoute(request).id),
  },
  {
    method: 'DELETE',
    path: '/bookmarks/:routeId',
    requiresUser: true,
    handleRequest({ state, user, params }) {
      state.bookmarks = omitRows(state.bookmarks, { userId: user.id, routeId: params.routeId });
    },
  },
  {
    method: 'GET',
    path: '/bookmarks',
    requiresUser: true,
    query: pageQuerySchema,
    handleRequest(request) {
      const bookmarks = selectRows(request.state.bookmarks, { userId: request.user.id });
      const items = bookmarks.map((bookmark) => serializeBookmark(request, bookmark));
      return getPage(items, request.query);
    },
  },
  {
    method: 'POST',
    path: '/routes/:id/reports',
    requiresUser: true,
    body: reportRequestSchema,
    handleRequest(request) {
      const { state, user, body } = request;
      const key = { userId: user.id, routeId: getVisibleRoute(request).id };
      state.reports = [...omitRows(state.reports, key), { ...key, ...body }];
    },
  },
  {
    method: 'PATCH',
    path: '/routes/:id/moderation',
    requiresUser: true,
    body: moderationRequestSchema,
    handleRequest(request) {
      const route = getVisibleRoute(request);
      if (!request.user.isModerator) throw new ApiError('forbidden', 'Expected a moderator');
      return serializeRoute(request, Object.assign(route, request.body));
    },
  },
];
