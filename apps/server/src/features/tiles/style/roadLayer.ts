import { COLORS } from './palette';
import {
  createPostgisDatasource,
  createRule,
  type Layer,
  matchKinds,
  type Rule,
  selectByZoom,
  selectFeatures,
  strokeLine,
} from './styleElements';

const IS_TUNNEL = `[variant] = 'tunnel'`;
const IS_BRIDGE = `[variant] = 'bridge'`;
const IS_RESTRICTED = `[variant] = 'restricted'`;
const ROUND_CAP = { 'stroke-linecap': 'round' };
/** A narrower road is a single line in its casing color. */
const MIN_CASED_WIDTH = 1.2;
const MIN_TRAIL_CASING_ZOOM = 15;

const MAJOR = { color: COLORS.primary, casingColor: COLORS.primaryCasing };
const MINOR = { color: COLORS.street, casingColor: COLORS.streetCasing };

const ROADS = {
  motorway: {
    color: COLORS.motorway,
    casingColor: COLORS.motorwayCasing,
    widths: [1.6, 2, 2.6, 3.4, 4.4, 6, 8.5],
  },
  primary: { ...MAJOR, widths: [1.3, 1.7, 2.4, 3.4, 4.6, 6.4, 9] },
  ramp: { ...MAJOR, widths: [1, 1.6, 2.4, 3.6, 5.5] },
  secondary: {
    color: COLORS.secondary,
    casingColor: COLORS.secondaryCasing,
    widths: [0.9, 1.4, 2, 3, 4.2, 6, 8.5],
  },
  tertiary: { ...MINOR, widths: [0.8, 1.6, 2.6, 3.8, 5.4, 8] },
  lane: { ...MINOR, widths: [0.7, 1.6, 2.5, 4, 6] },
  street: { ...MINOR, widths: [0.7, 2.2, 3.8, 6] },
  pedestrian: { ...MINOR, color: COLORS.pedestrian, widths: [1.5, 2.8, 4.5] },
  service: { ...MINOR, widths: [0.8, 1.9, 3.2] },
  driveway: { ...MINOR, widths: [1.6] },
};

/** Each kind has its own dash pattern, so that none depends on color alone. */
const TRAILS = {
  track: { color: COLORS.track, widths: [0.7, 1, 1.3, 1.7], dashes: [] },
  rough_track: { color: COLORS.track, widths: [0.7, 1, 1.3, 1.7], dashes: [7, 2] },
  path: { color: COLORS.path, widths: [1, 1.2, 1.5, 1.8], dashes: [4, 1.6] },
  mountain_path: { color: COLORS.path, widths: [0.9, 1.35, 1.5, 1.7, 2], dashes: [2, 1.4] },
  alpine_path: { color: COLORS.alpinePath, widths: [1.5, 1.8, 2, 2.3], dashes: [1, 1.3] },
  footway: { color: COLORS.footway, widths: [0.9, 1.2], dashes: [2.5, 1.5] },
  cycleway: { color: COLORS.cycleway, widths: [0.5, 0.8, 1, 1.4], dashes: [] },
  bridleway: { color: COLORS.bridleway, widths: [1, 1.3, 1.6], dashes: [4, 1.5, 1, 1.5] },
  steps: { color: COLORS.path, widths: [2, 3, 4], dashes: [0.3, 0.35] },
};

function createRoadRules(zoom: number): { casings: Rule[]; fills: Rule[] } {
  const casings: Rule[] = [];
  const fills: Rule[] = [];
  for (const [kind, { color, casingColor, widths }] of Object.entries(ROADS)) {
    const isKind = matchKinds(kind);
    const width = selectByZoom(zoom, widths);
    const isCased = width >= MIN_CASED_WIDTH;
    const casingWidth = isCased ? width + selectByZoom(zoom, [0.9, 1.1, 1.2, 1.4]) : width;
    const tunnelCasing = strokeLine(casingColor, casingWidth, { 'stroke-dasharray': '4,3' });
    casings.push(createRule(`${isKind} and ${IS_TUNNEL}`, tunnelCasing));
    if (zoom >= MIN_TRAIL_CASING_ZOOM) {
      const bridgeCasing = strokeLine(COLORS.cliff, casingWidth + 0.6);
      casings.push(createRule(`${isKind} and ${IS_BRIDGE}`, bridgeCasing));
    }
    casings.push(createRule(isKind, strokeLine(casingColor, casingWidth)));
    if (!isCased) continue;
    fills.push(
      createRule(
        `${isKind} and (${IS_TUNNEL} or ${IS_RESTRICTED})`,
        strokeLine(COLORS.closedRoad, width),
      ),
      createRule(isKind, strokeLine(color, width, ROUND_CAP)),
    );
  }
  return { casings, fills };
}

