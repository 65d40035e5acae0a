import { MAX_TILE_ZOOM, MIN_TILE_ZOOM } from '@fernmile/contracts';
import type { Tile } from '@fernmile/geometry';

import { getTileSizeM, type MapPoint, WORLD_SIZE_M } from '../webMercator';
import type { FeatureClass, MapLayer } from './featureClass';
import { getMapDistanceM } from './mapGeometry';

// The constants are fitted to rendered tiles. `npm run bench -- tiles` reports their error, and
// they need a new fit when the style changes much.

/** Detail for each tile width of outline; for `label`, for each label. */
const DETAIL_BY_LAYER: Record<MapLayer, number> = {
  ground: 0.5,
  water: 0.5,
  waterway: 0.5,
  contour: 1,
  building: 0.5,
  road: 1,
  label: 1,
};
/** Contour length also measures the relief, and thereby the detail of the hill shading. */
const HILLSHADE_DETAIL = 0.3;
const EMPTY_TILE_BYTES = 110;
const SIZE_FACTOR_BYTES = 1500;
/** Below 1, because dense features overlap. */
const SIZE_EXPONENT = 0.7;

const ZOOM_COUNT = MAX_TILE_ZOOM - MIN_TILE_ZOOM + 1;
const CELL_SIZE_M = getTileSizeM(MAX_TILE_ZOOM);
const COLUMN_COUNT = 2 ** MAX_TILE_ZOOM;

/** Predicts the PNG size of each tile from the length of the outlines that it will show. */
export class TileSizeModel {
  /** For each tile of the highest zoom level: its share of the detail at every zoom level. */
  private readonly detailsByCell = new Map<number, number[]>();

  addLine({ layer, minZoom }: FeatureClass, line: MapPoint[]): void {
    this.addOutline(line, minZoom, DETAIL_BY_LAYER[layer]);
    if (layer === 'contour') this.addOutline(line, MIN_TILE_ZOOM, HILLSHADE_DETAIL);
  }

  addLabel({ minZoom }: FeatureClass, [x, y]: MapPoint): void {
    const details = this.getCellDetails(x, y);
    for (let zoom = minZoom; zoom <= MAX_TILE_ZOOM; zoom++) {
      details[zoom - MIN_TILE_ZOOM] += DETAIL_BY_LAYER.label;
    }
  }

  estimateBytes({ zoom, x, y }: Tile): number {
    const sideCount = 2 ** (MAX_TILE_ZOOM - zoom);
    let detail = 0;
    for (let row = y * sideCount; row < (y + 1) * sideCount; row++) {
      for (let column = x * sideCount; column < (x + 1) * sideCount; column++) {
        detail += this.detailsByCell.get(row * COLUMN_COUNT + column)?.[zoom - MIN_TILE_ZOOM] ?? 0;
      }
    }
    return Math.round(EMPTY_TILE_BYTES + SIZE_FACTOR_BYTES * detail ** SIZE_EXPONENT);
  }

  private addOutline(line: MapPoint[], minZoom: number, detailPerTileWidth: number): void {
    for (let index = 1; index < line.length; index++) {
      const [from, to] = [line[index - 1], line[index]];
      const lengthInCells = getMapDistanceM(from, to) / CELL_SIZE_M;
      const partCount = Math.ceil(lengthInCells * 4);
      for (let part = 0; part < partCount; part++) {
        const fraction = (part + 0.5) / partCount;
        const details = this.getCellDetails(
          from[0] + (to[0] - from[0]) * fraction,
          from[1] + (to[1] - from[1]) * fraction,
        );
        let detail = (detailPerTileWidth * lengthInCells) / partCount;
        for (let zoom = MAX_TILE_ZOOM; zoom >= minZoom; zoom--, detail /= 2) {
          details[zoom - MIN_TILE_ZOOM] += detail;
        }
      }
    }
  }

  private getCellDetails(x: number, y: number): number[] {
    const column = Math.floor((WORLD_SIZE_M / 2 + x) / CELL_SIZE_M);
    const row = Math.floor((WORLD_SIZE_M / 2 - y) / CELL_SIZE_M);
    const cellKey = row * COLUMN_COUNT + column;
    let details = this.detailsByCell.get(cellKey);
    if (!details) {
      details = new Array<number>(ZOOM_COUNT).fill(0);
      this.detailsByCell.set(cellKey, details);
    }
    return details;
  }
}
