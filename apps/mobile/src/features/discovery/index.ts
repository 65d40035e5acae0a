export { PlaceResults } from './components/PlaceResults';
export { SearchField } from './components/SearchField';
export { useRegions } from './hooks/useDiscoveryQueries';
export { useDiscoverViewport } from './hooks/useDiscoveryState';
export { DiscoverScreen } from './screens/DiscoverScreen';
export { FiltersScreen } from './screens/FiltersScreen';
export { SearchScreen } from './screens/SearchScreen';
export { findNearestRegion, isPositionCovered, toRegionPlace } from './services/coverage';
export {
  createDiscoveryService,
  type DiscoveryService,
  DiscoveryServiceContext,
} from './services/discoveryService';
