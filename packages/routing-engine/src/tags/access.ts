import type { OsmTags } from '../osmFeatures';
import { type Access, ACCESS_LEVELS, type AccessByMode, getDefaultAccess } from './defaultAccess';
import { isPortage } from './portage';
import { isWaterwayClass, type RoadClass } from './roadClass';
import { createValueLookup } from './tagValues';
import { isWaterMode, MODE_KEYS, TRAVEL_MODES, type TravelMode } from './travelMode';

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

function getMorePermissive(first: Access, second: Access): Access {
  return ACCESS_LEVELS.indexOf(first) <= ACCESS_LEVELS.indexOf(second) ? first : second;
}

function getLessPermissive(first: Access, second: Access): Access {
  return getMorePermissive(first, second) === first ? second : first;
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

function parseModeAccess(
  tags: OsmTags,
  roadClass: RoadClass,
  mode: TravelMode,
  countryCode: string,
): Access {
  if (mode === 'canoe' && isPortage(tags)) return 'dismount';
  if (isWaterMode(mode) !== isWaterwayClass(roadClass)) return 'no';
  if (mode === 'inline_skates') {
    // Skaters count as pedestrians in most countries, and are also admitted to cycleways.
    const footAccess = parseModeAccess(tags, roadClass, 'foot', countryCode);
    const bicycleAccess =
      roadClass === 'cycleway' ? parseModeAccess(tags, roadClass, 'bicycle', countryCode) : 'no';
    return parseAccessValue(tags.inline_skates) ?? getMorePermissive(footAccess, bicycleAccess);
  }
  const legalClass = tags.motorroad === 'yes' ? 'motorway' : roadClass;
  const defaultAccess = getDefaultAccess(legalClass, mode, countryCode);
  const isPushingForbidden =
    defaultAccess === 'dismount' && resolveAccess(tags, 'foot', 'yes') === 'no';
  return resolveAccess(tags, mode, isPushingForbidden ? 'no' : defaultAccess);
}

function isOutOfService(tags: OsmTags): boolean {
  return tags.disused === 'yes' || tags.abandoned === 'yes' || tags.impassable === 'yes';
}

/** Legal access to a way. Time-dependent (`:conditional`) restrictions are not evaluated. */
export function parseAccess(
  tags: OsmTags,
  roadClass: RoadClass,
  countryCode: string,
): AccessByMode {
  const accessByMode: AccessByMode = {};
  if (isOutOfService(tags)) return accessByMode;
  for (const mode of TRAVEL_MODES) {
    const access = parseModeAccess(tags, roadClass, mode, countryCode);
    // Ways under construction often carry the access tags that they will have when finished.
    const isUnfinished = roadClass === 'other' && mode !== 'canoe';
    if (access !== 'no' && !isUnfinished) accessByMode[mode] = access;
  }
  return accessByMode;
}
