export { findRoutePois } from './poi.service';
export { createPoiWriter } from './poiWriter';
