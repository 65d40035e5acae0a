import { COLORS } from './palette';
import {
  type Attributes,
  BOLD,
  createPostgisDatasource,
  createRule,
  drawName,
  ITALIC,
  type Layer,
  matchKinds,
  type Rule,
  selectByZoom,
  selectFeatures,
  type Symbolizer,
} from './styleElements';

/** Labels this far outside a metatile are placed too, since they can reach into it. */
export const LABEL_BUFFER_PX = 256;
const WRAPPED = { 'wrap-width': 70, 'line-spacing': -4, margin: 3 };
const MIN_ICON_NAME_ZOOM = 15;

/** `file` names an icon of the Maki set. */
const ICONS = {
  hut: { file: 'home', color: COLORS.hut },
  castle: { file: 'castle', color: COLORS.peak },
  station: { file: 'rail', color: COLORS.transport },
  lighthouse: { file: 'lighthouse', color: COLORS.facility },
  campsite: { file: 'campsite', color: COLORS.parkText },
  windmill: { file: 'windmill', color: COLORS.facility },
  waterfall: { file: 'waterfall', color: COLORS.waterText },
  viewpoint: { file: 'viewpoint', color: COLORS.peak },
  shelter: { file: 'shelter', color: COLORS.facility },
  spring: { file: 'circle-stroked', color: COLORS.waterText, size: 7 },
  drinking_water: { file: 'drinking-water', color: COLORS.waterText, size: 11 },
  worship: { file: 'place-of-worship', color: COLORS.facility },
  restaurant: { file: 'restaurant', color: COLORS.facility, size: 11 },
  picnic: { file: 'picnic-site', color: COLORS.parkText },
  toilets: { file: 'toilet', color: COLORS.facility, size: 11 },
  parking: { file: 'parking', color: COLORS.transport, size: 9 },
};
/** A town center shows one of each of these per square, and not one at every door. */
const THINNED_KINDS_SQL = `('restaurant', 'parking', 'worship', 'drinking_water', 'toilets')`;
const THINNING_CELL_SIZE_M = 450;

function drawIcon(icon: { file: string; color: string; size?: number }): Symbolizer {
  const transform = `scale(${(icon.size ?? 13) / 15})`;
  return { type: 'Markers', attributes: { file: `${icon.file}.svg`, fill: icon.color, transform } };
}

function createSettlementRules(zoom: number): Rule[] {
  const createNameRule = (kind: string, color: string, sizes: number[], font?: Attributes): Rule =>
    createRule(
      matchKinds(kind),
      drawName(color, selectByZoom(zoom, sizes), {
        ...WRAPPED,
        margin: 8,
        'repeat-distance': 200,
        ...font,
      }),
    );
  return [
    createNameRule('city', COLORS.text, [16, 17, 18, 19, 20, 20, 20], BOLD),
    createNameRule('town', COLORS.text, [13, 14, 15, 16, 17, 18, 18], BOLD),
    createNameRule('village', COLORS.text, [11.5, 12.5, 14, 15, 16, 16], zoom >= 13 ? BOLD : {}),
    createNameRule('suburb', COLORS.mutedText, [12, 13, 14, 15], { 'character-spacing': 0.5 }),
    createNameRule('hamlet', COLORS.text, [11, 12, 13, 14]),
    createNameRule('locality', COLORS.mutedText, [11.5], ITALIC),
    createNameRule('island', COLORS.mutedText, [12, 13, 14], ITALIC),
    createNameRule('water', COLORS.waterText, [12, 13, 13], ITALIC),
    createNameRule('park', COLORS.parkText, [11.5, 12, 12.5], ITALIC),
  ];
}

function createSummitRules(zoom: number): Rule[] {
  const size = selectByZoom(zoom, [10.5, 11, 11.5, 12, 13]);
  // A shield places the triangle and the name together or not at all.
  const peakName = drawName(COLORS.peak, size, {
    ...WRAPPED,
    file: 'triangle.svg',
    transform: 'scale(0.6)',
    opacity: 0.72,
    'unlock-image': true,
    'wrap-width': 110,
    dy: 4,
    margin: selectByZoom(zoom, [40, 28, 14, 6, 3, 3]),
  });
  const saddleName = drawName(COLORS.peak, size - 1, { ...WRAPPED, ...ITALIC, dy: 7 });
  return [
    createRule(`${matchKinds('peak')} and [name] != null`, { ...peakName, type: 'Shield' }),
    createRule(matchKinds('peak'), drawIcon({ file: 'triangle', color: COLORS.peak, size: 8 })),
    createRule(
      `${matchKinds('saddle')} and [name] != null`,
      drawIcon({ file: 'circle', color: COLORS.peak, size: 4 }),
      saddleName,
    ),
  ];
}

function createIconRules(zoom: number): Rule[] {
  return Object.entries(ICONS).map(([kind, icon]) => {
    const hasName = zoom >= MIN_ICON_NAME_ZOOM || kind === 'hut';
    const name = drawName(icon.color, 11.5, { ...WRAPPED, dy: 8, margin: 0 });
    return createRule(matchKinds(kind), drawIcon(icon), ...(hasName ? [name] : []));
  });
}

/** Placed before the line labels, so that neighboring metatiles place each one alike. */
export function createPointLabelLayer(zoom: number): Layer {
  return {
    datasource: createPostgisDatasource(
      `SELECT kind, name, geometry FROM (${selectFeatures('label', zoom)}) label
       WHERE kind NOT IN ${THINNED_KINDS_SQL} OR NOT EXISTS (
         SELECT FROM map_features other
         WHERE other.layer = 'label' AND other.kind = label.kind AND other.geometry < label.geometry
           AND other.geometry && ST_Expand(ST_SnapToGrid(label.geometry, ${THINNING_CELL_SIZE_M}), ${THINNING_CELL_SIZE_M / 2})
       )
       ORDER BY sort_key DESC, geometry`,
    ),
    styles: [
      {
        rules: [
          ...createSettlementRules(zoom),
          ...createSummitRules(zoom),
          ...createIconRules(zoom),
        ],
      },
    ],
    attributes: { 'buffer-size': LABEL_BUFFER_PX },
  };
}
