export { registerHealthEndpoints } from './health.controller';
