export { useRouteData } from './hooks/useRouteData';
export { buildEndpointMarkers, buildPoiMarker, buildRouteLine } from './services/routeMapFeatures';
export { applyRouteChanges, cacheSavedRoute, getRouteQueryKey } from './services/routeQueries';
