export { DeleteRouteDialog } from './components/DeleteRouteDialog';
export { RouteEditorScreen } from './screens/RouteEditorScreen';
