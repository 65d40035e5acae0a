import type { OsmTags } from '../osmFeatures';
import { isTagSet } from './tagValues';

const POWER_PLANT_USAGES = ['headrace', 'tailrace', 'penstock', 'spillway'];
const WATER_BARRIERS = [
  ...['weir', 'dam', 'waterfall', 'sluice_gate', 'check_dam'],
  ...['floating_barrier', 'pumping_station'],
];

/** Most covered waterways are drains without headroom. A navigable tunnel has boat tags. */
function isCoveredDrain(tags: OsmTags): boolean {
  const hasBoatTag = [tags.boat, tags.motorboat, tags.canoe].some(isTagSet);
  return (
    tags.tunnel === 'culvert' || tags.tunnel === 'flooded' || (tags.tunnel === 'yes' && !hasBoatTag)
  );
}

/** Whether a waterway is a covered drain, a power plant channel or usually dry. */
export function isUnnavigable(tags: OsmTags): boolean {
  return (
    isCoveredDrain(tags) ||
    tags.intermittent === 'yes' ||
    POWER_PLANT_USAGES.includes(tags.usage ?? '')
  );
}

/** Whether a node on a waterway, or a way across it, stops boats. */
export function isWaterBarrier(tags: OsmTags): boolean {
  return WATER_BARRIERS.includes(tags.waterway ?? '') || tags.natural === 'waterfall';
}

export function isLock(tags: OsmTags): boolean {
  return tags.lock === 'yes' || tags.waterway === 'lock_gate';
}
