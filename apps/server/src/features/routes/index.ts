export { registerRouteEndpoints } from './route.controller';
export { canViewRoute, PUBLIC_ROUTE_SQL } from './route.policy';
export { ROUTE_SUMMARY_COLUMNS_SQL } from './route.repository';
export { type RouteSummaryRow, serializeRouteSummary, serializeScore } from './route.serializer';
export {
  assertRouteOwner,
  createRouteNotFoundError,
  findActiveShareToken,
  findRouteForArchive,
  getOwnRoute,
  getRouteDetail,
  getVisibleRoute,
} from './route.service';
export { getRouteLineColumns } from './routeColumns';
export {
  getMemberViewer,
  getRouteViewer,
  MEMBER_ROUTE_SCHEMA,
  type MemberViewer,
  type RouteViewer,
} from './routeViewer';
