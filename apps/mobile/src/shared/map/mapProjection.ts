import {
  type BoundingBox,
  clampNumber,
  getLatFromMercatorY,
  getLonFromMercatorX,
  getLonSpanDeg,
  getMercatorX,
  getMercatorY,
  getMetersPerDegreeLon,
  normalizeBoundingBox,
  type Position,
  RADIANS_PER_DEGREE,
  wrapDegrees,
} from '@fernmile/geometry';

import type { MapCamera, MapPadding, MapViewport, MapViewProps } from '../ports';

export const TILE_SIZE = 256;
export const MIN_MAP_ZOOM = 1;
export const MAX_MAP_ZOOM = 19;
export const NO_PADDING: MapPadding = { top: 0, right: 0, bottom: 0, left: 0 };

/** A fitted box keeps this margin, so that markers on its edge stay visible. */
export const FIT_MARGIN = 36;
const MAX_FIT_ZOOM = 16.5;
const MIN_CONTENT_SIZE = 96;

export interface Point {
  x: number;
  y: number;
}

export interface MapSize {
  width: number;
  height: number;
}

/** A map of a given size. `camera.center` is at the middle of that size, whatever the padding. */
export interface MapScene extends MapSize {
  camera: MapCamera;
}

export function getWorldSize(zoom: number): number {
  return TILE_SIZE * 2 ** zoom;
}

export function getMetersPerDp(lat: number, zoom: number): number {
  return (getMetersPerDegreeLon(lat) * 360) / getWorldSize(zoom);
}

function rotatePoint({ x, y }: Point, angleDeg: number): Point {
  const sine = Math.sin(angleDeg * RADIANS_PER_DEGREE);
  const cosine = Math.cos(angleDeg * RADIANS_PER_DEGREE);
  return { x: x * cosine - y * sine, y: x * sine + y * cosine };
}

/** Uses the copy of the world that is nearest to the camera. */
export function projectPosition({ camera, width, height }: MapScene, position: Position): Point {
  const worldSize = getWorldSize(camera.zoom);
  const northUpOffset = {
    x: (wrapDegrees(position[0] - camera.center[0]) / 360) * worldSize,
    y: (getMercatorY(position[1]) - getMercatorY(camera.center[1])) * worldSize,
  };
  const offset = rotatePoint(northUpOffset, -camera.headingDeg);
  return { x: width / 2 + offset.x, y: height / 2 + offset.y };
}

/** Unit Mercator coordinates of a screen point. `x` is not wrapped. */
function getMercatorPoint({ camera, width, height }: MapScene, point: Point): Point {
  const worldSize = getWorldSize(camera.zoom);
  const offset = rotatePoint(
    { x: point.x - width / 2, y: point.y - height / 2 },
    camera.headingDeg,
  );
  return {
    x: getMercatorX(camera.center[0]) + offset.x / worldSize,
    y: clampNumber(getMercatorY(camera.center[1]) + offset.y / worldSize, 0, 1),
  };
}

export function unprojectPoint(scene: MapScene, point: Point): Position {
  const { x, y } = getMercatorPoint(scene, point);
  return [wrapDegrees(getLonFromMercatorX(x)), getLatFromMercatorY(y)];
}

export function getContentSize(size: MapSize, padding: MapPadding): MapSize {
  return {
    width: Math.max(size.width - padding.left - padding.right, MIN_CONTENT_SIZE),
    height: Math.max(size.height - padding.top - padding.bottom, MIN_CONTENT_SIZE),
  };
}

/** The middle of the area inside the padding. */
function getContentCenter(size: MapSize, padding: MapPadding): Point {
  const { width, height } = getContentSize(size, padding);
  return { x: padding.left + width / 2, y: padding.top + height / 2 };
}

/** Unit Mercator bounds of the area inside the padding, whatever the heading. */
export function getMercatorBounds(
  scene: MapScene,
  padding: MapPadding,
): { min: Point; max: Point } {
  const { width, height } = getContentSize(scene, padding);
  const corners = [padding.left, padding.left + width].flatMap((x) =>
    [padding.top, padding.top + height].map((y) => getMercatorPoint(scene, { x, y })),
  );
  const xs = corners.map(({ x }) => x);
  const ys = corners.map(({ y }) => y);
  return {
    min: { x: Math.min(...xs), y: Math.min(...ys) },
    max: { x: Math.max(...xs), y: Math.max(...ys) },
  };
}

export function getViewport(scene: MapScene, padding: MapPadding): MapViewport {
  const { min, max } = getMercatorBounds(scene, padding);
  return {
    bbox: normalizeBoundingBox([
      getLonFromMercatorX(min.x),
      getLatFromMercatorY(max.y),
      getLonFromMercatorX(max.x),
      getLatFromMercatorY(min.y),
    ]),
    center: unprojectPoint(scene, getContentCenter(scene, padding)),
    zoom: scene.camera.zoom,
  };
}

/** The scene that shows `camera.center` at `anchor`, with the camera's zoom and heading. */
export function createAnchoredScene(size: MapSize, camera: MapCamera, anchor: Point): MapScene {
  const { width, height } = size;
  const limitedCamera = { ...camera, zoom: clampNumber(camera.zoom, MIN_MAP_ZOOM, MAX_MAP_ZOOM) };
  const mirroredAnchor = { x: width - anchor.x, y: height - anchor.y };
  const center = unprojectPoint({ width, height, camera: limitedCamera }, mirroredAnchor);
  return { width, height, camera: { ...limitedCamera, center } };
}

/** The scene that shows `camera.center` in the middle of the area inside the padding. */
export function createCenteredScene(
  size: MapSize,
  camera: MapCamera,
  padding: MapPadding,
): MapScene {
  return createAnchoredScene(size, camera, getContentCenter(size, padding));
}

/** The north-up camera that shows all of `bbox` when it is centered inside the padding. */
function getFittedCamera(bbox: BoundingBox, size: MapSize, padding: MapPadding): MapCamera {
  const [west, south, , north] = bbox;
  const { width, height } = getContentSize(size, padding);
  const lonSpanDeg = getLonSpanDeg(bbox);
  const [northY, southY] = [getMercatorY(north), getMercatorY(south)];
  const worldSize = Math.min(
    (width - 2 * FIT_MARGIN) / (lonSpanDeg / 360),
    (height - 2 * FIT_MARGIN) / (southY - northY),
  );
  return {
    center: [wrapDegrees(west + lonSpanDeg / 2), getLatFromMercatorY((northY + southY) / 2)],
    zoom: clampNumber(Math.log2(worldSize / TILE_SIZE), MIN_MAP_ZOOM, MAX_FIT_ZOOM),
    headingDeg: 0,
  };
}

export function getViewCamera(
  view: MapViewProps['initialView'] | MapCamera,
  size: MapSize,
  padding: MapPadding,
): MapCamera {
  return 'bbox' in view ? getFittedCamera(view.bbox, size, padding) : { headingDeg: 0, ...view };
}
