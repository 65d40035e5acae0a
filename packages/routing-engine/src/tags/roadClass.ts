import type { OsmTags } from '../osmFeatures';
import { isPortage } from './portage';
import { createValueLookup } from './tagValues';

export type RoadClass =
  | 'motorway'
  | 'trunk'
  | 'primary'
  | 'secondary'
  | 'tertiary'
  | 'unclassified'
  | 'residential'
  | 'living_street'
  | 'service'
  | 'driveway'
  | 'track'
  | 'cycleway'
  | 'pedestrian'
  | 'footway'
  | 'path'
  | 'bridleway'
  | 'steps'
  | 'via_ferrata'
  | 'ferry'
  | 'waterway'
  | 'stream'
  /** Not for general traffic: under construction, a raceway, a bus lane, a bare portage line. */
  | 'other';

const HIGHWAY_CLASSES = createValueLookup<RoadClass>({
  motorway: ['motorway', 'motorway_link'],
  trunk: ['trunk', 'trunk_link'],
  primary: ['primary', 'primary_link'],
  secondary: ['secondary', 'secondary_link'],
  tertiary: ['tertiary', 'tertiary_link'],
  unclassified: ['unclassified', 'road'],
  residential: ['residential'],
  living_street: ['living_street'],
  service: ['service'],
  track: ['track'],
  cycleway: ['cycleway'],
  pedestrian: ['pedestrian'],
  footway: ['footway', 'platform', 'corridor', 'elevator'],
  path: ['path'],
  bridleway: ['bridleway'],
  steps: ['steps'],
  via_ferrata: ['via_ferrata'],
});

const WATERWAY_CLASSES = createValueLookup<RoadClass>({
  waterway: ['river', 'canal', 'fairway', 'tidal_channel', 'flowline', 'link'],
  stream: ['stream', 'ditch', 'drain', 'canoe_pass'],
});

const DRIVEWAY_SERVICES = ['driveway', 'parking_aisle', 'drive-through'];

function parseHighwayClass(tags: OsmTags): RoadClass {
  if (tags.via_ferrata_scale !== undefined) return 'via_ferrata';
  const roadClass = HIGHWAY_CLASSES.get(tags.highway) ?? 'other';
  const isDriveway = roadClass === 'service' && DRIVEWAY_SERVICES.includes(tags.service ?? '');
  return isDriveway ? 'driveway' : roadClass;
}

/** `null` for a way that no route can follow, such as a building. */
export function parseRoadClass(tags: OsmTags): RoadClass | null {
  if (tags.route === 'ferry') return 'ferry';
  if (tags.highway !== undefined) return parseHighwayClass(tags);
  if (tags.man_made === 'pier' || tags.railway === 'platform') return 'footway';
  return WATERWAY_CLASSES.get(tags.waterway) ?? (isPortage(tags) ? 'other' : null);
}

export function isWaterwayClass(roadClass: RoadClass): boolean {
  return roadClass === 'waterway' || roadClass === 'stream';
}

export function isBusyRoadClass(roadClass: RoadClass): boolean {
  return (
    roadClass === 'motorway' ||
    roadClass === 'trunk' ||
    roadClass === 'primary' ||
    roadClass === 'secondary'
  );
}
