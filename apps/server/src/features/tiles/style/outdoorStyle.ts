import { createHash } from 'node:crypto';

import { MAX_TILE_ZOOM, MIN_TILE_ZOOM } from '@fernmile/contracts';
import { range } from 'd3-array';

import type { MercatorBounds } from '../webMercator';
import { createLineLabelLayers } from './lineLabelLayers';
import { createPointLabelLayer } from './pointLabelLayer';
import { createRoadLayer } from './roadLayer';
import { createRule, type Layer } from './styleElements';
import {
  createBuildingLayer,
  createContourLayer,
  createExtentMaskLayer,
  createGroundLayer,
  createWaterLayer,
  createWaterwayLayer,
} from './terrainLayers';

/** Mapnik's format string: a PNG with a palette of at most 64 colors. */
export const TILE_FORMAT = 'png8:m=h:c=64';

export function createHillshadeLayer(
  filePath: string,
  [lox, loy, hix, hiy]: MercatorBounds,
): Layer {
  const rule = createRule('true', { type: 'Raster', attributes: { scaling: 'bilinear' } });
  return {
    datasource: { type: 'raster', file: filePath, format: 'png', lox, loy, hix, hiy },
    styles: [{ rules: [rule] }],
  };
}

/** The layers above the hill shading, from the bottom. */
export function createFeatureLayers(zoom: number): Layer[] {
  return [
    createGroundLayer(zoom),
    createContourLayer(zoom),
    createWaterwayLayer(zoom),
    createWaterLayer(zoom),
    createBuildingLayer(zoom),
    createRoadLayer(zoom),
    createPointLabelLayer(zoom),
    ...createLineLabelLayers(zoom),
    createExtentMaskLayer(zoom),
  ];
}

/** Changes with any edit to the style, so that a release serves no tile of an older one. */
export function getStyleVersion(): string {
  const layers = range(MIN_TILE_ZOOM, MAX_TILE_ZOOM + 1).map(createFeatureLayers);
  return createHash('sha256')
    .update(JSON.stringify([TILE_FORMAT, layers]))
    .digest('hex');
}
