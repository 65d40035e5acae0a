export { type RouteSummaryRow, serializeRouteSummary } from './route.serializer';
export { getRouteLineColumns } from './routeColumns';
import type { HttpServer, ServerContext } from '../../shared/context';

export function registerRouteEndpoints(_server: HttpServer, _context: ServerContext): void {}
