import { registerAccountEndpoints, registerAuthentication } from './features/accounts';
import { registerCommunityEndpoints } from './features/community';
import { registerDiscoveryEndpoints } from './features/discovery';
import { registerDownloadEndpoints, registerDownloadWorker } from './features/downloads';
import { registerGeocoderEndpoints } from './features/geocoder';
import { registerHealthEndpoints } from './features/health';
import { createRoutingService, registerPlanningEndpoints } from './features/planning';
import { registerRegionEndpoints } from './features/regions';
import { registerRouteEditingEndpoints } from './features/route-editing';
import { registerRouteFileEndpoints } from './features/route-files';
import { registerRouteEndpoints } from './features/routes';
import { registerSharingEndpoints } from './features/sharing';
import { createTileService, registerTileEndpoints } from './features/tiles';
import type { HttpServer, ServerContext } from './shared/context';

/** Creates the stateful services and registers every feature's endpoints. */
export function registerFeatures(server: HttpServer, context: ServerContext): void {
  const routingService = createRoutingService(context);
  const tileService = createTileService(context);
  server.addHook('onClose', async () => {
    await Promise.all([routingService.close(), tileService.close()]);
  });

  registerAuthentication(server, context);
  registerHealthEndpoints(server, context);
  registerAccountEndpoints(server, context);
  registerDiscoveryEndpoints(server, context);
  registerGeocoderEndpoints(server, context);
  registerRegionEndpoints(server, context);
  registerRouteEndpoints(server, context);
  registerCommunityEndpoints(server, context);
  registerSharingEndpoints(server, context);
  registerPlanningEndpoints(server, context, routingService);
  registerRouteEditingEndpoints(server, context, routingService);
  registerRouteFileEndpoints(server, context, routingService);
  registerTileEndpoints(server, tileService);
  registerDownloadEndpoints(server, context);
  registerDownloadWorker(server, context, tileService);
}
