import { COLORS, FLAT_SHADE_COLOR, GROUND_COLORS } from './palette';
import {
  createPostgisDatasource,
  createRule,
  fillPolygon,
  type Layer,
  matchKinds,
  type Rule,
  selectByZoom,
  selectFeatures,
  strokeLine,
  type Symbolizer,
} from './styleElements';

const WATERWAY_WIDTHS = {
  river: [0.9, 1.1, 1.4, 1.8, 2.4, 3, 4],
  canal: [0.8, 1.1, 1.6, 2.2, 3],
  stream: [0.6, 0.9, 1.2, 1.5],
  ditch: [0.5, 0.8],
};

function createLayer(layer: string, zoom: number, rules: Rule[]): Layer {
  return { datasource: createPostgisDatasource(selectFeatures(layer, zoom)), styles: [{ rules }] };
}

/** For an area that is stored in pieces, whose seams antialiasing would show. */
function fillWithoutSeams(color: string): Symbolizer[] {
  return [fillPolygon(color, { gamma: 0 }), strokeLine(color, 1.6)];
}

/** Multiplied onto the hill shading, with small areas on top of large ones. */
export function createGroundLayer(zoom: number): Layer {
  const rules = Object.entries(GROUND_COLORS).map(([kind, color]) =>
    // A gamma below 1 widens the antialiased edge, which closes the seam between adjacent areas.
    createRule(matchKinds(kind), fillPolygon(color, { gamma: 0.6 })),
  );
  // Weakens the hill shading at the zoom levels where contours show the relief.
  const opacity = selectByZoom(zoom, [0, 0.1, 0.25, 0.35, 0.4]);
  const shadeDamping = fillPolygon(FLAT_SHADE_COLOR, { 'fill-opacity': opacity });
  return {
    datasource: createPostgisDatasource(
      `SELECT 'land' AS kind, '-Infinity'::real AS sort_key, !bbox! AS geometry
       UNION ALL SELECT kind, sort_key, geometry FROM (${selectFeatures('ground', zoom)}) ground
       ORDER BY sort_key`,
    ),
    styles: [
      { rules: [createRule(matchKinds('land'), shadeDamping)] },
      { rules, attributes: { 'comp-op': 'multiply' } },
    ],
    attributes: { 'cache-features': true },
  };
}

export function createContourLayer(zoom: number): Layer {
  const indexOpacity = selectByZoom(zoom, [0.2, 0.3, 0.42, 0.5, 0.6]);
  const minorOpacity = selectByZoom(zoom, [0.22, 0.32, 0.48]);
  return createLayer('contour', zoom, [
    createRule(
      matchKinds('index'),
      strokeLine(COLORS.contour, selectByZoom(zoom, [0.7, 0.9, 1, 1.1]), {
        'stroke-opacity': indexOpacity,
      }),
    ),
    createRule('true', strokeLine(COLORS.contour, 0.6, { 'stroke-opacity': minorOpacity })),
  ]);
}

export function createWaterwayLayer(zoom: number): Layer {
  const rules = Object.entries(WATERWAY_WIDTHS).map(([kind, widths]) =>
    createRule(matchKinds(kind), strokeLine(COLORS.waterway, selectByZoom(zoom, widths))),
  );
  const intermittentWidth = selectByZoom(zoom, WATERWAY_WIDTHS.stream) * 0.8;
  return createLayer('waterway', zoom, [
    createRule(`[variant] = 'tunnel'`),
    createRule(
      `[variant] = 'intermittent'`,
      strokeLine(COLORS.waterway, intermittentWidth, { 'stroke-dasharray': '5,2.5' }),
    ),
    ...rules,
  ]);
}

export function createWaterLayer(zoom: number): Layer {
  return createLayer('water', zoom, [
    createRule(matchKinds('sea'), ...fillWithoutSeams(COLORS.water)),
    createRule('true', fillPolygon(COLORS.water, { gamma: 0.6 })),
  ]);
}

export function createBuildingLayer(zoom: number): Layer {
  const opacity = selectByZoom(zoom, [0.7, 0.85, 1]);
  return createLayer('building', zoom, [
    createRule('true', fillPolygon(COLORS.building, { 'fill-opacity': opacity, gamma: 0.7 })),
  ]);
}

/** Erases everything outside the imported regions, so that the provider's map shows there. */
export function createExtentMaskLayer(zoom: number): Layer {
  const rules = [createRule('true', ...fillWithoutSeams('black'))];
  return {
    datasource: createPostgisDatasource(selectFeatures('extent', zoom)),
    styles: [{ rules, attributes: { 'comp-op': 'dst-in' } }],
  };
}
