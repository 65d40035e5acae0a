export { findRoutePois } from './poi.service';
export { listSightNames } from './poiSelection';
export { createPoiWriter } from './poiWriter';
