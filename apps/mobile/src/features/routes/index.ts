export { InstructionRow } from './components/AlongRouteRow';
export { EndpointDisclosure } from './components/EndpointDisclosure';
export { HazardSection } from './components/HazardSection';
export { RoutePreviewMap } from './components/RoutePreviewMap';
export { SurfaceSection } from './components/SurfaceSection';
export { useRouteData } from './hooks/useRouteData';
export { buildEndpointMarkers, buildPoiMarker, buildRouteLine } from './services/routeMapFeatures';
export {
  applyRouteChanges,
  cacheSavedRoute,
  getRouteQueryKey,
  refreshRoute,
} from './services/routeQueries';
