import type { OsmTags } from '../osmFeatures';
import { parseAccessValue } from './access';
import { parseConditionalValues } from './conditional';
import { parseDifficulty } from './difficulty';
import { isRoundabout } from './roundabout';
import { CYCLEWAY_KEYS } from './sidePath';
import { createValueLookup } from './tagValues';
import { isWaterMode, MODE_KEYS, type TravelMode } from './travelMode';

/** The directions in which a way may be traveled, relative to the order of its nodes. */
export type TravelDirections = 'both' | 'forward' | 'backward' | 'neither';

const ONE_WAY_VALUES = createValueLookup<TravelDirections>({
  both: ['no', 'false', '0', 'alternating'],
  forward: ['yes', 'true', '1'],
  backward: ['-1', 'reverse'],
  // The direction depends on the time of day, which a planned route does not have.
  neither: ['reversible'],
});

/** Stronger rapids cannot be paddled upstream. */
const MAX_UPSTREAM_WHITEWATER_GRADE = 1;

export function allowsDirection(directions: TravelDirections, isReversed: boolean): boolean {
  return directions === 'both' || directions === (isReversed ? 'backward' : 'forward');
}

/** The directions that are open to general traffic at all times. */
export function parseTrafficDirections(tags: OsmTags): TravelDirections {
  const isImplied = isRoundabout(tags) || tags.highway === 'motorway';
  let directions = ONE_WAY_VALUES.get(tags.oneway) ?? (isImplied ? 'forward' : 'both');
  for (const { value } of parseConditionalValues(tags['oneway:conditional'])) {
    const conditionalDirections = ONE_WAY_VALUES.get(value) ?? 'both';
    if (conditionalDirections === 'both' || conditionalDirections === directions) continue;
    directions = directions === 'both' ? conditionalDirections : 'neither';
  }
  return directions;
}

/** `oneway` addresses vehicles, except on steps, which carry none. */
function parsePedestrianDirections(tags: OsmTags): TravelDirections {
  if (tags.conveying === 'forward' || tags.conveying === 'backward') return tags.conveying;
  return tags.highway === 'steps' ? parseTrafficDirections(tags) : 'both';
}

/** A lane or track on the left is not contraflow in itself: only its tagged direction counts. */
function hasContraflowCycleway(tags: OsmTags, trafficDirections: TravelDirections): boolean {
  return CYCLEWAY_KEYS.some((key) => {
    if (tags[key] === 'no' || tags[key] === 'separate') return false;
    const laneDirections = ONE_WAY_VALUES.get(tags[`${key}:oneway`]) ?? trafficDirections;
    return tags[key]?.startsWith('opposite') === true || laneDirections !== trafficDirections;
  });
}

function parseSignedDirections(tags: OsmTags, mode: TravelMode): TravelDirections {
  for (const key of MODE_KEYS[mode]) {
    const directions = ONE_WAY_VALUES.get(tags[`oneway:${key}`]);
    if (directions) return directions;
  }
  const isPedestrian = mode === 'foot' || (mode === 'inline_skates' && tags.highway !== 'cycleway');
  if (isPedestrian) return parsePedestrianDirections(tags);
  // A waterway is drawn in the direction of its flow.
  if (isWaterMode(mode) && parseDifficulty(tags).whitewaterGrade > MAX_UPSTREAM_WHITEWATER_GRADE) {
    return 'forward';
  }
  const trafficDirections = parseTrafficDirections(tags);
  if (trafficDirections === 'both') return 'both';
  const isExempt = mode === 'bicycle' && hasContraflowCycleway(tags, trafficDirections);
  return isExempt ? 'both' : trafficDirections;
}

/** The effect of a tag such as `bicycle:backward=yes`, or `undefined` without one. */
function parseDirectionalAccess(
  tags: OsmTags,
  mode: TravelMode,
  direction: 'forward' | 'backward',
): boolean | undefined {
  for (const key of MODE_KEYS[mode]) {
    const access = parseAccessValue(tags[`${key}:${direction}`]);
    if (access) return access === 'yes' || access === 'destination';
  }
  return undefined;
}

export function parseTravelDirections(tags: OsmTags, mode: TravelMode): TravelDirections {
  const signed = parseSignedDirections(tags, mode);
  const isForwardOpen =
    parseDirectionalAccess(tags, mode, 'forward') ?? allowsDirection(signed, false);
  const isBackwardOpen =
    parseDirectionalAccess(tags, mode, 'backward') ?? allowsDirection(signed, true);
  if (isForwardOpen) return isBackwardOpen ? 'both' : 'forward';
  return isBackwardOpen ? 'backward' : 'neither';
}
