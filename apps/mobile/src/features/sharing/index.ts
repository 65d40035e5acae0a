export { SharedRouteScreen } from './screens/SharedRouteScreen';
export { ShareScreen } from './screens/ShareScreen';
