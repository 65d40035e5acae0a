import type { HazardType } from '@fernmile/contracts';

import type { Difficulty } from '../tags/difficulty';
import type { RoadClass } from '../tags/roadClass';
import type { SignpostType } from '../tags/signposts';
import type { Surface } from '../tags/surface';
import type { TravelMode } from '../tags/travelMode';
import type { PaceCurve } from './paceCurves';

/** A factor that closes a way. */
export const CLOSED = Infinity;

/** Multipliers by way attribute. An absent entry is 1. */
export interface WayFactors {
  roadClass?: Partial<Record<RoadClass, number>>;
  surface?: Partial<Record<Surface, number>>;
}

interface Penalty {
  /** Multiplies the cost of the section. */
  factor: number;
  /** Detour that is worth taking to avoid entering the section, or passing the node, at all. */
  detourM: number;
}

/** Decides the duration. Nothing in it expresses a liking. */
interface SpeedProfile {
  /** On level asphalt, stops at junctions included. */
  baseKph: number;
  roadClassKph?: Partial<Record<RoadClass, number>>;
  maxSurfaceKph?: Partial<Record<Surface, number>>;
  paceCurve?: PaceCurve;
}

/** Applies under every preference. */
interface SafetyProfile {
  factors: WayFactors;
  /** A way above any of these grades is closed. */
  maxDifficulty: Partial<Difficulty>;
  /** A way above any of these grades is a `demanding_path` hazard. */
  maxEasyDifficulty?: Partial<Difficulty>;
  /** A steeper descent is closed. */
  maxDescentGradient?: number;
  /** A steeper earth path is closed in both directions, unless it has an `mtb:scale`. */
  maxTrailGradient?: number;
  hazardPenalties: Partial<Record<HazardType, Penalty>>;
  /** For ways that are open only to reach a point on them. */
  destinationPenalty: Penalty;
}

/** Applies under the scenic preference only. */
interface ScenicProfile {
  factors: WayFactors;
  /** Multipliers for ways on a signposted route. The lowest that applies is used. */
  signpostFactors: Partial<Record<SignpostType, number>>;
}

export interface ActivityProfile {
  /** Selects the access tags, one-way tags, barriers and turn restrictions that apply. */
  mode: TravelMode;
  speed: SpeedProfile;
  safety: SafetyProfile;
  scenic: ScenicProfile;
  /** Detour that is worth taking to avoid one turn. */
  turnCostM: number;
}
