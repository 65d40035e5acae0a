export { registerRegionEndpoints } from './region.controller';
