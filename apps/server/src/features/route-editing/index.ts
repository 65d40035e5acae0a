import type { HttpServer, ServerContext } from '../../shared/context';
import type { RoutingService } from '../planning';

export function registerRouteEditingEndpoints(
  _server: HttpServer,
  _context: ServerContext,
  _routingService: RoutingService,
): void {}
