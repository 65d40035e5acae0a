import type { OsmTags } from '../osmFeatures';
import { isTagSet } from './tagValues';

/** Whether a way or node is mapped as a passage over which a canoe is carried. */
export function isPortage(tags: OsmTags): boolean {
  return tags.canoe === 'portage' || tags.whitewater === 'portage_way' || isTagSet(tags.portage);
}
