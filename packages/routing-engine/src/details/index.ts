export { buildRouteDetails } from './buildRouteDetails';
export type { RouteStretch } from './routeTrace';
