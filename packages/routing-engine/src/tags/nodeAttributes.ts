import type { HazardType } from '@fernmile/contracts';

import type { OsmTags } from '../osmFeatures';
import { isBarrier, parseBarrierAccess } from './barrier';
import type { Access } from './defaultAccess';
import { isLock, isWaterBarrier } from './navigability';
import { type NodeRefs, parseNodeRefs } from './nodeRefs';
import { isPortage } from './portage';
import { isTagSet } from './tagValues';
import { isWaterMode, TRAVEL_MODES, type TravelMode } from './travelMode';

/** What a node means to one mode that passes through it. */
export interface NodePassage {
  access: Access;
  hazard?: HazardType;
}

export interface NodeAttributes {
  /** A mode that is absent passes freely. */
  passages: Partial<Record<TravelMode, NodePassage>>;
  nodeRefs: NodeRefs;
}

function isFordNode(tags: OsmTags): boolean {
  return isTagSet(tags.ford) || tags.highway === 'ford';
}

function parseWaterPassage(tags: OsmTags, mode: TravelMode): NodePassage {
  if (isLock(tags)) return { access: 'yes', hazard: 'lock' };
  if (!isWaterBarrier(tags)) return { access: 'yes' };
  const isCarried = mode === 'canoe' && isPortage(tags);
  return isCarried ? { access: 'dismount', hazard: 'portage' } : { access: 'no' };
}

function parseLandPassage(tags: OsmTags, mode: TravelMode): NodePassage {
  const access = parseBarrierAccess(tags, mode);
  if (isFordNode(tags)) return { access, hazard: 'ford' };
  return access === 'dismount' ? { access, hazard: 'dismount' } : { access };
}

/** `null` for a node that has no effect on routing or instructions. */
export function parseNodeAttributes(tags: OsmTags): NodeAttributes | null {
  const passages: NodeAttributes['passages'] = {};
  if (isBarrier(tags) || isFordNode(tags) || isLock(tags) || isWaterBarrier(tags)) {
    for (const mode of TRAVEL_MODES) {
      const parsePassage = isWaterMode(mode) ? parseWaterPassage : parseLandPassage;
      const passage = parsePassage(tags, mode);
      if (passage.access !== 'yes' || passage.hazard) passages[mode] = passage;
    }
  }
  const nodeRefs = parseNodeRefs(tags);
  const isRelevant = Object.keys(passages).length + Object.keys(nodeRefs).length > 0;
  return isRelevant ? { passages, nodeRefs } : null;
}
