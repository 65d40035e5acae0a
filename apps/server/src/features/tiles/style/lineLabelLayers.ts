import { COLORS } from './palette';
import {
  type Attributes,
  createPostgisDatasource,
  createRule,
  drawName,
  ITALIC,
  type Layer,
  matchKinds,
  type Rule,
  selectByZoom,
  selectFeatures,
} from './styleElements';

/** A line label depends on the rendered area, so it must not cross into the next metatile. */
const ALONG_LINE = { placement: 'line', 'avoid-edges': true, 'max-char-angle-delta': 25 };

/** Shaping a name is the costliest step of a render, so names that cannot fit are not tried. */
const MIN_CHARACTER_WIDTH_PX = 5;
const MAX_CANDIDATE_COUNT = 250;

interface LineLabel {
  layer: string;
  kinds: string[];
  minZoom: number;
  color: string;
  attributes?: Attributes;
}

const LINE_LABELS: LineLabel[] = [
  {
    layer: 'waterway',
    kinds: ['river'],
    minZoom: 12,
    color: COLORS.waterText,
    attributes: { ...ITALIC, size: 12.5, 'character-spacing': 1 },
  },
  {
    layer: 'road',
    kinds: ['motorway', 'primary', 'secondary', 'tertiary'],
    minZoom: 14,
    color: COLORS.text,
  },
  { layer: 'road', kinds: ['lane', 'street', 'pedestrian'], minZoom: 15, color: COLORS.mutedText },
  {
    layer: 'road',
    kinds: ['track', 'rough_track', 'service'],
    minZoom: 16,
    color: COLORS.contourText,
    attributes: { dy: 7 },
  },
  {
    layer: 'road',
    kinds: ['path', 'mountain_path', 'alpine_path'],
    minZoom: 15,
    color: COLORS.hut,
    attributes: { dy: 7 },
  },
  {
    layer: 'road',
    kinds: ['cycleway', 'footway', 'lift'],
    minZoom: 16,
    color: COLORS.mutedText,
    attributes: { dy: 7 },
  },
  {
    layer: 'waterway',
    kinds: ['canal', 'stream'],
    minZoom: 15,
    color: COLORS.waterText,
    attributes: { ...ITALIC, dy: 7 },
  },
  {
    layer: 'contour',
    kinds: ['index'],
    minZoom: 14,
    color: COLORS.contourText,
    attributes: {
      ...ITALIC,
      size: 10,
      'halo-radius': 1,
      'halo-opacity': 0.7,
      margin: 20,
      spacing: 420,
    },
  },
];

function createNamedLineLayer(layer: string, zoom: number, kinds: string[], rules: Rule[]): Layer {
  return {
    datasource: createPostgisDatasource(
      `${selectFeatures(layer, zoom)} AND name IS NOT NULL AND kind = ANY ('{${kinds.join(',')}}')
       AND ST_Length(geometry) > ${MIN_CHARACTER_WIDTH_PX} * length(name) * !pixel_width!
       ORDER BY sort_key DESC, ST_Length(geometry) DESC LIMIT ${MAX_CANDIDATE_COUNT}`,
    ),
    styles: [{ rules }],
  };
}

export function createLineLabelLayers(zoom: number): Layer[] {
  const size = selectByZoom(zoom, [10.5, 10.5, 11.5]);
  const placement = {
    ...ALONG_LINE,
    spacing: 320,
    'repeat-distance': 220,
    margin: 4,
    'vertical-alignment': 'middle',
  };
  return ['road', 'waterway', 'contour'].flatMap((layer) => {
    const labels = LINE_LABELS.filter((label) => label.layer === layer && label.minZoom <= zoom);
    const rules = labels.map(({ kinds, color, attributes }) =>
      createRule(matchKinds(...kinds), drawName(color, size, { ...placement, ...attributes })),
    );
    const kinds = labels.flatMap((label) => label.kinds);
    return kinds.length > 0 ? [createNamedLineLayer(layer, zoom, kinds, rules)] : [];
  });
}
