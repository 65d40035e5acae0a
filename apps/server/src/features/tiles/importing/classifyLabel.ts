import { MAX_TILE_ZOOM } from '@fernmile/contracts';
import type { OsmTags } from '@fernmile/routing-engine';

import { getZoomForArea } from './classifyArea';
import { createKindLookup, type FeatureClass, findDrawableName } from './featureClass';

/** In order of priority, from the lowest. */
const MIN_ZOOM_BY_KIND = {
  locality: 16,
  parking: 16,
  toilets: 16,
  picnic: 16,
  restaurant: 16,
  worship: 16,
  drinking_water: 16,
  spring: 15,
  shelter: 15,
  viewpoint: 15,
  waterfall: 15,
  windmill: 15,
  campsite: 14,
  lighthouse: 14,
  park: 13,
  hamlet: 13,
  station: 14,
  castle: 14,
  saddle: 14,
  hut: 13,
  island: 10,
  water: 10,
  suburb: 13,
  peak: 11,
  village: 11,
  town: 10,
  city: 10,
};
type LabelKind = keyof typeof MIN_ZOOM_BY_KIND;

const LABEL_KINDS = Object.keys(MIN_ZOOM_BY_KIND);
/** These kinds are an icon alone. */
const UNNAMED_KINDS = ['parking', 'toilets', 'picnic', 'restaurant', 'worship', 'drinking_water'];
/** These kinds appear once their area is large enough to hold the name. */
const AREA_KINDS = ['park', 'island', 'water'];
const MIN_LABELED_SIDE_PX = 45;
const POINT_AREA_LABEL_ZOOM = 14;
const METERS_PER_FOOT = 0.3048;

const findLabelKind = createKindLookup<LabelKind>({
  city: { place: ['city'] },
  town: { place: ['town'] },
  village: { place: ['village'] },
  suburb: { place: ['suburb'] },
  hamlet: { place: ['hamlet'] },
  locality: { place: ['locality', 'isolated_dwelling', 'farm', 'neighbourhood'] },
  island: { place: ['island', 'islet'] },
  peak: { natural: ['peak', 'volcano'] },
  saddle: { natural: ['saddle'], mountain_pass: ['yes'] },
  water: { natural: ['water', 'bay', 'glacier'], landuse: ['reservoir'] },
  park: { natural: ['wood', 'beach'], landuse: ['forest'], leisure: ['park', 'nature_reserve'] },
  spring: { natural: ['spring'] },
  hut: { tourism: ['alpine_hut', 'wilderness_hut'] },
  campsite: { tourism: ['camp_site'] },
  viewpoint: { tourism: ['viewpoint'] },
  picnic: { tourism: ['picnic_site'] },
  castle: { historic: ['castle', 'fort'] },
  station: { railway: ['station', 'halt'] },
  lighthouse: { man_made: ['lighthouse'] },
  windmill: { man_made: ['windmill'] },
  waterfall: { waterway: ['waterfall'] },
  shelter: { amenity: ['shelter'] },
  drinking_water: { amenity: ['drinking_water'] },
  worship: { amenity: ['place_of_worship'] },
  restaurant: { amenity: ['restaurant', 'cafe', 'biergarten'] },
  toilets: { amenity: ['toilets'] },
  parking: { amenity: ['parking'] },
});

/** Reads `2599`, `2599.4 m` and `8527 ft`. Any other form is unknown, since `2,599` is ambiguous. */
function parseElevationM(text: string | undefined): number | undefined {
  const match = /^(-?\d+(?:\.\d+)?) ?(m|ft)?$/.exec(text ?? '');
  if (!match) return undefined;
  return Math.round(Number(match[1]) * (match[2] === 'ft' ? METERS_PER_FOOT : 1));
}

function isRelevant(kind: LabelKind, tags: OsmTags): boolean {
  if (kind === 'shelter') return tags.shelter_type !== 'public_transport';
  // The name of a river follows its center line.
  if (kind === 'water') return tags.water !== 'river' && tags.water !== 'canal';
  if (kind === 'parking' && /^(lane|street_side)$/.test(tags.parking ?? '')) return false;
  return !UNNAMED_KINDS.includes(kind) || !/^(private|customers|no)$/.test(tags.access ?? '');
}

function getMinZoom(kind: LabelKind, areaM2: number | null): number {
  if (!AREA_KINDS.includes(kind)) return MIN_ZOOM_BY_KIND[kind];
  if (areaM2 === null) return POINT_AREA_LABEL_ZOOM;
  return Math.max(MIN_ZOOM_BY_KIND[kind], getZoomForArea(areaM2, MIN_LABELED_SIDE_PX));
}

/** A fraction below 1 that orders labels of one kind by height, population or area. */
function getImportance(magnitude: number): number {
  return Number.isFinite(magnitude) && magnitude > 1 ? Math.log10(magnitude) / 20 : 0;
}

/** The point label of a node, or of an area of `areaM2`. */
export function classifyLabel(tags: OsmTags, areaM2: number | null): FeatureClass | null {
  const kind = findLabelKind(tags);
  if (!kind || !isRelevant(kind, tags)) return null;
  const name = UNNAMED_KINDS.includes(kind) ? undefined : findDrawableName(tags);
  if (!name && (tags.place || AREA_KINDS.includes(kind))) return null;
  const minZoom = kind === 'peak' && !name ? MIN_ZOOM_BY_KIND.saddle : getMinZoom(kind, areaM2);
  if (minZoom > MAX_TILE_ZOOM) return null;

  const elevationM = kind === 'peak' || kind === 'saddle' ? parseElevationM(tags.ele) : undefined;
  const textLines = [name, elevationM === undefined ? undefined : `${elevationM} m`];
  const magnitude = elevationM ?? Number(tags.population ?? areaM2);
  return {
    layer: 'label',
    kind,
    minZoom,
    sortKey: LABEL_KINDS.indexOf(kind) + getImportance(magnitude),
    name: textLines.filter(Boolean).join('\n') || undefined,
  };
}
