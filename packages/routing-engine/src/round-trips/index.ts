export { suggestRoundTrips } from './suggestRoundTrips';
