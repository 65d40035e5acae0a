export { DirectionsScreen } from './screens/DirectionsScreen';
export { ReportRouteScreen } from './screens/ReportRouteScreen';
export { RouteDetailScreen } from './screens/RouteDetailScreen';
export { RouteMapScreen } from './screens/RouteMapScreen';
