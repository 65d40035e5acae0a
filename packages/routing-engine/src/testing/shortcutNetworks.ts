import type { Activity } from '@fernmile/contracts';

import type { OsmTags } from '../osmFeatures';
import { buildTestNetwork, type TestNetworkOptions } from './buildTestNetwork';
import { findNodePath } from './findNodePath';

export const STREET = { highway: 'residential' };
export const SHORTCUT = 'APXQB';
export const DETOUR = 'APCDQB';

interface ShortcutOptions extends Partial<TestNetworkOptions> {
  shortcut?: OsmTags;
  detour?: OsmTags;
  /** Tags of node X. */
  node?: OsmTags;
}

/** A shortcut of 200 m beside a detour of 400 m. Each is a residential street by default. */
export function buildShortcutNetwork(options: ShortcutOptions) {
  const { shortcut = STREET, detour = STREET, node = {} } = options;
  return buildTestNetwork({
    diagram: `
      A-P-X-Q-B
        |   |
        C---D`,
    ways: { AP: detour, QB: detour, PXQ: shortcut, PCDQ: detour },
    nodes: { X: node },
    ...options,
  });
}

/** `SHORTCUT` or `DETOUR`, on which all three preferences must agree. */
export function choosePath(activity: Activity, options: ShortcutOptions) {
  return findNodePath(buildShortcutNetwork(options), { activity });
}

/** One way of 1 km from A to B. */
export function buildSingleWayNetwork(tags: OsmTags, options: Partial<TestNetworkOptions> = {}) {
  return buildTestNetwork({ diagram: 'A-B', cellSizeM: 500, ways: { AB: tags }, ...options });
}

/** Whether `activity` can travel a way with `tags` when there is no alternative. */
export function isWayPassable(activity: Activity, tags: OsmTags, options = {}) {
  return findNodePath(buildSingleWayNetwork(tags, options), { activity }) !== null;
}
