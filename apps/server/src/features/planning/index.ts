export { registerPlanningEndpoints } from './planning.controller';
export { createRoutingService, type RoutingService } from './routing.service';
