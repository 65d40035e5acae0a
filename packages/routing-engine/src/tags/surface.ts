import type { OsmTags } from '../osmFeatures';
import { isWaterwayClass, type RoadClass } from './roadClass';
import { createValueLookup } from './tagValues';

/** From the firmest to the loosest. */
const SURFACES = [
  'asphalt',
  'pavers',
  'cobblestones',
  'compacted',
  'gravel',
  'ground',
  'sand',
  'water',
] as const;
export type Surface = (typeof SURFACES)[number];

export interface SurfaceEstimate {
  surface: Surface;
  /** The value is an assumption, and is not reported to users. */
  isSurfaceGuessed: boolean;
}

const SURFACE_VALUES = createValueLookup<Surface>({
  asphalt: ['asphalt', 'paved', 'concrete', 'chipseal', 'tartan', 'rubber'],
  pavers: [
    ...['paving_stones', 'bricks', 'brick', 'concrete:plates', 'concrete:lanes'],
    ...['wood', 'metal', 'metal_grid'],
  ],
  cobblestones: ['cobblestone', 'sett', 'unhewn_cobblestone'],
  compacted: ['compacted', 'fine_gravel', 'shells'],
  gravel: ['gravel', 'unpaved', 'pebblestone', 'grass_paver'],
  ground: ['ground', 'dirt', 'earth', 'soil', 'clay', 'grass', 'woodchips', 'rock', 'stone'],
  sand: ['sand', 'mud', 'scree', 'snow', 'ice'],
});

const TRACK_TYPE_SURFACES = createValueLookup<Surface>({
  asphalt: ['grade1'],
  compacted: ['grade2'],
  gravel: ['grade3'],
  ground: ['grade4', 'grade5'],
});

const GUESSED_SURFACES: Partial<Record<RoadClass, Surface>> = {
  track: 'gravel',
  pedestrian: 'pavers',
  footway: 'pavers',
  steps: 'pavers',
  path: 'ground',
  bridleway: 'ground',
  via_ferrata: 'ground',
  other: 'ground',
};

/** Also reads refined values (`paving_stones:30`). Of a list (`asphalt;grass`), the loosest counts. */
function parseSurfaceValue(value = ''): Surface | undefined {
  const surfaces = value
    .toLowerCase()
    .split(/\s*[;,/]\s*/)
    .map((part) => SURFACE_VALUES.get(part) ?? SURFACE_VALUES.get(part.split(':')[0]));
  return SURFACES.findLast((surface) => surfaces.includes(surface));
}

export function parseSurface(tags: OsmTags, roadClass: RoadClass): SurfaceEstimate {
  if (roadClass === 'ferry' || isWaterwayClass(roadClass)) {
    return { surface: 'water', isSurfaceGuessed: false };
  }
  const surface = parseSurfaceValue(tags.surface) ?? TRACK_TYPE_SURFACES.get(tags.tracktype);
  if (surface) return { surface, isSurfaceGuessed: false };
  // Nearly all paving has a standard value, so another one is more likely a local stone or soil.
  if (tags.surface !== undefined) return { surface: 'gravel', isSurfaceGuessed: true };
  const isCyclePath = roadClass === 'path' && tags.bicycle === 'designated';
  const guessedSurface = isCyclePath ? 'asphalt' : GUESSED_SURFACES[roadClass];
  // By OSM convention, a road or cycleway without a surface tag is paved.
  return { surface: guessedSurface ?? 'asphalt', isSurfaceGuessed: guessedSurface !== undefined };
}
