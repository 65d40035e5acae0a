import type { OsmTags } from '@fernmile/routing-engine';

import { createKindLookup, type FeatureClass, findDrawableName, hasTag } from './featureClass';

/** In drawing order, from the bottom. */
const MIN_ZOOM_BY_KIND = {
  ditch: 15,
  stream: 13,
  canal: 12,
  river: 10,
  cliff: 14,
  ferry: 11,
  runway: 11,
  pier: 15,
  footway: 15,
  alpine_path: 13,
  mountain_path: 12,
  path: 13,
  bridleway: 14,
  rough_track: 13,
  track: 13,
  cycleway: 13,
  steps: 14,
  driveway: 16,
  service: 14,
  pedestrian: 14,
  street: 13,
  lane: 12,
  ramp: 12,
  tertiary: 11,
  secondary: 10,
  primary: 10,
  motorway: 10,
  rail: 10,
  lift: 13,
};
type WayKind = keyof typeof MIN_ZOOM_BY_KIND;

const WAY_KINDS = Object.keys(MIN_ZOOM_BY_KIND);
const WATERWAY_KINDS = ['ditch', 'stream', 'canal', 'river'];
const MOUNTAIN_SAC_SCALES = ['mountain_hiking', 'demanding_mountain_hiking'];
const UNPAVED_SURFACE_PATTERN = /^(unpaved|ground|dirt|earth|grass|sand|compacted|(fine_)?gravel)$/;
const PAVED_SURFACE_PATTERN = /^(paved|asphalt|concrete|paving_stones|sett)$/;
const WALKING_HIGHWAY_VALUES = ['path', 'footway', 'steps'];
const OPEN_ACCESS_VALUES = ['yes', 'designated', 'permissive'];

const findBaseKind = createKindLookup({
  motorway: { highway: ['motorway'] },
  primary: { highway: ['trunk', 'primary'] },
  secondary: { highway: ['secondary'] },
  tertiary: { highway: ['tertiary'] },
  ramp: { highway: ['motorway_link', 'trunk_link', 'primary_link'] },
  lane: { highway: ['unclassified', 'road', 'secondary_link', 'tertiary_link'] },
  street: { highway: ['residential', 'living_street'] },
  pedestrian: { highway: ['pedestrian'] },
  service: { highway: ['service', 'busway'] },
  track: { highway: ['track'] },
  path: { highway: ['path'] },
  alpine_path: { highway: ['via_ferrata'] },
  footway: { highway: ['footway'] },
  cycleway: { highway: ['cycleway'] },
  bridleway: { highway: ['bridleway'] },
  steps: { highway: ['steps'] },
  rail: { railway: ['rail', 'light_rail', 'narrow_gauge', 'funicular', 'preserved'] },
  lift: { aerialway: ['cable_car', 'gondola', 'chair_lift', 'mixed_lift'] },
  river: { waterway: ['river'] },
  canal: { waterway: ['canal'] },
  stream: { waterway: ['stream'] },
  ditch: { waterway: ['ditch', 'drain'] },
  ferry: { route: ['ferry'] },
  runway: { aeroway: ['runway'] },
  pier: { man_made: ['pier', 'breakwater'] },
  cliff: { natural: ['cliff'] },
});

function refinePathKind(kind: 'path' | 'footway', tags: OsmTags): WayKind | undefined {
  const sacScale = tags.sac_scale ?? '';
  if (sacScale.includes('alpine') || tags.via_ferrata_scale) return 'alpine_path';
  if (MOUNTAIN_SAC_SCALES.includes(sacScale)) return 'mountain_path';
  if (tags.bicycle === 'designated') return 'cycleway';
  // At zoom 16 a sidewalk lies under its street's casing, which it would only blur.
  if (tags.footway === 'sidewalk' || tags.footway === 'crossing') return undefined;
  if (sacScale || UNPAVED_SURFACE_PATTERN.test(tags.surface ?? '')) return 'path';
  return PAVED_SURFACE_PATTERN.test(tags.surface ?? '') ? 'footway' : kind;
}

function findWayKind(tags: OsmTags): WayKind | undefined {
  const kind = findBaseKind(tags);
  if (kind === 'path' || kind === 'footway') return refinePathKind(kind, tags);
  if (kind === 'track' && /^grade[45]$/.test(tags.tracktype ?? '')) return 'rough_track';
  if (kind === 'service' && tags.service && tags.service !== 'alley') return 'driveway';
  if (kind === 'rail' && tags.service) return undefined;
  return kind;
}

function isClosedToPublic(tags: OsmTags): boolean {
  const isWalkingWay = WALKING_HIGHWAY_VALUES.includes(tags.highway ?? '');
  const access = isWalkingWay ? (tags.foot ?? tags.access) : tags.access;
  if (access !== 'private' && access !== 'no') return false;
  return !OPEN_ACCESS_VALUES.some((value) => value === tags.foot || value === tags.bicycle);
}

function findVariant(tags: OsmTags): FeatureClass['variant'] {
  if (hasTag(tags, 'tunnel') && tags.tunnel !== 'building_passage') return 'tunnel';
  if (isClosedToPublic(tags) && tags.highway) return 'restricted';
  if (hasTag(tags, 'bridge')) return 'bridge';
  return hasTag(tags, 'intermittent') ? 'intermittent' : undefined;
}

export function classifyWay(tags: OsmTags): FeatureClass | null {
  const kind = findWayKind(tags);
  if (!kind || hasTag(tags, 'indoor')) return null;
  return {
    layer: WATERWAY_KINDS.includes(kind) ? 'waterway' : 'road',
    kind,
    minZoom: MIN_ZOOM_BY_KIND[kind],
    sortKey: WAY_KINDS.indexOf(kind),
    variant: findVariant(tags),
    name: kind === 'motorway' ? findDrawableName({ name: tags.ref }) : findDrawableName(tags),
  };
}
