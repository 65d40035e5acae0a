export { createCanvasMapView } from './createCanvasMapView';
