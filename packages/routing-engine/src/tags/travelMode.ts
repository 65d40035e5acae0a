/** The transport modes that OSM access tags distinguish and that an activity can have. */
export const TRAVEL_MODES = [
  'foot',
  'bicycle',
  'horse',
  'inline_skates',
  'motorcycle',
  'motorcar',
  'boat',
  'canoe',
] as const;
export type TravelMode = (typeof TRAVEL_MODES)[number];

/** The OSM keys that address each mode, from the most specific to the most general. */
export const MODE_KEYS: Record<TravelMode, readonly string[]> = {
  foot: ['foot'],
  bicycle: ['bicycle', 'vehicle'],
  horse: ['horse'],
  inline_skates: ['inline_skates'],
  motorcycle: ['motorcycle', 'motor_vehicle', 'vehicle'],
  motorcar: ['motorcar', 'motor_vehicle', 'vehicle'],
  boat: ['motorboat', 'boat'],
  canoe: ['canoe', 'boat'],
};

export function isWaterMode(mode: TravelMode): boolean {
  return mode === 'boat' || mode === 'canoe';
}

/** Road vehicles obey turn restrictions. */
export function isVehicleMode(mode: TravelMode): boolean {
  return mode === 'bicycle' || mode === 'motorcycle' || mode === 'motorcar';
}

export const VEHICLE_MODES = TRAVEL_MODES.filter(isVehicleMode);

export function toModeMask(modes: readonly TravelMode[]): number {
  return modes.reduce((mask, mode) => mask | (1 << TRAVEL_MODES.indexOf(mode)), 0);
}
