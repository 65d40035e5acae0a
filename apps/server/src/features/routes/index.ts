export { registerRouteEndpoints } from './route.controller';
export { canViewRoute, PUBLIC_ROUTE_SQL } from './route.policy';
export { type RouteSummaryRow, serializeRouteSummary, serializeScore } from './route.serializer';
export {
  createRouteNotFoundError,
  findActiveShareToken,
  getOwnRoute,
  getRouteDetail,
  getRouteViewer,
  getVisibleRoute,
  type RouteViewer,
} from './route.service';
export { getRouteLineColumns } from './routeColumns';
