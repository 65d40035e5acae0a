export { createMapFeatureWriter } from './importing/MapFeatureWriter';
export { registerTileEndpoints } from './tile.controller';
export { findRouteMapCoverage, listMapTiles, measureMapTiles } from './tile.repository';
export { createTileService, type TileService } from './tile.service';
