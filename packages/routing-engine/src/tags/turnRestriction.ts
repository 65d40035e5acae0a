import type { OsmTags } from '../osmFeatures';
import { parseConditionalValues } from './conditional';
import { MODE_KEYS, type TravelMode, VEHICLE_MODES } from './travelMode';

/** `no` forbids the mapped maneuver; `only` forbids every other. */
type RestrictionType = 'no' | 'only';

/** A planned route has no time of day, so a restriction that applies at times always applies. */
function getRestrictionValue(tags: OsmTags, key: string): string | undefined {
  const conditionalValues = parseConditionalValues(tags[`${key}:conditional`]);
  return tags[key] ?? conditionalValues.find(({ value }) => value !== 'none')?.value;
}

function parseRestrictionType(tags: OsmTags, mode: TravelMode): string | undefined {
  const modeKeys = MODE_KEYS[mode];
  const exemptKeys = tags.except?.split(';').map((key) => key.trim()) ?? [];
  if (modeKeys.some((key) => exemptKeys.includes(key))) return undefined;
  const isAddressed =
    tags.type === 'restriction' || modeKeys.some((key) => tags.type === `restriction:${key}`);
  if (!isAddressed) return undefined;
  const keys = [...modeKeys.map((key) => `restriction:${key}`), 'restriction'];
  const value = keys.map((key) => getRestrictionValue(tags, key)).find(Boolean);
  return value?.endsWith('_on_red') ? undefined : value?.split('_')[0];
}

/** The modes on which a relation imposes a restriction of `restrictionType`. */
export function parseRestrictedModes(
  tags: OsmTags,
  restrictionType: RestrictionType,
): TravelMode[] {
  return VEHICLE_MODES.filter((mode) => parseRestrictionType(tags, mode) === restrictionType);
}
