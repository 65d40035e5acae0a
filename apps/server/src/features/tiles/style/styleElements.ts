import { MAX_TILE_ZOOM } from '@fernmile/contracts';

import { COLORS } from './palette';

/** Attributes of a Mapnik XML element. */
export type Attributes = Record<string, string | number | boolean>;

export interface Symbolizer {
  type: 'Line' | 'Polygon' | 'Text' | 'Markers' | 'Shield' | 'Raster';
  attributes: Attributes;
}

export interface Rule {
  /** A Mapnik expression. A feature is drawn by the first rule of a style that it matches. */
  filter: string;
  symbolizers: Symbolizer[];
}

/** One pass over the features of a layer. */
export interface Style {
  rules: Rule[];
  attributes?: Attributes;
}

export interface Layer {
  datasource: Attributes;
  styles: Style[];
  attributes?: Attributes;
}

export const BOLD = { 'fontset-name': 'bold' };
export const ITALIC = { 'fontset-name': 'italic' };

/** `values` ends at the highest zoom level. Its first value also serves the levels below it. */
export function selectByZoom(zoom: number, values: number[]): number {
  return values[Math.max(0, values.length - 1 - (MAX_TILE_ZOOM - zoom))];
}

export function matchKinds(...kinds: string[]): string {
  return `(${kinds.map((kind) => `[kind] = '${kind}'`).join(' or ')})`;
}

export function createRule(filter: string, ...symbolizers: Symbolizer[]): Rule {
  return { filter, symbolizers };
}

export function fillPolygon(color: string, attributes: Attributes = {}): Symbolizer {
  return { type: 'Polygon', attributes: { fill: color, clip: true, ...attributes } };
}

export function strokeLine(color: string, width: number, attributes: Attributes = {}): Symbolizer {
  return {
    type: 'Line',
    attributes: { stroke: color, 'stroke-width': width, 'stroke-linejoin': 'round', ...attributes },
  };
}

/** Draws the feature's `name`. */
export function drawName(color: string, size: number, attributes: Attributes = {}): Symbolizer {
  return {
    type: 'Text',
    attributes: {
      'fontset-name': 'regular',
      fill: color,
      size,
      'halo-fill': COLORS.halo,
      'halo-radius': 1.5,
      'halo-rasterizer': 'fast',
      ...attributes,
    },
  };
}

/** SQL for the features of `layer` in the rendered area that are visible at `zoom`. */
export function selectFeatures(layer: string, zoom: number): string {
  return `SELECT * FROM map_features WHERE layer = '${layer}' AND min_zoom <= ${zoom} AND geometry && !bbox!`;
}

/** The connection comes from libpq's environment variables. */
export function createPostgisDatasource(sql: string): Attributes {
  return {
    type: 'postgis',
    table: `(${sql}) AS features`,
    geometry_field: 'geometry',
    srid: 3857,
    extent: '-20037509,-20037509,20037509,20037509',
  };
}
