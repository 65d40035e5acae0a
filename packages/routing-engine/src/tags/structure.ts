import type { OsmTags } from '../osmFeatures';
import { isTagSet } from './tagValues';

export type Structure = 'none' | 'bridge' | 'tunnel';

/** A passage through a building is at ground level, so it is not a tunnel. */
export function parseStructure(tags: OsmTags): Structure {
  if (isTagSet(tags.bridge)) return 'bridge';
  return isTagSet(tags.tunnel) && tags.tunnel !== 'building_passage' ? 'tunnel' : 'none';
}
