export { registerDiscoveryEndpoints } from './discovery.controller';
