export { createRoute } from './routeCreation.service';
export { registerRouteEditingEndpoints } from './routeEditing.controller';
