import type { OsmTags } from '../osmFeatures';
import { type Access, ACCESS_LEVELS, type AccessByMode, getDefaultAccess } from './defaultAccess';
import { isPortage } from './portage';
import { isBusyRoadClass, isWaterwayClass, type RoadClass } from './roadClass';
import { parseSidePathModes } from './sidePath';
import { createValueLookup } from './tagValues';
import { isVehicleMode, isWaterMode, MODE_KEYS, TRAVEL_MODES, type TravelMode } from './travelMode';

const ACCESS_VALUES = createValueLookup<Access>({
  yes: ['yes', 'designated', 'official', 'permissive', 'public', 'optional_sidepath', 'mtb'],
  destination: ['destination', 'customers'],
  discouraged: ['use_sidepath', 'discouraged'],
  dismount: ['dismount'],
  no: [
    ...['no', 'private', 'permit', 'restricted', 'military', 'emergency', 'employees'],
    ...['agricultural', 'forestry', 'delivery', 'residents', 'psv', 'bus'],
  ],
});

/** These keys cover several modes, so they restrict a way but never open it to a new mode. */
const GENERAL_KEYS = ['vehicle', 'access'];

const DESIGNATED_VALUES = ['designated', 'official'];
const OUT_OF_SERVICE_KEYS = ['disused', 'abandoned', 'impassable', 'ice_road', 'winter_road'];

function getLessPermissive(first: Access, second: Access): Access {
  return ACCESS_LEVELS.indexOf(first) >= ACCESS_LEVELS.indexOf(second) ? first : second;
}

/** The most permissive level in a semicolon-separated list; `undefined` if none is recognized. */
export function parseAccessValue(value: string | undefined): Access | undefined {
  if (value === undefined) return undefined;
  const levels = value.split(';').map((part) => ACCESS_VALUES.get(part.trim()));
  return ACCESS_LEVELS.find((level) => levels.includes(level));
}

/** Applies the most specific access tag for `mode` to `defaultAccess`. */
export function resolveAccess(tags: OsmTags, mode: TravelMode, defaultAccess: Access): Access {
  for (const key of [...MODE_KEYS[mode], 'access']) {
    const access = parseAccessValue(tags[key]);
    if (access === undefined) continue;
    return GENERAL_KEYS.includes(key) ? getLessPermissive(access, defaultAccess) : access;
  }
  return defaultAccess;
}

/** The class whose default access applies. A sign for walkers or cyclists excludes all others. */
function getLegalClass(tags: OsmTags, roadClass: RoadClass): RoadClass {
  if (tags.motorroad === 'yes') return 'motorway';
  if (roadClass === 'service' && tags.service === 'emergency_access') return 'path';
  const isSigned = [tags.foot, tags.bicycle].some((value) =>
    DESIGNATED_VALUES.includes(value ?? ''),
  );
  return roadClass === 'path' && isSigned ? 'footway' : roadClass;
}

/** A main road that cyclists must stay off is no safer on foot, unless it has a sidewalk. */
function isUnsafeWithoutVehicle(tags: OsmTags, roadClass: RoadClass): boolean {
  return (
    (isBusyRoadClass(roadClass) || roadClass === 'tertiary') &&
    (tags.bicycle === 'no' || tags.bicycle === 'use_sidepath') &&
    !parseSidePathModes(tags).includes('foot')
  );
}

/** The access of `mode` where no tag addresses it. */
function getImpliedAccess(
  tags: OsmTags,
  roadClass: RoadClass,
  mode: TravelMode,
  countryCode: string,
): Access {
  if (roadClass === 'ferry' && mode === 'motorcycle') return resolveAccess(tags, 'motorcar', 'no');
  const defaultAccess = getDefaultAccess(getLegalClass(tags, roadClass), mode, countryCode);
  if (defaultAccess === 'dismount' && resolveAccess(tags, 'foot', 'yes') === 'no') return 'no';
  const isDiscouraged = !isVehicleMode(mode) && isUnsafeWithoutVehicle(tags, roadClass);
  return isDiscouraged ? getLessPermissive(defaultAccess, 'discouraged') : defaultAccess;
}

function parseModeAccess(
  tags: OsmTags,
  roadClass: RoadClass,
  mode: TravelMode,
  countryCode: string,
): Access {
  if (mode === 'canoe' && isPortage(tags)) return 'dismount';
  if (isWaterMode(mode) !== isWaterwayClass(roadClass)) return 'no';
  if (mode === 'inline_skates') {
    // Skaters count as pedestrians, and also use the cycleways that do not ban pedestrians.
    const legalMode = roadClass === 'cycleway' && tags.foot === undefined ? 'bicycle' : 'foot';
    return (
      parseAccessValue(tags.inline_skates) ??
      parseModeAccess(tags, roadClass, legalMode, countryCode)
    );
  }
  return resolveAccess(tags, mode, getImpliedAccess(tags, roadClass, mode, countryCode));
}

/** Legal access to a way, outside the times that `parseClosedTimes` gives. */
export function parseAccess(
  tags: OsmTags,
  roadClass: RoadClass,
  countryCode: string,
): AccessByMode {
  const accessByMode: AccessByMode = {};
  if (OUT_OF_SERVICE_KEYS.some((key) => tags[key] === 'yes')) return accessByMode;
  for (const mode of TRAVEL_MODES) {
    const access = parseModeAccess(tags, roadClass, mode, countryCode);
    // Ways under construction often carry the access tags that they will have when finished.
    const isUnfinished = roadClass === 'other' && mode !== 'canoe';
    if (access !== 'no' && !isUnfinished) accessByMode[mode] = access;
  }
  return accessByMode;
}
