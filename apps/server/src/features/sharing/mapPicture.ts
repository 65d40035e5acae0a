import { MAX_TILE_ZOOM, MIN_TILE_ZOOM, type Route } from '@fernmile/contracts';
import {
  clampNumber,
  getBoundingBoxCenter,
  getLonSpanDeg,
  getMercatorX,
  getMercatorY,
  getMetersPerDegreeLon,
  simplifyLine,
  wrapDegrees,
} from '@fernmile/geometry';

const WIDTH_PX = 480;
const HEIGHT_PX = 380;
/** Keeps the line clear of the map credit. */
const MARGIN_PX = 42;
const TILE_SIZE_PX = 256;
/** A route that needs more tiles of the lowest zoom is drawn without a map. */
const MAX_TILE_COUNT = 100;
const LINE_TOLERANCE_PX = 0.5;

type Pixel = [x: number, y: number];

interface TileImage {
  url: string;
  x: number;
  y: number;
  size: number;
}

/** The elements of an SVG that shows a route over the server's map tiles. */
interface MapPicture {
  width: number;
  height: number;
  tiles: TileImage[];
  line: Pixel[];
}

function listIntegers(first: number, last: number): number[] {
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}

/** `left` and `top` locate the picture in a world map that is `worldSizePx` wide. */
function listTileImages(worldSizePx: number, [left, top]: Pixel): TileImage[] {
  const zoom = clampNumber(
    Math.round(Math.log2(worldSizePx / TILE_SIZE_PX)),
    MIN_TILE_ZOOM,
    MAX_TILE_ZOOM,
  );
  const columnCount = 2 ** zoom;
  const size = worldSizePx / columnCount;
  const columns = listIntegers(Math.floor(left / size), Math.floor((left + WIDTH_PX) / size));
  const rows = listIntegers(
    Math.max(0, Math.floor(top / size)),
    Math.min(columnCount - 1, Math.floor((top + HEIGHT_PX) / size)),
  );
  if (columns.length * rows.length > MAX_TILE_COUNT) return [];
  return rows.flatMap((row) =>
    columns.map((column) => ({
      url: `/tiles/${zoom}/${(column + columnCount) % columnCount}/${row}.png`,
      x: column * size - left,
      y: row * size - top,
      size,
    })),
  );
}

export function buildMapPicture({ bbox, geometry }: Pick<Route, 'bbox' | 'geometry'>): MapPicture {
  const [centerLon, centerLat] = getBoundingBoxCenter(bbox);
  const [northY, southY] = [getMercatorY(bbox[3]), getMercatorY(bbox[1])];
  const worldSizePx = Math.min(
    (WIDTH_PX - 2 * MARGIN_PX) / (getLonSpanDeg(bbox) / 360),
    (HEIGHT_PX - 2 * MARGIN_PX) / (southY - northY),
    TILE_SIZE_PX * 2 ** MAX_TILE_ZOOM,
  );
  const left = getMercatorX(centerLon) * worldSizePx - WIDTH_PX / 2;
  const top = ((northY + southY) / 2) * worldSizePx - HEIGHT_PX / 2;
  const metersPerPixel = (360 * getMetersPerDegreeLon(centerLat)) / worldSizePx;
  return {
    width: WIDTH_PX,
    height: HEIGHT_PX,
    tiles: listTileImages(worldSizePx, [left, top]),
    line: simplifyLine(geometry, LINE_TOLERANCE_PX * metersPerPixel).map(([lon, lat]) => [
      WIDTH_PX / 2 + (wrapDegrees(lon - centerLon) / 360) * worldSizePx,
      getMercatorY(lat) * worldSizePx - top,
    ]),
  };
}
