import type { OsmTags } from '../osmFeatures';
import type { TravelMode } from './travelMode';

const NODE_REF_KEYS: readonly [key: string, mode: TravelMode][] = [
  ['rcn_ref', 'bicycle'],
  ['lcn_ref', 'bicycle'],
  ['rwn_ref', 'foot'],
  ['lwn_ref', 'foot'],
  ['rhn_ref', 'horse'],
  ['rin_ref', 'inline_skates'],
  ['rpn_ref', 'canoe'],
  ['rmn_ref', 'boat'],
];

export type NodeRefs = Partial<Record<TravelMode, string>>;

/** The number of a junction in each mode's node network. Placeholders such as `?` are skipped. */
export function parseNodeRefs(tags: OsmTags): NodeRefs {
  const nodeRefs: NodeRefs = {};
  for (const [key, mode] of NODE_REF_KEYS) {
    const nodeRef = tags[key];
    if (nodeRef !== undefined && /\d/.test(nodeRef)) nodeRefs[mode] ??= nodeRef;
  }
  return nodeRefs;
}
