import type { OsmTags } from '../osmFeatures';

const POWER_PLANT_USAGES = ['headrace', 'tailrace', 'penstock', 'spillway'];
const WATER_BARRIERS = ['weir', 'dam', 'waterfall', 'sluice_gate', 'check_dam'];

/** Whether a waterway is a pipe, a power plant channel or usually dry. */
export function isUnnavigable(tags: OsmTags): boolean {
  return (
    tags.tunnel === 'culvert' ||
    tags.tunnel === 'flooded' ||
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
