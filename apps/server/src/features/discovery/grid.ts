import {
  type BoundingBox,
  clampNumber,
  getLatFromMercatorY,
  getLonFromMercatorX,
  getMercatorX,
  getMercatorY,
  type LatLon,
  splitAtAntimeridian,
} from '@fernmile/geometry';

// Level n divides the Web Mercator world into 2^n by 2^n cells. A grid unit is a cell of
// GRID_LEVEL, about 4 cm wide; `route_listings.x` and `.y` are in grid units.

export const GRID_LEVEL = 30;
const GRID_SIZE = 2 ** GRID_LEVEL;

/** All four bounds are inclusive. */
export interface GridRectangle {
  minX: number;
  minY: number;
  maxX: number;
  maxY: number;
}

/** A rectangle whose bounds are cell indexes of `level`. */
interface CellRange extends GridRectangle {
  level: number;
}

/** Disjoint parts that together cover an area exactly. */
export interface GridPartition {
  cellRanges: CellRange[];
  /** The strips along the edge that no whole cell covers, in grid units. */
  remainder: GridRectangle[];
}

function toGridUnit(mercatorCoordinate: number): number {
  return clampNumber(Math.floor(mercatorCoordinate * GRID_SIZE), 0, GRID_SIZE - 1);
}

/** One rectangle, or two when `bbox` crosses the antimeridian. */
export function toGridRectangles(bbox: BoundingBox): GridRectangle[] {
  return splitAtAntimeridian(bbox).map(([west, south, east, north]) => ({
    minX: toGridUnit(getMercatorX(west)),
    minY: toGridUnit(getMercatorY(north)),
    maxX: toGridUnit(getMercatorX(east)),
    maxY: toGridUnit(getMercatorY(south)),
  }));
}

export function getLatLonFromGrid(x: number, y: number): LatLon {
  return {
    lat: Number(getLatFromMercatorY((y + 0.5) / GRID_SIZE).toFixed(6)),
    lon: Number(getLonFromMercatorX((x + 0.5) / GRID_SIZE).toFixed(6)),
  };
}

/** The highest level at which the longer side of `bbox` is at most `cellCount` cells long. */
export function getLevelForCellCount(bbox: BoundingBox, cellCount: number): number {
  const rectangles = toGridRectangles(bbox);
  const width = rectangles.reduce((sum, { minX, maxX }) => sum + maxX - minX + 1, 0);
  const height = rectangles[0].maxY - rectangles[0].minY + 1;
  const level = Math.floor(Math.log2((cellCount * GRID_SIZE) / Math.max(width, height)));
  return clampNumber(level, 0, GRID_LEVEL);
}

function hasArea({ minX, minY, maxX, maxY }: GridRectangle): boolean {
  return minX <= maxX && minY <= maxY;
}

/** `inner` lies inside `outer`. */
function subtractRectangle(outer: GridRectangle, inner: GridRectangle | null): GridRectangle[] {
  if (!inner) return [outer];
  return [
    { ...outer, maxX: inner.minX - 1 },
    { ...outer, minX: inner.maxX + 1 },
    { ...inner, minY: outer.minY, maxY: inner.minY - 1 },
    { ...inner, minY: inner.maxY + 1, maxY: outer.maxY },
  ].filter(hasArea);
}

function shrinkToWholeCells(rectangle: GridRectangle, cellSize: number): GridRectangle {
  return {
    minX: Math.ceil(rectangle.minX / cellSize) * cellSize,
    minY: Math.ceil(rectangle.minY / cellSize) * cellSize,
    maxX: Math.floor((rectangle.maxX + 1) / cellSize) * cellSize - 1,
    maxY: Math.floor((rectangle.maxY + 1) / cellSize) * cellSize - 1,
  };
}

/** Covers `bbox` with the largest cells that fit, from `minLevel` to `maxLevel`. */
export function partitionBoundingBox(
  bbox: BoundingBox,
  minLevel: number,
  maxLevel: number,
): GridPartition {
  const partition: GridPartition = { cellRanges: [], remainder: [] };
  for (const rectangle of toGridRectangles(bbox)) {
    let coveredPart: GridRectangle | null = null;
    for (let level = minLevel; level <= maxLevel; level++) {
      const cellSize = 2 ** (GRID_LEVEL - level);
      const alignedPart = shrinkToWholeCells(rectangle, cellSize);
      if (!hasArea(alignedPart)) continue;
      for (const { minX, minY, maxX, maxY } of subtractRectangle(alignedPart, coveredPart)) {
        partition.cellRanges.push({
          level,
          minX: minX / cellSize,
          minY: minY / cellSize,
          maxX: Math.floor(maxX / cellSize),
          maxY: Math.floor(maxY / cellSize),
        });
      }
      coveredPart = alignedPart;
    }
    partition.remainder.push(...subtractRectangle(rectangle, coveredPart));
  }
  return partition;
}
