export { registerRouteFileEndpoints } from './routeFile.controller';
