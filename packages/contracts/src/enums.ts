export const ACTIVITIES = [
  'walk',
  'cycle',
  'mtb',
  'race_bike',
  'gravel',
  'motorcycle',
  'antique_car',
  'horse',
  'rollerblade',
  'boat',
  'canoe',
  'kayak',
] as const;
export type Activity = (typeof ACTIVITIES)[number];

export function isWaterActivity(activity: Activity): boolean {
  return activity === 'boat' || activity === 'canoe' || activity === 'kayak';
}

export const PREFERENCES = ['scenic', 'shortest', 'quickest'] as const;
export type Preference = (typeof PREFERENCES)[number];

export const VISIBILITIES = ['private', 'shared', 'public'] as const;
export type Visibility = (typeof VISIBILITIES)[number];

export const ROUTE_TAGS = ['reduced_traffic', 'unpaved', 'cobblestones'] as const;
export type RouteTag = (typeof ROUTE_TAGS)[number];

/** Origin of the line: waypoints, a line that the owner supplied, or an OSM route relation. */
export const ROUTE_SOURCES = ['planned', 'imported', 'signposted'] as const;
export type RouteSource = (typeof ROUTE_SOURCES)[number];

export const INSTRUCTION_TYPES = [
  'start',
  'left',
  'right',
  'slight_left',
  'slight_right',
  'straight',
  'u_turn',
  'arrive',
] as const;
export type InstructionType = (typeof INSTRUCTION_TYPES)[number];

export const POI_CATEGORIES = [
  'nature',
  'culture',
  'recreation',
  'transport',
  'hospitality',
  'services',
] as const;
export type PoiCategory = (typeof POI_CATEGORIES)[number];

export const HAZARD_TYPES = [
  'ferry',
  'ford',
  'steps',
  'dismount',
  'demanding_path',
  'lock',
  'portage',
  'closure',
] as const;
export type HazardType = (typeof HAZARD_TYPES)[number];

export const SURFACE_TYPES = [
  'paved',
  'cobblestones',
  'gravel',
  'ground',
  'water',
  'unknown',
] as const;
export type SurfaceType = (typeof SURFACE_TYPES)[number];

export const UNITS = ['km', 'mi'] as const;
export type Units = (typeof UNITS)[number];

export const VOICE_LANGUAGES = ['en', 'nl', 'fr', 'de'] as const;
export type VoiceLanguage = (typeof VOICE_LANGUAGES)[number];
