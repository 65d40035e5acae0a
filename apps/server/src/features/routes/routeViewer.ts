import { routeAccessQuerySchema, routeParamsSchema } from '@fernmile/contracts';

import { type AuthenticatedUser, requireUser, TOKEN_REQUIRED } from '../accounts';

/** The caller of a route-scoped endpoint. */
export interface RouteViewer {
  user: AuthenticatedUser | null;
  shareToken?: string | null;
}

export interface MemberViewer extends RouteViewer {
  user: AuthenticatedUser;
}

interface RouteRequest {
  user: AuthenticatedUser | null;
  query: { shareToken?: string };
}

/** The schema fields of every endpoint under `/routes/:id` that needs a bearer token. */
export const MEMBER_ROUTE_SCHEMA = {
  security: TOKEN_REQUIRED,
  params: routeParamsSchema,
  querystring: routeAccessQuerySchema,
};

export function getRouteViewer(request: RouteRequest): RouteViewer {
  return { user: request.user, shareToken: request.query.shareToken };
}

export function getMemberViewer(request: RouteRequest): MemberViewer {
  return { user: requireUser(request), shareToken: request.query.shareToken };
}
