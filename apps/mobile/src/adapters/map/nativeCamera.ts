import {
  type BoundingBox,
  expandBoundingBox,
  getBoundingBoxCenter,
  getLatFromMercatorY,
  getMercatorY,
  normalizeBoundingBox,
  type Position,
  RADIANS_PER_DEGREE,
  wrapDegrees,
} from '@fernmile/geometry';
import type { Camera, LatLng, Region } from 'react-native-maps';

import { getMetersPerDp, type MapSize, TILE_SIZE } from '../../shared/map';
import type { MapCamera, MapViewport } from '../../shared/ports';

const MAPKIT_FIELD_OF_VIEW_DEG = 30;
/** Keeps a fit of a single point, or of a tiny box, from zooming to the map's limit. */
const FIT_MARGIN_M = 120;

export function toLatLng(position: Position): LatLng {
  return { latitude: position[1], longitude: position[0] };
}

export function fromLatLng({ latitude, longitude }: LatLng): Position {
  return [wrapDegrees(longitude), latitude];
}

/** Google Maps reads `zoom` and ignores `altitude`. Apple Maps does the opposite. */
export function getZoomFields(
  { center, zoom }: Omit<MapCamera, 'headingDeg'>,
  mapHeight: number,
): Pick<Camera, 'zoom' | 'altitude'> {
  const heightM = getMetersPerDp(center[1], zoom) * mapHeight;
  const altitude = heightM / 2 / Math.tan((MAPKIT_FIELD_OF_VIEW_DEG / 2) * RADIANS_PER_DEGREE);
  return { zoom, altitude };
}

/** The center makes the map choose the right way around the globe for a wide box. */
export function getFitCoordinates(bbox: BoundingBox): LatLng[] {
  const [west, south, east, north] = expandBoundingBox(bbox, FIT_MARGIN_M);
  return [toLatLng([west, south]), toLatLng(getBoundingBoxCenter(bbox)), toLatLng([east, north])];
}

/** `region` bounds the area inside the padding, whose size is `contentSize`. */
export function convertRegion(
  region: Region,
  contentSize: MapSize,
  headingDeg: number,
): MapViewport {
  // Android reports a negative delta across the antimeridian.
  const lonSpanDeg = region.longitudeDelta + (region.longitudeDelta <= 0 ? 360 : 0);
  const south = region.latitude - region.latitudeDelta / 2;
  const north = region.latitude + region.latitudeDelta / 2;
  const headingRad = headingDeg * RADIANS_PER_DEGREE;
  const lonSpanDp =
    contentSize.width * Math.abs(Math.cos(headingRad)) +
    contentSize.height * Math.abs(Math.sin(headingRad));
  const centerLat = getLatFromMercatorY((getMercatorY(south) + getMercatorY(north)) / 2);
  const west = region.longitude - lonSpanDeg / 2;
  return {
    bbox: normalizeBoundingBox([west, south, west + lonSpanDeg, north]),
    center: [wrapDegrees(region.longitude), centerLat],
    zoom: Math.log2((lonSpanDp / TILE_SIZE) * (360 / lonSpanDeg)),
  };
}
