// Compares a walk with what the `distance` and `roundtrip` tags of its relation state.

import { MAX_LOOP_GAP_M } from '@fernmile/contracts';
import { getDistanceM } from '@fernmile/geometry';
import { getNodePosition, type OsmTags, type RoadGraph } from '@fernmile/routing-engine';

import { isClosedWalk } from './mainLine';
import { type Arc, getWalkLengthM } from './memberNetwork';
import { reverseWalk } from './orientation';
import { isRoundTrip } from './routeText';

/** Ranges of the stated distance divided by the walk's length. */
const OUT_AND_BACK_RATIOS = { min: 1.8, max: 2.2 };
/** A ratio near 1,000 means that the mapper wrote meters instead of kilometers. */
const FRAGMENT_RATIOS = { min: 1.8, max: 500 };

function hasDistanceRatio(
  tags: OsmTags,
  walk: Arc[],
  { min, max }: { min: number; max: number },
): boolean {
  const statedDistanceKm = parseFloat(tags.distance?.replace(',', '.') ?? '');
  const ratio = (1000 * statedDistanceKm) / getWalkLengthM(walk);
  return ratio >= min && ratio <= max;
}

/** An out-and-back route lists each way once, and states twice their length as its distance. */
export function addReturnTrip(tags: OsmTags, walk: Arc[]): Arc[] {
  const isOutAndBack =
    isRoundTrip(tags) &&
    hasDistanceRatio(tags, walk, OUT_AND_BACK_RATIOS) &&
    !isClosedWalk(walk) &&
    walk.every(({ edge }) => !edge.isOneWay);
  return isOutAndBack ? [...walk, ...reverseWalk(walk)] : walk;
}

/** Whether the walk is an unclosed part of a round trip, or far shorter than its route. */
export function isIncompleteWalk(graph: RoadGraph, tags: OsmTags, walk: Arc[]): boolean {
  const start = getNodePosition(graph, walk[0].tailNode);
  const end = getNodePosition(graph, walk[walk.length - 1].headNode);
  if (getDistanceM(start, end) <= MAX_LOOP_GAP_M) return false;
  return isRoundTrip(tags) || hasDistanceRatio(tags, walk, FRAGMENT_RATIOS);
}
