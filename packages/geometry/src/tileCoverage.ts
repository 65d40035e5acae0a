import {
  type BoundingBox,
  expandBoundingBox,
  getBoundingBox,
  splitAtAntimeridian,
} from './boundingBox';
import { clampNumber, getMetersPerDegreeLon, type Position } from './coordinates';
import { getCumulativeDistancesM, getPositionAtDistance } from './line';
import { getLatFromMercatorY, getMercatorX, getMercatorY } from './mercator';

/** A corridor is the union of discs along the line, this many for each `marginM` of its length. */
const DISCS_PER_MARGIN = 16;
/** Bounds the work for a very long line, whose discs are then larger and farther apart. */
const MAX_DISC_COUNT = 4000;

export interface Tile {
  zoom: number;
  x: number;
  y: number;
}

/** The tiles of row `y` from `minX` to `maxX`, both included. */
export interface TileSpan {
  zoom: number;
  y: number;
  minX: number;
  maxX: number;
}

function toTileIndex(tileCoordinate: number, zoom: number): number {
  return clampNumber(Math.floor(tileCoordinate), 0, 2 ** zoom - 1);
}

export function getTileAtPosition([lon, lat]: Position, zoom: number): Tile {
  return {
    zoom,
    x: toTileIndex(getMercatorX(lon) * 2 ** zoom, zoom),
    y: toTileIndex(getMercatorY(lat) * 2 ** zoom, zoom),
  };
}

function getBoxSpans([west, south, east, north]: BoundingBox, zoom: number): TileSpan[] {
  const { x: minX, y: minY } = getTileAtPosition([west, north], zoom);
  const { x: maxX, y: maxY } = getTileAtPosition([east, south], zoom);
  return Array.from({ length: maxY - minY + 1 }, (_, row) => ({ zoom, y: minY + row, minX, maxX }));
}

function getDiscSpans(center: Position, radiusM: number, zoom: number): TileSpan[] {
  const columnCount = 2 ** zoom;
  const centerX = getMercatorX(center[0]) * columnCount;
  const centerY = getMercatorY(center[1]) * columnCount;
  // The projection's latitude is clamped, so a disc at a pole does not span half of all rows.
  const lat = getLatFromMercatorY(centerY / columnCount);
  const radius = Math.min(0.5, radiusM / getMetersPerDegreeLon(lat) / 360) * columnCount;
  const spans: TileSpan[] = [];
  for (let y = toTileIndex(centerY - radius, zoom); y <= toTileIndex(centerY + radius, zoom); y++) {
    const offsetY = centerY - clampNumber(centerY, y, y + 1);
    const halfWidth = Math.sqrt(Math.max(0, radius ** 2 - offsetY ** 2));
    const minX = Math.floor(centerX - halfWidth);
    const maxX = Math.floor(centerX + halfWidth);
    spans.push({ zoom, y, minX: toTileIndex(minX, zoom), maxX: toTileIndex(maxX, zoom) });
    // The part beyond the antimeridian continues at the other end of the row.
    if (minX < 0) spans.push({ zoom, y, minX: minX + columnCount, maxX: columnCount - 1 });
    if (maxX >= columnCount) spans.push({ zoom, y, minX: 0, maxX: maxX - columnCount });
  }
  return spans;
}

/** Joins the spans of one zoom level that overlap or touch. */
function mergeSpans(spans: TileSpan[]): TileSpan[] {
  const mergedSpans: TileSpan[] = [];
  for (const span of spans.sort(
    (first, second) => first.y - second.y || first.minX - second.minX,
  )) {
    const lastSpan = mergedSpans.at(-1);
    if (lastSpan?.y === span.y && span.minX <= lastSpan.maxX + 1) {
      lastSpan.maxX = Math.max(lastSpan.maxX, span.maxX);
    } else {
      mergedSpans.push(span);
    }
  }
  return mergedSpans;
}

/** Disjoint spans that cover the bounding box of `line` plus `marginM`. */
export function getBoxTileSpans(
  line: readonly Position[],
  marginM: number,
  zoom: number,
): TileSpan[] {
  const boxes = splitAtAntimeridian(expandBoundingBox(getBoundingBox(line), marginM));
  return mergeSpans(boxes.flatMap((bbox) => getBoxSpans(bbox, zoom)));
}

function intersectSpans(spans: TileSpan[], clipSpans: TileSpan[]): TileSpan[] {
  const clipSpansByRow = new Map<number, TileSpan[]>();
  for (const span of clipSpans) {
    clipSpansByRow.set(span.y, [...(clipSpansByRow.get(span.y) ?? []), span]);
  }
  return spans
    .flatMap((span) =>
      (clipSpansByRow.get(span.y) ?? []).map((clipSpan) => ({
        ...span,
        minX: Math.max(span.minX, clipSpan.minX),
        maxX: Math.min(span.maxX, clipSpan.maxX),
      })),
    )
    .filter((span) => span.minX <= span.maxX);
}

/** Disjoint spans that cover every point within `marginM` of `line`: a subset of the box's tiles. */
export function getCorridorTileSpans(
  line: readonly Position[],
  marginM: number,
  zoom: number,
): TileSpan[] {
  const distancesM = getCumulativeDistancesM(line);
  const lengthM = distancesM[line.length - 1];
  const stepM = Math.max(marginM / DISCS_PER_MARGIN, lengthM / MAX_DISC_COUNT);
  const spans: TileSpan[] = [];
  for (let distanceM = 0; distanceM < lengthM + stepM; distanceM += stepM) {
    const center = getPositionAtDistance(line, distancesM, distanceM);
    // No point of the line is more than half a step from a center.
    spans.push(...getDiscSpans(center, marginM + stepM / 2, zoom));
  }
  return intersectSpans(mergeSpans(spans), getBoxTileSpans(line, marginM, zoom));
}
