import type { OsmTags } from '../osmFeatures';
import { isBusyRoadClass, parseRoadClass } from './roadClass';
import { parseStructure } from './structure';
import { createValueLookup } from './tagValues';

/** What makes nearby ways more or less pleasant. A minor feature is a stream or a narrow strip. */
export type LandscapeType =
  | 'water'
  | 'minor_feature'
  | 'woodland'
  | 'park'
  | 'viewpoint'
  | 'motorway'
  | 'busy_road'
  | 'industry';

const NATURAL_AREAS = createValueLookup<LandscapeType>({
  water: ['water', 'beach'],
  woodland: ['wood'],
  park: ['heath', 'wetland', 'grassland', 'fell', 'dune'],
});

const LANDUSE_AREAS = createValueLookup<LandscapeType>({
  water: ['reservoir'],
  woodland: ['forest'],
  park: ['village_green', 'recreation_ground', 'vineyard', 'orchard'],
  industry: ['industrial', 'commercial', 'quarry', 'landfill', 'railway', 'port', 'brownfield'],
});

const LEISURE_AREAS = createValueLookup<LandscapeType>({ park: ['park', 'nature_reserve'] });

export function parsePointLandscape(tags: OsmTags): LandscapeType | undefined {
  return tags.tourism === 'viewpoint' || tags.waterway === 'waterfall' ? 'viewpoint' : undefined;
}

export function parseLineLandscape(tags: OsmTags): LandscapeType | undefined {
  if (tags.natural === 'coastline') return 'water';
  const roadClass = parseRoadClass(tags);
  if (roadClass === null || parseStructure(tags) === 'tunnel') return undefined;
  if (roadClass === 'waterway') return 'water';
  if (tags.waterway === 'stream') return 'minor_feature';
  if (roadClass === 'motorway') return 'motorway';
  return isBusyRoadClass(roadClass) ? 'busy_road' : undefined;
}

export function parseAreaLandscape(tags: OsmTags): LandscapeType | undefined {
  if (tags.water === 'wastewater') return 'industry';
  if (tags.waterway === 'riverbank') return 'water';
  if (tags.boundary === 'national_park') return 'park';
  return (
    NATURAL_AREAS.get(tags.natural) ??
    LEISURE_AREAS.get(tags.leisure) ??
    LANDUSE_AREAS.get(tags.landuse)
  );
}
