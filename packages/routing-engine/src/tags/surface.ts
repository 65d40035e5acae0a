import type { OsmTags } from '../osmFeatures';
import { isWaterwayClass, type RoadClass } from './roadClass';
import { createValueLookup } from './tagValues';

export type Surface =
  'asphalt' | 'pavers' | 'cobblestones' | 'compacted' | 'gravel' | 'ground' | 'sand' | 'water';

export interface SurfaceEstimate {
  surface: Surface;
  /** The value is only typical of the road class, and is not reported to users. */
  isSurfaceGuessed: boolean;
}

const SURFACE_VALUES = createValueLookup<Surface>({
  asphalt: ['asphalt', 'paved', 'concrete', 'chipseal', 'tartan'],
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

/** Also reads refined values (`paving_stones:30`) and the first of a list (`gravel;grass`). */
function parseSurfaceValue(value: string | undefined): Surface | undefined {
  return SURFACE_VALUES.get(value) ?? SURFACE_VALUES.get(value?.split(/[:;,/]/)[0]);
}

export function parseSurface(tags: OsmTags, roadClass: RoadClass): SurfaceEstimate {
  if (roadClass === 'ferry' || isWaterwayClass(roadClass)) {
    return { surface: 'water', isSurfaceGuessed: false };
  }
  const surface = parseSurfaceValue(tags.surface) ?? TRACK_TYPE_SURFACES.get(tags.tracktype);
  if (surface) return { surface, isSurfaceGuessed: false };
  const isCyclePath = roadClass === 'path' && tags.bicycle === 'designated';
  const guessedSurface = isCyclePath ? 'asphalt' : GUESSED_SURFACES[roadClass];
  // By OSM convention, a road or cycleway without a surface tag is paved.
  return { surface: guessedSurface ?? 'asphalt', isSurfaceGuessed: guessedSurface !== undefined };
}
