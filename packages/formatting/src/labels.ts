import type {
  Activity,
  HazardType,
  PoiCategory,
  Preference,
  RouteTag,
  SurfaceType,
  Visibility,
} from '@fernmile/contracts';

export const ACTIVITY_LABELS: Record<Activity, string> = {
  walk: 'Walking',
  cycle: 'Cycling',
  mtb: 'Mountain biking',
  race_bike: 'Road cycling',
  gravel: 'Gravel',
  motorcycle: 'Motorcycle',
  antique_car: 'Antique car',
  horse: 'Horse riding',
  rollerblade: 'Rollerblading',
  boat: 'Boat',
  canoe: 'Canoe',
  kayak: 'Kayak',
};

export const PREFERENCE_LABELS: Record<Preference, string> = {
  scenic: 'Scenic',
  shortest: 'Shortest',
  quickest: 'Quickest',
};

export const VISIBILITY_LABELS: Record<Visibility, string> = {
  private: 'Private',
  shared: 'Shared',
  public: 'Public',
};

export const ROUTE_TAG_LABELS: Record<RouteTag, string> = {
  reduced_traffic: 'Reduced traffic',
  unpaved: 'Unpaved',
  cobblestones: 'Cobblestones',
};

export const POI_CATEGORY_LABELS: Record<PoiCategory, string> = {
  nature: 'Nature and landscape',
  culture: 'Culture and heritage',
  recreation: 'Recreation and tourism',
  transport: 'Infrastructure and transport',
  hospitality: 'Hospitality',
  services: 'Services',
};

export const HAZARD_LABELS: Record<HazardType, string> = {
  ferry: 'Ferry',
  ford: 'Ford',
  steps: 'Steps',
  dismount: 'Dismount',
  demanding_path: 'Demanding path',
  lock: 'Lock',
  portage: 'Portage',
  closure: 'Closed at times',
};

export const SURFACE_LABELS: Record<SurfaceType, string> = {
  paved: 'Paved',
  cobblestones: 'Cobblestones',
  gravel: 'Gravel',
  ground: 'Natural ground',
  water: 'Water',
  unknown: 'Unknown',
};

/** "drinking_water" becomes "Drinking water". */
export function formatPoiSubtype(subtype: string): string {
  return subtype.charAt(0).toUpperCase() + subtype.slice(1).replaceAll('_', ' ');
}

/** A member can leave the display name unchosen. */
export function formatMakerName(displayName: string): string {
  return displayName === '' ? 'Fernmile member' : displayName;
}