function createTrailRules(zoom: number): { casings: Rule[]; fills: Rule[] } {
  const fills = Object.entries(TRAILS).flatMap(([kind, { color, widths, dashes }]) => {
    const isKind = matchKinds(kind);
    const width = selectByZoom(zoom, widths);
    const pattern = {
      'stroke-dasharray': dashes.map((dash) => dash * width).join(',') || 'none',
      // A hairline also fades, which calms a dense network at low zoom levels.
      'stroke-opacity': Math.min(1, width),
    };
    const fadedPattern = { ...pattern, 'stroke-opacity': 0.4 };
    return [
      createRule(`${isKind} and ${IS_RESTRICTED}`, strokeLine(COLORS.restricted, width, pattern)),
      createRule(`${isKind} and ${IS_TUNNEL}`, strokeLine(color, width, fadedPattern)),
      createRule(isKind, strokeLine(color, width, pattern)),
    ];
  });
  if (zoom < MIN_TRAIL_CASING_ZOOM) return { casings: [], fills };

  const isTrail = matchKinds(...Object.keys(TRAILS));
  const casingWidth = selectByZoom(zoom, [2.8, 3.6]);
  const casings = [
    createRule(
      `${IS_BRIDGE} and ${isTrail}`,
      strokeLine(COLORS.cliff, casingWidth + 1.8),
      strokeLine(COLORS.street, casingWidth),
    ),
    createRule(
      `[variant] = null and ${isTrail}`,
      strokeLine(COLORS.street, casingWidth, { 'stroke-opacity': 0.5 }),
    ),
  ];
  return { casings, fills };
}

/** Lines that nobody walks or rides on, but that help to find the way. */
function createLandmarkRules(zoom: number): Rule[] {
  const railWidth = selectByZoom(zoom, [0.7, 0.8, 0.9, 1.1, 1.8, 2.2, 2.6]);
  const railDashes = strokeLine(COLORS.street, railWidth - 1.2, { 'stroke-dasharray': '7,7' });
  const tickLength = selectByZoom(zoom, [2, 2.6, 3.2]);
  return [
    createRule(
      `${matchKinds('rail')} and ${IS_TUNNEL}`,
      strokeLine(COLORS.rail, 0.8, { 'stroke-dasharray': '4,4', 'stroke-opacity': 0.6 }),
    ),
    createRule(
      matchKinds('rail'),
      strokeLine(COLORS.rail, railWidth),
      ...(railWidth > MIN_CASED_WIDTH ? [railDashes] : []),
    ),
    createRule(
      matchKinds('lift'),
      strokeLine(COLORS.lift, 0.8),
      strokeLine(COLORS.lift, tickLength + 1, { 'stroke-dasharray': '0.1,26', ...ROUND_CAP }),
    ),
    // OpenStreetMap draws a cliff with its foot on the right, where the ticks point.
    createRule(
      matchKinds('cliff'),
      strokeLine(COLORS.cliff, 0.8),
      strokeLine(COLORS.cliff, tickLength, { 'stroke-dasharray': '0.8,3', offset: tickLength / 2 }),
    ),
    createRule(
      matchKinds('ferry'),
      strokeLine(COLORS.waterText, 0.9, { 'stroke-dasharray': '6,5', 'stroke-opacity': 0.6 }),
    ),
    createRule(matchKinds('pier'), strokeLine(COLORS.closedRoad, selectByZoom(zoom, [1.5, 2.5]))),
    createRule(
      matchKinds('runway'),
      strokeLine(COLORS.building, selectByZoom(zoom, [1.5, 2.5, 4, 7, 12, 20])),
    ),
  ];
}

/** Tunnels, ground level and bridges are drawn in turn, each with its casings before its fills. */
export function createRoadLayer(zoom: number): Layer {
  const roads = createRoadRules(zoom);
  const trails = createTrailRules(zoom);
  return {
    datasource: createPostgisDatasource(
      `SELECT kind, variant, geometry, CASE variant WHEN 'tunnel' THEN 0 WHEN 'bridge' THEN 2 ELSE 1 END AS level
       FROM (${selectFeatures('road', zoom)}) roads ORDER BY level, sort_key`,
    ),
    styles: [
      { rules: [...roads.casings, ...trails.casings] },
      { rules: [...roads.fills, ...trails.fills, ...createLandmarkRules(zoom)] },
    ],
    attributes: { 'group-by': 'level' },
  };
}
