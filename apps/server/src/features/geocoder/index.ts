export { registerGeocoderEndpoints } from './geocoder.controller';
export { createPlaceWriter } from './osm/placeWriter';
export { loadWorldGazetteer } from './world/worldGazetteer.service';
