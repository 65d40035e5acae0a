export { readOsmExtract } from './osm/readOsmExtract';
export { createSrtmElevationSource, NO_ELEVATION } from './srtm';
