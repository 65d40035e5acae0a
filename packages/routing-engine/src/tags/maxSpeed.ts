import type { OsmTags } from '../osmFeatures';

const KILOMETERS_PER_MILE = 1.609344;

/** The posted speed limit, or `undefined` where it is absent or not a number. */
export function parseMaxSpeedKph(tags: OsmTags): number | undefined {
  const match = tags.maxspeed?.match(/^([1-9]\d*)\s*(mph)?/);
  if (!match) return undefined;
  return Math.round(Number(match[1]) * (match[2] ? KILOMETERS_PER_MILE : 1));
}
