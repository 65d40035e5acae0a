import { RADIANS_PER_DEGREE } from '@fernmile/geometry';

import type { OsmTags } from '../osmFeatures';

/** The mapped gradient along the way, negative downhill; 0 where no number is mapped. */
export function parseInclinePercent(tags: OsmTags): number {
  const value = Number.parseFloat(tags.incline ?? '');
  if (!Number.isFinite(value)) return 0;
  const isAngle = tags.incline?.endsWith('°');
  return Math.round(isAngle ? 100 * Math.tan(value * RADIANS_PER_DEGREE) : value);
}
