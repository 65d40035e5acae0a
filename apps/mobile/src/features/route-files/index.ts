export { ExportSheet } from './components/ExportSheet';
export { ImportRouteScreen } from './screens/ImportRouteScreen';
