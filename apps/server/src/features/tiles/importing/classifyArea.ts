import { MAX_TILE_ZOOM, MIN_TILE_ZOOM } from '@fernmile/contracts';
import type { OsmTags } from '@fernmile/routing-engine';

import { TILE_SIZE_PX, WORLD_SIZE_M } from '../webMercator';
import { createKindLookup, type FeatureClass, hasTag } from './featureClass';

const MIN_VISIBLE_SIDE_PX = 4;
const MIN_BUILDING_ZOOM = 14;

const findAreaKind = createKindLookup({
  water: {
    natural: ['water'],
    waterway: ['riverbank', 'dock'],
    landuse: ['reservoir', 'basin'],
  },
  forest: { natural: ['wood'], landuse: ['forest'] },
  scrub: { natural: ['scrub'] },
  heath: { natural: ['heath', 'fell'] },
  wetland: { natural: ['wetland', 'marsh', 'mud'] },
  sand: { natural: ['sand', 'beach', 'dune'] },
  rock: { natural: ['bare_rock', 'scree', 'shingle'], landuse: ['quarry'] },
  glacier: { natural: ['glacier'] },
  grass: { natural: ['grassland'], landuse: ['grass', 'meadow'], leisure: ['garden'] },
  park: {
    landuse: ['cemetery', 'recreation_ground', 'village_green'],
    leisure: ['park', 'golf_course', 'pitch', 'playground'],
    tourism: ['camp_site', 'zoo'],
  },
  orchard: { landuse: ['orchard', 'vineyard', 'allotments', 'plant_nursery'] },
  farmland: { landuse: ['farmland', 'farm'] },
  residential: { landuse: ['residential', 'farmyard', 'retail'] },
  industrial: {
    landuse: ['industrial', 'commercial', 'railway', 'landfill'],
    aeroway: ['apron'],
    amenity: ['parking'],
  },
});

/** The zoom level at which a square of `areaM2` first measures `sidePx`. */
export function getZoomForArea(areaM2: number, sidePx: number): number {
  const zoom = Math.log2((sidePx * WORLD_SIZE_M) / (TILE_SIZE_PX * Math.sqrt(areaM2)));
  return Math.max(MIN_TILE_ZOOM, Math.ceil(zoom));
}

/** `areaM2` is measured in the map projection. */
export function classifyArea(tags: OsmTags, areaM2: number): FeatureClass | null {
  const minZoom = getZoomForArea(areaM2, MIN_VISIBLE_SIDE_PX);
  const isUnderground = [tags.location, tags.parking].includes('underground');
  if (minZoom > MAX_TILE_ZOOM || isUnderground) return null;
  if (hasTag(tags, 'building')) {
    // One level early, so that a street of small houses does not look empty beside large ones.
    const buildingZoom = Math.max(MIN_BUILDING_ZOOM, minZoom - 1);
    return { layer: 'building', kind: 'building', minZoom: buildingZoom, sortKey: 0 };
  }
  const kind = findAreaKind(tags);
  if (!kind) return null;
  return { layer: kind === 'water' ? 'water' : 'ground', kind, minZoom, sortKey: -areaM2 };
}
