import type { HazardType } from '@fernmile/contracts';

import { exceedsDifficulty } from '../tags/difficulty';
import { allowsDirection, type TravelDirections } from '../tags/oneWay';
import { getProminence } from '../tags/prominence';
import { isBusyRoadClass } from '../tags/roadClass';
import type { WayAttributes } from '../tags/wayAttributes';
import { type ActivityProfile, CLOSED, type WayFactors } from './activityProfile';
import { type PaceCurve, WALKING_PACE } from './paceCurves';

/** What one set of way attributes means to one activity. */
export interface WayRule {
  way: WayAttributes;
  /** What the one-way tags allow. */
  directions: TravelDirections;
  isForwardOpen: boolean;
  isBackwardOpen: boolean;
  isDestinationOnly: boolean;
  isDismounted: boolean;
  hazard: HazardType | undefined;
  /** On level ground. Also defined for a closed way, which an imported route can follow. */
  speedMps: number;
  paceCurve: PaceCurve | undefined;
  prominence: number;
  safetyFactor: number;
  scenicFactor: number;
}

export const KPH_PER_MPS = 3.6;
/** Mean speed as a share of the posted limit. */
const SPEED_LIMIT_SHARE = 0.9;
const DISCOURAGED_FACTOR = 8;
/** A sidewalk or cycle lane makes a busy road more bearable, but not pleasant. */
const SIDE_PATH_FACTOR = 0.8;

/** On these hazards, the activity does not travel under its own power or in its own manner. */
const HAZARD_MOTIONS: Partial<Record<HazardType, { speedKph: number; paceCurve?: PaceCurve }>> = {
  ferry: { speedKph: 15 },
  ford: { speedKph: 3 },
  steps: { speedKph: 2.5, paceCurve: WALKING_PACE },
  dismount: { speedKph: 4.2, paceCurve: WALKING_PACE },
  portage: { speedKph: 2.5, paceCurve: WALKING_PACE },
};

function findHazard(profile: ActivityProfile, way: WayAttributes): HazardType | undefined {
  const isOnFoot = way.access[profile.mode] === 'dismount';
  if (way.roadClass === 'ferry') return 'ferry';
  if (isOnFoot && profile.mode === 'canoe') return 'portage';
  if (way.isLock) return 'lock';
  if (way.isFord) return 'ford';
  const isDemanding =
    way.roadClass === 'via_ferrata' ||
    exceedsDifficulty(way.difficulty, profile.safety.maxDifficulty) ||
    exceedsDifficulty(way.difficulty, profile.safety.maxEasyDifficulty ?? {});
  // On a demanding path, steps are the lesser concern of a walker and the greater one of a rider.
  if (isDemanding && profile.mode === 'foot') return 'demanding_path';
  if (way.roadClass === 'steps') return 'steps';
  if (isOnFoot) return 'dismount';
  if (isDemanding) return 'demanding_path';
  return way.closedTimes?.[profile.mode] ? 'closure' : undefined;
}

function getSpeedKph({ speed }: ActivityProfile, way: WayAttributes): number {
  return Math.min(
    speed.roadClassKph?.[way.roadClass] ?? speed.baseKph,
    speed.maxSurfaceKph?.[way.surface] ?? Infinity,
    (way.maxSpeedKph ?? Infinity) * SPEED_LIMIT_SHARE,
  );
}

function getWayFactor(factors: WayFactors, way: WayAttributes): number {
  return (factors.roadClass?.[way.roadClass] ?? 1) * (factors.surface?.[way.surface] ?? 1);
}

function getAccessFactor({ mode, safety }: ActivityProfile, way: WayAttributes): number {
  switch (way.access[mode]) {
    case 'yes':
    case 'dismount':
      return 1;
    case 'destination':
      return safety.destinationPenalty.factor;
    case 'discouraged':
      return DISCOURAGED_FACTOR;
    default:
      return CLOSED;
  }
}

function getSafetyFactor(
  profile: ActivityProfile,
  way: WayAttributes,
  hazard: HazardType | undefined,
): number {
  const { factors, hazardPenalties, maxDifficulty } = profile.safety;
  if (exceedsDifficulty(way.difficulty, maxDifficulty)) return CLOSED;
  const hazardFactor = (hazard && hazardPenalties[hazard]?.factor) ?? 1;
  return getAccessFactor(profile, way) * getWayFactor(factors, way) * hazardFactor;
}

function getScenicFactor({ mode, scenic }: ActivityProfile, way: WayAttributes): number {
  const signpostFactors = way.signposts.map((signpost) => scenic.signpostFactors[signpost] ?? 1);
  const hasSidePath = isBusyRoadClass(way.roadClass) && way.sidePathModes.includes(mode);
  return (
    getWayFactor(scenic.factors, way) *
    Math.min(1, ...signpostFactors) *
    (hasSidePath ? SIDE_PATH_FACTOR : 1)
  );
}

export function createWayRule(profile: ActivityProfile, way: WayAttributes): WayRule {
  const hazard = findHazard(profile, way);
  const hazardMotion = hazard && HAZARD_MOTIONS[hazard];
  const safetyFactor = getSafetyFactor(profile, way, hazard);
  const isOpen = safetyFactor !== CLOSED;
  const directions = way.directions[profile.mode] ?? 'both';
  const maxDescentPercent = 100 * (profile.safety.maxDescentGradient ?? Infinity);
  return {
    way,
    directions,
    isForwardOpen:
      isOpen && allowsDirection(directions, false) && -way.inclinePercent <= maxDescentPercent,
    isBackwardOpen:
      isOpen && allowsDirection(directions, true) && way.inclinePercent <= maxDescentPercent,
    isDestinationOnly: way.access[profile.mode] === 'destination',
    isDismounted: way.access[profile.mode] === 'dismount',
    hazard,
    speedMps: (hazardMotion?.speedKph ?? getSpeedKph(profile, way)) / KPH_PER_MPS,
    paceCurve: (hazardMotion ?? profile.speed).paceCurve,
    prominence: getProminence(way.roadClass),
    safetyFactor,
    scenicFactor: getScenicFactor(profile, way),
  };
}
