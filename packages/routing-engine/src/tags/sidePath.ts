import type { OsmTags } from '../osmFeatures';
import type { TravelMode } from './travelMode';

const SIDEWALK_KEYS = ['sidewalk', 'sidewalk:both', 'sidewalk:left', 'sidewalk:right'];
const SIDEWALK_VALUES = ['yes', 'both', 'left', 'right'];
export const CYCLEWAY_KEYS = ['cycleway', 'cycleway:both', 'cycleway:left', 'cycleway:right'];
const CYCLEWAY_VALUES = ['lane', 'track'];

/** The modes that have a sidewalk, lane or track of their own, mapped as part of the road. */
export function parseSidePathModes(tags: OsmTags): TravelMode[] {
  const modes: TravelMode[] = [];
  if (SIDEWALK_KEYS.some((key) => SIDEWALK_VALUES.includes(tags[key] ?? ''))) modes.push('foot');
  if (CYCLEWAY_KEYS.some((key) => CYCLEWAY_VALUES.includes(tags[key] ?? ''))) modes.push('bicycle');
  return modes;
}
